import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StatusStrips } from './StatusStrips';

interface ScreenFrameProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** The primary action, pinned within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Safe areas, keyboard avoidance, readable width and banners. Without `title`, there is no header. */
export function ScreenFrame({
  title,
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar covers the bottom inset.
    paddingBottom: headerProps.headerKind === 'tab' ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-page" style={safeAreaPadding}>
        <StatusStrips />
        <View className="w-full max-w-2xl flex-1 self-center">
          {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow gap-4 px-4 pb-6 pt-2"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1 gap-3 px-4 pt-2">{children}</View>
          )}
          {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../../theme/ThemeScope';
import { mergeClasses } from '../../utils/merge-classes';
import { IconAction } from '../controls/IconAction';
import { AppText } from '../display/AppText';

const ANIMATION_MS = 200;

const IsInsideSheetContext = createContext(false);

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

interface BottomSheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Focus an input here: on Android, `autoFocus` in a modal does not raise the keyboard. */
  onOpened?: () => void;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** Set to false for a full-height sheet whose content is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** iOS cannot present two sibling modals at once: render a second sheet inside the first. */
export function BottomSheet({
  isOpen,
  title,
  onClose,
  onOpened,
  headerActions,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  // A modal would otherwise stay above a screen that is pushed from inside it.
  const isScreenFocused = useIsFocused();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;

  // On iOS, dismissing a modal that presents another one leaves it on screen. So when the screen
  // loses focus, as on a tapped notification, a nested sheet is removed before its parent closes.
  const isParentClosing = useContext(IsInsideSheetContext) && !isScreenFocused;
  useEffect(() => {
    if (isParentClosing && isOpen) onClose();
  }, [isParentClosing, isOpen, onClose]);
  if (isParentClosing) return null;

  const content = <IsInsideSheetContext value>{children}</IsInsideSheetContext>;
  return (
    <Modal
      isVisible={isOpen && isScreenFocused}
      aria-label={title}
      onModalWillShow={() => Keyboard.dismiss()}
      onModalShow={() => onOpened?.()}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      backdropOpacity={0.55}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <ThemeScope
          onAccessibilityEscape={onClose}
          className={mergeClasses(
            'w-full max-w-2xl shrink self-center rounded-t-sheet bg-card',
            !isScrollable && 'flex-1',
          )}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            {headerActions}
            <IconAction icon="close" tone="muted" label={t('actions.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-4 pb-4"
            >
              {content}
            </ScrollView>
          ) : (
            <View className="flex-1 gap-3 px-4">{content}</View>
          )}
          {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
          <View style={{ height: insets.bottom }} />
        </ThemeScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}

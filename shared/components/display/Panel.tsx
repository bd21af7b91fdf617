import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';

import { AppText } from './AppText';

interface PanelProps extends PropsWithChildren {
  title?: string;
  /** Makes the whole panel one button, so it must contain no other control. */
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Panel({ title, onPress, className, testID, children }: PanelProps): ReactNode {
  const panelClass = mergeClasses(
    'gap-3 rounded-card bg-card p-4',
    onPress && 'active:bg-field',
    className,
  );
  const content = (
    <>
      {title ? (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={panelClass} testID={testID}>
      {content}
    </Pressable>
  ) : (
    <View className={panelClass} testID={testID}>
      {content}
    </View>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';
import { AppText } from '../display/AppText';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  className?: string;
}

/** A control with its label above and its hint or error beneath. */
export function FieldFrame({
  label,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" tone="loss">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

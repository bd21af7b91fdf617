import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';
import { ActionButton } from '../controls/ActionButton';
import { AppIcon, type IconName } from '../display/AppIcon';
import { AppText } from '../display/AppText';
import { FILL_CLASS_BY_TONE, type Tone } from '../display/tone';

const APPEARANCE_BY_KIND = {
  info: { tone: 'note', icon: 'information-outline' },
  success: { tone: 'gain', icon: 'check-circle-outline' },
  warning: { tone: 'brand', icon: 'alert-outline' },
  error: { tone: 'loss', icon: 'alert-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  kind?: keyof typeof APPEARANCE_BY_KIND;
  title?: string;
  message: string;
  action?: LabelledAction;
}

/** An inline banner. */
export function Notice({ kind = 'info', title, message, action }: NoticeProps): ReactNode {
  const { tone, icon } = APPEARANCE_BY_KIND[kind];
  // iOS has no live regions.
  useEffect(() => {
    if (kind === 'error' && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [kind, message]);

  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={mergeClasses('flex-row gap-3 rounded-control p-3', FILL_CLASS_BY_TONE[tone])}
    >
      <AppIcon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? <AppText variant="strong">{title}</AppText> : null}
        <AppText className="text-[14px] leading-[20px]">{message}</AppText>
        {action && (
          <ActionButton variant="text" isCompact className="-mb-2 -ml-3.5 self-start" {...action} />
        )}
      </View>
    </View>
  );
}

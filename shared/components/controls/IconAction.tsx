import type { ReactNode } from 'react';
import { IconButton } from 'react-native-paper';

import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../display/AppIcon';
import type { Tone } from '../display/tone';

interface IconActionProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  disabled?: boolean;
}

const TOUCH_TARGET_STYLE = { width: 44, height: 44, borderRadius: 22, margin: 0 };

export function IconAction({
  icon,
  label,
  onPress,
  tone = 'content',
  disabled,
}: IconActionProps): ReactNode {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      iconColor={usePalette()[tone]}
      disabled={disabled}
      onPress={() => onPress()}
      style={TOUCH_TARGET_STYLE}
    />
  );
}

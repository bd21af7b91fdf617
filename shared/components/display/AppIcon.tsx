import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import { usePalette } from '../../theme/usePalette';

import type { Tone } from './tone';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface AppIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decorative: the text or control beside it carries the meaning. */
export function AppIcon({ name, tone = 'muted', size = 20 }: AppIconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from 'react-native-paper';

import { useIsOnline } from '../../hooks/useIsOnline';
import tokens from '../../theme/tokens.json';
import { type ColorName, usePalette } from '../../theme/usePalette';
import type { IconName } from '../display/AppIcon';
import { Spinner } from '../feedback/Spinner';

import { playSelectionHaptic } from './haptics';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'buy' | 'sell';

const COLORS_BY_VARIANT: Record<ButtonVariant, { fill?: ColorName; label: ColorName }> = {
  primary: { fill: 'brand-fill', label: 'on-brand' },
  secondary: { fill: 'field', label: 'content' },
  text: { label: 'brand' },
  destructive: { fill: 'loss-tint', label: 'loss' },
  buy: { fill: 'gain', label: 'page' },
  sell: { fill: 'loss', label: 'page' },
};

interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Disables the button while the device is offline. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
  /** Positions the button, as with `flex-1`. */
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  requiresNetwork,
  accessibilityLabel,
  className,
}: ActionButtonProps): ReactNode {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const colors = COLORS_BY_VARIANT[variant];
  return (
    <View className={className}>
      <Button
        compact
        mode={colors.fill ? 'contained' : 'text'}
        buttonColor={colors.fill && palette[colors.fill]}
        textColor={palette[colors.label]}
        icon={isBusy ? () => <Spinner size="small" /> : icon}
        disabled={disabled || isBusy || (requiresNetwork && !isOnline)}
        accessibilityLabel={accessibilityLabel ?? label}
        maxFontSizeMultiplier={1.4}
        theme={{ roundness: tokens.radii.control }}
        contentStyle={{ minHeight: isCompact ? 44 : 52, paddingHorizontal: 8 }}
        labelStyle={{ fontFamily: tokens.fonts.semibold, fontSize: isCompact ? 14 : 16 }}
        onPress={() => {
          playSelectionHaptic();
          onPress();
        }}
      >
        {label}
      </Button>
    </View>
  );
}

import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { mergeClasses } from '../../utils/merge-classes';

import { TEXT_CLASS_BY_TONE, type Tone } from './tone';

const CLASS_BY_VARIANT = {
  display: 'font-semibold text-[34px] leading-[42px] tracking-[-0.5px]',
  title: 'font-semibold text-[24px] leading-[32px] tracking-[-0.3px]',
  heading: 'font-semibold text-[17px] leading-[24px]',
  strong: 'font-semibold text-[15px] leading-[22px]',
  body: 'font-normal text-[15px] leading-[22px]',
  label: 'font-medium text-[13px] leading-[18px]',
  caption: 'font-normal text-[13px] leading-[18px]',
} as const;

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends TextProps {
  variant?: keyof typeof CLASS_BY_VARIANT;
  tone?: Tone;
  /** Gives digits equal widths, so that figures align and do not shift as they change. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'content',
  isNumeric,
  className,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 1.4 : 2}
      className={mergeClasses(CLASS_BY_VARIANT[variant], TEXT_CLASS_BY_TONE[tone], className)}
      style={[isNumeric && TABULAR_FIGURES, style]}
      {...props}
    />
  );
}

import type { ReactNode, Ref } from 'react';
import { type TextInput as NativeTextInput, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import tokens from '../../theme/tokens.json';
import { usePalette, useThemeName } from '../../theme/usePalette';

const ACCESSORY_WIDTH = 44;
const TEXT_PADDING = 14;

export interface FilledInputProps extends Omit<
  TextInputProps,
  'style' | 'className' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'
> {
  ref?: Ref<NativeTextInput>;
  hasError?: boolean;
  /** An icon or unit before the text, up to 44 points wide. */
  leading?: ReactNode;
  /** An icon action or unit after the text, up to 44 points wide. */
  trailing?: ReactNode;
}

export function FilledInput({
  hasError,
  leading,
  trailing,
  ...props
}: FilledInputProps): ReactNode {
  const palette = usePalette();
  const hasNumberPad = props.inputMode === 'decimal' || props.inputMode === 'numeric';
  return (
    <View>
      <TextInput
        dense
        mode="outlined"
        error={hasError}
        outlineColor="transparent"
        placeholderTextColor={palette.muted}
        keyboardAppearance={useThemeName()}
        // An iOS number pad has no key that closes it. This adds a Done button above it.
        enterKeyHint={hasNumberPad ? 'done' : undefined}
        outlineStyle={{ borderRadius: tokens.radii.control }}
        style={{ backgroundColor: palette.field }}
        contentStyle={{
          minHeight: 48,
          minWidth: 0,
          paddingLeft: leading ? ACCESSORY_WIDTH - 4 : TEXT_PADDING,
          paddingRight: trailing ? ACCESSORY_WIDTH : TEXT_PADDING,
          ...(props.multiline && { paddingTop: 12, paddingBottom: 12 }),
        }}
        {...props}
      />
      {leading ? (
        <View className="pointer-events-none absolute inset-y-0 left-0 w-11 items-center justify-center">
          {leading}
        </View>
      ) : null}
      {trailing ? (
        <View className="absolute inset-y-0 right-0 w-11 items-center justify-center">
          {trailing}
        </View>
      ) : null}
    </View>
  );
}

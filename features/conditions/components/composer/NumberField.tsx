import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldFrameProps, IconAction, TextField } from '@/shared/components';
import { parseNumberText } from '@candlewright/core/input';

interface NumberFieldProps extends Omit<FieldFrameProps, 'error'> {
  /** NaN while the text is not a number. */
  value: number;
  onChange: (value: number) => void;
  /** Adds a sign key, which the iOS decimal keypad lacks. */
  isSigned?: boolean;
}

function parseField(text: string): { value: number; error?: string } {
  return { value: NaN, ...parseNumberText(text, 'count') };
}

export function NumberField({
  value,
  onChange,
  isSigned,
  ...frameProps
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation('conditions');
  const [typedText, setTypedText] = useState('');
  const typed = parseField(typedText);
  // Keeps `1.` or `2 lakh` as typed until `value` is changed from outside.
  const isCurrent = Object.is(typed.value, value);
  return (
    <TextField
      {...frameProps}
      selectTextOnFocus
      inputMode="decimal"
      value={isCurrent ? typedText : String(value)}
      error={isCurrent ? typed.error : undefined}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseField(text).value);
      }}
      trailing={
        isSigned && (
          <IconAction
            icon="plus-minus-variant"
            tone="muted"
            label={t('composer.changeSign')}
            onPress={() => onChange(-value)}
          />
        )
      }
    />
  );
}

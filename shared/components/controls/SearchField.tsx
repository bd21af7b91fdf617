import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../display/AppIcon';

import { FilledInput, type FilledInputProps } from './FilledInput';
import { IconAction } from './IconAction';

interface SearchFieldProps extends FilledInputProps {
  /** Both the placeholder and the spoken name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilledInput
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<AppIcon name="magnify" />}
      trailing={
        props.value ? (
          <IconAction
            icon="close"
            tone="muted"
            label={t('actions.clear')}
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  AppIcon,
  AppText,
  FieldFrame,
  type FieldFrameProps,
  IconAction,
} from '@/shared/components';

interface SelectFieldProps extends FieldFrameProps {
  value: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  value,
  onPress,
  onClear,
  ...frameProps
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation('conditions');
  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row items-center rounded-control bg-field">
        <Pressable
          role="button"
          aria-label={`${frameProps.label}: ${value}`}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3.5 pr-3 active:opacity-60"
        >
          <AppText variant="strong" className="flex-1">
            {value}
          </AppText>
          <AppIcon name="chevron-down" />
        </Pressable>
        {onClear && (
          <IconAction
            icon="close"
            tone="muted"
            label={t('composer.remove', { label: frameProps.label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

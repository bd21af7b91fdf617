import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionButton, TextField } from '@/shared/components';

interface PasteListFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onCancel: () => void;
}

export function PasteListForm({
  text,
  onChangeText,
  onSubmit,
  onCancel,
}: PasteListFormProps): ReactNode {
  const { t } = useTranslation(['instruments', 'common']);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextField
          autoFocus
          multiline
          numberOfLines={6}
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('paste.label')}
          placeholder={t('paste.placeholder')}
          hint={t('paste.hint')}
          value={text}
          onChangeText={onChangeText}
        />
      </ScrollView>
      <View className="flex-row gap-3 pb-3">
        <ActionButton
          variant="secondary"
          className="flex-1"
          label={t('common:actions.cancel')}
          onPress={onCancel}
        />
        <ActionButton
          className="flex-1"
          label={t('paste.submit')}
          disabled={!text.trim()}
          onPress={onSubmit}
        />
      </View>
    </>
  );
}

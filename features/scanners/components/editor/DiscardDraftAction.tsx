import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, IconAction } from '@/shared/components';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { removeDraft } from '../../stores/drafts.store';

export function DiscardDraftAction({ draftKey }: { draftKey: string }): ReactNode {
  const { t } = useTranslation('scanners');
  const goBack = useGoBack();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <IconAction
        icon="undo-variant"
        label={t('draft.discard')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.confirmDiscard')}
        cancelLabel={t('draft.keep')}
        onConfirm={() => {
          removeDraft(draftKey);
          goBack();
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

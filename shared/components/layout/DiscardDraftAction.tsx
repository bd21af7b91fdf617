import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconAction } from '../controls/IconAction';

import { ConfirmSheet } from './ConfirmSheet';

/** A header action for an editor that keeps a draft. It asks before calling `onDiscard`. */
export function DiscardDraftAction({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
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
        onConfirm={onDiscard}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

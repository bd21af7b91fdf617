import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, BottomSheet, ConfirmSheet, IconAction, ListRow } from '@/shared/components';

import { useDraftsStore } from '../services/drafts.store';

interface DraftActionsProps {
  draftId: string;
  onDiscard: () => void;
}

/** The header's actions: open another unsaved draft, or discard this one. */
export function DraftActions({ draftId, onDiscard }: DraftActionsProps): ReactNode {
  const { t } = useTranslation('builder');
  const router = useRouter();
  const draftsById = useDraftsStore((state) => state.draftsById);
  const [openSheet, setOpenSheet] = useState<'list' | 'discard'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const otherDrafts = Object.entries(draftsById).flatMap(([id, draft]) =>
    draft && id !== draftId ? [{ id, ...draft }] : [],
  );

  return (
    <View className="flex-row items-center">
      {otherDrafts.length > 0 && (
        <ActionButton
          isCompact
          variant="text"
          label={t('draft.others', { count: otherDrafts.length })}
          onPress={() => setOpenSheet('list')}
        />
      )}
      {draftsById[draftId] && (
        <IconAction
          icon="trash-can-outline"
          label={t('draft.discard')}
          onPress={() => setOpenSheet('discard')}
        />
      )}
      <BottomSheet isOpen={openSheet === 'list'} title={t('draft.listTitle')} onClose={closeSheet}>
        <View>
          {otherDrafts.map(({ id, values, target }) => (
            <ListRow
              key={id}
              title={values.name.trim() || t('draft.unnamed')}
              subtitle={t(target.baseRevision > 0 ? 'draft.editSubtitle' : 'title.new')}
              onPress={() => {
                closeSheet();
                router.replace({ pathname: '/builder', params: { draftId: id } });
              }}
            />
          ))}
        </View>
      </BottomSheet>
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        isDestructive
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.confirmDiscard')}
        cancelLabel={t('draft.keep')}
        onConfirm={onDiscard}
        onClose={closeSheet}
      />
    </View>
  );
}

import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, BottomSheet, DiscardDraftAction, ListRow } from '@/shared/components';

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
  const [isListOpen, setIsListOpen] = useState(false);
  const closeSheet = (): void => setIsListOpen(false);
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
          onPress={() => setIsListOpen(true)}
        />
      )}
      {draftsById[draftId] && <DiscardDraftAction onDiscard={onDiscard} />}
      <BottomSheet isOpen={isListOpen} title={t('draft.listTitle')} onClose={closeSheet}>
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
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RulesSummary } from '@/features/conditions';
import { ActionButton, AppText, BottomSheet } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import { createEditTarget, createNewTarget } from '@/shared/services/strategy.service';
import { formatDateTime } from '@candlewright/core/format';

import type { StrategySaver } from '../hooks/useSaveStrategy';

/** Asks what to do when the strategy was edited or deleted after this draft began. */
export function SaveConflictSheet({ mutation, save }: StrategySaver): ReactNode {
  const { t } = useTranslation('builder');
  const { db } = useServices().firebase;
  if (!mutation.isSuccess || mutation.data.status === 'saved') return null;

  const { status } = mutation.data;
  const { strategy } = mutation.variables;
  const newerStrategy = mutation.data.status === 'edited' ? mutation.data.newerStrategy : undefined;
  const footer = (
    <>
      <ActionButton
        requiresNetwork
        label={t('conflict.saveAsNew')}
        onPress={() => save({ strategy, target: createNewTarget(db) })}
      />
      {newerStrategy && (
        <ActionButton
          requiresNetwork
          variant="destructive"
          label={t('conflict.replace')}
          onPress={() => save({ strategy, target: createEditTarget(newerStrategy) })}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      isOpen
      title={t(`conflict.${status}.title`)}
      onClose={mutation.reset}
      footer={footer}
    >
      <AppText tone="muted">{t(`conflict.${status}.message`)}</AppText>
      {newerStrategy && (
        <>
          <View>
            <AppText variant="strong">{newerStrategy.name}</AppText>
            <AppText variant="caption" tone="muted">
              {t('conflict.savedAt', {
                count: newerStrategy.instruments.length,
                time: formatDateTime(newerStrategy.updatedAt),
              })}
            </AppText>
          </View>
          <RulesSummary rules={newerStrategy} />
        </>
      )}
    </BottomSheet>
  );
}

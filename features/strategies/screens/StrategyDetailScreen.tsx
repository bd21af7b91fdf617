import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  IconAction,
  MessageView,
  RemoteView,
  ScreenFrame,
} from '@/shared/components';

import { DeleteStrategySheet } from '../components/DeleteStrategySheet';
import { StrategyFooter } from '../components/StrategyFooter';
import { StrategyOverview } from '../components/StrategyOverview';
import { useStrategy } from '../hooks/useStrategies';

export function StrategyDetailScreen(): ReactNode {
  const { t } = useTranslation('strategies');
  const router = useRouter();
  const { id: strategyId } = useLocalSearchParams<{ id: string }>();
  const source = useStrategy(strategyId);
  const strategy = source.data;
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const editStrategy = () => router.push({ pathname: '/builder', params: { strategyId } });
  const copyStrategy = () => router.push({ pathname: '/builder', params: { copyOf: strategyId } });
  const returnToList = () => router.dismissTo('/strategies');

  const headerActions = strategy && (
    <>
      <IconAction icon="content-copy" label={t('detail.copy')} onPress={copyStrategy} />
      {!strategy.isCatalogue && (
        <>
          <IconAction icon="pencil-outline" label={t('detail.edit')} onPress={editStrategy} />
          <IconAction
            icon="trash-can-outline"
            label={t('detail.delete')}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </>
      )}
    </>
  );
  return (
    <ScreenFrame
      title={t(strategy?.isCatalogue ? 'detail.catalogueTitle' : 'detail.title')}
      headerActions={headerActions}
      footer={strategy && <StrategyFooter strategy={strategy} />}
    >
      <RemoteView source={source}>
        {(loadedStrategy) =>
          loadedStrategy ? (
            <StrategyOverview strategy={loadedStrategy} onCopy={copyStrategy} />
          ) : (
            <MessageView
              icon="layers-off-outline"
              title={t('detail.missingTitle')}
              message={t('detail.missingMessage')}
            >
              <ActionButton label={t('detail.missingAction')} onPress={returnToList} />
            </MessageView>
          )
        }
      </RemoteView>
      {/* Stays mounted, because the listener can report the deletion before the call returns. */}
      <DeleteStrategySheet
        strategyId={strategyId}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        onDeleted={returnToList}
      />
    </ScreenFrame>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView, RemoteView, ScreenFrame } from '@/shared/components';
import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { COLLECTIONS } from '@candlewright/core/storage';
import { strategySchema } from '@candlewright/core/strategies';

import { DeployForm } from '../components/DeployForm';

export function DeployScreen(): ReactNode {
  const { t } = useTranslation('deployments');
  const { strategyId, mode } = useLocalSearchParams<{ strategyId: string; mode?: string }>();
  const source = useLiveDocument(COLLECTIONS.strategies, strategyId, strategySchema);
  if (source.data)
    return <DeployForm strategy={source.data} initialMode={mode === 'live' ? 'live' : 'paper'} />;
  return (
    <ScreenFrame title={t('deploy.title')}>
      <RemoteView source={source}>
        {() => <MessageView icon="help-circle-outline" title={t('deploy.missing')} />}
      </RemoteView>
    </ScreenFrame>
  );
}

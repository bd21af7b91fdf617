import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionValues } from '@/features/conditions';
import {
  ActionButton,
  AppText,
  MessageView,
  Panel,
  RemoteView,
  ScreenFrame,
} from '@/shared/components';
import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { type Signal, signalSchema } from '@candlewright/core/deployments';
import { COLLECTIONS } from '@candlewright/core/storage';

import { AlertFigures } from '../components/AlertFigures';
import { AlertFooter } from '../components/AlertFooter';
import { AlertNotices } from '../components/AlertNotices';
import { useAlert } from '../hooks/useAlert';

function SignalAlert({ signal }: { signal: Signal }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  const alert = useAlert(signal);
  const group = alert.deployment?.rules[signal.kind === 'exit' ? 'exit' : 'entry'];
  return (
    <ScreenFrame
      title={t('alert.title')}
      subtitle={signal.strategyName}
      footer={<AlertFooter signal={signal} alert={alert} />}
    >
      <AlertNotices signal={signal} alert={alert} />
      <AlertFigures signal={signal} status={alert.status} />
      {group && signal.snapshots.length > 0 && (
        <Panel title={t('alert.conditionMet')}>
          <ConditionValues group={group} snapshots={signal.snapshots} />
        </Panel>
      )}
      <AppText variant="caption" tone="muted">
        {t('stopIsAlert')}
      </AppText>
      <ActionButton
        variant="text"
        isCompact
        label={t('alert.viewDeployment')}
        onPress={() => router.push(`/deployments/${signal.deploymentId}`)}
      />
    </ScreenFrame>
  );
}

export function SignalAlertScreen(): ReactNode {
  const { t } = useTranslation('deployments');
  const { signalId } = useLocalSearchParams<{ signalId: string }>();
  const source = useLiveDocument(COLLECTIONS.signals, signalId, signalSchema);
  if (source.data) return <SignalAlert key={signalId} signal={source.data} />;
  return (
    <ScreenFrame title={t('alert.title')}>
      <RemoteView source={source}>
        {() => <MessageView icon="bell-off-outline" title={t('alert.missing')} />}
      </RemoteView>
    </ScreenFrame>
  );
}

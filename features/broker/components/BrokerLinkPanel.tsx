import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  AppText,
  ConfirmSheet,
  Panel,
  Spinner,
  StatusPill,
  type Tone,
  ValueRow,
} from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { type LinkState, unlinkBrokerCall } from '@candlewright/core/broker-links';
import { formatDateTime } from '@candlewright/core/format';
import { BROKER_NAMES } from '@candlewright/core/market';

import { useBrokerLink } from '../hooks/useBrokerLink';

const TONE_BY_STATE: Record<LinkState, Tone> = { linked: 'gain', expired: 'brand', none: 'muted' };

/** The link's status with its actions, for Profile. */
export function BrokerLinkPanel(): ReactNode {
  const { t } = useTranslation(['broker', 'common']);
  const router = useRouter();
  const { state, status, isLoading } = useBrokerLink();
  const unlink = useCall(unlinkBrokerCall);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    unlink.reset();
  }

  if (isLoading)
    return (
      <Panel title={t('panel.title')}>
        <Spinner size="small" />
      </Panel>
    );
  return (
    <Panel>
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" variant="heading" className="shrink">
          {status ? BROKER_NAMES[status.broker] : t('panel.title')}
        </AppText>
        <StatusPill label={t(`states.${state}`)} tone={TONE_BY_STATE[state]} />
      </View>
      {status ? (
        <ValueRow label={t('panel.clientId')} value={status.brokerUserId} />
      ) : (
        <AppText tone="muted">{t('panel.notLinked')}</AppText>
      )}
      {status && state === 'linked' && (
        <ValueRow label={t('panel.sessionEnds')} value={formatDateTime(status.expiresAt)} />
      )}
      <View className="flex-row gap-3">
        {state !== 'linked' && (
          <ActionButton
            variant="secondary"
            isCompact
            className="flex-1"
            label={status ? t('relink.action') : t('common:actions.linkBroker')}
            onPress={() => router.push('/link-broker')}
          />
        )}
        {status && (
          <ActionButton
            variant="secondary"
            isCompact
            requiresNetwork
            className="flex-1"
            label={t('unlink.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('unlink.title')}
        message={t('unlink.message')}
        confirmLabel={t('unlink.confirm')}
        isDestructive
        requiresNetwork
        isBusy={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate({}, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    </Panel>
  );
}

import { useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  AppIcon,
  AppText,
  ErrorNotice,
  Notice,
  RemoteView,
  ScreenFrame,
  showToast,
  Spinner,
} from '@/shared/components';
import { useCallQuery } from '@/shared/hooks/useCallQuery';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useUserId } from '@/shared/hooks/useUserId';
import { listBrokersCall } from '@candlewright/core/broker-links';
import { BROKER_NAMES } from '@candlewright/core/market';

import { BrokerButton } from '../components/BrokerButton';
import { useLinkFlow } from '../hooks/useLinkFlow';
import { markLinkingSkipped } from '../services/skip-flag';

const ASSURANCES = [
  { key: 'password', icon: 'lock-outline' },
  { key: 'orders', icon: 'gesture-tap' },
  { key: 'session', icon: 'calendar-refresh-outline' },
] as const;

function LinkIntroduction(): ReactNode {
  const { t } = useTranslation('broker');
  return (
    <View className="grow justify-center gap-6 py-2">
      <View className="gap-2">
        <AppText variant="display">{t('link.headline')}</AppText>
        <AppText tone="muted">{t('link.introduction')}</AppText>
      </View>
      <View className="gap-3">
        {ASSURANCES.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <View className="h-9 w-9 items-center justify-center rounded-full bg-brand-tint">
              <AppIcon name={icon} tone="brand" size={18} />
            </View>
            <AppText className="flex-1">{t(`link.assurances.${key}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function LinkBrokerScreen(): ReactNode {
  const { t } = useTranslation('broker');
  const router = useRouter();
  const navigation = useNavigation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const brokerList = useCallQuery(listBrokersCall, {}, { persist: true });
  const isPushed = navigation.canGoBack();
  const leaveScreen = (): void =>
    router.canGoBack() ? router.back() : router.replace('/technicals');
  const flow = useLinkFlow((broker) => {
    showToast(t('link.linked', { broker: BROKER_NAMES[broker] }));
    leaveScreen();
  });

  function skipLinking(): void {
    markLinkingSkipped(userId);
    leaveScreen();
  }

  const frameProps = { title: t('link.title'), headerKind: isPushed ? 'stack' : 'plain' } as const;
  if (flow.isCompleting) {
    return (
      <ScreenFrame {...frameProps}>
        <View className="grow items-center justify-center gap-4">
          <Spinner />
          <AppText tone="muted">{t('link.completing')}</AppText>
        </View>
      </ScreenFrame>
    );
  }

  const skipFooter = (
    <View>
      <ActionButton variant="text" isCompact label={t('link.skip')} onPress={skipLinking} />
      <AppText variant="caption" tone="muted" className="text-center">
        {t(
          brokerList.data?.hasOperatorFeed === false ? 'link.skipWithoutFeed' : 'link.skipWithFeed',
        )}
      </AppText>
    </View>
  );
  return (
    <ScreenFrame {...frameProps} footer={isPushed ? null : skipFooter}>
      <LinkIntroduction />
      {flow.isDeclined && <Notice message={t('link.declined')} />}
      {flow.error && <ErrorNotice error={flow.error} onRetry={flow.retryStep} />}
      <RemoteView source={brokerList}>
        {({ brokers }) => (
          <View className="gap-3">
            {brokers.length === 0 && <Notice message={t('link.noBrokers')} />}
            {brokers.map((broker) => (
              <BrokerButton
                key={broker}
                broker={broker}
                isBusy={broker === flow.pendingBroker}
                disabled={!isOnline || flow.pendingBroker !== null}
                onPress={() => flow.startLinking(broker)}
              />
            ))}
          </View>
        )}
      </RemoteView>
    </ScreenFrame>
  );
}

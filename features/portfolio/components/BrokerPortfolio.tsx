import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { RelinkBanner, useBrokerLink } from '@/features/broker';
import { ActionButton, MessageView } from '@/shared/components';

import { useBrokerPortfolio } from '../hooks/useBrokerPortfolio';

import { PortfolioList } from './PortfolioList';

export function BrokerPortfolio({ tab }: { tab: 'positions' | 'holdings' }): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  const router = useRouter();
  const { state, isLoading } = useBrokerLink();
  const view = useBrokerPortfolio(tab);

  if (state === 'none' && !isLoading) {
    return (
      <ScrollView contentContainerClassName="grow">
        <MessageView
          icon="link-variant"
          title={t('unlinked.title')}
          message={t('unlinked.message')}
        >
          <ActionButton
            label={t('common:actions.linkBroker')}
            onPress={() => router.push('/link-broker')}
          />
        </MessageView>
      </ScrollView>
    );
  }
  const canShowRows = state !== 'expired' || view.rows.data !== undefined;
  return (
    <>
      <RelinkBanner />
      {canShowRows && <PortfolioList key={tab} tab={tab} view={view} />}
    </>
  );
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrokerLink } from '@/features/broker';
import { useOrders } from '@/features/orders';
import { ActionButton, ChoiceBar, ScreenFrame } from '@/shared/components';

import { BrokerPortfolio } from '../components/BrokerPortfolio';
import { PortfolioList } from '../components/PortfolioList';
import { usePaperPortfolio } from '../hooks/usePaperPortfolio';
import { PORTFOLIO_TABS } from '../services/portfolio-view';

function PaperPortfolio(): ReactNode {
  return <PortfolioList tab="paper" view={usePaperPortfolio()} />;
}

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation('portfolio');
  const router = useRouter();
  const params = useLocalSearchParams<{ tab?: string }>();
  const { state, isLoading } = useBrokerLink();
  const activeOrderCount = useOrders().data?.filter((order) => order.isActive).length ?? 0;
  const defaultTab = state === 'none' && !isLoading ? 'paper' : 'positions';
  const tab = PORTFOLIO_TABS.find((value) => value === params.tab) ?? defaultTab;

  const footer = (
    <ActionButton
      label={
        activeOrderCount > 0 ? t('orderBookActive', { count: activeOrderCount }) : t('orderBook')
      }
      icon="book-open-outline"
      variant="secondary"
      onPress={() => router.push('/orders')}
    />
  );
  return (
    <ScreenFrame title={t('title')} headerKind="tab" isScrollable={false} footer={footer}>
      <ChoiceBar
        label={t('view')}
        choices={PORTFOLIO_TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'paper' ? <PaperPortfolio /> : <BrokerPortfolio tab={tab} />}
    </ScreenFrame>
  );
}

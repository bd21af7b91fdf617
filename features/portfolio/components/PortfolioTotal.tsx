import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedLabel } from '@/features/instruments';
import { AppText, getSignTone, ValueRow } from '@/shared/components';
import { formatPercent, formatRupees } from '@candlewright/core/format';
import { type PortfolioRow, sumHoldingCost, sumRows } from '@candlewright/core/portfolio';

import type { PortfolioTab, PortfolioView } from '../services/portfolio-view';

interface PortfolioTotalProps {
  tab: PortfolioTab;
  rows: readonly PortfolioRow[];
  feed: PortfolioView['feed'];
}

export function PortfolioTotal({ tab, rows, feed }: PortfolioTotalProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const { pnl, unvaluedCount } = sumRows(rows);
  const cost = tab === 'holdings' ? sumHoldingCost(rows) : 0;
  const hasReturn = pnl !== null && cost > 0;
  return (
    <View className="gap-1 pb-5 pt-2">
      <AppText variant="label" tone="muted">
        {t(`total.${tab}`)}
      </AppText>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <AppText variant="display" tone={getSignTone(pnl)} isNumeric>
          {formatRupees(pnl, { signed: true })}
        </AppText>
        {hasReturn && (
          <AppText variant="strong" tone={getSignTone(pnl)} isNumeric>
            {formatPercent((pnl / cost) * 100, { signed: true })}
          </AppText>
        )}
      </View>
      {feed && <FeedLabel source={feed.source} asOf={feed.asOf} />}
      {pnl !== null && unvaluedCount > 0 && (
        <AppText variant="caption" tone="muted">
          {t('unvalued', { count: unvaluedCount })}
        </AppText>
      )}
      {hasReturn && (
        <View className="mt-2 gap-1">
          <ValueRow label={t('invested')} value={formatRupees(cost)} />
          <ValueRow label={t('currentValue')} value={formatRupees(cost + pnl)} />
        </View>
      )}
    </View>
  );
}

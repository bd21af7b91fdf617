import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeQuantity, useTickSize } from '@/features/orders';
import { ActionButton, AppText, getSignTone, Panel, StatusPill } from '@/shared/components';
import { formatCount, formatPrice, formatRupees } from '@candlewright/core/format';
import type { PortfolioRow } from '@candlewright/core/portfolio';

import type { PortfolioView } from '../services/portfolio-view';

interface PortfolioRowCardProps {
  row: PortfolioRow;
  view: PortfolioView;
}

function ExitAction({ row, view }: PortfolioRowCardProps): ReactNode {
  const { t } = useTranslation('portfolio');
  if (row.state === 'expired') return <StatusPill label={t('row.expired')} />;
  if (!row.exit) return null;
  if (row.exit.qty === 0) return <StatusPill label={t('row.exiting')} tone="note" />;
  return (
    <ActionButton
      label={t('row.exit')}
      accessibilityLabel={t('row.exitLabel', { symbol: row.symbol })}
      variant="secondary"
      isCompact
      requiresNetwork
      disabled={!view.canExit}
      isBusy={view.exitingRowKey === row.key}
      className="min-w-20"
      onPress={() => view.openExit(row)}
    />
  );
}

export function PortfolioRowCard({ row, view }: PortfolioRowCardProps): ReactNode {
  const { t } = useTranslation(['portfolio', 'orders']);
  const tickSize = useTickSize(row.instrumentId);

  function describeHeldQuantity(): string {
    const quantity = describeQuantity(Math.abs(row.qty), row.instrumentId, view.brokerId);
    if (row.qty === 0) return t('row.closed');
    if (row.state === 'soldFromHoldings') return t('row.soldFromHoldings', { quantity });
    return row.qty < 0 ? t('row.short', { quantity }) : quantity;
  }

  const details = compact([
    describeHeldQuantity(),
    row.product && t(`orders:product.${row.product}`),
    row.unsettledQty > 0 && t('row.unsettled', { quantity: formatCount(row.unsettledQty) }),
    row.exitingQty > 0 && t('row.inExitOrders', { quantity: formatCount(row.exitingQty) }),
  ]);
  return (
    <Panel testID="portfolio-row" className="mb-3 gap-1">
      <View className="flex-row items-start gap-3">
        <AppText variant="heading" className="flex-1">
          {row.symbol}
        </AppText>
        {row.state !== 'soldFromHoldings' && (
          <AppText variant="heading" tone={getSignTone(row.pnl)} isNumeric>
            {formatRupees(row.pnl, { signed: true })}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="label" isNumeric>
            {details.join(' · ')}
          </AppText>
          {row.qty !== 0 && (
            <View className="flex-row flex-wrap gap-x-3">
              <AppText variant="caption" tone="muted" isNumeric>
                {t('row.average', { price: formatPrice(row.avgPrice, tickSize) })}
              </AppText>
              <AppText variant="caption" tone="muted" isNumeric>
                {t('row.last', { price: formatPrice(row.lastPrice, tickSize) })}
              </AppText>
            </View>
          )}
        </View>
        <ExitAction row={row} view={view} />
      </View>
    </Panel>
  );
}

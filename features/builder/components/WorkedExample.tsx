import { round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, getSignTone } from '@/shared/components';
import { formatRupees } from '@candlewright/core/format';
import { calculateStopPrice, calculateTargetPrice } from '@candlewright/core/simulation';

import { useFormReading } from '../hooks/useFormReading';

const ENTRY_PRICE = 1000;
/** The fraction of the way to the target at which the trailed stop is shown. */
const TRAILING_EXAMPLE_PROGRESS = 0.75;

function formatAmount(rupees: number, signed = false): string {
  return formatRupees(rupees, { signed, decimals: Number.isInteger(round(rupees, 2)) ? 0 : 2 });
}

function Level({
  label,
  pnl,
  className,
}: {
  label: string;
  pnl: number;
  className?: string;
}): ReactNode {
  const { t } = useTranslation('builder');
  return (
    <View accessible className="flex-1">
      <AppText variant="label" isNumeric className={className}>
        {label}
      </AppText>
      <AppText variant="caption" tone={getSignTone(pnl)} isNumeric className={className}>
        {t('example.perShare', { amount: formatAmount(pnl, true) })}
      </AppText>
    </View>
  );
}

/** Shows the stop, the target and the trailing stop of one trade, as the engine calculates them. */
export function WorkedExample(): ReactNode {
  const { t } = useTranslation('builder');
  const { strategy, errors } = useFormReading({ ignoredFields: ['name', 'entry', 'exit'] });
  if (errors.stopLossPct || errors.targetPct || errors.trailingSlPct) return null;

  const stopPrice = calculateStopPrice(strategy, ENTRY_PRICE);
  const targetPrice = calculateTargetPrice(strategy, ENTRY_PRICE);
  if (targetPrice <= 0)
    return (
      <AppText variant="caption" tone="brand">
        {t('example.unreachableTarget')}
      </AppText>
    );

  const risk = Math.abs(stopPrice - ENTRY_PRICE);
  const reward = Math.abs(targetPrice - ENTRY_PRICE);
  const bestPrice = ENTRY_PRICE + (targetPrice - ENTRY_PRICE) * TRAILING_EXAMPLE_PROGRESS;
  return (
    <View className="gap-2 pt-1">
      <AppText variant="caption" tone="muted">
        {t(`example.entry.${strategy.side}`, { price: formatAmount(ENTRY_PRICE) })}
      </AppText>
      <View className="h-1.5 flex-row gap-1">
        <View className="min-w-1.5 rounded-full bg-loss" style={{ flex: risk / (risk + reward) }} />
        <View
          className="min-w-1.5 rounded-full bg-gain"
          style={{ flex: reward / (risk + reward) }}
        />
      </View>
      <View className="flex-row gap-3">
        <Level label={t('example.stop', { price: formatAmount(stopPrice) })} pnl={-risk} />
        <Level
          label={t('example.target', { price: formatAmount(targetPrice) })}
          pnl={reward}
          className="text-right"
        />
      </View>
      {strategy.trailingSlPct !== undefined && (
        <AppText variant="caption" tone="muted">
          {t(`example.trailing.${strategy.side}`, {
            bestPrice: formatAmount(bestPrice),
            stopPrice: formatAmount(calculateStopPrice(strategy, ENTRY_PRICE, bestPrice)),
          })}
        </AppText>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Expander, getSignTone, ValueRow } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { chargesSchema } from '@candlewright/core/charges';
import { formatRupees } from '@candlewright/core/format';
import { BROKER_NAMES } from '@candlewright/core/market';

const CHARGE_ITEMS = chargesSchema.keyof().exclude(['total']).options;

export function CostsSection({ backtest }: { backtest: FinishedBacktest }): ReactNode {
  const { t } = useTranslation('backtests');
  const { summary, slippagePct, source } = backtest;
  const { charges, slippage, pnl: netPnl } = summary.net;
  const totalCosts = charges.total + slippage;
  return (
    <Expander title={t('costs.title')} subtitle={formatRupees(totalCosts)}>
      {CHARGE_ITEMS.map((item) => (
        <ValueRow key={item} label={t(`costs.${item}`)} value={formatRupees(charges[item])} />
      ))}
      <ValueRow label={t('costs.slippage', { slippagePct })} value={formatRupees(slippage)} />
      <View className="h-px bg-divider" />
      <ValueRow label={t('costs.grossPnl')} value={formatRupees(summary.pnl, { signed: true })} />
      <ValueRow label={t('costs.total')} value={formatRupees(-totalCosts)} />
      <ValueRow
        label={t('costs.netPnl')}
        value={formatRupees(netPnl, { signed: true })}
        tone={getSignTone(netPnl)}
      />
      <AppText variant="caption" tone="muted">
        {t('costs.rates', { broker: BROKER_NAMES[source.broker] })}
      </AppText>
    </Expander>
  );
}

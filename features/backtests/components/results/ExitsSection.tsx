import { orderBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Expander, getSignTone, ProgressMeter, ValueRow } from '@/shared/components';
import { formatCount } from '@candlewright/core/format';
import type { NetMetrics } from '@candlewright/core/metrics';

import { formatWholePnl } from '../../services/result-format';

/** `exits` must not be empty. */
export function ExitsSection({ exits }: Pick<NetMetrics, 'exits'>): ReactNode {
  const { t } = useTranslation('backtests');
  const tradeCount = sumBy(exits, ({ trades }) => trades);
  const rows = orderBy(exits, ['trades'], ['desc']).map((exit) => ({
    ...exit,
    reason: t(`exitReasons.${exit.reason}`),
  }));
  return (
    <Expander title={t('exits.title')} subtitle={t('exits.subtitle', { reason: rows[0].reason })}>
      {rows.map(({ reason, trades, pnl }) => (
        <View key={reason} className="gap-1.5">
          <ValueRow
            label={t('exits.row', { reason, total: formatCount(trades) })}
            value={formatWholePnl(pnl)}
            tone={getSignTone(pnl)}
          />
          <ProgressMeter label={reason} value={trades} max={tradeCount} />
        </View>
      ))}
      <AppText variant="caption" tone="muted">
        {t('exits.hint')}
      </AppText>
    </Expander>
  );
}

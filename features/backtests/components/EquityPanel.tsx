import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/shared/charts';
import { Panel, RemoteView } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { type InstrumentId, isIntraday } from '@candlewright/core/market';

import { useCurve } from '../hooks/useCurve';
import { formatReturn, formatWholeRupees } from '../services/result-format';
import { toReturns } from '../services/return-curves';

interface EquityPanelProps {
  backtest: FinishedBacktest;
  /** Omit it for the account's curve. */
  instrumentId?: InstrumentId;
}

export function EquityPanel({ backtest, instrumentId }: EquityPanelProps): ReactNode {
  const { t } = useTranslation('backtests');
  return (
    // The minimum height keeps the content below from moving when the curve loads.
    <Panel title={t('equity.title')} className="min-h-[390px]">
      <RemoteView source={useCurve(backtest, instrumentId)}>
        {(curve) => {
          const series = instrumentId
            ? {
                label: t('equity.instrument'),
                values: toReturns(curve),
                formatValue: formatReturn,
                axisSuffix: '%',
              }
            : { label: t('equity.account'), values: curve.equity, formatValue: formatWholeRupees };
          return (
            <LineChart
              {...series}
              times={curve.times}
              baseline={series.values[0]}
              drawdowns={curve.drawdownPct}
              isIntraday={isIntraday(backtest.rules.timeframe)}
            />
          );
        }}
      </RemoteView>
    </Panel>
  );
}

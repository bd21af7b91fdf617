import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/shared/charts';
import { Panel, RemoteView } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { isIntraday } from '@candlewright/core/market';
import type { Curve } from '@candlewright/core/metrics';

import { useCurve } from '../../hooks/useCurve';
import { formatReturn } from '../../services/result-format';
import { alignReturns } from '../../services/return-curves';

export function CurveComparisonPanel({
  earlier,
  later,
}: Record<'earlier' | 'later', FinishedBacktest>): ReactNode {
  const { t } = useTranslation('backtests');
  const earlierSource = useCurve(earlier);
  const laterSource = useCurve(later);

  function renderChart(earlierCurve: Curve, laterCurve: Curve): ReactNode {
    const {
      times,
      returns: [earlierReturns, laterReturns],
    } = alignReturns([earlierCurve, laterCurve]);
    return (
      <LineChart
        label={t('compare.later')}
        times={times}
        values={laterReturns}
        comparison={{ label: t('compare.earlier'), values: earlierReturns }}
        baseline={0}
        axisSuffix="%"
        formatValue={formatReturn}
        isIntraday={isIntraday(earlier.rules.timeframe) && isIntraday(later.rules.timeframe)}
      />
    );
  }

  return (
    <Panel title={t('compare.curvesTitle')}>
      <RemoteView source={earlierSource}>
        {(earlierCurve) => (
          <RemoteView source={laterSource}>
            {(laterCurve) => renderChart(earlierCurve, laterCurve)}
          </RemoteView>
        )}
      </RemoteView>
    </Panel>
  );
}

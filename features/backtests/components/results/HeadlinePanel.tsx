import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, HeadlineFigure, Panel } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { BROKER_NAMES } from '@candlewright/core/market';

import { createReturnFigure } from '../../services/result-figures';
import { formatDateRange, formatWholePnl, formatWholeRupees } from '../../services/result-format';
import { FigureGrid } from '../FigureGrid';

export function HeadlinePanel({ backtest }: { backtest: FinishedBacktest }): ReactNode {
  const { t } = useTranslation('backtests');
  const { net, metrics, coverage } = backtest.summary;
  const hasNextOpenReturn = net.nextOpenReturnPct !== null;
  const comparisons = [
    createReturnFigure(t('headline.buyAndHold'), net.buyAndHoldReturnPct),
    hasNextOpenReturn
      ? createReturnFigure(t('headline.nextOpen'), net.nextOpenReturnPct)
      : createReturnFigure(t('headline.beforeCosts'), metrics.totalPnlPct),
  ];
  return (
    <Panel>
      <HeadlineFigure
        {...createReturnFigure(t('headline.netReturn'), net.returnPct)}
        explanation={t('headline.netPnl', {
          pnl: formatWholePnl(net.pnl),
          capital: formatWholeRupees(backtest.capital),
        })}
      />
      <FigureGrid isFilled figures={comparisons} />
      {hasNextOpenReturn && (
        <AppText variant="caption" tone="muted">
          {t('headline.nextOpenHint')}
        </AppText>
      )}
      {coverage && (
        <AppText variant="caption" tone="muted" className="text-[12px] leading-[16px]">
          {t('headline.source', {
            broker: BROKER_NAMES[backtest.source.broker],
            dates: formatDateRange(coverage),
          })}
        </AppText>
      )}
    </Panel>
  );
}

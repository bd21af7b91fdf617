import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Expander, getSignTone, MessageView, HeadlineFigure, Panel } from '@/shared/components';
import type { FinishedBacktest, InstrumentResult } from '@candlewright/core/backtests';

import { listGrossFigures } from '../../services/result-figures';
import { formatWholePnl } from '../../services/result-format';
import { listInstrumentNotes } from '../../services/result-notes';
import { EquityPanel } from '../EquityPanel';
import { FigureGrid } from '../FigureGrid';
import { NotesPanel } from '../NotesPanel';

interface InstrumentSummaryProps {
  backtest: FinishedBacktest;
  result: InstrumentResult;
}

export function InstrumentSummary({ backtest, result }: InstrumentSummaryProps): ReactNode {
  const { t } = useTranslation('backtests');
  const { instrumentId, metrics, pnl, netPnl, skippedEntries } = result;
  const hasSkippedEntries = Object.keys(skippedEntries).length > 0;
  return (
    <>
      {metrics.trades > 0 ? (
        <>
          <Panel>
            <HeadlineFigure
              label={t('costs.netPnl')}
              value={formatWholePnl(netPnl)}
              tone={getSignTone(netPnl)}
              explanation={t('beforeCosts', { value: formatWholePnl(pnl) })}
            />
          </Panel>
          <EquityPanel backtest={backtest} instrumentId={instrumentId} />
          <Expander title={t('gross.title')}>
            <FigureGrid figures={listGrossFigures(metrics, t)} />
          </Expander>
        </>
      ) : (
        <MessageView
          icon="chart-line-variant"
          title={t('noTrades.title')}
          message={t(hasSkippedEntries ? 'noTrades.allSkipped' : 'noTrades.noSignal')}
        />
      )}
      <NotesPanel notes={listInstrumentNotes(backtest, result, t)} />
    </>
  );
}

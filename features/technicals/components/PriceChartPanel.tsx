import type { ReactNode } from 'react';

import type { QuoteBatch } from '@/features/instruments';
import { CandleChart } from '@/shared/charts';
import { Panel } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';
import { buildLiveCandles, type Technicals } from '@candlewright/core/technicals';

interface PriceChartPanelProps {
  instrument: Instrument;
  technicals: Technicals;
  quoteBatch: QuoteBatch | undefined;
}

export function PriceChartPanel({
  instrument,
  technicals,
  quoteBatch,
}: PriceChartPanelProps): ReactNode {
  const quote = quoteBatch?.quotes.get(instrument.id);
  const livePrice = quoteBatch && quote && { price: quote.lastPrice, asOf: quoteBatch.asOf };
  return (
    <Panel>
      <CandleChart
        label={formatInstrumentId(instrument.id)}
        candles={buildLiveCandles(technicals, livePrice)}
        timeframe={technicals.timeframe}
        tickSize={instrument.tickSize}
        showsLastPrice
        height={220}
      />
    </Panel>
  );
}

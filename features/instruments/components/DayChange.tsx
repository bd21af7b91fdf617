import type { ReactNode } from 'react';

import { AppText, getSignTone } from '@/shared/components';
import type { Quote } from '@candlewright/core/brokers';
import {
  formatPercent,
  formatRupees,
  getPriceDecimals,
  MISSING_VALUE,
} from '@candlewright/core/format';

interface DayChangeProps {
  quote: Pick<Quote, 'lastPrice' | 'previousClose'> | undefined;
  /** Also shows the change in rupees, to this tick. */
  tickSize?: number;
}

/** The signed change since the previous close. */
export function DayChange({ quote, tickSize }: DayChangeProps): ReactNode {
  if (!quote?.previousClose)
    return (
      <AppText variant="label" tone="muted">
        {MISSING_VALUE}
      </AppText>
    );
  const change = quote.lastPrice - quote.previousClose;
  const percentText = formatPercent((change / quote.previousClose) * 100, { signed: true });
  return (
    <AppText variant="label" tone={getSignTone(change)} isNumeric>
      {tickSize
        ? `${formatRupees(change, { signed: true, decimals: getPriceDecimals(tickSize) })} (${percentText})`
        : percentText}
    </AppText>
  );
}

import { CallError } from '@candlewright/core/calls';
import type { InstrumentId } from '@candlewright/core/market';
import {
  getFundsCall,
  getPortfolioCall,
  rescalePaperPositionsCall,
  startHoldingsAuthorisationCall,
} from '@candlewright/core/portfolio';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { readPortfolio, rescalePaperPositions, runWithOrderSession } from '../orders';
import {
  type Callable,
  createCallable,
  enforceUserRateLimit,
  LIGHT_FUNCTION_OPTIONS,
  type ServerContext,
} from '../platform';

import { settlePaperPositions } from './settle-paper-positions';

function startHoldingsAuthorisation(
  context: ServerContext,
  userId: string,
  instrumentId: InstrumentId,
): Promise<string | null> {
  return runWithOrderSession(context, userId, async ({ broker, access, master }) => {
    const holdings = await broker.fetchHoldings(access, master.instruments);
    const sales = holdings
      .filter((holding) => holding.instrumentId === instrumentId && holding.sellableQuantity > 0)
      .map(({ isin, sellableQuantity }) => ({ isin, quantity: sellableQuantity }));
    // An empty list would ask the user to authorise every holding.
    if (sales.length === 0) throw new CallError('notFound', 'You hold none of these shares.');
    return broker.startHoldingsAuthorisation(access, sales);
  });
}

export function createPortfolioFunctions(
  context: ServerContext,
): Record<string, Callable | ScheduleFunction> {
  return {
    getPortfolio: createCallable(getPortfolioCall, async ({ userId }) => {
      await enforceUserRateLimit(context, userId, { name: 'portfolio', callsPerMinute: 60 });
      return readPortfolio(context, userId);
    }),

    getFunds: createCallable(getFundsCall, async ({ userId }) => {
      await enforceUserRateLimit(context, userId, { name: 'funds', callsPerMinute: 60 });
      return runWithOrderSession(context, userId, ({ broker, access }) =>
        broker.fetchFunds(access),
      );
    }),

    startHoldingsAuthorisation: createCallable(
      startHoldingsAuthorisationCall,
      async ({ userId }, { instrumentId }) => {
        await enforceUserRateLimit(context, userId, { name: 'authorisation', callsPerMinute: 30 });
        return { url: await startHoldingsAuthorisation(context, userId, instrumentId) };
      },
    ),

    rescalePaperPositions: createCallable(rescalePaperPositionsCall, async ({ userId }) => {
      await enforceUserRateLimit(context, userId, { name: 'paperSplits', callsPerMinute: 10 });
      await rescalePaperPositions(context, userId);
      return {};
    }),

    // MCX closes last, by 23:55, and an expired contract has no quote after midnight.
    settlePaperPositions: onSchedule(
      { ...LIGHT_FUNCTION_OPTIONS, schedule: '56-59 23 * * *', timeZone: 'Asia/Kolkata' },
      () => settlePaperPositions(context),
    ),
  };
}

import {
  type BacktestRequest,
  findRangeProblem,
  getDefaultSetup,
  runBacktestCall,
} from '@candlewright/core/backtests';
import { CallError, type CallRequest } from '@candlewright/core/calls';
import { toExchangeDate } from '@candlewright/core/market';
import { strategyRulesSchema } from '@candlewright/core/strategies';

import { enqueueJob } from '../jobs';
import { type Callable, createCallable, type ServerContext } from '../platform';

import { BACKTEST_JOB } from './backtest-job';
import { readStrategy } from './read-strategy';

async function enqueueBacktest(
  context: ServerContext,
  userId: string,
  { backtestId, strategyId, ...chosenSetup }: CallRequest<typeof runBacktestCall>,
): Promise<void> {
  const strategy = await readStrategy(context.db, userId, strategyId);
  const rules = strategyRulesSchema.parse(strategy);
  const today = toExchangeDate(context.clock.now());
  const setup = { ...getDefaultSetup(rules.timeframe, today), ...chosenSetup };
  const problem = findRangeProblem(rules, setup, today);
  if (problem) throw new CallError('invalid', problem.message);

  const fields: BacktestRequest = {
    ...setup,
    formatVersion: 1,
    strategyId,
    strategyName: strategy.name,
    rules,
  };
  await enqueueJob(context, BACKTEST_JOB, {
    id: backtestId,
    userId,
    totalCount: rules.instruments.length,
    fields,
  });
}

export function createBacktestFunctions(context: ServerContext): { runBacktest: Callable } {
  return {
    runBacktest: createCallable(runBacktestCall, async ({ userId }, request) => {
      await enqueueBacktest(context, userId, request);
      return { backtestId: request.backtestId };
    }),
  };
}

import { randomUUID } from 'node:crypto';

import {
  backtestSchema,
  type BacktestSetup,
  finishedBacktestSchema,
  resultPartSchema,
  runBacktestCall,
} from '@candlewright/core/backtests';
import { buildUsageId } from '@candlewright/core/plans';
import type { StrategyDraft } from '@candlewright/core/strategies';
import { BACKTEST_JOB } from '@candlewright/functions/backtests';
import { processJob } from '@candlewright/functions/jobs';

import { storeStrategy } from '../../../dev/seed/store-strategy';
import type { TestServer } from '../support/test-server';

/** The date on which a test server's clock starts. */
export const TODAY = '2026-12-09';

export type Trader = Awaited<ReturnType<typeof createTrader>>;

/** Creates a trial user, with the steps of a backtest as methods. */
export async function createTrader(server: TestServer) {
  const { context, db } = server;
  const userId = await server.createTrialUser();

  async function queueBacktest(
    overrides: Partial<StrategyDraft> = {},
    setup: Partial<BacktestSetup> = {},
  ) {
    const strategy = await storeStrategy(context, userId, overrides);
    const request = { ...setup, backtestId: randomUUID(), strategyId: strategy.id };
    await server.callAs(userId, runBacktestCall, request);
    return request;
  }

  async function readBacktest(backtestId: string) {
    return backtestSchema.parse((await db.doc(`backtests/${backtestId}`).get()).data());
  }

  async function processBacktest(backtestId: string) {
    await processJob(context, BACKTEST_JOB, backtestId);
    return readBacktest(backtestId);
  }

  async function finishBacktest(
    overrides?: Partial<StrategyDraft>,
    setup?: Partial<BacktestSetup>,
  ) {
    const { backtestId } = await queueBacktest(overrides, setup);
    const backtest = await processBacktest(backtestId);
    expect(backtest.error).toBeUndefined();
    return finishedBacktestSchema.parse(backtest);
  }

  async function readPart(backtestId: string, path: string) {
    return resultPartSchema.parse((await db.doc(`backtests/${backtestId}/${path}`).get()).data())
      .json;
  }

  async function readUsedCount(): Promise<number> {
    return (await db.doc(`usage/${buildUsageId(userId, TODAY)}`).get()).get('backtests') ?? 0;
  }

  return {
    userId,
    queueBacktest,
    readBacktest,
    processBacktest,
    finishBacktest,
    readPart,
    readUsedCount,
  };
}

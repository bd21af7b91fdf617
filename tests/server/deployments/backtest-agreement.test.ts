import { pick, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { type ConditionGroup, parseConditionItem } from '@candlewright/core/conditions';
import { MINUTE_MS, parseExchangeDate, type Timeframe } from '@candlewright/core/market';
import { computeBacktestReport, DEFAULT_SLIPPAGE_PCT } from '@candlewright/core/metrics';
import type { StrategyDraft } from '@candlewright/core/strategies';
import { loadSimulationMarket } from '@candlewright/functions/backtests';
import { openFeed } from '@candlewright/functions/market-data';

import {
  type DeploymentServer,
  OTHER_STOCK,
  startDeploymentServer,
  STOCK,
} from './deployment-support';

const TRADE_FIELDS = [
  'instrumentId',
  'quantity',
  'entryTime',
  'entryPrice',
  'exitTime',
  'exitPrice',
  'exitReason',
  'netPnl',
] as const;
const CLOSE_TIME = Date.parse('2026-12-09T15:30:00+05:30');

function parseGroup(timeframe: Timeframe, ...texts: string[]): ConditionGroup {
  const items = texts.map((text) => {
    const result = parseConditionItem(text, { timeframe });
    if (!result.success) throw new Error(result.error.message);
    return result.data;
  });
  return { op: 'and', items };
}

const SHARED_RULES = {
  instruments: [STOCK, OTHER_STOCK, 'NSE:INFY'],
  sizing: { type: 'capitalPct', value: 30 },
  maxOpenTrades: 2,
} satisfies Partial<StrategyDraft>;
const DRAFTS: Partial<StrategyDraft>[] = [
  {
    ...SHARED_RULES,
    timeframe: '1m',
    entry: parseGroup('1m', 'EMA(5) crosses above EMA(13)'),
    stopLossPct: 0.4,
    trailingSlPct: 0.25,
    targetPct: 0.5,
  },
  {
    ...SHARED_RULES,
    timeframe: '5m',
    side: 'sell',
    stopLossPct: 0.3,
    targetPct: 0.4,
    entry: parseGroup('5m', 'RSI(7) < RSI(7) of "NIFTY 50"', 'close < 1.1 * high on 1D'),
    exit: parseGroup('5m', 'close crosses above SMA(3) on 15m'),
  },
];

let server: DeploymentServer;
const deploymentIds: string[] = [];

beforeAll(async () => {
  server = await startDeploymentServer('2026-12-09T09:10:10+05:30');
  const trader = await server.createTrader();
  for (const draft of DRAFTS) deploymentIds.push(await trader.deployStrategy(draft));

  const runArbitrary = fc.record({
    gapMinutes: fc.constantFrom(1, 1, 1, 2, 7, 23),
    isDoubled: fc.constantFrom(false, false, true),
  });
  for (const { gapMinutes, isDoubled } of fc.sample(runArbitrary, { seed: 6, numRuns: 400 })) {
    if (server.clock.now() > CLOSE_TIME) break;
    server.clock.advanceBy(gapMinutes * MINUTE_MS);
    await Promise.all([server.evaluateAfter(0), isDoubled && server.evaluateAfter(0)]);
  }
  // The rate limiter runs on the system clock, where a day's requests would hold up the backtests.
  await server.db.recursiveDelete(server.db.collection('rateLimits'));
}, 300_000);
afterAll(() => server.close());

it.each(DRAFTS.map(({ timeframe }, index) => ({ timeframe, index })))(
  'gives the backtest’s trades over a $timeframe day of skipped and doubled runs',
  async ({ index }) => {
    const { id, rules, capital, brokerId, netPnl } = await server.readDeployment(
      deploymentIds[index],
    );
    const startTime = parseExchangeDate('2026-12-09');
    const feed = await openFeed(server.context, null);
    const { market } = await loadSimulationMarket(server.context, feed, {
      rules,
      startTime,
      endTime: server.clock.now(),
    });
    const { trades } = computeBacktestReport({
      rules,
      market,
      startTime,
      capital,
      brokerId,
      slippagePct: DEFAULT_SLIPPAGE_PCT,
    });
    const expectedTrades = trades.map((trade) => pick(trade, TRADE_FIELDS));

    const signals = await server.listSignals(id);
    const signalledTrades = signals.flatMap((signal) =>
      signal.kind === 'exit' ? pick({ ...signal.trade, netPnl: signal.netPnl }, TRADE_FIELDS) : [],
    );
    expect(expectedTrades.length).toBeGreaterThan(10);
    expect(sortBy(signalledTrades, ['entryTime', 'instrumentId'])).toEqual(
      sortBy(expectedTrades, ['entryTime', 'instrumentId']),
    );
    expect(signals).toHaveLength(2 * expectedTrades.length);
    expect(netPnl).toBeCloseTo(
      sumBy(expectedTrades, (trade) => trade.netPnl),
      6,
    );
  },
);

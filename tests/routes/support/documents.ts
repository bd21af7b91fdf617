import { generateResultParts } from '@/functions/src/backtests/generate-result-parts';
import { buildSignals } from '@/functions/src/deployments/evaluator/build-signals';
import type { FinishedBacktest, LatestBacktest } from '@candlewright/core/backtests';
import type { Deployment } from '@candlewright/core/deployments';
import { computeBaseline, computeLuckResult, type LuckCheck } from '@candlewright/core/luck';
import { DAY_MS, MINUTE_MS, toExchangeDate } from '@candlewright/core/market';
import { createLiveOrder } from '@candlewright/core/orders';
import {
  checkLatestBar,
  getScannerRules,
  packSnapshots,
  type Scan,
} from '@candlewright/core/scanners';
import { advanceSimulation, createSimulationState } from '@candlewright/core/simulation';
import { strategyRulesSchema } from '@candlewright/core/strategies';

import { BROKER_STATUS, SCANNER, STRATEGY, USER } from './account';
import { EVALUATOR, FEED_SOURCE, HISTORY_START, MARKET, NOW, STOCK } from './market';

const RULES = strategyRulesSchema.parse(STRATEGY);
const SETTINGS = { capital: 100_000, slippagePct: 0.05, brokerId: 'kite' } as const;
const SIMULATION_INPUT = { ...SETTINGS, rules: RULES, market: MARKET, startTime: HISTORY_START };

const STRATEGY_FIELDS = {
  formatVersion: 1,
  userId: USER.id,
  strategyId: STRATEGY.id,
  strategyName: STRATEGY.name,
  rules: RULES,
} as const;

const FINISHED_JOB_FIELDS = {
  userId: USER.id,
  createdAt: NOW,
  status: 'done',
  attempt: 1,
  heartbeatAt: NOW,
  progress: { completedCount: 1, totalCount: 1 },
} as const;

async function buildBacktestDocuments() {
  const baseline = computeBaseline(SIMULATION_INPUT);
  const { report } = baseline;
  const backtest: FinishedBacktest = {
    ...FINISHED_JOB_FIELDS,
    ...STRATEGY_FIELDS,
    ...SETTINGS,
    id: 'backtest1',
    from: toExchangeDate(HISTORY_START),
    to: toExchangeDate(NOW - DAY_MS),
    summary: report.summary,
    results: report.rows.map((row) => ({ ...row, contract: { ...STOCK, isContinuous: false } })),
    source: FEED_SOURCE,
    asOf: MARKET.asOf,
  };
  const latestBacktest: LatestBacktest = {
    ...STRATEGY_FIELDS,
    backtestId: backtest.id,
    createdAt: NOW,
    netReturnPct: report.summary.net.returnPct,
    tradeCount: report.trades.length,
  };
  const luckCheck: LuckCheck = {
    ...FINISHED_JOB_FIELDS,
    ...STRATEGY_FIELDS,
    id: 'check1',
    backtestId: backtest.id,
    sequenceNumber: 0,
    result: await computeLuckResult(baseline, {
      loadMarket: async (asOf) => ({ ...MARKET, asOf }),
      onProgress: async () => undefined,
    }),
  };
  const partEntries = [...generateResultParts(RULES, MARKET, report)].map(
    ({ path, json }) => [`backtests/backtest1/${path}`, { userId: USER.id, json }] as const,
  );
  return {
    ...Object.fromEntries(partEntries),
    'backtests/backtest1': backtest,
    'latestBacktests/latest1': latestBacktest,
    'luckChecks/check1': luckCheck,
  };
}

function buildDeploymentDocuments() {
  const startTime = MARKET.asOf - DAY_MS;
  const { state, events } = advanceSimulation({
    ...SIMULATION_INPUT,
    startTime,
    state: createSimulationState(),
  });
  const deployment: Deployment = {
    ...STRATEGY_FIELDS,
    ...SETTINGS,
    id: 'deployment1',
    mode: 'live',
    feedPoolId: USER.id,
    state: 'active',
    startedAt: startTime,
    runningSince: startTime,
    validUntil: NOW + 5 * DAY_MS,
    endedAt: null,
    history: [],
    simulation: state,
    closedTradeCount: 0,
    netPnl: 0,
    checkedAt: NOW,
    nextCheckAt: NOW + MINUTE_MS,
    issue: null,
    reminders: {
      warnedEndTime: null,
      linkCheckedOpenTime: null,
      issueNotifiedAt: null,
      repeats: [],
    },
  };
  const [entrySignal] = buildSignals(
    { deployment, market: MARKET, evaluator: EVALUATOR, now: NOW },
    events,
  );
  return {
    'deployments/deployment1': { ...deployment, simulation: JSON.stringify(state) },
    'signals/signal1': { ...entrySignal, id: 'signal1' },
  };
}

function buildScan(): Scan {
  const evaluation = EVALUATOR.evaluateInstrument(STOCK.id);
  const { snapshots, close, barTime } = checkLatestBar(evaluation, SCANNER.conditions)!;
  const match = {
    ...packSnapshots(snapshots),
    instrumentId: STOCK.id,
    tickSize: STOCK.tickSize,
    lastPrice: close,
    previousClose: evaluation.bars.close.at(-2)!,
  };
  return {
    ...FINISHED_JOB_FIELDS,
    id: 'scan1',
    formatVersion: 1,
    scannerId: SCANNER.id,
    rules: getScannerRules(SCANNER),
    result: {
      matches: [match],
      unchecked: [],
      checkedCount: 1,
      barTime,
      isBarForming: false,
      source: FEED_SOURCE,
      asOf: NOW,
    },
  };
}

/** Returns, by path, the documents of a user who has used every feature once. */
export async function buildDocuments(): Promise<Record<string, object>> {
  const order = createLiveOrder(
    USER.id,
    {
      key: 'key1',
      instrumentId: STOCK.id,
      side: 'buy',
      qty: 10,
      price: 900,
      product: 'delivery',
      isExit: false,
    },
    { account: BROKER_STATUS, opensAt: null },
    NOW,
  );
  return {
    ...(await buildBacktestDocuments()),
    ...buildDeploymentDocuments(),
    [`users/${USER.id}`]: USER,
    [`brokerStatuses/${USER.id}`]: BROKER_STATUS,
    [`watchlists/${USER.id}`]: { userId: USER.id, instruments: [STOCK.id] },
    [`orders/${order.id}`]: {
      ...order,
      placement: 'confirmed',
      status: 'open',
      brokerOrderId: '1',
    },
    'strategies/strategy1': STRATEGY,
    'strategies/catalogue1': { ...STRATEGY, id: 'catalogue1', ownerId: null, isCatalogue: true },
    'scanners/scanner1': SCANNER,
    'scans/scan1': buildScan(),
  };
}

import { CallError, type CallRequest } from '@candlewright/core/calls';
import {
  applyMarketHours,
  type Deployment,
  type deployStrategyCall,
  type HistorySpan,
} from '@candlewright/core/deployments';
import { DAY_MS, getDayStart } from '@candlewright/core/market';
import { createSimulationState } from '@candlewright/core/simulation';
import { COLLECTIONS } from '@candlewright/core/storage';
import { type StrategyRules, strategyRulesSchema } from '@candlewright/core/strategies';
import { groupBy } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';

import { listNamedInstrumentIds, planCandleRequests, readStrategy } from '../backtests';
import { loadCalendars, openFeed } from '../market-data';
import { commitWithinLimit, requireFreeSlot } from '../plans';
import { enforceUserRateLimit, type ServerContext } from '../platform';

import { stopDeployments } from './change-deployment';
import {
  requireContract,
  requireLiveTrading,
  requireLotFits,
  requireTradable,
} from './deploy-checks';
import { createSlotRequest } from './deployment-limit';
import { getDeploymentReference, serializeDeployment } from './deployment-store';
import { requireFeedCapacity } from './feed-capacity';
import { createMarketDirectory, isAnyMarketOpen, type MarketDirectory } from './market-directory';

type DeployRequest = CallRequest<typeof deployStrategyCall>;

const DEPLOY_RATE_LIMIT = { name: 'deployStrategy', callsPerMinute: 30 };

/** Plans the candles of a backtest that starts today, so that both read the same bars. */
function planHistory(rules: StrategyRules, directory: MarketDirectory, now: number): HistorySpan[] {
  const requests = planCandleRequests(
    { rules, startTime: getDayStart(now), endTime: now },
    directory.getSchedule,
  )
    // On 1D, minutes are loaded only for the days on which a trade is open.
    .filter(({ timeframe }) => rules.timeframe !== '1D' || timeframe === '1D');
  return Object.values(groupBy(requests, ({ timeframe, from }) => `${timeframe}/${from}`)).map(
    (group) => ({
      timeframe: group[0].timeframe,
      from: group[0].from,
      instrumentIds: group.map(({ instrumentId }) => instrumentId),
    }),
  );
}

async function buildDeployment(
  context: ServerContext,
  userId: string,
  request: DeployRequest,
): Promise<Deployment> {
  const { db, clock } = context;
  const { mode, capital } = request;
  const [strategy, feed, calendars] = await Promise.all([
    readStrategy(db, userId, request.strategyId),
    openFeed(context, userId),
    loadCalendars(db),
  ]);
  const rules = strategyRulesSchema.parse(strategy);
  const directory = createMarketDirectory(
    await feed.loadInstruments(),
    calendars,
    rules.dynamicContracts,
  );
  const contracts = rules.instruments.map((instrumentId) =>
    requireContract(directory, instrumentId),
  );
  for (const instrumentId of listNamedInstrumentIds(rules))
    requireContract(directory, instrumentId);
  requireTradable(null, contracts);
  if (mode === 'live') await requireLiveTrading(context, userId, rules, directory);
  await requireLotFits(feed, rules, contracts, capital);

  const now = clock.now();
  const history = planHistory(rules, directory, now);
  await requireFeedCapacity(db, feed, { rules, history });
  return {
    id: request.deploymentId,
    formatVersion: 1,
    userId,
    strategyId: request.strategyId,
    strategyName: strategy.name,
    rules,
    mode,
    capital,
    brokerId: feed.source.broker,
    feedPoolId: feed.capacity.poolId,
    state: applyMarketHours('waiting', isAnyMarketOpen(rules, directory, now)),
    startedAt: now,
    runningSince: now,
    validUntil: now + request.validityDays * DAY_MS,
    endedAt: null,
    history,
    simulation: createSimulationState(),
    closedTradeCount: 0,
    netPnl: 0,
    checkedAt: null,
    nextCheckAt: now,
    issue: null,
    reminders: {
      warnedEndTime: null,
      linkCheckedOpenTime: null,
      issueNotifiedAt: null,
      repeats: [],
    },
  };
}

async function isAlreadyDeployed(reference: DocumentReference, userId: string): Promise<boolean> {
  const snapshot = await reference.get();
  if (snapshot.exists && snapshot.get('userId') !== userId) {
    throw new CallError('notFound', 'This no longer exists.');
  }
  return snapshot.exists;
}

/** A request whose `deploymentId` exists is a retry, and changes nothing. */
export async function deployStrategy(
  context: ServerContext,
  userId: string,
  request: DeployRequest,
): Promise<void> {
  const { db } = context;
  const { deploymentId, strategyId } = request;
  const reference = getDeploymentReference(db, deploymentId);
  if (await isAlreadyDeployed(reference, userId)) return;
  await enforceUserRateLimit(context, userId, DEPLOY_RATE_LIMIT);
  // Checked again in the commit. Here it spares the broker's requests.
  const slotRequest = createSlotRequest(context, userId, deploymentId);
  await requireFreeSlot(context, slotRequest);

  const deployment = await buildDeployment(context, userId, request);
  await commitWithinLimit(context, slotRequest, async (batch) => {
    if (!(await isAlreadyDeployed(reference, userId)))
      batch.create(reference, serializeDeployment(deployment));
  });

  const strategySnapshot = await db.collection(COLLECTIONS.strategies).doc(strategyId).get();
  if (!strategySnapshot.exists) {
    await stopDeployments(context, userId, strategyId);
    throw new CallError('notFound', 'This strategy was deleted while it was being deployed.');
  }
}

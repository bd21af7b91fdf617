import { randomUUID } from 'node:crypto';

import { recordPurchaseCall } from '@candlewright/core/accounts';
import { runBacktestCall } from '@candlewright/core/backtests';
import { startBrokerLinkCall } from '@candlewright/core/broker-links';
import { recordSignalCall } from '@candlewright/core/deployments';
import { runLuckCheckCall } from '@candlewright/core/luck';
import { placeOrderCall } from '@candlewright/core/orders';
import { runScanCall, startLiveScanCall } from '@candlewright/core/scanners';
import { getTechnicalsCall } from '@candlewright/core/technicals';
import { BACKTEST_JOB } from '@candlewright/functions/backtests';
import { processJob } from '@candlewright/functions/jobs';
import { LUCK_JOB } from '@candlewright/functions/luck';
import { SCAN_JOB } from '@candlewright/functions/scans';

import { storeScanner } from '../../../dev/seed/store-scanner';
import { storeStrategy } from '../../../dev/seed/store-strategy';
import {
  createLocalPurchaseVerifier,
  LOCAL_RECEIPT_PREFIX,
} from '../../../dev/stand-ins/local-purchase-verifier';
import { type DeploymentServer, STOCK, type Trader } from '../deployments/deployment-support';
import { createTicket } from '../orders/trader';

export type FeatureIds = Awaited<ReturnType<typeof exerciseEveryFeature>>;

/** Leaves one of every kind of record for `trader`, and returns their ids. */
export async function exerciseEveryFeature(server: DeploymentServer, trader: Trader) {
  const { context, callAs } = server;
  const { userId } = trader;
  context.purchaseVerifier = createLocalPurchaseVerifier(server.clock);
  const receipt = LOCAL_RECEIPT_PREFIX + randomUUID();
  await callAs(userId, recordPurchaseCall, { receipt });

  const brokerAccount = await trader.linkBroker();
  const { consentUrl } = await callAs(userId, startBrokerLinkCall, {
    broker: 'upstox',
    returnUrl: 'candlewright://broker-callback',
  });
  const consentState = new URL(consentUrl).searchParams.get('state')!;
  await callAs(userId, getTechnicalsCall, { instrumentId: 'NSE:INFY', timeframe: '1D' });
  await server.db.doc(`watchlists/${userId}`).set({ userId, instruments: [STOCK] });

  const { id: strategyId } = await storeStrategy(context, userId, {
    entry: {
      op: 'and',
      items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 50 }],
    },
  });
  const { backtestId } = await callAs(userId, runBacktestCall, {
    strategyId,
    backtestId: randomUUID(),
  });
  await processJob(context, BACKTEST_JOB, backtestId);
  const { checkId } = await callAs(userId, runLuckCheckCall, { backtestId });
  await processJob(context, LUCK_JOB, checkId);

  const { id: scannerId } = await storeScanner(context, userId);
  const { scanId } = await callAs(userId, runScanCall, { scannerId, scanId: randomUUID() });
  await processJob(context, SCAN_JOB, scanId);
  await callAs(userId, startLiveScanCall, { scannerId, intervalMin: 5 });

  await server.scriptMinutes([100, 100, 100]);
  const deploymentId = await trader.deployStrategy();
  const liveDeploymentId = await trader.deployStrategy({}, { mode: 'live' });
  await server.evaluateAfter(1);
  const [{ id: signalId }] = await server.listSignals(deploymentId);
  const [{ id: liveSignalId }] = await server.listSignals(liveDeploymentId);
  await callAs(userId, recordSignalCall, { signalId });
  const { order } = await callAs(
    userId,
    placeOrderCall,
    createTicket({ instrumentId: STOCK, price: 95 }),
  );

  return {
    userId,
    receipt,
    brokerAccount,
    consentState,
    strategyId,
    backtestId,
    scannerId,
    deploymentId,
    signalId,
    liveSignalId,
    orderId: order.id,
  };
}

import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { difference, keyBy } from 'es-toolkit';

import type { CallContract } from '@candlewright/core/calls';
import { DAY_MS } from '@candlewright/core/market';

import {
  type DeploymentServer,
  startDeploymentServer,
  STOCK,
} from '../deployments/deployment-support';
import { createTicket } from '../orders/trader';

import { exerciseEveryFeature, type FeatureIds } from './exercise-every-feature';

const contracts = keyBy(
  readdirSync('core/src')
    .flatMap((moduleName) => Object.entries(jest.requireActual(`@candlewright/core/${moduleName}`)))
    .filter(([exportName, value]) => exportName.endsWith('Call') && typeof value === 'object')
    .map(([, contract]) => contract as CallContract),
  ({ name }) => name,
);

let server: DeploymentServer;
let owner: FeatureIds;
let strangerId: string;

beforeAll(async () => {
  server = await startDeploymentServer();
  owner = await exerciseEveryFeature(server, await server.createTrader());
  const stranger = await server.createTrader();
  await stranger.linkBroker();
  strangerId = stranger.userId;
}, 180_000);
afterAll(() => server.close());

test('every function without a call contract is a trigger, a schedule or a broker endpoint', () => {
  expect(difference(Object.keys(server.functions), Object.keys(contracts)).sort()).toEqual([
    'brokerPostback',
    'brokerRedirect',
    'evaluateDeployments',
    'processBacktest',
    'processLuckCheck',
    'processScan',
    'refreshInstrumentMasters',
    'resumeJob',
    'runEvaluationJob',
    'runLiveScans',
    'settlePaperPositions',
    'sweepAccounts',
    'sweepJobs',
    'sweepOrders',
  ]);
});

test.each(Object.keys(contracts))('%s refuses a signed-out caller', async (name) => {
  await expect(server.callAs(null, contracts[name], {})).rejects.toMatchObject({
    details: { code: 'unauthenticated' },
  });
});

/** Each request also carries all of the owner's ids, of which its schema keeps those that it takes. */
const OTHER_FIELDS_BY_CALL: Record<string, () => object> = {
  runBacktest: () => ({ backtestId: randomUUID() }),
  runLuckCheck: () => ({}),
  cancelJob: () => ({ collection: 'backtests', jobId: owner.backtestId }),
  retryJob: () => ({ collection: 'backtests', jobId: owner.backtestId, attempt: 1 }),
  deployStrategy: () => ({ deploymentId: randomUUID(), mode: 'paper', capital: 1_000_000 }),
  pauseDeployment: () => ({}),
  resumeDeployment: () => ({}),
  stopDeployment: () => ({}),
  extendDeployment: () => ({ validUntil: server.clock.now() + 40 * DAY_MS }),
  deleteStrategy: () => ({}),
  recordSignal: () => ({}),
  placeOrder: () => createTicket({ instrumentId: STOCK, signalId: owner.liveSignalId }),
  modifyOrder: () => ({ qty: 5, price: 95 }),
  cancelOrder: () => ({}),
  runScan: () => ({ scanId: randomUUID() }),
  startLiveScan: () => ({ intervalMin: 15 }),
  stopLiveScan: () => ({}),
  deleteScanner: () => ({}),
};

test.each(Object.keys(OTHER_FIELDS_BY_CALL))("%s refuses another user's ids", async (name) => {
  const request = { ...owner, ...OTHER_FIELDS_BY_CALL[name]() };
  await expect(server.callAs(strangerId, contracts[name], request)).rejects.toMatchObject({
    details: { code: 'notFound' },
  });
});

test("brokerCallback refuses another user's consent state", async () => {
  const code = await server.control.issueLoginCode(owner.brokerAccount);
  await expect(
    server.callAs(strangerId, contracts.brokerCallback, { state: owner.consentState, code }),
  ).rejects.toMatchObject({ details: { code: 'notFound' } });
});

test("removePushToken leaves another user's token", async () => {
  await server.callAs(strangerId, contracts.removePushToken, { token: owner.userId });
  expect(
    (await server.db.collection('pushTokens').where('userId', '==', owner.userId).get()).size,
  ).toBe(1);
});

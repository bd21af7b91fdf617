import { randomUUID } from 'node:crypto';

import { mapValues } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/https';

import { runBacktestCall } from '@candlewright/core/backtests';
import type { CallContract } from '@candlewright/core/calls';
import { recordSignalCall, resumeDeploymentCall } from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';
import { placeOrderCall } from '@candlewright/core/orders';

import { storeStrategy } from '../../dev/seed/store-strategy';

import { createTicket, expectRefusal, setUpOrderServer } from './orders/trader';

const { createTrader } = setUpOrderServer();

test('every function states its region, memory, timeout and instance limit', async () => {
  const { functions } = (await createTrader()).server;

  const endpoints = mapValues(functions, (handler) => (handler as HttpsFunction).__endpoint);

  expect(endpoints).toMatchObject(
    mapValues(functions, () => ({
      region: ['asia-south1'],
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      maxInstances: expect.any(Number),
    })),
  );
});

test.each<[string, CallContract]>([
  ['placeLiveOrder', placeOrderCall],
  ['enqueueJob', runBacktestCall],
  ['recordSignal', recordSignalCall],
  ['resumeDeployment', resumeDeploymentCall],
])('a user past the %s rate limit is refused', async (limitName, contract) => {
  const { server, userId } = await createTrader();
  const { id: strategyId } = await storeStrategy(server.context, userId);
  await server.db
    .doc(`rateLimits/user_${userId}_${limitName}`)
    .set({ minute: Math.floor(server.clock.now() / MINUTE_MS), callCount: 1000 });
  const id = randomUUID();
  const request = { ...createTicket(), strategyId, backtestId: id, deploymentId: id, signalId: id };

  await expectRefusal(server.callAs(userId, contract, request), 'rateLimited');
});

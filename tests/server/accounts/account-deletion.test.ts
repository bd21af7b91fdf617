import { randomUUID } from 'node:crypto';

import { pickBy } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import {
  applyReferralCodeCall,
  createAccountCall,
  deleteAccountCall,
  recordPurchaseCall,
} from '@candlewright/core/accounts';
import { runBacktestCall } from '@candlewright/core/backtests';
import { getQuotesCall } from '@candlewright/core/market-data';
import { BACKTEST_JOB } from '@candlewright/functions/backtests';
import { processJob } from '@candlewright/functions/jobs';
import { requireUser } from '@candlewright/functions/plans';

import { storeStrategy } from '../../../dev/seed/store-strategy';
import { type DeploymentServer, startDeploymentServer } from '../deployments/deployment-support';

import { exerciseEveryFeature, type FeatureIds } from './exercise-every-feature';

let server: DeploymentServer;
beforeAll(async () => (server = await startDeploymentServer()));
afterAll(() => server.close());

/** Returns each document's path and data as text, including subcollections of missing documents. */
async function dumpDocuments(
  parent: Firestore | DocumentReference,
): Promise<Record<string, string>> {
  const collections = await parent.listCollections();
  const references = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const dumps = await Promise.all(
    references.map(async (reference) => ({
      [reference.path]: reference.path + JSON.stringify((await reference.get()).data()),
      ...(await dumpDocuments(reference)),
    })),
  );
  return Object.assign({}, ...dumps);
}

/** A test user's email contains their id, so this finds both. */
async function findDocumentsAbout(userId: string) {
  return pickBy(await dumpDocuments(server.db), (text) => text.includes(userId));
}

describe('after a user of every feature deletes their account', () => {
  let deleted: FeatureIds;
  let otherUserId: string;
  let otherDocuments: object;

  beforeAll(async () => {
    deleted = await exerciseEveryFeature(server, await server.createTrader());
    const { referralCode } = await requireUser(server.context, deleted.userId);
    await server.callAs(await server.createTrialUser(), applyReferralCodeCall, {
      code: referralCode,
    });
    otherUserId = (await exerciseEveryFeature(server, await server.createTrader())).userId;
    otherDocuments = await findDocumentsAbout(otherUserId);
    await server.callAs(deleted.userId, deleteAccountCall, {});
  }, 180_000);

  test('no document holds their id or email', async () => {
    expect(await findDocumentsAbout(deleted.userId)).toEqual({});
  });

  test("another user's documents are whole", async () => {
    expect(Object.keys(otherDocuments).length).toBeGreaterThan(20);
    expect(await findDocumentsAbout(otherUserId)).toEqual(otherDocuments);
  });

  test('their login is gone', async () => {
    await expect(server.context.auth.getUser(deleted.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('their broker session has ended', async () => {
    expect((await server.control.readAccount(deleted.brokerAccount)).activeSessionCount).toBe(0);
  });

  test('their purchase cannot serve another account', async () => {
    const userId = await server.createTrialUser();
    await expect(
      server.callAs(userId, recordPurchaseCall, { receipt: deleted.receipt }),
    ).rejects.toThrow('already used');
  });

  test('a device that is still signed in creates nothing', async () => {
    await Promise.allSettled([
      server.callAs(deleted.userId, createAccountCall, {}),
      server.callAs(deleted.userId, getQuotesCall, { instrumentIds: ['NSE:INFY'] }),
    ]);
    expect(await findDocumentsAbout(deleted.userId)).toEqual({});
  });
});

test('deletion needs a sign-in within five minutes', async () => {
  const signedInAt = Date.now() - 6 * 60_000;
  await expect(
    server.callAs(await server.createTrialUser(), deleteAccountCall, {}, { signedInAt }),
  ).rejects.toMatchObject({
    details: { code: 'reauthenticate' },
  });
});

test('the sweep finishes an interrupted deletion', async () => {
  const { userId } = await server.createTrader();
  await storeStrategy(server.context, userId);
  const deleteSpy = jest
    .spyOn(server.db, 'recursiveDelete')
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(server.callAs(userId, deleteAccountCall, {})).rejects.toThrow('Interrupted');
  deleteSpy.mockRestore();

  await server.runSchedule('sweepAccounts');
  expect(await findDocumentsAbout(userId)).toEqual({});
});

test('a backtest that finishes after the deletion stores nothing', async () => {
  const userId = await server.createTrialUser();
  const { id: strategyId } = await storeStrategy(server.context, userId);
  const { backtestId } = await server.callAs(userId, runBacktestCall, {
    strategyId,
    backtestId: randomUUID(),
  });
  const interruptedJob: typeof BACKTEST_JOB = {
    ...BACKTEST_JOB,
    async execute(...args) {
      await server.callAs(userId, deleteAccountCall, {});
      return BACKTEST_JOB.execute(...args);
    },
  };
  await processJob(server.context, interruptedJob, backtestId);
  expect(await findDocumentsAbout(userId)).toEqual({});
});

import { randomUUID } from 'node:crypto';

import {
  applyReferralCodeCall,
  createAccountCall,
  recordPurchaseCall,
} from '@candlewright/core/accounts';
import { DAY_MS } from '@candlewright/core/market';
import { requireUser } from '@candlewright/functions/plans';

import {
  createLocalPurchaseVerifier,
  LOCAL_RECEIPT_PREFIX,
} from '../../../dev/stand-ins/local-purchase-verifier';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
beforeEach(() => {
  server.context.purchaseVerifier = createLocalPurchaseVerifier(server.clock);
});
afterAll(() => server.close());

const createReceipt = () => LOCAL_RECEIPT_PREFIX + randomUUID();
const readUser = (userId: string) => requireUser(server.context, userId);
const recordPurchase = (userId: string, receipt = createReceipt()) =>
  server.callAs(userId, recordPurchaseCall, { receipt });
const applyCode = (userId: string, code: string) =>
  server.callAs(userId, applyReferralCodeCall, { code });

async function createReferral() {
  const referrer = await readUser(await server.createTrialUser());
  server.clock.advanceBy(1);
  const userId = await server.createTrialUser();
  await applyCode(userId, referrer.referralCode);
  return { referrer, userId };
}

test('creating the account again does not restart the trial', async () => {
  const user = await readUser(await server.createTrialUser());
  server.clock.advanceBy(DAY_MS);
  await server.callAs(user.id, createAccountCall, {});
  expect(await readUser(user.id)).toEqual(user);
});

describe('purchases', () => {
  test('a verified purchase activates the plan for the paid period', async () => {
    const userId = await server.createTrialUser();
    await recordPurchase(userId);
    expect(await readUser(userId)).toMatchObject({
      plan: 'active',
      accessEndsAt: server.clock.now() + 30 * DAY_MS,
    });
  });

  test('a made-up receipt gains neither a plan nor a reward', async () => {
    const { referrer, userId } = await createReferral();
    await expect(recordPurchase(userId, 'made-up')).rejects.toThrow('did not confirm');
    expect([(await readUser(userId)).plan, (await readUser(referrer.id)).rewardDays]).toEqual([
      'trial',
      0,
    ]);
  });

  test('without a verifier, every purchase is refused', async () => {
    server.context.purchaseVerifier = undefined;
    await expect(recordPurchase(await server.createTrialUser())).rejects.toThrow(
      'cannot be confirmed',
    );
  });

  test('a purchase sent by two accounts at once serves one of them', async () => {
    const userIds = [await server.createTrialUser(), await server.createTrialUser()];
    const receipt = createReceipt();
    await Promise.allSettled(userIds.map((userId) => recordPurchase(userId, receipt)));
    const users = await Promise.all(userIds.map(readUser));
    expect(users.map(({ plan }) => plan).sort()).toEqual(['active', 'trial']);
  });

  test('a purchase sent again by its owner adds no time', async () => {
    const userId = await server.createTrialUser();
    const receipt = createReceipt();
    await recordPurchase(userId, receipt);
    const subscriber = await readUser(userId);
    server.clock.advanceBy(DAY_MS);
    await recordPurchase(userId, receipt);
    expect(await readUser(userId)).toEqual(subscriber);
  });
});

describe('referrals', () => {
  test('entering a code earns the referrer nothing yet', async () => {
    const { referrer } = await createReferral();
    expect(await readUser(referrer.id)).toEqual(referrer);
  });

  test('the referrer gets 7 days for the first subscription only', async () => {
    const { referrer, userId } = await createReferral();
    await recordPurchase(userId);
    await recordPurchase(userId);
    expect(await readUser(referrer.id)).toMatchObject({
      rewardDays: 7,
      accessEndsAt: referrer.createdAt + 14 * DAY_MS,
    });
  });

  test('a code is read in any letter case and spacing', async () => {
    const referrer = await readUser(await server.createTrialUser());
    const userId = await server.createTrialUser();
    await applyCode(userId, ` ${referrer.referralCode.toLowerCase().replace(/.{4}/, '$& - ')} `);
    expect((await readUser(userId)).referredBy).toBe(referrer.id);
  });

  test('no one can refer themselves', async () => {
    const user = await readUser(await server.createTrialUser());
    await expect(applyCode(user.id, user.referralCode)).rejects.toThrow('your own code');
  });

  test('two users cannot refer each other', async () => {
    const { referrer, userId } = await createReferral();
    await expect(applyCode(referrer.id, (await readUser(userId)).referralCode)).rejects.toThrow(
      'joined after you',
    );
  });

  test('an unknown code is refused by name', async () => {
    await expect(applyCode(await server.createTrialUser(), '00000000')).rejects.toThrow('00000000');
  });
});

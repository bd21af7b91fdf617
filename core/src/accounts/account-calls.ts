import { z } from 'zod';

import { defineCall } from '../calls';

import { referralCodeSchema } from './referral-code';

const emptySchema = z.object({});
const pushTokenSchema = z.object({ token: z.string().min(1).max(4096) });

/** Creates the caller's user document with a trial. A repeated call changes nothing. */
export const createAccountCall = defineCall({
  name: 'createAccount',
  request: emptySchema,
  response: emptySchema,
});

export const applyReferralCodeCall = defineCall({
  name: 'applyReferralCode',
  request: z.object({ code: referralCodeSchema }),
  response: emptySchema,
});

export const recordPurchaseCall = defineCall({
  name: 'recordPurchase',
  request: z.object({ receipt: z.string().min(1).max(100_000) }),
  response: emptySchema,
});

export const setPushEnabledCall = defineCall({
  name: 'setPushEnabled',
  request: z.object({ pushEnabled: z.boolean() }),
  response: emptySchema,
});

export const registerPushTokenCall = defineCall({
  name: 'registerPushToken',
  request: pushTokenSchema,
  response: emptySchema,
});

export const removePushTokenCall = defineCall({
  name: 'removePushToken',
  request: pushTokenSchema,
  response: emptySchema,
});

/** Refused with `reauthenticate` unless the caller signed in within the last five minutes. */
export const deleteAccountCall = defineCall({
  name: 'deleteAccount',
  request: emptySchema,
  response: emptySchema,
});

import {
  applyReferralCodeCall,
  createAccountCall,
  deleteAccountCall,
  recordPurchaseCall,
  registerPushTokenCall,
  removePushTokenCall,
  setPushEnabledCall,
} from '@candlewright/core/accounts';
import { COLLECTIONS } from '@candlewright/core/storage';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { registerPushToken, removePushToken } from '../notifications';
import {
  type Callable,
  createCallable,
  enforceUserRateLimit,
  LIGHT_FUNCTION_OPTIONS,
  type ServerContext,
} from '../platform';

import { applyReferralCode } from './apply-referral-code';
import { createAccount } from './create-account';
import { deleteAccount, resumeAccountDeletions } from './delete-account';
import { expirePlans } from './expire-plans';
import { recordPurchase } from './record-purchase';

const ACCOUNT_RATE_LIMIT = { name: 'account', callsPerMinute: 20 };
const DELETION_OPTIONS = { ...LIGHT_FUNCTION_OPTIONS, timeoutSeconds: 540 };

export function createAccountFunctions(
  context: ServerContext,
): Record<string, Callable | ScheduleFunction> {
  return {
    createAccount: createCallable(createAccountCall, async (caller) => {
      await createAccount(context, caller);
      return {};
    }),

    applyReferralCode: createCallable(applyReferralCodeCall, async ({ userId }, { code }) => {
      await enforceUserRateLimit(context, userId, ACCOUNT_RATE_LIMIT);
      await applyReferralCode(context, userId, code);
      return {};
    }),

    recordPurchase: createCallable(recordPurchaseCall, async ({ userId }, { receipt }) => {
      await enforceUserRateLimit(context, userId, ACCOUNT_RATE_LIMIT);
      await recordPurchase(context, userId, receipt);
      return {};
    }),

    setPushEnabled: createCallable(setPushEnabledCall, async ({ userId }, { pushEnabled }) => {
      await context.db.collection(COLLECTIONS.users).doc(userId).update({ pushEnabled });
      return {};
    }),

    registerPushToken: createCallable(registerPushTokenCall, async ({ userId }, { token }) => {
      await enforceUserRateLimit(context, userId, ACCOUNT_RATE_LIMIT);
      await registerPushToken(context, userId, token);
      return {};
    }),

    removePushToken: createCallable(removePushTokenCall, async ({ userId }, { token }) => {
      await removePushToken(context, userId, token);
      return {};
    }),

    deleteAccount: createCallable(
      deleteAccountCall,
      async (caller) => {
        await deleteAccount(context, caller);
        return {};
      },
      DELETION_OPTIONS,
    ),

    sweepAccounts: onSchedule({ ...DELETION_OPTIONS, schedule: 'every 30 minutes' }, async () => {
      await expirePlans(context);
      await resumeAccountDeletions(context);
    }),
  };
}

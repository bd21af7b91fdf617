import { randomUUID } from 'node:crypto';

import {
  type CallContract,
  CallError,
  type CallInput,
  type CallResponse,
} from '@candlewright/core/calls';
import { DAY_MS } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { createAccount } from '@candlewright/functions/accounts';
import type { ServerContext } from '@candlewright/functions/platform';

import { getFunctionsUrl, getServiceUrl } from '../dev-environment';
import { getStackContext } from '../stack/stack-context';

import { TEST_PASSWORD } from './test-logins';

export interface StackUser {
  userId: string;
  email: string;
  /** Calls a function in the emulator over HTTP, as the app does. Rejects with a `CallError`. */
  call: <Contract extends CallContract>(
    contract: Contract,
    input: CallInput<Contract>,
  ) => Promise<CallResponse<Contract>>;
}

async function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Creates a trial user on the running stack, with `TEST_PASSWORD`. */
export async function createStackUser(
  email: string = `${randomUUID().slice(0, 8)}@candlewright.test`,
): Promise<StackUser> {
  const context = getStackContext();
  const { idToken, localId: userId } = await postJson(
    `${getServiceUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=dev`,
    { email, password: TEST_PASSWORD, returnSecureToken: true },
  );
  await createAccount(context, { userId, email });

  async function call<Contract extends CallContract>(
    contract: Contract,
    input: CallInput<Contract>,
  ) {
    const { result, error } = await postJson(
      `${getFunctionsUrl()}/${contract.name}`,
      { data: input },
      { authorization: `Bearer ${idToken}` },
    );
    if (error) throw new CallError(error.details?.code ?? 'internal', error.message);
    return contract.response.parse(result) as CallResponse<Contract>;
  }
  return { userId, email, call };
}

/** Gives the user a subscription without a purchase. */
export async function grantSubscription(
  { db, clock }: ServerContext,
  userId: string,
): Promise<void> {
  const subscriptionEndsAt = clock.now() + 90 * DAY_MS;
  await db
    .collection(COLLECTIONS.users)
    .doc(userId)
    .update({ plan: 'active', subscriptionEndsAt, accessEndsAt: subscriptionEndsAt });
}

import { randomBytes } from 'node:crypto';

import { consentStateSchema } from '@candlewright/core/broker-links';
import { CallError } from '@candlewright/core/calls';
import { type BrokerId, brokerIdSchema, MINUTE_MS } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { z } from 'zod';

import { getBroker, listConfiguredBrokers } from '../brokers';
import { type ServerContext, updateAtomically } from '../platform';

import { storeBrokerSession } from './link-store';
import { ANONYMOUS_ACCOUNT, createAcquirePermit } from './rate-limit/broker-permits';
import { isAllowedReturnUrl } from './return-url';

const ATTEMPT_TTL_MS = 10 * MINUTE_MS;
const STATE_BYTE_COUNT = 24;

/** The document `brokerLinkAttempts/{state}`. */
const linkAttemptSchema = z.object({
  userId: z.string(),
  broker: brokerIdSchema,
  returnUrl: z.string(),
  status: z.enum(['started', 'exchanging', 'linked', 'failed']),
  expireAt: z.instanceof(Timestamp),
});
type LinkAttempt = z.infer<typeof linkAttemptSchema>;

function getAttemptReference({ db }: ServerContext, state: string): DocumentReference {
  return db.collection(COLLECTIONS.brokerLinkAttempts).doc(state);
}

/** Returns the URL of the broker's consent page. */
export async function startLinkAttempt(
  context: ServerContext,
  userId: string,
  { broker, returnUrl }: Pick<LinkAttempt, 'broker' | 'returnUrl'>,
): Promise<string> {
  const settings = context.getSettings();
  if (!isAllowedReturnUrl(returnUrl, settings.appReturnUrls)) {
    throw new CallError('invalid', 'Brokers can’t be linked from this address.');
  }
  const state = randomBytes(STATE_BYTE_COUNT).toString('hex');
  const consentUrl = getBroker(settings, broker).buildConsentUrl(state);
  const expireAt = Timestamp.fromMillis(context.clock.now() + ATTEMPT_TTL_MS);
  const attempt: LinkAttempt = { userId, broker, returnUrl, status: 'started', expireAt };
  await getAttemptReference(context, state).create(attempt);
  return consentUrl;
}

/** Returns the app URL to which to forward a broker's redirect, or null if it names no attempt. */
export async function resolveReturnUrl(
  context: ServerContext,
  query: URLSearchParams,
): Promise<string | null> {
  const settings = context.getSettings();
  const state = listConfiguredBrokers(settings)
    .map((brokerId) => getBroker(settings, brokerId).parseRedirect(query).state)
    .find((candidate) => consentStateSchema.safeParse(candidate).success);
  if (!state) return null;
  const snapshot = await getAttemptReference(context, state).get();
  if (!snapshot.exists) return null;

  const attempt = linkAttemptSchema.parse(snapshot.data());
  const { code } = getBroker(settings, attempt.broker).parseRedirect(query);
  const returnUrl = new URL(attempt.returnUrl);
  returnUrl.searchParams.set('state', state);
  if (code) returnUrl.searchParams.set('code', code);
  return returnUrl.href;
}

/** Exchanges `code` for a session at most once, and only for the user who started the attempt. */
export async function completeLinkAttempt(
  context: ServerContext,
  userId: string,
  { state, code }: { state: string; code: string },
): Promise<BrokerId> {
  const reference = getAttemptReference(context, state);
  // A concurrent duplicate waits here for the outcome of the first call.
  const attempt = await pRetry(() => claimAttempt(context, reference, userId), {
    retries: 80,
    minTimeout: 250,
    factor: 1,
    shouldRetry: ({ error }) => error instanceof CallError && error.code === 'conflict',
  });
  if (attempt.status === 'linked') return attempt.broker;

  try {
    const broker = getBroker(context.getSettings(), attempt.broker);
    const acquirePermit = createAcquirePermit(context.db, broker, ANONYMOUS_ACCOUNT);
    const session = await broker.createSession({ code, now: context.clock.now(), acquirePermit });
    await storeBrokerSession(context, userId, attempt.broker, session);
  } catch (error) {
    await reference.update({ status: 'failed' });
    throw error;
  }
  await reference.update({ status: 'linked' });
  return attempt.broker;
}

/** Moves a `started` attempt to `exchanging`. Returns the attempt as it was before. */
function claimAttempt(
  { clock }: ServerContext,
  reference: DocumentReference,
  userId: string,
): Promise<LinkAttempt> {
  return updateAtomically(reference, (current) => {
    const attempt = current && linkAttemptSchema.parse(current);
    if (attempt?.userId !== userId) {
      throw new CallError('notFound', 'This link wasn’t started from your account. Start again.');
    }
    if (attempt.status === 'linked') return { result: attempt };
    if (attempt.status === 'failed' || clock.now() >= attempt.expireAt.toMillis()) {
      throw new CallError('invalid', 'This link has expired. Start linking again.');
    }
    if (attempt.status === 'exchanging') {
      throw new CallError('conflict', 'Linking didn’t finish. Start linking again.');
    }
    return { fields: { status: 'exchanging' }, result: attempt };
  });
}

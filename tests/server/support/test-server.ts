import { randomBytes } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';
import type { CallableRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import {
  type CallContract,
  type CallInput,
  type CallResponse,
  omitUndefinedFields,
} from '@candlewright/core/calls';
import type { PushPayload } from '@candlewright/core/notifications';
import { createFunctions } from '@candlewright/functions';
import { createAccount } from '@candlewright/functions/accounts';
import {
  type Callable,
  parseServerSettings,
  type ServerContext,
} from '@candlewright/functions/platform';

import { getFunctionsUrl } from '../../../dev/dev-environment';
import { startSimulatedBroker } from '../../../dev/simulated-broker';
import { createSimulatedBrokerSettings } from '../../../dev/simulated-broker/broker-settings';
import { connectAdmin } from '../../../dev/stack/connect-admin';

type BrokerOptions = Omit<Parameters<typeof startSimulatedBroker>[0], 'clock'>;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Runs the server's code in this process, on a Firestore project, clock and simulated broker of its
 * own. Triggers and schedules do not fire, so a test calls their handlers.
 */
export async function startTestServer({
  startTime = '2026-12-09T11:00:00+05:30',
  brokerOptions = {} as BrokerOptions,
} = {}) {
  const projectId = `demo-test-${randomBytes(6).toString('hex')}`;
  const { app, db, auth } = connectAdmin(projectId, projectId);

  let time = Date.parse(startTime);
  const clock = {
    now: () => time,
    setTime: (isoTime: string) => (time = Date.parse(isoTime)),
    advanceBy: (durationMs: number) => (time += durationMs),
  };

  const broker = await startSimulatedBroker({ clock, port: 0, ...brokerOptions });
  const settings = parseServerSettings({
    functionsUrl: getFunctionsUrl(),
    tokenEncryptionKey: randomBytes(32).toString('base64'),
    ...createSimulatedBrokerSettings(broker.url),
  });
  const sentPushes: { token: string; payload: PushPayload }[] = [];
  const context: ServerContext = {
    db,
    auth,
    clock,
    getSettings: () => settings,
    push: { send: async (token, payload) => void sentPushes.push({ token, payload }) },
  };
  const functions = createFunctions(context);

  /** Calls as `userId`, or signed out if null. A refusal rejects with `details.code`. */
  async function callAs<Contract extends CallContract>(
    userId: string | null,
    contract: Contract,
    input: CallInput<Contract>,
    { signedInAt = Date.now() } = {},
  ) {
    const token = { email: `${userId}@example.com`, auth_time: signedInAt / 1000 };
    const request = {
      data: omitUndefinedFields(input),
      auth: userId ? { uid: userId, token } : undefined,
    };
    const response = await (functions[contract.name] as Callable).run(request as CallableRequest);
    return contract.response.parse(response) as CallResponse<Contract>;
  }

  async function runSchedule(functionName: string) {
    await (functions[functionName] as ScheduleFunction).run({
      scheduleTime: new Date(time).toISOString(),
    });
  }

  async function createTrialUser(userId = `user${randomBytes(10).toString('hex')}`) {
    const email = `${userId}@example.com`;
    await auth.createUser({ uid: userId, email });
    await createAccount(context, { userId, email });
    return userId;
  }

  async function close() {
    await broker.close();
    await deleteApp(app);
  }

  return {
    context,
    db,
    clock,
    broker,
    settings,
    sentPushes,
    functions,
    callAs,
    runSchedule,
    createTrialUser,
    close,
  };
}

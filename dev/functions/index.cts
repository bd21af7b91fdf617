import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFunctions } from '@candlewright/functions';
import { HEAVY_FUNCTION_OPTIONS, parseServerSettings } from '@candlewright/functions/platform';
import { mapValues, once, pick } from 'es-toolkit';
import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { CloudEvent, CloudFunction } from 'firebase-functions/v2/core';

import { connectAdmin } from '../stack/connect-admin';
import { recordPush } from '../stack/control-client';
import { openSharedClock } from '../stack/shared-clock';
import { createLocalPurchaseVerifier } from '../stand-ins/local-purchase-verifier';

const TRIGGER_NAMES = [
  'processBacktest',
  'processLuckCheck',
  'processScan',
  'resumeJob',
  'runEvaluationJob',
];

// This entry runs bundled, from a subdirectory of the cache directory.
const cacheDirectory = path.dirname(__dirname);
const clock = openSharedClock(cacheDirectory);
const { db, auth } = connectAdmin();

const functions = createFunctions({
  db,
  auth,
  clock,
  getSettings: once(() =>
    parseServerSettings(
      JSON.parse(readFileSync(path.join(cacheDirectory, 'settings.json'), 'utf8')),
    ),
  ),
  push: { send: recordPush },
  purchaseVerifier: createLocalPurchaseVerifier(clock),
});

// The emulator does not fire schedules, so the stack requests each run through this handler.
const runSchedule = onRequest(HEAVY_FUNCTION_OPTIONS, async (request, response) => {
  const scheduledFunction = functions[request.body.functionName] as ScheduleFunction;
  await scheduledFunction.run({ scheduleTime: new Date(clock.now()).toISOString() });
  response.json({});
});

// The Firestore emulator delivers one event at a time and waits for its handler, so a long job would
// block every other trigger. These handlers return at once, and the job continues in their process.
const detachedTriggers = mapValues(pick(functions, TRIGGER_NAMES), (value) => {
  const trigger = value as CloudFunction<CloudEvent<unknown>>;
  return Object.assign(
    (event: CloudEvent<unknown>) => void trigger(event).catch(console.error),
    trigger,
  );
});

module.exports = { ...functions, ...detachedTriggers, runSchedule };

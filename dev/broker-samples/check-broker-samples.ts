import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type BrokerId, brokerIdSchema } from '@candlewright/core/market';

import { KITE_SAMPLE_CHECKS } from './kite-sample-checks';
import type { SampleChecks } from './sample-check';
import { startStubBrokerServer } from './stub-broker-server';
import { UPSTOX_SAMPLE_CHECKS } from './upstox-sample-checks';

const USAGE = 'Usage: check-broker-samples.ts DIRECTORY (with the subdirectories kite and upstox)';

const CHECKS: Record<BrokerId, SampleChecks> = {
  kite: KITE_SAMPLE_CHECKS,
  upstox: UPSTOX_SAMPLE_CHECKS,
};

async function runCheck(
  samplesDirectory: string,
  brokerId: BrokerId,
  check: SampleChecks[string],
): Promise<void> {
  const server = await startStubBrokerServer();
  const readSample = (fileName: string): string =>
    readFileSync(path.join(samplesDirectory, brokerId, fileName), 'utf8');
  try {
    await check({
      broker: server.brokers[brokerId],
      server,
      readSample,
      serveSample: (route, fileName) => server.setReplies(route, { body: readSample(fileName) }),
    });
  } finally {
    await server.stop();
  }
}

/** Reads the brokers' own sample replies through the adapters, and returns the exit code. */
async function checkBrokerSamples(samplesDirectory: string | undefined): Promise<number> {
  const brokerIds = brokerIdSchema.options;
  if (!samplesDirectory || !brokerIds.every((id) => existsSync(path.join(samplesDirectory, id)))) {
    console.error(USAGE);
    return 2;
  }

  let passedCount = 0;
  let failedCount = 0;
  for (const brokerId of brokerIds) {
    for (const [title, check] of Object.entries(CHECKS[brokerId])) {
      try {
        await runCheck(samplesDirectory, brokerId, check);
        passedCount += 1;
      } catch (error) {
        failedCount += 1;
        console.error(`FAILED ${brokerId}: ${title}\n`, error);
      }
    }
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
}

void checkBrokerSamples(process.argv[2]).then((exitCode) => {
  process.exitCode = exitCode;
});

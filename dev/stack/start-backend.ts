import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildFunctions } from '@candlewright/functions/build';

import { DEV_PORTS, LOOPBACK_HOST } from '../dev-environment';
import { seedOperatorData } from '../seed/seed-operator-data';
import { startSimulatedBroker } from '../simulated-broker';

import { startControlServer } from './control-server';
import { startEmulators } from './emulators';
import { CACHE_DIRECTORY, DEV_DIRECTORY, FUNCTIONS_OUTPUT_DIRECTORY, SETTINGS_PATH } from './paths';
import { registerCleanup } from './run-script';
import { openSharedClock } from './shared-clock';
import { getStackContext } from './stack-context';
import type { StackSettings } from './stack-settings';

interface BackendOptions {
  bindHost?: string;
  shouldWatch?: boolean;
}

/** Starts the emulators with the dev Functions, the simulated broker and the control server. */
export async function startBackend(
  { serverSettings, isRealBroker, clockOffsetMs, candlesDirectory }: StackSettings,
  { bindHost = LOOPBACK_HOST, shouldWatch = false }: BackendOptions = {},
): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  // The settings can hold a developer's own broker keys.
  await writeFile(SETTINGS_PATH, JSON.stringify(serverSettings), { mode: 0o600 });
  registerCleanup(() => rm(SETTINGS_PATH, { force: true }));

  const clock = openSharedClock(CACHE_DIRECTORY);
  clock.writeOffset(clockOffsetMs);
  startControlServer(clock, isRealBroker, bindHost);

  if (!isRealBroker) {
    await startSimulatedBroker({
      clock,
      host: bindHost,
      port: DEV_PORTS.broker,
      candlesDirectory,
      functionsUrl: serverSettings.functionsUrl,
    });
  }

  const build = await buildFunctions({
    entryPoint: path.join(DEV_DIRECTORY, 'functions/index.cts'),
    outputDirectory: FUNCTIONS_OUTPUT_DIRECTORY,
  });
  await (shouldWatch ? build.watch() : build.dispose());

  await startEmulators(['auth', 'firestore', 'functions'], bindHost);
  await seedOperatorData(getStackContext());
}

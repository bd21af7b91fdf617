import { readFileSync } from 'node:fs';

import { parseServerSettings, type ServerContext } from '@candlewright/functions/platform';
import { once } from 'es-toolkit';

import { connectAdmin } from './connect-admin';
import { CACHE_DIRECTORY, SETTINGS_PATH } from './paths';
import { openSharedClock } from './shared-clock';

/** Returns the running stack's database, clock and settings, for seeds, tests and benchmarks. */
export const getStackContext: () => ServerContext = once(() => {
  const { db, auth } = connectAdmin();
  const settings = parseServerSettings(JSON.parse(readFileSync(SETTINGS_PATH, 'utf8')));
  return { db, auth, clock: openSharedClock(CACHE_DIRECTORY), getSettings: () => settings };
});

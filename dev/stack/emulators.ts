import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_PORTS, DEV_PROJECT_ID } from '../dev-environment';

import { NO_METADATA_SERVER_ENV } from './connect-admin';
import { CACHE_DIRECTORY, EMULATOR_LOG_PATH, ROOT_DIRECTORY } from './paths';
import { startProcess } from './start-process';

export type Emulator = 'auth' | 'firestore' | 'functions';

export async function startEmulators(emulators: Emulator[], host: string): Promise<void> {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: DEV_PORTS.auth },
      firestore: { host, port: DEV_PORTS.firestore, websocketPort: DEV_PORTS.firestoreWebSocket },
      functions: { host, port: DEV_PORTS.functions },
      hub: { port: DEV_PORTS.hub },
      logging: { port: DEV_PORTS.logging },
      ui: { enabled: false },
      // Each server test file uses a project of its own.
      singleProjectMode: false,
    },
  };
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(path.join(CACHE_DIRECTORY, 'firebase.json'), JSON.stringify(config));
  // The Firebase CLI refuses a rules file outside the directory of its config.
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firebase/firestore.rules'),
    path.join(CACHE_DIRECTORY, 'firestore.rules'),
  );
  await startProcess({
    command: 'firebase',
    args: ['emulators:start', '--only', emulators.join(','), '--project', DEV_PROJECT_ID],
    cwd: CACHE_DIRECTORY,
    env: { ...NO_METADATA_SERVER_ENV, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    logPath: EMULATOR_LOG_PATH,
    readyPattern: /All emulators ready/,
  });
}

/** Returns the URLs outside loopback that the Functions emulator saw a function request. */
export async function listExternalRequests(): Promise<string[]> {
  const log = await readFile(EMULATOR_LOG_PATH, 'utf8');
  return [
    ...log.matchAll(/(?:External network resource|Google API) requested!\s+- URL: "([^"]*)"/g),
  ]
    .map(([, url]) => url)
    .filter((url) => !/^https?:\/\/(127\.0\.0\.1|localhost|\[::1\])[:/]/.test(url));
}

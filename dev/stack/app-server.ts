import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { execa } from 'execa';
import sirv from 'sirv';

import { DEV_PORTS, LOOPBACK_HOST } from '../dev-environment';

import { CACHE_DIRECTORY, DEV_DIRECTORY } from './paths';
import { startProcess } from './start-process';

/** Expo then needs neither an account nor a network. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

/** Starts Metro on the dev entry, with Fast Refresh. */
export function startAppDevServer(hostMode: 'localhost' | 'lan'): Promise<void> {
  return startProcess({
    command: 'expo',
    args: ['start', '--port', String(DEV_PORTS.app), '--host', hostMode],
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_ENV, NODE_OPTIONS: '--dns-result-order=ipv4first' },
    logPath: path.join(CACHE_DIRECTORY, 'expo.log'),
    readyPattern: /Waiting on/,
  });
}

/** Serves an optimised web build of the dev entry, which runs as fast as a release does. */
export async function serveAppBuild(): Promise<void> {
  const outputDirectory = path.join(CACHE_DIRECTORY, 'web');
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    env: EXPO_ENV,
    preferLocal: true,
  });
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(DEV_PORTS.app, LOOPBACK_HOST), 'listening');
}

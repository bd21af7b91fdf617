import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatDateTime } from '@candlewright/core/format';

import { DEV_PORTS, getServiceUrl, LOOPBACK_HOST } from '../dev-environment';
import { seedTestLogins } from '../seed/seed-test-logins';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/test-logins';
import { startAppDevServer } from '../stack/app-server';
import { CACHE_DIRECTORY } from '../stack/paths';
import { checkStackPrerequisites, SetupError } from '../stack/prerequisites';
import { runScript } from '../stack/run-script';
import { runScheduler } from '../stack/scheduler';
import { getStackContext } from '../stack/stack-context';
import { readStackSettings } from '../stack/stack-settings';
import { startBackend } from '../stack/start-backend';

function findLocalNetworkAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!entry)
    throw new SetupError('This machine has no local network address for a phone to reach.');
  return entry.address;
}

runScript(async () => {
  const { phone: isForPhone, 'real-broker': isRealBroker } = parseArgs({
    options: {
      phone: { type: 'boolean', default: false },
      'real-broker': { type: 'boolean', default: false },
    },
  }).values;
  const publicHost = isForPhone ? findLocalNetworkAddress() : LOOPBACK_HOST;
  const settings = readStackSettings(publicHost, isRealBroker);
  await checkStackPrerequisites();

  console.log('Starting the emulators and the app. The first start takes a minute or two.');
  await Promise.all([
    startAppDevServer(isForPhone ? 'lan' : 'localhost'),
    startBackend(settings, {
      bindHost: isForPhone ? '0.0.0.0' : LOOPBACK_HOST,
      shouldWatch: true,
    }).then(() => seedTestLogins(settings)),
  ]);

  const { clock } = getStackContext();
  console.log(`
Candlewright is running at ${isForPhone ? `exp://${publicHost}:${DEV_PORTS.app}` : getServiceUrl('app')}

  New trial user     ${TEST_LOGINS.trial}
  Linked subscriber  ${TEST_LOGINS.subscriber}
  Password           ${TEST_PASSWORD}

  Broker  ${isRealBroker ? 'REAL: orders reach your account' : 'simulated'}
  Clock   ${formatDateTime(clock.now())} IST
  Logs    ${path.relative('.', CACHE_DIRECTORY)}

Press Ctrl-C to stop.`);
  return runScheduler(clock);
});

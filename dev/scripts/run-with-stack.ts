import { execa } from 'execa';

import { LOOPBACK_HOST } from '../dev-environment';
import { startEmulators } from '../stack/emulators';
import { runScript } from '../stack/run-script';

runScript(async () => {
  const [, command, ...args] = process.argv.slice(2);
  await startEmulators(['auth', 'firestore'], LOOPBACK_HOST);
  const { exitCode } = await execa(command, args, {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });
  return exitCode ?? 1;
});

import { execa } from 'execa';
import { z } from 'zod';

import { LOOPBACK_HOST } from '../dev-environment';
import { serveAppBuild } from '../stack/app-server';
import { listExternalRequests, startEmulators } from '../stack/emulators';
import { checkStackPrerequisites, requireChromium, SetupError } from '../stack/prerequisites';
import { runScript } from '../stack/run-script';
import { readStackSettings } from '../stack/stack-settings';
import { startBackend } from '../stack/start-backend';

const stackScopeSchema = z.enum(['database', 'backend', 'app']);

async function startStack(scope: z.infer<typeof stackScopeSchema>): Promise<unknown> {
  await checkStackPrerequisites();
  if (scope === 'database') return startEmulators(['auth', 'firestore'], LOOPBACK_HOST);
  const settings = readStackSettings(LOOPBACK_HOST, false);
  if (scope === 'backend') return startBackend(settings);
  requireChromium();
  return Promise.all([startBackend(settings), serveAppBuild()]);
}

// Usage: run-with-stack.ts database|backend|app COMMAND [ARGUMENT...]
runScript(async () => {
  const [scope, command, ...args] = process.argv.slice(2);
  await startStack(stackScopeSchema.parse(scope));
  const { exitCode } = await execa(command, args, {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });

  const externalUrls = await listExternalRequests();
  if (externalUrls.length > 0) {
    throw new SetupError(
      `A function requested a host outside loopback: ${externalUrls.join(', ')}`,
    );
  }
  return exitCode ?? 1;
});

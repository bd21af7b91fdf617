import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { DEV_PORTS, LOOPBACK_HOST } from '../dev-environment';

/** A problem with the machine that the developer must fix. It is printed as one line. */
export class SetupError extends Error {}

function requireProgram(displayName: string, commands: string[]): string {
  const programPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!programPath)
    throw new SetupError(`${displayName} is missing: \`${commands[0]}\` is not on PATH.`);
  return programPath;
}

export function requireChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  return requireProgram(
    'Chromium (or CHROMIUM_PATH)',
    configuredPath ? [configuredPath] : ['chromium', 'chromium-browser', 'google-chrome'],
  );
}

async function requireFreePort(service: string, port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(`Port ${port} (${service}) is in use. Stop the process that holds it.`);
  }
  await once(server.close(), 'close');
}

export async function checkStackPrerequisites(): Promise<void> {
  requireProgram('Java', ['java']);
  requireProgram('The Firebase CLI', ['firebase']);
  for (const [service, port] of Object.entries(DEV_PORTS)) await requireFreePort(service, port);
}

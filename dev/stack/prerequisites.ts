import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { DEV_PORTS, type DevService } from '../dev-environment';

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

export function requireEmulatorPrograms(): void {
  requireProgram('Java', ['java']);
  requireProgram('The Firebase CLI', ['firebase']);
}

export function requireChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  return requireProgram(
    'Chromium (or CHROMIUM_PATH)',
    configuredPath ? [configuredPath] : ['chromium', 'chromium-browser', 'google-chrome'],
  );
}

export async function requireFreePorts(services: DevService[], host: string): Promise<void> {
  for (const service of services) {
    const server = createServer().listen(DEV_PORTS[service], host);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(
        `Port ${DEV_PORTS[service]} (${service}) is in use. Stop the process that holds it.`,
      );
    }
    await once(server.close(), 'close');
  }
}

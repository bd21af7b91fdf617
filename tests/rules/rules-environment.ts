import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';

import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/dev-environment';

const ROLES = ['owner', 'stranger', 'visitor'] as const;
type Role = (typeof ROLES)[number];

let environment: RulesTestEnvironment;

/** `owner` and `stranger` are signed in under those ids. `visitor` is signed out. */
export const getDatabase = memoize((role: Role) =>
  (role === 'visitor'
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(role)
  ).firestore(),
);

export function writeAsServer(path: string, data: object | null) {
  return environment.withSecurityRulesDisabled((context) => {
    const reference = context.firestore().doc(path);
    return data ? reference.set(data) : reference.delete();
  });
}

export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Sends the request as each role, the owner last, and returns the roles for which it succeeded. */
export async function listAllowedRoles(
  sendRequest: (db: ReturnType<typeof getDatabase>) => Promise<unknown>,
) {
  const allowedRoles: Role[] = [];
  for (const role of [...ROLES].reverse()) {
    if (await isAllowed(sendRequest(getDatabase(role)))) allowedRoles.unshift(role);
  }
  return allowedRoles;
}

export function setUpRulesEnvironment() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: DEV_PORTS.firestore,
        rules: readFileSync('firebase/firestore.rules', 'utf8'),
      },
    });
    await writeAsServer('users/stranger', { id: 'stranger' });
  });
  beforeEach(() => writeAsServer('users/owner', { id: 'owner' }));
  afterAll(() => environment.cleanup());
}

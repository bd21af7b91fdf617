import { initializeApp } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';

import { openDatabase } from '../src/platform';

/**
 * Opens the project's database with Application Default Credentials, or the emulator at
 * FIRESTORE_EMULATOR_HOST. `projectId` has no default, so no command writes to an implied project.
 */
export function connectToProject(projectId: string | undefined): Firestore {
  if (!projectId?.trim()) throw new Error('The option --project ID is required.');
  return openDatabase(initializeApp({ projectId: projectId.trim() }));
}

/** Reports a failure of `command` by its message and exit code 1, without a stack trace. */
export async function runOperatorCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

import { openDatabase, type ServerContext } from '@candlewright/functions/platform';
import { type App, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../dev-environment';

/** Stops Google's auth library from calling the cloud metadata address. Port 9 discards. */
export const NO_METADATA_SERVER_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
};

export interface AdminConnection extends Pick<ServerContext, 'db' | 'auth'> {
  app: App;
}

/** Connects the Admin SDK to the emulators. Without `appName`, it creates the default app. */
export function connectAdmin(
  projectId: string = DEV_PROJECT_ID,
  appName?: string,
): AdminConnection {
  Object.assign(process.env, NO_METADATA_SERVER_ENV, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  });
  // Without a serviceAccountId, the SDK asks the metadata server for one.
  const app = initializeApp({ projectId, serviceAccountId: `dev@${projectId}.invalid` }, appName);
  return { app, db: openDatabase(app), auth: getAuth(app) };
}

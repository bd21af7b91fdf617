import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import type { AppServices } from '@/shared/services/app-services';
import { createFirebaseClient } from '@/shared/services/firebase.service';

import { DEV_PORTS, DEV_PROJECT_ID } from '../dev-environment';
import { fetchStackStatus } from '../stack/control-client';

import { localBilling } from './local-billing';
import { localPushGateway } from './local-push-gateway';

const CLOCK_SYNC_INTERVAL_MS = 1000;

// The Auth emulator accepts unsigned JSON claims as a Google ID token.
const GOOGLE_ID_TOKEN = JSON.stringify({
  sub: 'dev-google-user',
  email: 'google@candlewright.test',
  email_verified: true,
});

/** The stack runs on the machine that served this bundle. */
function getStackHost(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

export async function createDevServices(): Promise<AppServices> {
  const host = getStackHost();
  const firebase = createFirebaseClient({ projectId: DEV_PROJECT_ID, apiKey: 'dev' });
  connectAuthEmulator(firebase.auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, DEV_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, DEV_PORTS.functions);

  let status = await fetchStackStatus(host);
  setInterval(() => {
    fetchStackStatus(host).then((nextStatus) => (status = nextStatus), noop);
  }, CLOCK_SYNC_INTERVAL_MS);

  return {
    firebase,
    clock: { now: () => Date.now() + status.clockOffsetMs },
    googleSignIn: { requestIdToken: async () => GOOGLE_ID_TOKEN },
    push: localPushGateway,
    billing: localBilling,
    buildNotice: status.isRealBroker
      ? 'Connected to a real broker: orders are real'
      : 'Simulated prices and orders',
  };
}

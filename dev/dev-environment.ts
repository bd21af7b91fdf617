import { FUNCTIONS_REGION } from '@candlewright/core/calls';

/** The `demo-` prefix makes the Firebase CLI run without an account or a network. */
export const DEV_PROJECT_ID = 'demo-candlewright';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  app: 8081,
  broker: 7400,
  control: 7401,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
} as const;

export type DevService = keyof typeof DEV_PORTS;

export function getServiceUrl(service: DevService, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${DEV_PORTS[service]}`;
}

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `${getServiceUrl('functions', host)}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

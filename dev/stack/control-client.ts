import type { PushPayload } from '@candlewright/core/notifications';

import { getFunctionsUrl, getServiceUrl } from '../dev-environment';

export interface StackStatus {
  clockOffsetMs: number;
  isRealBroker: boolean;
}

export interface SentPush {
  token: string;
  payload: PushPayload;
}

async function requestJson<Response>(url: string, body?: unknown): Promise<Response> {
  const response = await fetch(
    url,
    body === undefined
      ? {}
      : {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
        },
  );
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  return response.json();
}

export function fetchStackStatus(host?: string): Promise<StackStatus> {
  return requestJson(`${getServiceUrl('control', host)}/status`);
}

/** Moves the clock of the app, the functions and the simulated broker forward. */
export async function advanceStackClock(durationMs: number): Promise<void> {
  await requestJson(`${getServiceUrl('control')}/clock/advance`, { durationMs });
}

export async function recordPush(token: string, payload: PushPayload): Promise<void> {
  await requestJson(`${getServiceUrl('control')}/pushes`, { token, payload });
}

export function listSentPushes(): Promise<SentPush[]> {
  return requestJson(`${getServiceUrl('control')}/pushes`);
}

/** Runs a scheduled function once, and resolves when it has finished. */
export async function runSchedule(functionName: string): Promise<void> {
  await requestJson(`${getFunctionsUrl()}/runSchedule`, { functionName });
}

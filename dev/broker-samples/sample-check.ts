import assert from 'node:assert/strict';

import type { Broker } from '@candlewright/functions/brokers';

import type { StubBrokerServer } from './stub-broker-server';

export interface SampleContext {
  broker: Broker;
  server: StubBrokerServer;
  readSample: (fileName: string) => string;
  serveSample: (route: string, fileName: string) => void;
}

/** By title. A check throws when it fails. */
export type SampleChecks = Record<string, (context: SampleContext) => Promise<void> | void>;

/** Compares only the fields that `expected` has. */
export function assertFields<Value extends object>(actual: Value, expected: Partial<Value>): void {
  assert.deepEqual(actual, { ...actual, ...expected });
}

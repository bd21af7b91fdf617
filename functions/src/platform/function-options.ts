import { FUNCTIONS_REGION } from '@candlewright/core/calls';
import type { GlobalOptions } from 'firebase-functions/options';

/** For short handlers that mostly wait on I/O. */
export const LIGHT_FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  timeoutSeconds: 60,
  maxInstances: 20,
} as const satisfies GlobalOptions;

/** For handlers that hold candles in memory and compute, one request per instance. */
export const HEAVY_FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '2GiB',
  timeoutSeconds: 540,
  maxInstances: 50,
  concurrency: 1,
} as const satisfies GlobalOptions;

import { z } from 'zod';

import { defineCall } from '../calls';
import { documentIdSchema } from '../storage';

import { liveIntervalSchema } from './live-scan';

const scannerAddressSchema = z.object({ scannerId: documentIdSchema });

/** Queues `scans/{scanId}`. A repeated `scanId` is not counted again. */
export const runScanCall = defineCall({
  name: 'runScan',
  request: scannerAddressSchema.extend({ scanId: z.uuid() }),
  response: z.object({ scanId: z.string() }),
});

/** For a scanner that is already live, changes the interval. */
export const startLiveScanCall = defineCall({
  name: 'startLiveScan',
  request: scannerAddressSchema.extend({ intervalMin: liveIntervalSchema }),
  response: z.object({}),
});

export const stopLiveScanCall = defineCall({
  name: 'stopLiveScan',
  request: scannerAddressSchema,
  response: z.object({}),
});

/** Also stops the live scan and deletes the results. */
export const deleteScannerCall = defineCall({
  name: 'deleteScanner',
  request: scannerAddressSchema,
  response: z.object({}),
});

export function getScannerPath(scannerId: string): string {
  return `/scanners/${encodeURIComponent(scannerId)}`;
}

import {
  deleteScannerCall,
  runScanCall,
  startLiveScanCall,
  stopLiveScanCall,
} from '@candlewright/core/scanners';
import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable, HEAVY_FUNCTION_OPTIONS, type ServerContext } from '../platform';

import { deleteScanner } from './delete-scanner';
import { runLiveScans } from './run-live-scans';
import { enqueueScan } from './scan-job';
import { startLiveScan } from './start-live-scan';
import { stopLiveScan } from './stop-live-scan';

export function createScanFunctions(context: ServerContext): Record<string, unknown> {
  return {
    runScan: createCallable(runScanCall, async ({ userId }, request) => {
      await enqueueScan(context, userId, request);
      return { scanId: request.scanId };
    }),

    startLiveScan: createCallable(startLiveScanCall, async ({ userId }, request) => {
      await startLiveScan(context, userId, request);
      return {};
    }),

    stopLiveScan: createCallable(stopLiveScanCall, async ({ userId }, { scannerId }) => {
      await stopLiveScan(context, userId, scannerId);
      return {};
    }),

    deleteScanner: createCallable(deleteScannerCall, async ({ userId }, { scannerId }) => {
      await deleteScanner(context, userId, scannerId);
      return {};
    }),

    runLiveScans: onSchedule({ ...HEAVY_FUNCTION_OPTIONS, schedule: '* * * * *' }, () =>
      runLiveScans(context),
    ),
  };
}

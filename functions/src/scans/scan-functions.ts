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
import { getLiveScanReference } from './scan-store';
import { startLiveScan } from './start-live-scan';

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
      await getLiveScanReference(context.db, userId, scannerId).delete();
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

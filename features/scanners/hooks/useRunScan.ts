import { useJobId } from '@/features/backtests';
import { useCall } from '@/shared/hooks/useCall';
import type { CallError } from '@candlewright/core/calls';
import { runScanCall, type Scanner } from '@candlewright/core/scanners';

interface ScanRunner {
  runScan: () => void;
  isPending: boolean;
  error: CallError | null;
}

export function useRunScan(scanner: Scanner): ScanRunner {
  const { mutate, isPending, error } = useCall(runScanCall);
  const { getJobId, resetJobId } = useJobId();
  return {
    runScan: () =>
      mutate({ scannerId: scanner.id, scanId: getJobId(scanner) }, { onSuccess: resetJobId }),
    isPending,
    error,
  };
}

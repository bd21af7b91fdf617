import { useEffect, useState } from 'react';

import { CALL_TIMEOUT_MS } from '@/shared/services/call.service';
import type { Job } from '@candlewright/core/jobs';

/** Uses a timer rather than the job's timestamps, so that a wrong device clock has no effect. */
export function useIsJobStalled({ id, attempt, status, progress }: Job): boolean {
  const progressKey = [id, attempt, status, progress.completedCount].join();
  const [stalledKey, setStalledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setStalledKey(progressKey), CALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [progressKey]);
  return stalledKey === progressKey;
}

import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface JobIdSource {
  /** Returns the same id while `input` is unchanged, so that a repeated call is not counted twice. */
  getJobId: (input: unknown) => string;
  /** Call this once the server has accepted the job. */
  resetJobId: () => void;
}

export function useJobId(): JobIdSource {
  const lastRequest = useRef<{ input: unknown; jobId: string }>(null);
  return {
    getJobId(input) {
      if (!lastRequest.current || !isEqual(lastRequest.current.input, input)) {
        lastRequest.current = { input, jobId: randomUUID() };
      }
      return lastRequest.current.jobId;
    },
    resetJobId() {
      lastRequest.current = null;
    },
  };
}

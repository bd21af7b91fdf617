import { useBrokerLink } from '@/features/broker';
import { useCallQuery } from '@/shared/hooks/useCallQuery';
import type { Exchange } from '@candlewright/core/market';
import { getFundsCall } from '@candlewright/core/portfolio';

const POLL_INTERVAL_MS = 30_000;

/** Returns the free margin for `exchange`: undefined while it loads, null if it cannot be read. */
export function useAvailableFunds(exchange: Exchange): number | null | undefined {
  const isLinked = useBrokerLink().state === 'linked';
  const { data, isError } = useCallQuery(
    getFundsCall,
    {},
    { enabled: isLinked, staleTime: 0, pollIntervalMs: POLL_INTERVAL_MS },
  );
  if (!isLinked || isError) return null;
  if (!data) return undefined;
  return (exchange === 'MCX' ? data.commodity : data.equity)?.available ?? null;
}

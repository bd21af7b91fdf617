import { useCallQuery } from '@/shared/hooks/useCallQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { buildInstrumentIndex, type InstrumentIndex } from '@candlewright/core/instrument-search';
import { type Instrument, type InstrumentId, MINUTE_MS } from '@candlewright/core/market';
import {
  type InstrumentRow,
  listInstrumentsCall,
  parseInstrumentRow,
} from '@candlewright/core/market-data';

/** The broker's master changes once a day. */
const STALE_TIME_MS = 60 * MINUTE_MS;
const EMPTY_INDEX = buildInstrumentIndex([]);

/** Shared by every caller, where `useMemo` would build one index for each component. */
const indexByRows = new WeakMap<InstrumentRow[], InstrumentIndex>();

function getIndex(rows: InstrumentRow[]): InstrumentIndex {
  const index = indexByRows.get(rows) ?? buildInstrumentIndex(rows.map(parseInstrumentRow));
  indexByRows.set(rows, index);
  return index;
}

export function useInstrumentIndex(): RemoteData<InstrumentIndex> {
  const { data, error, refetch } = useCallQuery(
    listInstrumentsCall,
    {},
    { persist: true, staleTime: STALE_TIME_MS },
  );
  return { data: data && getIndex(data.rows), error, refetch };
}

/** `byId` is empty until the list has loaded. */
export function useInstruments(): RemoteData<readonly Instrument[]> &
  Pick<InstrumentIndex, 'byId'> {
  const { data, ...source } = useInstrumentIndex();
  return { ...source, data: data?.instruments, byId: (data ?? EMPTY_INDEX).byId };
}

/** `data` is null if the broker does not list `instrumentId`, as after a contract's expiry. */
export function useInstrument(
  instrumentId: InstrumentId | undefined,
): RemoteData<Instrument | null> {
  const { data, ...source } = useInstrumentIndex();
  return { ...source, data: data && (data.byId.get(instrumentId ?? '') ?? null) };
}

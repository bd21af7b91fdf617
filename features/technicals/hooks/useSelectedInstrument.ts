import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { type InstrumentId, instrumentIdSchema } from '@candlewright/core/market';

import { useLastSelectionStore } from '../stores/last-selection.store';

interface SelectedInstrument {
  instrumentId: InstrumentId;
  /** False until the last selection has been read from the device. */
  isHydrated: boolean;
  selectInstrument: (instrumentId: InstrumentId) => void;
}

/** Reads the route param. If it is missing or invalid, returns the last instrument viewed. */
export function useSelectedInstrument(): SelectedInstrument {
  const router = useRouter();
  const params = useLocalSearchParams();
  const isHydrated = useLastSelectionStore((state) => state.isHydrated);
  const lastInstrumentId = useLastSelectionStore((state) => state.instrumentId);
  const instrumentId = instrumentIdSchema.safeParse(params.instrument).data ?? lastInstrumentId;
  useEffect(() => {
    if (isHydrated) useLastSelectionStore.setState({ instrumentId });
  }, [isHydrated, instrumentId]);

  const selectInstrument = useCallback(
    (instrument: InstrumentId) => router.setParams({ instrument }),
    [router],
  );
  return { instrumentId, isHydrated, selectInstrument };
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import {
  type InstrumentId,
  instrumentIdSchema,
  type Timeframe,
  timeframeSchema,
} from '@candlewright/core/market';

import { type TechnicalsSelection, useLastSelectionStore } from '../stores/last-selection.store';

interface SelectionControls extends TechnicalsSelection {
  /** False until the last selection has been read from the device. */
  isHydrated: boolean;
  selectInstrument: (instrumentId: InstrumentId) => void;
  selectTimeframe: (timeframe: Timeframe) => void;
}

/** Takes the selection from the route params. A missing or invalid one is the last that was viewed. */
export function useSelection(): SelectionControls {
  const router = useRouter();
  const params = useLocalSearchParams();
  const { isHydrated, ...lastSelection } = useLastSelectionStore();
  const instrumentId =
    instrumentIdSchema.safeParse(params.instrument).data ?? lastSelection.instrumentId;
  const timeframe = timeframeSchema.safeParse(params.timeframe).data ?? lastSelection.timeframe;
  useEffect(() => {
    if (isHydrated) useLastSelectionStore.setState({ instrumentId, timeframe });
  }, [isHydrated, instrumentId, timeframe]);

  return {
    instrumentId,
    timeframe,
    isHydrated,
    selectInstrument: (instrument) => router.setParams({ instrument }),
    selectTimeframe: (nextTimeframe) => router.setParams({ timeframe: nextTimeframe }),
  };
}

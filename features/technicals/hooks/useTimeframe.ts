import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { type Timeframe, timeframeSchema } from '@candlewright/core/market';

import { useLastSelectionStore } from '../stores/last-selection.store';

/**
 * Starts from the route param, or else from `useLastSelectionStore`, which must be hydrated. It is
 * local state because setting a route param renders every navigator before the request can start.
 */
export function useTimeframe(): [Timeframe, (timeframe: Timeframe) => void] {
  const routeTimeframe = timeframeSchema.safeParse(useLocalSearchParams().timeframe).data;
  const [timeframe, setTimeframe] = useState(
    () => routeTimeframe ?? useLastSelectionStore.getState().timeframe,
  );
  const [previousRouteTimeframe, setPreviousRouteTimeframe] = useState(routeTimeframe);
  if (routeTimeframe !== previousRouteTimeframe) {
    setPreviousRouteTimeframe(routeTimeframe);
    if (routeTimeframe) setTimeframe(routeTimeframe);
  }

  useEffect(() => {
    useLastSelectionStore.setState({ timeframe });
  }, [timeframe]);
  return [timeframe, setTimeframe];
}

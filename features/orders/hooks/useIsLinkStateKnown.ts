import { useQuery } from '@tanstack/react-query';
import { doc, getDocFromServer } from 'firebase/firestore';
import { useState } from 'react';

import { useBrokerLink } from '@/features/broker';
import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import { COLLECTIONS } from '@candlewright/core/storage';

/**
 * A ticket chooses paper or live once, as it opens. The device's stored "not linked" can predate a
 * link, so the server confirms it first, unless it cannot be reached. The result never turns false.
 */
export function useIsLinkStateKnown(): boolean {
  const { db } = useServices().firebase;
  const userId = useUserId();
  const { state, isLoading } = useBrokerLink();
  const [isKnown, setIsKnown] = useState(false);
  const {
    data: hasLink,
    isError,
    isPaused,
  } = useQuery({
    queryKey: ['hasBrokerLink', userId],
    queryFn: async () =>
      (await getDocFromServer(doc(db, COLLECTIONS.brokerStatuses, userId))).exists(),
    enabled: !isKnown && state === 'none',
    gcTime: 0,
  });
  const isUnlinked = !isLoading && (hasLink === false || isError || isPaused);
  if (!isKnown && (state !== 'none' || isUnlinked)) setIsKnown(true);
  return isKnown;
}

import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components';
import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useServices } from '@/shared/hooks/useServices';
import { useUserId } from '@/shared/hooks/useUserId';
import type { InstrumentId } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { MAX_WATCHLIST_SIZE, watchlistSchema } from '@candlewright/core/technicals';

import { saveStar } from '../services/watchlist.service';

interface Watchlist {
  starredIds: readonly InstrumentId[];
  toggleStar: (instrumentId: InstrumentId) => void;
}

export function useWatchlist(): Watchlist {
  const { t } = useTranslation('technicals');
  const { db } = useServices().firebase;
  const userId = useUserId();
  const { data } = useLiveDocument(COLLECTIONS.watchlists, userId, watchlistSchema, {
    persist: true,
  });
  const starredIds = data?.instruments ?? [];

  function toggleStar(instrumentId: InstrumentId): void {
    const isAdding = !starredIds.includes(instrumentId);
    if (isAdding && starredIds.length >= MAX_WATCHLIST_SIZE) {
      showToast(t('stars.full', { count: MAX_WATCHLIST_SIZE }));
      return;
    }
    saveStar(db, userId, instrumentId, isAdding).catch(() => showToast(t('stars.saveFailed')));
  }

  return { starredIds, toggleStar };
}

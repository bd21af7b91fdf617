import { uniqBy } from 'es-toolkit';

import { createUserStore, type UserStore } from '@/shared/stores/user-storage';
import type { LuckCheck } from '@candlewright/core/luck';

/** A finished check takes about 40 kB. */
const MAX_CHECK_COUNT = 5;

interface RecentChecksState {
  checks: LuckCheck[];
}

/** The finished checks that were opened last, for reading offline. */
export const useRecentChecksStore: UserStore<RecentChecksState> =
  createUserStore<RecentChecksState>('recent-luck-checks', { checks: [] });

export function storeRecentCheck(check: LuckCheck): void {
  useRecentChecksStore.setState(({ checks }) => ({
    checks: uniqBy([check, ...checks], ({ id }) => id).slice(0, MAX_CHECK_COUNT),
  }));
}

import { createUserStore, type UserStore } from '@/shared/stores/user-storage';
import type { InstrumentId, Timeframe } from '@candlewright/core/market';

export interface TechnicalsSelection {
  instrumentId: InstrumentId;
  timeframe: Timeframe;
}

export const useLastSelectionStore: UserStore<TechnicalsSelection> =
  createUserStore<TechnicalsSelection>('technicals', {
    instrumentId: 'NSE:RELIANCE',
    timeframe: '1D',
  });

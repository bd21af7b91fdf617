import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** The code entered at sign-up, held until the account exists. */
export const usePendingReferralStore: UseBoundStore<StoreApi<{ code: string }>> = create(() => ({
  code: '',
}));

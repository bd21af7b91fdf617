import { createUserStore, type UserStore } from '@/shared/stores/user-storage';

export const SEGMENTS = ['discover', 'mine'] as const;

interface SegmentState {
  segment: (typeof SEGMENTS)[number];
}

/** The Strategies tab reopens on the segment that was last chosen. */
export const useSegmentStore: UserStore<SegmentState> = createUserStore<SegmentState>(
  'strategies-segment',
  { segment: 'discover' },
);

export function selectSegment(segment: SegmentState['segment']): void {
  useSegmentStore.setState({ segment });
}

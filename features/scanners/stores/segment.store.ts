import { createUserStore, type UserStore } from '@/shared/stores/user-storage';

export const SEGMENTS = ['catalogue', 'mine'] as const;

interface SegmentState {
  segment: (typeof SEGMENTS)[number];
}

export const useSegmentStore: UserStore<SegmentState> = createUserStore<SegmentState>(
  'scanners-segment',
  { segment: 'catalogue' },
);

export function selectSegment(segment: SegmentState['segment']): void {
  useSegmentStore.setState({ segment });
}

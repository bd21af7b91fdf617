import { CallError } from '@candlewright/core/calls';
import type { DataRequirement } from '@candlewright/core/evaluation';

import { createProgressListener } from '../progress-listener';

test('a stock is completed by its last time frame, and a referenced index is not counted', () => {
  const requirements: DataRequirement[] = [
    { instrumentId: 'NSE:TCS', timeframe: '5m', warmUpBars: 0 },
    { instrumentId: 'NSE:NIFTY 50', timeframe: '5m', warmUpBars: 0 },
    { instrumentId: 'NSE:TCS', timeframe: '1D', warmUpBars: 0 },
  ];
  const completedCounts: number[] = [];
  const onProgress = createProgressListener(requirements, ['NSE:TCS'], ({ completedCount }) =>
    completedCounts.push(completedCount),
  );
  for (const requirement of requirements) {
    const request = { ...requirement, from: '2026-12-01', to: '2026-12-09' };
    onProgress({ status: 'failed', request, error: new CallError('unavailable', 'No reply') });
  }
  expect(completedCounts).toEqual([0, 0, 1]);
});

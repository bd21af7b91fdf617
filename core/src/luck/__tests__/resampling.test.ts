import { range } from 'es-toolkit';

import { resampleDays } from '../resampling';

const CAPITAL = 1000;

function resamplePnl(dailyPnl: number[]) {
  let equity = CAPITAL;
  return resampleDays(
    dailyPnl.map((pnl) => (equity += pnl)),
    CAPITAL,
  );
}

test('20 days that each gain ₹10 always return 20%, without compounding or drawdown', () => {
  expect(resamplePnl(range(20).fill(10))).toMatchObject({
    resampleCount: 10_000,
    lossCount: 0,
    returnPct: { p5: 20, p95: 20 },
    drawdownPct: { p95: 0 },
  });
});

test('a single losing day is drawn a binomial number of times', () => {
  // Each of 8 blocks of 3 days holds it with probability 1/8: P(0) = 0.344, P(≤2) = 0.933, P(≤3) = 0.989.
  const resampling = resamplePnl([-100, ...range(23).fill(0)]);
  expect(resampling).toMatchObject({
    blockDays: 3,
    returnPct: { p5: -30, p50: -10, p75: 0, p95: 0 },
    drawdownPct: { p5: 0, p50: 10, p95: 30 },
    observedDrawdownPct: 10,
  });
  expect(Math.abs(resampling!.lossCount - 6564)).toBeLessThan(200);
});

test('neighbouring days stay together', () => {
  // Every block of 4 alternating days sums to zero, which days drawn singly would not.
  const resampling = resamplePnl(range(20).flatMap(() => [50, -50]));
  expect(resampling).toMatchObject({ blockDays: 4, returnPct: { p5: 0, p95: 0 } });
});

test('a resample ends when the capital is gone', () => {
  expect(resamplePnl([-500, ...range(23).fill(0)])).toMatchObject({
    returnPct: { p5: -100 },
    drawdownPct: { p95: 100 },
  });
});

test('fewer than 10 days are not resampled', () => {
  expect(resamplePnl(range(9))).toBeNull();
});

import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { z } from 'zod';

import { backtestRowSchema, backtestSummarySchema, curveSchema, tradeSchema } from '..';
import { findLowerBound } from '../../market';
import { MINUTE_TIMES, scenarioArbitrary } from '../../simulation/__tests__/random-scenario';
import type { Scenario } from '../../simulation/__tests__/scenario';
import { downsampleCurve } from '../downsample-curve';

import { computeReport } from './compute-report';

const PARAMETERS = { seed: 20250106, numRuns: 50 };

/** Ends anywhere, inside a bar too. */
const endedScenarioArbitrary = fc
  .tuple(scenarioArbitrary, fc.constantFrom(...MINUTE_TIMES))
  .map(([scenario, asOf]): Scenario => ({ ...scenario, asOf }));

function findMaxDrawdownPct(equity: number[]): number {
  return Math.max(
    ...equity.map((value, index) => 100 * (1 - value / Math.max(...equity.slice(0, index + 1)))),
  );
}

test("the rows' trades and rupees add up to the summary's", () => {
  fc.assert(
    fc.property(endedScenarioArbitrary, (scenario) => {
      const { rows, summary } = computeReport(scenario);
      expect(sumBy(rows, (row) => row.metrics.trades)).toBe(summary.metrics.trades);
      expect(sumBy(rows, (row) => row.metrics.wins)).toBe(summary.metrics.wins);
      expect(sumBy(rows, (row) => row.pnl)).toBeCloseTo(
        (summary.metrics.totalPnlPct * scenario.capital!) / 100,
        6,
      );
      expect(sumBy(rows, (row) => row.netPnl)).toBeCloseTo(summary.net.pnl, 6);
    }),
    PARAMETERS,
  );
});

test('the curve, the months and the itemised costs each arrive at the net P&L', () => {
  fc.assert(
    fc.property(endedScenarioArbitrary, (scenario) => {
      const { netCurve, summary } = computeReport(scenario);
      const { pnl, months, charges, slippage } = summary.net;
      expect(netCurve.equity.at(-1)! - scenario.capital!).toBeCloseTo(pnl, 6);
      expect(sumBy(months, (month) => month.pnl)).toBeCloseTo(pnl, 6);
      expect(summary.pnl - charges.total - slippage).toBeCloseTo(pnl, 6);
    }),
    PARAMETERS,
  );
});

test('the drawdown equals that of valuing every trade at every minute', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ candles, capital, rules }) => {
      const { trades, summary } = computeReport({
        candles,
        capital,
        rules: { ...rules, timeframe: '1m' },
      });
      const sign = rules!.side === 'buy' ? 1 : -1;
      const calculatePnl = (time: number) =>
        sumBy(trades, ({ instrumentId, entryTime, exitTime, entryPrice, quantity, pnl }) => {
          if (time < entryTime) return 0;
          if (time >= exitTime) return pnl;
          const minutes = candles[instrumentId]['1m']!;
          const lastClose = minutes.close[findLowerBound(minutes.time, time + 1) - 1];
          return sign * (lastClose - entryPrice) * quantity;
        });
      const equity = MINUTE_TIMES.map((time) => capital! + calculatePnl(time));
      expect(summary.metrics.maxDrawdownPct).toBeCloseTo(findMaxDrawdownPct(equity), 8);
    }),
    PARAMETERS,
  );
});

test('a report fits its schemas, which admit no NaN or Infinity', () => {
  const reportSchema = z.object({
    summary: backtestSummarySchema,
    rows: z.array(backtestRowSchema),
    trades: z.array(tradeSchema),
    netCurve: curveSchema,
    grossCurve: curveSchema,
    instrumentCurves: z.record(z.string(), curveSchema),
  });
  fc.assert(
    fc.property(endedScenarioArbitrary, (scenario) => {
      expect(reportSchema.safeParse(computeReport(scenario)).error).toBeUndefined();
    }),
    PARAMETERS,
  );
});

test('a downsampled curve keeps its ends, its extremes and its deepest drawdown', () => {
  const equityArbitrary = fc.array(fc.integer({ min: 1, max: 10_000 }), {
    minLength: 1,
    maxLength: 300,
    size: 'max',
  });
  const summarise = (values: number[]) => [
    values[0],
    values.at(-1),
    Math.min(...values),
    Math.max(...values),
  ];
  fc.assert(
    fc.property(equityArbitrary, (equity) => {
      const curve = downsampleCurve(
        { times: Float64Array.from(equity.keys()), equity: Float64Array.from(equity) },
        20,
      );
      expect(curve.times.length).toBeLessThanOrEqual(20);
      expect(summarise(curve.equity)).toEqual(summarise(equity));
      expect(Math.max(...curve.drawdownPct)).toBeCloseTo(findMaxDrawdownPct(equity), 8);
    }),
    PARAMETERS,
  );
});

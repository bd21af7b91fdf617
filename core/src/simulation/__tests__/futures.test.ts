import { range } from 'es-toolkit';

import { formatTime, parseTime } from '../../calendar/__tests__/exchange-times';
import { toExchangeDate } from '../../market';

import {
  createDays,
  createFlatBar,
  createMinutes,
  ENTRY,
  EXIT,
  type Scenario,
  simulate,
} from './scenario';

const CRUDE_OIL = 'MCX:CRUDEOIL:2025-01-20';
/** A signal on each weekday from 6 to 24 January. */
const SIGNAL_DAYS = { '1D': createDays(range(15).map(() => createFlatBar(100, ENTRY))) };

function listHoldingPeriods(scenario: Scenario): string[][] {
  return simulate(scenario).trades.map((trade) => [
    toExchangeDate(trade.entryTime),
    toExchangeDate(trade.exitTime),
    trade.exitReason,
  ]);
}

test('one natural gas lot that falls ₹6.70 loses ₹8,375', () => {
  const days = createDays([createFlatBar(400, ENTRY), createFlatBar(393.3, EXIT)]);
  const { trades } = simulate({ candles: { 'MCX:NATURALGAS:2025-01-28': { '1D': days } } });
  expect(trades[0].pnl).toBeCloseTo(-8375, 6);
});

test('a future is sized in lots at its full value', () => {
  const days = createDays([createFlatBar(6000, ENTRY), createFlatBar(6000)]);
  const { trades } = simulate({
    candles: { [CRUDE_OIL]: { '1D': days } },
    rules: { sizing: { type: 'capitalPct', value: 100 } },
    capital: 1_500_000,
  });
  expect(trades).toMatchObject([{ quantity: 2, lotSize: 100 }]);
});

test('a contract with an unknown multiplier is refused', () => {
  expect(() => simulate({ candles: { 'MCX:PEPPER:2025-01-20': SIGNAL_DAYS } })).toThrow(
    /PEPPER.*contract size/,
  );
});

test('a trade ends on the trading day before the expiry', () => {
  expect(listHoldingPeriods({ candles: { [CRUDE_OIL]: SIGNAL_DAYS } })[0]).toEqual([
    '2025-01-06',
    '2025-01-17',
    'expiry',
  ]);
});

test("a metal's trade ends on the trading day before its delivery period", () => {
  const [period] = listHoldingPeriods({ candles: { 'MCX:GOLD:2025-01-20': SIGNAL_DAYS } });
  expect(period).toEqual(['2025-01-06', '2025-01-10', 'expiry']);
});

test("an intraday trade held overnight leaves its contract at that day's window end", () => {
  const minutes = createMinutes(
    [createFlatBar(100, ENTRY), createFlatBar(101), createFlatBar(102)],
    '2025-01-17 22:58',
  );
  const [trade] = simulate({
    candles: { [CRUDE_OIL]: { '1m': minutes } },
    rules: { timeframe: '1m', windowEnd: '23:00', holdOvernight: true },
  }).trades;
  expect([formatTime(trade.exitTime), trade.exitReason]).toEqual(['2025-01-17 22:59', 'expiry']);
});

describe('on continuous history', () => {
  const instrumentId = 'MCX:CRUDEOIL:2025-03-19';
  const scenario: Scenario = {
    candles: { [instrumentId]: SIGNAL_DAYS },
    rules: { dynamicContracts: true },
    asOf: parseTime('2025-01-25'),
    expiryRecord: { recordedSince: '2025-01-01', expiries: ['2025-01-20', '2025-02-19'] },
  };

  test('no trade spans a recorded expiry', () => {
    expect(listHoldingPeriods(scenario)).toEqual([
      ['2025-01-06', '2025-01-17', 'expiry'],
      ['2025-01-21', '2025-01-24', 'end'],
    ]);
  });

  test('entries are skipped until the contract has expired', () => {
    expect(simulate(scenario).skipCounts.get(instrumentId)).toEqual({ contractExpiring: 1 });
  });
});

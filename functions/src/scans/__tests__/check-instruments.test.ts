import { getMarketSchedule, REGULAR_CALENDARS } from '@candlewright/core/calendar';
import { createCandlesFromRows, parseExchangeDate } from '@candlewright/core/market';
import type { ScannerRules } from '@candlewright/core/scanners';

import type { LoadedCandles } from '../../market-data';
import { checkInstruments } from '../check-instruments';

const AS_OF = Date.parse('2026-12-09T11:00:00+05:30');
const RULES: ScannerRules = {
  universe: { kind: 'sector', value: 'power' },
  timeframe: '1D',
  conditions: {
    op: 'and',
    items: [{ left: { key: 'close', params: [] }, comparator: 'gt', right: 1 }],
  },
};

function createLoadedCandles(symbol: string, dates: string[]): LoadedCandles {
  const id = `NSE:${symbol}`;
  return {
    status: 'loaded',
    request: { instrumentId: id, timeframe: '1D', from: '2026-12-01', to: '2026-12-09' },
    instrument: {
      id,
      exchange: 'NSE',
      symbol,
      name: symbol,
      type: 'equity',
      lotSize: 1,
      tickSize: 0.05,
    },
    candles: createCandlesFromRows(
      dates.map((date) => [parseExchangeDate(date), 10, 10, 10, 10, 100]),
    ),
    asOf: AS_OF,
    source: { broker: 'kite', owner: 'user' },
    isContinuous: false,
  };
}

test.each([
  ['only an older bar', ['2026-12-08']],
  ['no bars', []],
])('a stock with %s is reported as not traded', (_situation, dates) => {
  const results = [
    createLoadedCandles('ACTIVE', ['2026-12-09']),
    createLoadedCandles('SUSPENDED', dates),
  ];
  const getSchedule = () => getMarketSchedule(REGULAR_CALENDARS, { exchange: 'NSE' });
  expect(
    checkInstruments(RULES, ['NSE:ACTIVE', 'NSE:SUSPENDED'], { results, asOf: AS_OF }, getSchedule),
  ).toMatchObject({
    matches: [{ instrumentId: 'NSE:ACTIVE' }],
    unchecked: [{ instrumentId: 'NSE:SUSPENDED', reason: 'notTraded' }],
  });
});

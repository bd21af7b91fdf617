import {
  applyBasicMode,
  getBasicModeDefaults,
  getDefaultWindow,
  listSettingsDroppedByBasicMode,
} from '..';
import { readGroup } from '../../conditions/__tests__/fixtures';

import { createRules } from './fixtures';

const GOLD = 'MCX:GOLD:2027-02-05';
const DOLLAR = 'CDS:USDINR:2027-01-27';

const advancedRules = createRules({
  entry: readGroup('rsi < 30 and (hammer or doji)'),
  exit: readGroup('rsi > 70'),
  trailingSlPct: 1,
  timeframe: '5m',
  windowEnd: '14:00',
  holdOvernight: true,
  sizing: { type: 'fixedQty', value: 10 },
  maxOpenTrades: 1,
  dynamicContracts: true,
  maxEntriesPerDay: 2,
  dailyLossLimit: 5000,
});

test('basic mode is 1D, with an equal share and an open trade for each instrument', () => {
  expect(getBasicModeDefaults(['NSE:A', 'NSE:B', 'NSE:C', 'NSE:D'])).toMatchObject({
    timeframe: '1D',
    sizing: { type: 'capitalPct', value: 25 },
    maxOpenTrades: 4,
  });
});

test.each([
  [[], '09:15', '15:00'],
  [['NSE:TCS'], '09:15', '15:00'],
  [[DOLLAR], '09:00', '16:30'],
  [[GOLD], '09:00', '23:00'],
  [[GOLD, 'NSE:TCS'], '09:00', '15:00'],
])('the default window of %j is %s to %s', (instrumentIds, windowStart, windowEnd) => {
  expect(getDefaultWindow(instrumentIds)).toEqual({ windowStart, windowEnd });
});

test('a strategy that uses no advanced setting loses nothing in basic mode', () => {
  expect(listSettingsDroppedByBasicMode(createRules({ trailingSlPct: 1 }))).toEqual([]);
});

test('each advanced setting in use is listed as dropped', () => {
  expect(listSettingsDroppedByBasicMode(advancedRules)).toEqual([
    'orGroups',
    'exit',
    'timeframe',
    'window',
    'holdOvernight',
    'sizing',
    'maxOpenTrades',
    'dynamicContracts',
    'maxEntriesPerDay',
    'dailyLossLimit',
  ]);
});

test('basic mode keeps the entry conditions and the stops, and resets the rest', () => {
  expect(applyBasicMode(advancedRules)).toStrictEqual(
    createRules({ entry: readGroup('rsi < 30 and hammer and doji'), trailingSlPct: 1 }),
  );
});

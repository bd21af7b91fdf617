import { cloneDeep, pick } from 'es-toolkit';

import { advanceSimulation, rescaleOpenTrade } from '..';
import { formatTime, parseTime } from '../../calendar/__tests__/exchange-times';
import { concatCandles } from '../../market';

import {
  buildInput,
  createDays,
  createDayScenario,
  createFlatBar,
  createMinutes,
  createMinuteScenario,
  ENTRY,
  MONDAY,
  OTHER_STOCK,
  runDeployment,
  type Scenario,
  STOCK,
} from './scenario';

const ENTRY_BAR = createFlatBar(100, ENTRY);
const MINUTES = createMinutes([ENTRY_BAR, [100, 105, 100, 105], [105, 105, 103.74, 103.74]]);
const TRAILING_SCENARIO = createMinuteScenario(MINUTES, { trailingSlPct: 1, targetPct: 20 });

function listRunTimes(...timesOfDay: string[]): number[] {
  return timesOfDay.map((timeOfDay) => parseTime(`${MONDAY} ${timeOfDay}`));
}

test('an entry is signalled as soon as its bar closes', () => {
  expect(runDeployment(TRAILING_SCENARIO, listRunTimes('10:00', '10:01')).events).toMatchObject([
    {
      type: 'entry',
      time: parseTime(`${MONDAY} 10:01`),
      trade: { entryPrice: 100, stopPrice: 99 },
    },
  ]);
});

test("the state holds an open trade's best price and current stop", () => {
  const { state } = runDeployment(TRAILING_SCENARIO, listRunTimes('10:01', '10:02'));
  expect(state.instruments[STOCK].openTrade).toMatchObject({ bestPrice: 105, stopPrice: 103.95 });
});

test('missed minutes are caught up, with the times and levels that they had', () => {
  expect(runDeployment(TRAILING_SCENARIO, listRunTimes('11:00')).events).toMatchObject([
    { type: 'entry', time: parseTime(`${MONDAY} 10:01`), trade: { stopPrice: 99 } },
    { type: 'exit', time: parseTime(`${MONDAY} 10:03`), trade: { exitPrice: 103.95 } },
  ]);
});

test('repeated and out-of-order runs repeat no event', () => {
  const runTimes = listRunTimes('10:01', '10:01', '10:02', '10:01', '10:03', '10:02', '10:03');
  expect(runDeployment(TRAILING_SCENARIO, runTimes).events).toMatchObject([
    { type: 'entry' },
    { type: 'exit' },
  ]);
});

test('the given state is not mutated', () => {
  const { state } = runDeployment(TRAILING_SCENARIO, listRunTimes('10:01'));
  const expected = cloneDeep(state);
  runDeployment(TRAILING_SCENARIO, listRunTimes('10:03'), state);
  expect(state).toEqual(expected);
});

test('a bar that closed before the deployment started gives no entry', () => {
  const scenario = { ...TRAILING_SCENARIO, startTime: parseTime(`${MONDAY} 10:01`) + 1 };
  expect(runDeployment(scenario, listRunTimes('10:05')).events).toEqual([]);
});

test('an open trade is followed through a pause', () => {
  const { state } = runDeployment(TRAILING_SCENARIO, listRunTimes('10:01'));
  const resumed = { ...TRAILING_SCENARIO, startTime: parseTime(`${MONDAY} 11:00`) };
  expect(runDeployment(resumed, listRunTimes('11:01'), state).events).toMatchObject([
    { type: 'exit', trade: { exitPrice: 103.95 } },
  ]);
});

test('an instrument left out of one run is caught up by the next', () => {
  const scenario: Scenario = {
    candles: { [STOCK]: { '1m': MINUTES }, [OTHER_STOCK]: { '1m': MINUTES } },
    rules: { ...TRAILING_SCENARIO.rules, instruments: [STOCK, OTHER_STOCK] },
  };
  const { state } = runDeployment(
    { ...scenario, candles: pick(scenario.candles, [STOCK]) },
    listRunTimes('10:01'),
  );
  expect(runDeployment(scenario, listRunTimes('10:02'), state).events).toMatchObject([
    { type: 'entry', instrumentId: OTHER_STOCK },
  ]);
});

test('an insufficient size is signalled once a day', () => {
  const bars = [ENTRY_BAR, ENTRY_BAR];
  const minutes = concatCandles([createMinutes(bars), createMinutes(bars, '2025-01-07 10:00')]);
  const scenario = {
    ...createMinuteScenario(minutes, { sizing: { type: 'capitalPct', value: 1 } }),
    capital: 100,
  };
  const { events } = runDeployment(scenario, [
    ...listRunTimes('10:01', '10:02'),
    parseTime('2025-01-08'),
  ]);
  expect(events.map(({ type, time }) => [type, formatTime(time)])).toEqual([
    ['insufficientSize', '2025-01-06 10:01'],
    ['insufficientSize', '2025-01-07 10:01'],
  ]);
});

test('a 1D trade is stopped within the day, by its minutes', () => {
  const minutes = createMinutes([[100, 100, 97, 97]], '2025-01-07 09:15');
  const scenario = { candles: { [STOCK]: { '1D': createDays([ENTRY_BAR]), '1m': minutes } } };
  const { events } = runDeployment(scenario, [
    parseTime(`${MONDAY} 16:00`),
    parseTime('2025-01-07 09:16'),
  ]);
  expect(events).toMatchObject([{ type: 'entry' }, { type: 'exit', trade: { exitPrice: 98 } }]);
});

test('a rescaled trade keeps its value through a split and does not trip its stop', () => {
  const scenario = createDayScenario([ENTRY_BAR]);
  const { state } = runDeployment(scenario, listRunTimes('16:00'));
  const instrumentState = state.instruments[STOCK];
  instrumentState.openTrade = rescaleOpenTrade(
    instrumentState.openTrade!,
    buildInput(scenario).rules,
    0.5,
  );

  const afterSplit = createDayScenario([createFlatBar(50, ENTRY), [50, 53, 49.5, 53]]);
  expect(runDeployment(afterSplit, [parseTime('2025-01-08')], state).events).toMatchObject([
    { type: 'exit', trade: { quantity: 2, exitPrice: 52, exitReason: 'target', pnl: 4 } },
  ]);
});

test("the next contract's prices never end a trade on the previous one", () => {
  const instrumentId = 'MCX:CRUDEOIL:2025-01-20';
  const { state } = runDeployment(
    { candles: { [instrumentId]: { '1D': createDays([ENTRY_BAR]) } } },
    [parseTime('2025-01-07')],
  );

  const input = buildInput({
    candles: { [instrumentId]: { '1D': createDays([createFlatBar(110), createFlatBar(110)]) } },
  });
  const nextContract = {
    ...input.market.getContract(instrumentId)!,
    id: 'MCX:CRUDEOIL:2025-02-19',
    expiry: '2025-02-19',
  };
  const { events } = advanceSimulation({
    ...input,
    state,
    market: { ...input.market, getContract: () => nextContract },
  });
  expect(events).toMatchObject([
    { type: 'exit', trade: { contractId: instrumentId, exitPrice: 100, exitReason: 'expiry' } },
  ]);
});

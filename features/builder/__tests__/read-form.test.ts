import { type GroupDraft, parseConditionGroup } from '@candlewright/core/conditions';
import type { StrategyDraft } from '@candlewright/core/strategies';

import {
  createFormValues,
  type FormValues,
  NEW_STRATEGY_VALUES,
  resetAdvancedFields,
} from '../services/form-values';
import { listDroppedSettings, readForm } from '../services/read-form';

function createRows(...texts: string[]): GroupDraft {
  return { id: 0, op: 'and', items: texts.map((text, id) => ({ id, text })) };
}

function createValues(overrides: Partial<FormValues> = {}): FormValues {
  return {
    ...NEW_STRATEGY_VALUES,
    name: 'Dip',
    mode: 'advanced',
    entry: createRows('rsi < 30'),
    instruments: ['NSE:INFY', 'NSE:TCS'],
    ...overrides,
  };
}

const advancedStrategy: StrategyDraft = {
  name: 'Every field',
  mode: 'advanced',
  side: 'sell',
  timeframe: '5m',
  entry: parseConditionGroup('close < vwap and (rsi on 1D > 70 or doji)').data!,
  exit: parseConditionGroup('rsi < 30').data!,
  stopLossPct: 1.5,
  targetPct: 3,
  trailingSlPct: 0.75,
  sizing: { type: 'fixedQty', value: 10 },
  maxOpenTrades: 1,
  windowStart: '09:30',
  windowEnd: '14:45',
  holdOvernight: true,
  dynamicContracts: true,
  maxEntriesPerDay: 2,
  dailyLossLimit: 5000,
  instruments: ['NSE:INFY', 'MCX:GOLD:2027-02-05'],
};

test('a strategy passes through the form unchanged', () => {
  expect(readForm(createFormValues(advancedStrategy))).toEqual({
    strategy: advancedStrategy,
    errors: {},
  });
});

test('numbers are read as people type them', () => {
  const { strategy } = readForm(
    createValues({ stopLossPct: ' 2.5% ', dailyLossLimit: '₹1,00,000' }),
  );
  expect(strategy).toMatchObject({ stopLossPct: 2.5, dailyLossLimit: 100_000 });
});

test("a saved strategy's default size follows a change of instruments", () => {
  const values = createFormValues(readForm(createValues()).strategy);
  const { strategy } = readForm({ ...values, instruments: ['NSE:A', 'NSE:B', 'NSE:C', 'NSE:D'] });
  expect(strategy).toMatchObject({ sizing: { type: 'capitalPct', value: 25 }, maxOpenTrades: 4 });
});

test.each<[Partial<FormValues>, Record<string, string>]>([
  [{ name: ' ' }, { name: 'Give the strategy a name' }],
  [{ entry: createRows() }, { entry: 'Add at least one condition' }],
  [{ entry: createRows('rsi < 30', 'close >') }, { entry: 'Fix or delete the marked condition' }],
  [{ exit: createRows('close > vwap') }, { exit: 'Fix or delete the marked condition' }],
  [{ stopLossPct: '' }, { stopLossPct: 'Enter a stop-loss' }],
  [{ stopLossPct: '0' }, { stopLossPct: 'Stop-loss must be more than 0%' }],
  [{ stopLossPct: '101' }, { stopLossPct: 'Stop-loss can be at most 100%' }],
  [{ targetPct: '0' }, { targetPct: 'Target must be more than 0%' }],
  [{ targetPct: '1,5' }, { targetPct: 'Use a point for decimals, like 1.5' }],
  [
    { trailingSlPct: '3' },
    { trailingSlPct: 'Trailing stop-loss cannot be more than the stop-loss' },
  ],
  [{ instruments: [] }, { instruments: 'Add at least one instrument' }],
  [{ instruments: ['NSE:TCS', 'NSE:TCS'] }, { instruments: 'TCS is in the list twice' }],
  [{ capitalPct: '120' }, { capitalPct: 'Share of capital can be at most 100%' }],
  [
    { sizingType: 'fixedQty', fixedQty: '' },
    { fixedQty: 'Enter a whole number of shares or lots' },
  ],
  [
    { timeframe: '5m', windowStart: '15:10' },
    { windowEnd: 'The trading window must end after it starts' },
  ],
])('%j is refused with %j', (overrides, expectedErrors) => {
  expect(readForm(createValues(overrides)).errors).toEqual(expectedErrors);
});

test('a hidden field cannot block a save', () => {
  expect(readForm(createValues({ windowStart: '15:10', fixedQty: 'many' })).errors).toEqual({});
});

test('an OR in basic mode is not turned into an AND', () => {
  const { strategy } = readForm(
    createValues({ mode: 'basic', entry: createRows('hammer or doji') }),
  );
  expect(strategy).toMatchObject({ mode: 'advanced', entry: { op: 'or' } });
});

test('a basic strategy that has advanced settings opens in advanced mode', () => {
  expect(createFormValues({ ...advancedStrategy, mode: 'basic' }).mode).toBe('advanced');
});

test('unfinished input counts among the settings that basic mode drops', () => {
  const values = createValues({
    entry: { ...createRows('rsi < 30', 'close >'), op: 'or' },
    exit: createRows('rsi >'),
    dailyLossLimit: '5,0',
  });
  expect(listDroppedSettings(values)).toEqual(['orGroups', 'exit', 'dailyLossLimit']);
});

test('going back to basic leaves no advanced setting behind', () => {
  expect(listDroppedSettings(resetAdvancedFields(createFormValues(advancedStrategy)))).toEqual([]);
});

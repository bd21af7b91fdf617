import { act, fireEvent, screen } from '@testing-library/react-native';

import { useInstruments, useQuotes } from '@/features/instruments';
import { renderInApp } from '@/tests/support/render-in-app';
import type { Instrument } from '@candlewright/core/market';

import { StrategyForm } from '../components/StrategyForm';
import { findDraft, useDraftsStore } from '../services/drafts.store';
import { type FormValues, NEW_STRATEGY_VALUES } from '../services/form-values';

jest.mock('@/shared/hooks/useLiveQuery', () => ({ useLiveQuery: () => ({}) }));
jest.mock('@/features/instruments');

const NATURAL_GAS: Instrument = {
  id: 'MCX:NATURALGAS:2027-01-25',
  exchange: 'MCX',
  symbol: 'NATURALGAS',
  name: 'Natural gas',
  type: 'commodityFuture',
  lotSize: 1250,
  tickSize: 0.1,
  expiry: '2027-01-25',
};

async function renderForm(overrides: Partial<FormValues> = {}) {
  const values = { ...NEW_STRATEGY_VALUES, ...overrides };
  const session = {
    draftId: 'new',
    isRestored: false,
    values,
    target: { strategyId: 'strategy', baseRevision: 0 },
  };
  await renderInApp(<StrategyForm session={session} onDiscard={jest.fn()} />);
}

async function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(300));
}

beforeEach(() => {
  useDraftsStore.setState({ draftsById: {} });
  const loadedState = { error: null, refetch: jest.fn() };
  const quote = { instrumentId: NATURAL_GAS.id, lastPrice: 300, previousClose: null, dayBar: null };
  jest.mocked(useInstruments).mockReturnValue({
    ...loadedState,
    data: [NATURAL_GAS],
    byId: new Map([[NATURAL_GAS.id, NATURAL_GAS]]),
  });
  jest.mocked(useQuotes).mockReturnValue({
    ...loadedState,
    data: {
      quotes: new Map([[NATURAL_GAS.id, quote]]),
      source: { owner: 'user', broker: 'kite' },
      asOf: 0,
    },
  });
});

test('the rules read back as a sentence', async () => {
  await renderForm();
  await pressControl('RSI oversold');
  expect(screen.getByText('On the daily chart, buy when RSI(14) is below 30.')).toBeOnTheScreen();
});

test.each([
  ['', 'RSI(14) < 30'],
  ['My dip', 'My dip'],
])('adding a condition to a strategy named %j gives the name %j', async (name, expectedName) => {
  await renderForm({ name });
  await pressControl('RSI oversold');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
});

test("a short sale's example has its stop above the entry", async () => {
  await renderForm({ side: 'sell' });
  fireEvent.changeText(screen.getByLabelText('Stop-loss'), '1.5');
  expect(screen.getByText('Stop at ₹1,015')).toBeOnTheScreen();
  expect(screen.getByText('Target at ₹960')).toBeOnTheScreen();
});

test('the example shows where a trailing stop moves', async () => {
  await renderForm({ trailingSlPct: '1' });
  expect(screen.getByText(/rises to ₹1,030, it moves up to ₹1,019\.70/)).toBeOnTheScreen();
});

test('a lot worth ₹3,75,000 needs ₹15,00,000 at 25% of capital', async () => {
  await renderForm({ mode: 'advanced', capitalPct: '25', instruments: [NATURAL_GAS.id] });
  expect(screen.getByText('One lot is worth ₹3,75,000')).toBeOnTheScreen();
  expect(screen.getByText('₹15,00,000')).toBeOnTheScreen();
});

test('the note on stock shorts shows only while they would be held overnight', async () => {
  await renderForm({ mode: 'advanced', side: 'sell', instruments: ['NSE:TCS'] });
  expect(screen.getByText(/held short overnight/)).toBeOnTheScreen();
  await pressControl('5m', 'radio');
  expect(screen.queryByText(/held short overnight/)).toBeNull();
});

test('going back to basic drops a setting only after naming it', async () => {
  await renderForm({ mode: 'advanced', dailyLossLimit: '5000' });
  await pressControl('Basic', 'radio');
  expect(screen.getByText('The daily loss limit')).toBeOnTheScreen();
  expect(findDraft('new')).toBeUndefined();
  await pressControl('Switch to Basic');
  expect(findDraft('new')?.values).toMatchObject({ mode: 'basic', dailyLossLimit: '' });
});

test("raising the stop-loss clears the trailing stop's error", async () => {
  await renderForm({ trailingSlPct: '3' });
  await pressControl('Save');
  expect(screen.getByText(/cannot be more than the stop-loss/)).toBeOnTheScreen();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Stop-loss'), '5'));
  expect(screen.queryByText(/cannot be more than the stop-loss/)).toBeNull();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { UserContext } from '@/features/auth/hooks/useUser';
import { disconnectFirestore, resetDocuments, storeDocument } from '@/tests/support/fake-firestore';
import { renderInApp } from '@/tests/support/render-in-app';
import type { User } from '@candlewright/core/accounts';
import { getBasicModeDefaults, type Strategy } from '@candlewright/core/strategies';

import { StrategiesScreen, StrategyDetailScreen } from '..';

const OWN_STRATEGY: Strategy = {
  id: 'own',
  formatVersion: 1,
  ownerId: 'testUser',
  isCatalogue: false,
  updatedAt: 0,
  revision: 1,
  name: 'My dip buyer',
  mode: 'basic',
  side: 'buy',
  entry: {
    op: 'and',
    items: [{ left: { key: 'rsi', params: [14] }, comparator: 'lt', right: 30 }],
  },
  stopLossPct: 2,
  targetPct: 4,
  instruments: ['NSE:INFY'],
  ...getBasicModeDefaults(['NSE:INFY']),
};

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useLocalSearchParams: () => ({ id: 'own' }),
}));

jest.mock(
  'firebase/firestore',
  () => jest.requireActual('@/tests/support/fake-firestore').firestoreModule,
);

function storeStrategy(strategy: Strategy) {
  storeDocument(`strategies/${strategy.id}`, strategy);
}

function createCatalogueStrategy(name: string, category?: string): Strategy {
  return { ...OWN_STRATEGY, id: name, name, category, ownerId: null, isCatalogue: true };
}

function setLatestBacktest(overrides: object = {}) {
  const latestBacktest = {
    id: 'latest',
    userId: 'testUser',
    strategyId: 'own',
    backtestId: 'run',
    createdAt: 0,
    netReturnPct: 8.2,
    tradeCount: 12,
    rules: OWN_STRATEGY,
    ...overrides,
  };
  storeDocument('latestBacktests/latest', latestBacktest);
}

async function openSegment(name: string) {
  await renderInApp(<StrategiesScreen />);
  fireEvent.press(screen.getByRole('radio', { name }));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  resetDocuments({});
  storeStrategy(OWN_STRATEGY);
  storeStrategy(createCatalogueStrategy('Crossover', 'Trend'));
});

describe('after a restart without a network', () => {
  beforeEach(async () => {
    await openSegment('Discover');
    screen.unmount();
    disconnectFirestore();
    onlineManager.setOnline(false);
  });

  test.each([
    ['Discover', 'Crossover'],
    ['Mine', 'My dip buyer'],
  ])('%s shows its cached strategies', async (segment, strategyName) => {
    await openSegment(segment);
    expect(await screen.findByText(strategyName)).toBeOnTheScreen();
  });

  test('a strategy that was never opened opens, with Backtest and Deploy disabled', async () => {
    await renderInApp(
      <UserContext value={{ accessEndsAt: Infinity } as User}>
        <StrategyDetailScreen />
      </UserContext>,
    );
    expect(await screen.findByText('My dip buyer')).toBeOnTheScreen();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Backtest' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Deploy' })).toBeDisabled();
  });
});

describe("a card's return", () => {
  test('is absent without a backtest', async () => {
    await openSegment('Mine');
    expect(screen.getByRole('button', { name: /My dip buyer/ })).not.toHaveTextContent(/%/);
  });

  test('stays current after a rename', async () => {
    const renamedStrategy = { ...OWN_STRATEGY, name: 'Renamed', revision: 2 };
    storeStrategy(renamedStrategy);
    setLatestBacktest();
    await openSegment('Mine');
    expect(screen.getByRole('button', { name: /Renamed/ })).toHaveTextContent(
      /Last backtest.*\+8\.20%/,
    );
  });

  test('is marked when a rule has changed since', async () => {
    setLatestBacktest({ rules: { ...OWN_STRATEGY, trailingSlPct: 1 } });
    await openSegment('Mine');
    expect(screen.getByText('Backtested with earlier rules')).toBeOnTheScreen();
  });

  test('reads "No trades" for a backtest that made none', async () => {
    setLatestBacktest({ netReturnPct: 0, tradeCount: 0 });
    await openSegment('Mine');
    expect(screen.getByText('No trades')).toBeOnTheScreen();
  });
});

test('a category chip shows only its strategies, whatever their letter case', async () => {
  storeStrategy(createCatalogueStrategy('Pullback', 'trend'));
  storeStrategy(createCatalogueStrategy('Uncategorised'));
  await openSegment('Discover');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Trend' }));
  expect(screen.getByText('Pullback')).toBeOnTheScreen();
  expect(screen.queryByText('Uncategorised')).toBeNull();
});

test('a malformed catalogue entry is left out and logged', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const malformedStrategy = { ...createCatalogueStrategy('Malformed'), stopLossPct: -1 };
  storeStrategy(malformedStrategy);
  await openSegment('Discover');
  expect(screen.getByText('Crossover')).toBeOnTheScreen();
  expect(screen.queryByText('Malformed')).toBeNull();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('stopLossPct'));
  warn.mockRestore();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { omit } from 'es-toolkit';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { queryClient } from '@/shared/services/query-cache';
import { resetDocuments } from '@/tests/support/fake-firestore';

import { USER } from './support/account';
import { buildDocuments } from './support/documents';
import {
  flushUpdates,
  launchApp,
  layOutCharts,
  openDeepLink,
  pressButton,
} from './support/launch-app';

jest.mock(
  'firebase/firestore',
  () => jest.requireActual('@/tests/support/fake-firestore').firestoreModule,
);
jest.mock('firebase/auth', () => ({
  onAuthStateChanged: (auth: { currentUser: unknown }, listener: (user: unknown) => void) =>
    listener(auth.currentUser),
}));
jest.mock('@/shared/services/call.service', () => jest.requireActual('./support/fake-calls'));

/** Each route file, with a URL that opens it and text that appears only once its data has loaded. */
const ROUTE_CASES: [file: string, url: string, expectedText: string | RegExp][] = [
  ['(app)/(tabs)/deployments', '/deployments', 'Always long'],
  ['(app)/(tabs)/portfolio', '/portfolio', 'RELIANCE'],
  ['(app)/(tabs)/scanners', '/scanners', 'Above 500'],
  ['(app)/(tabs)/strategies', '/strategies', 'Always long'],
  ['(app)/(tabs)/technicals', '/technicals', 'Oscillators'],
  ['(app)/alerts/[signalId]', '/alerts/signal1', 'Place order'],
  ['(app)/backtests/[id]/index', '/backtests/backtest1', 'Equity after costs'],
  ['(app)/backtests/[id]/trades/[tradeIndex]', '/backtests/backtest1/trades/0', /1D candles from/],
  ['(app)/backtests/[id]/trades/index', '/backtests/backtest1/trades', 'Target'],
  [
    '(app)/backtests/compare',
    '/backtests/compare?first=backtest1&second=backtest1',
    'What changed',
  ],
  ['(app)/broker-callback', '/broker-callback?state=abc', /nothing was linked/],
  ['(app)/builder', '/builder?strategyId=strategy1', /close > 500/i],
  ['(app)/deploy/[strategyId]', '/deploy/strategy1?mode=live', '₹2,50,000.00'],
  ['(app)/deployments/[id]', '/deployments/deployment1', 'Current stop'],
  ['(app)/index', '/', 'Oscillators'],
  ['(app)/instrument', '/instrument?instrument=NSE:RELIANCE', 'Oscillators'],
  ['(app)/link-broker', '/link-broker', 'Upstox'],
  ['(app)/luck/[backtestId]', '/luck/backtest1', 'Save as a copy'],
  ['(app)/order-ticket', '/order-ticket?instrument=NSE:RELIANCE', 'Submit buy order'],
  ['(app)/orders', '/orders', 'Buy 10 shares at ₹900.00'],
  ['(app)/profile', '/profile', 'AB1234'],
  ['(app)/scanners/[id]', '/scanners/scanner1', 'Reliance Industries'],
  ['(app)/scanners/editor', '/scanners/editor?copyOf=scanner1', /close > 500/i],
  ['(app)/strategies/[id]', '/strategies/strategy1', 'Net return in your last backtest'],
  ['(app)/subscribe', '/subscribe', 'More room to test and trade'],
  ['(auth)/register', '/register', 'Start free trial'],
  ['(auth)/reset-password', '/reset-password', 'Send reset link'],
  ['(auth)/sign-in', '/sign-in', 'Forgot password?'],
  ['+not-found', '/no-such-page', 'Page not found'],
];

const GOOGLE_REDIRECT_URL = 'app.candlewright:/oauthredirect?state=abc&code=xyz';

const routeContext = getMockContext('./app');
// Loaded here, because compiling every module on a cold cache can exceed a test's timeout.
for (const key of routeContext.keys()) routeContext(key);

const consoleError = jest.spyOn(console, 'error');
let documents: Record<string, object>;

/** What the Android back button and the iOS back swipe dispatch. */
async function goBack() {
  act(() => router.back());
  await flushUpdates();
}

beforeAll(async () => {
  documents = await buildDocuments();
});

beforeEach(async () => {
  consoleError.mockClear();
  resetDocuments(documents);
  queryClient.clear();
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});

test('every route file has a case', () => {
  const routeFiles = routeContext
    .keys()
    .map((key) => key.replace(/^\.\/|\.tsx?$/g, ''))
    .filter((file) => !file.endsWith('_layout') && file !== '+native-intent');

  expect(ROUTE_CASES.map(([file]) => file).sort()).toEqual(routeFiles.sort());
});

test.each(ROUTE_CASES)('%s renders its content', async (file, url, expectedText) => {
  await launchApp(url, { isSignedOut: file.startsWith('(auth)') });
  layOutCharts();

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

describe('a sheet', () => {
  test.each([
    ['/builder', 'Add instruments', 'Reliance Industries'],
    ['/orders', 'Modify', 'Price'],
    ['/scanners/scanner1', 'Go live', '15 min'],
  ])('on %s renders its content after %s', async (url, buttonName, expectedText) => {
    await launchApp(url);

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('inside another sheet stays closed after a visit to another screen', async () => {
    await launchApp('/builder?strategyId=strategy1');
    await pressButton(/^close > 500$/i);
    await pressButton(/: Close/);
    expect(screen.getByText('Use a number')).toBeOnTheScreen();

    await openDeepLink('candlewright://alerts/signal1');
    await goBack();

    expect(screen.getByRole('button', { name: /: Close/ })).toBeOnTheScreen();
    expect(screen.queryByText('Use a number')).toBeNull();
  });
});

describe('the back stack', () => {
  test('is empty on the first tab', async () => {
    await launchApp('/');

    expect(router.canGoBack()).toBe(false);
  });

  test('is empty after a strategy is deleted', async () => {
    await launchApp('/strategies');
    await openDeepLink('candlewright://strategies/strategy1');

    await pressButton('Delete');
    await pressButton('Delete strategy');

    expect(screen).toHavePathname('/strategies');
    expect(router.canDismiss()).toBe(false);
  });

  test("leads from a match's technicals to the scan results", async () => {
    await launchApp('/scanners');
    await pressButton(/Above 500/);
    await pressButton('Technicals for RELIANCE');

    await pressButton('Back');

    expect(screen).toHavePathname('/scanners/scanner1');
  });
});

describe('a notification that launches the app', () => {
  test('opens its screen', async () => {
    await launchApp('/', { notificationPath: '/alerts/signal1' });

    expect(screen).toHavePathname('/alerts/signal1');
  });

  test('opens its screen for a user who skipped linking', async () => {
    jest.spyOn(jest.requireActual('expo-secure-store'), 'getItem').mockReturnValueOnce('true');

    await launchApp('/', { notificationPath: '/alerts/signal1' });

    expect(screen).toHavePathname('/alerts/signal1');
  });

  test('leaves the first tab beneath its screen', async () => {
    await launchApp('/', { notificationPath: '/alerts/signal1' });

    await goBack();

    expect(screen).toHavePathname('/technicals');
  });
});

describe('a deep link', () => {
  test('to a signed-in screen shows Sign in to a signed-out user', async () => {
    await launchApp('/orders', { isSignedOut: true });

    expect(screen).toHavePathname('/sign-in');
  });

  test("from Google's consent page leaves the current screen in place", async () => {
    await launchApp('/register', { isSignedOut: true });

    await openDeepLink(GOOGLE_REDIRECT_URL);

    expect(screen).toHavePathname('/register');
  });

  test("from Google's consent page opens Sign in on a cold start", async () => {
    await launchApp(GOOGLE_REDIRECT_URL, { isSignedOut: true });

    expect(screen).toHavePathname('/sign-in');
  });

  test("from the broker's consent page leaves no Broker Link screen to go back to", async () => {
    resetDocuments(omit(documents, [`brokerStatuses/${USER.id}`]));
    await launchApp('/');

    await openDeepLink('candlewright://broker-callback?state=abc&code=xyz');

    expect(screen).toHavePathname('/technicals');
    expect(router.canGoBack()).toBe(false);
  });
});

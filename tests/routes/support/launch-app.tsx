import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { type EmitterSubscription, Linking } from 'react-native';

import { ServicesContext } from '@/shared/hooks/useServices';
import type { AppServices } from '@/shared/services/app-services';
import type { FirebaseClient } from '@/shared/services/firebase.service';

import { USER } from './account';
import { NOW } from './market';

/** Fonts, the session, the account, a screen's data and its dependent data load in turn. */
const LOAD_STEP_COUNT = 8;
const LOAD_STEP_MS = 50;
const CHART_LAYOUT = { x: 0, y: 0, width: 326, height: 220 };

const urlListeners = new Set<(event: { url: string }) => unknown>();

jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
  urlListeners.add(listener);
  return { remove: () => void urlListeners.delete(listener) } as EmitterSubscription;
});

interface LaunchOptions {
  isSignedOut?: boolean;
  /** The path of the notification whose tap launched the app. */
  notificationPath?: string;
}

export async function flushUpdates() {
  for (let stepIndex = 0; stepIndex < LOAD_STEP_COUNT; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(LOAD_STEP_MS));
  }
}

/** Cold-starts the app on `url`, through the real layouts under app/. */
export async function launchApp(
  url: string,
  { isSignedOut, notificationPath }: LaunchOptions = {},
) {
  const services: AppServices = {
    firebase: {
      auth: { currentUser: isSignedOut ? null : { uid: USER.id, providerData: [] } },
    } as unknown as FirebaseClient,
    clock: { now: () => NOW },
    push: {
      register: async () => null,
      onOpen(handler) {
        if (notificationPath) handler({ title: 'Title', body: 'Body', path: notificationPath });
        return () => undefined;
      },
    },
  };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
}

/** Delivers `url` to the running app, as the operating system does. */
export async function openDeepLink(url: string) {
  expect(urlListeners.size).toBeGreaterThan(0);
  await act(async () => urlListeners.forEach((listener) => listener({ url })));
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

/** A chart draws nothing until it has a width. */
export function layOutCharts() {
  for (const chart of screen.queryAllByRole('img').filter(({ props }) => props.onLayout)) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: CHART_LAYOUT } });
  }
}

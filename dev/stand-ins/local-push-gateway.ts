import type { PushPayload } from '@candlewright/core/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PushGateway } from '@/shared/services/app-services';

declare global {
  /** Set by a test before the app starts, to deny notification permission. */
  var isPushDenied: boolean | undefined;
  /** Set by a test before the app starts, as the notification whose tap launched it. */
  var launchNotification: PushPayload | undefined;
  /** Called by a test to tap a notification while the app is running. */
  var tapNotification: ((payload: PushPayload) => void) | undefined;
}

const TOKEN_STORAGE_KEY = 'dev.pushToken';

export const localPushGateway: PushGateway = {
  async register() {
    if (globalThis.isPushDenied) return null;
    const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  },
  onOpen(handler) {
    globalThis.tapNotification = handler;
    if (globalThis.launchNotification) handler(globalThis.launchNotification);
    globalThis.launchNotification = undefined;
    return () => (globalThis.tapNotification = undefined);
  },
};

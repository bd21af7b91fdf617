import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { getMarketSchedule, isMarketOpen } from '@candlewright/core/calendar';
import { DAY_MS, getDayStart, MINUTE_MS, parseTimeOfDay } from '@candlewright/core/market';
import { parseServerSettings, type ServerSettings } from '@candlewright/functions/platform';
import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import { STARTING_CALENDARS } from '../../firebase/calendar';
import { getFunctionsUrl, getServiceUrl } from '../dev-environment';
import { createSimulatedBrokerSettings } from '../simulated-broker/broker-settings';

import { SetupError } from './prerequisites';

const DEFAULT_START_TIME_OF_DAY = '10:00';

export interface StackSettings {
  serverSettings: ServerSettings;
  isRealBroker: boolean;
  clockOffsetMs: number;
  candlesDirectory?: string;
}

function readBrokerCredentials(prefix: 'KITE' | 'UPSTOX') {
  const apiKey = process.env[`${prefix}_API_KEY`];
  const apiSecret = process.env[`${prefix}_API_SECRET`];
  if (apiKey && !apiSecret)
    throw new SetupError(`${prefix}_API_KEY is set, but ${prefix}_API_SECRET is not.`);
  return apiKey ? { apiKey, apiSecret } : undefined;
}

function readRealBrokerSettings() {
  const kite = readBrokerCredentials('KITE');
  const upstox = readBrokerCredentials('UPSTOX');
  if (!kite && !upstox) throw new SetupError('--real-broker needs KITE_API_KEY or UPSTOX_API_KEY.');
  const accessToken = process.env.UPSTOX_ANALYTICS_TOKEN;
  return {
    kite,
    upstox,
    operatorFeed: accessToken ? { broker: 'upstox', accessToken } : undefined,
  };
}

function readStartTime(): number {
  const { DEV_CLOCK } = process.env;
  if (DEV_CLOCK) {
    const startTime = parseISO(DEV_CLOCK.trim(), { in: tz('Asia/Kolkata') }).getTime();
    if (Number.isNaN(startTime)) {
      throw new SetupError(
        `DEV_CLOCK "${DEV_CLOCK}" is not an ISO time, like 2020-03-02T10:00+05:30.`,
      );
    }
    return startTime;
  }
  const schedule = getMarketSchedule(STARTING_CALENDARS, { exchange: 'NSE' });
  let startTime = getDayStart(Date.now()) + parseTimeOfDay(DEFAULT_START_TIME_OF_DAY) * MINUTE_MS;
  while (!isMarketOpen(schedule, startTime)) startTime -= DAY_MS;
  return startTime;
}

function readCandlesDirectory(): string | undefined {
  const { CANDLES_DIR } = process.env;
  if (!CANDLES_DIR) return undefined;
  if (!existsSync(CANDLES_DIR))
    throw new SetupError(`CANDLES_DIR "${CANDLES_DIR}" does not exist.`);
  return path.resolve(CANDLES_DIR);
}

/** `publicHost` is the address at which the app's device reaches this machine. */
export function readStackSettings(publicHost: string, isRealBroker: boolean): StackSettings {
  const serverSettings = parseServerSettings({
    functionsUrl: getFunctionsUrl(publicHost),
    tokenEncryptionKey: randomBytes(32).toString('base64'),
    appReturnUrls: [
      'candlewright://',
      'exp://',
      `${getServiceUrl('app', publicHost)}/`,
      `${getServiceUrl('app', 'localhost')}/`,
    ],
    ...(isRealBroker
      ? readRealBrokerSettings()
      : createSimulatedBrokerSettings(getServiceUrl('broker', publicHost))),
  });
  return {
    serverSettings,
    isRealBroker,
    clockOffsetMs: isRealBroker ? 0 : readStartTime() - Date.now(),
    candlesDirectory: readCandlesDirectory(),
  };
}

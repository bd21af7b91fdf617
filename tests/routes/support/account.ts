import type { User } from '@candlewright/core/accounts';
import type { BrokerStatus } from '@candlewright/core/broker-links';
import { DAY_MS } from '@candlewright/core/market';
import type { Scanner } from '@candlewright/core/scanners';
import { getBasicModeDefaults, type Strategy } from '@candlewright/core/strategies';

import { NOW, STOCK } from './market';

export const USER: User = {
  id: 'testUser',
  email: 'trader@candlewright.test',
  createdAt: NOW,
  trialEndsAt: NOW + 7 * DAY_MS,
  accessEndsAt: NOW + 7 * DAY_MS,
  plan: 'trial',
  referralCode: 'ABCD2345',
  rewardDays: 0,
  pushEnabled: true,
};

export const BROKER_STATUS: BrokerStatus = {
  userId: USER.id,
  broker: 'kite',
  status: 'linked',
  expiresAt: NOW + DAY_MS,
  brokerUserId: 'AB1234',
  userName: 'Test Trader',
  exchanges: ['NSE'],
};

export const STRATEGY: Strategy = {
  id: 'strategy1',
  formatVersion: 1,
  ownerId: USER.id,
  isCatalogue: false,
  updatedAt: NOW,
  revision: 1,
  name: 'Always long',
  mode: 'basic',
  side: 'buy',
  entry: {
    op: 'and',
    items: [{ left: { key: 'close', params: [] }, comparator: 'gt', right: 500 }],
  },
  stopLossPct: 2,
  targetPct: 4,
  instruments: [STOCK.id],
  ...getBasicModeDefaults([STOCK.id]),
};

export const SCANNER: Scanner = {
  id: 'scanner1',
  formatVersion: 1,
  ownerId: null,
  isCatalogue: true,
  updatedAt: NOW,
  name: 'Above 500',
  universe: { kind: 'basket', value: [STOCK.id] },
  conditions: STRATEGY.entry,
  timeframe: '1D',
};

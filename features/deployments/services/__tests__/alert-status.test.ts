import type { SignalHolding } from '@candlewright/core/deployments';
import type { Order } from '@candlewright/core/orders';

import { type AlertFacts, getAlertStatus } from '../alert-status';

const ENTRY = { id: 'entry', kind: 'entry', quantity: 10, hasTradeEnded: false } as const;
const EXIT = { ...ENTRY, id: 'exit', kind: 'exit' } as const;
const NO_ORDERS = { filledQty: 0, workingQty: 0, standingOrder: undefined };
const FACTS: AlertFacts = { orders: NO_ORDERS, deploymentState: 'active', holdings: [] };

it('offers an entry for the strategy’s quantity', () => {
  expect(getAlertStatus(ENTRY, FACTS)).toMatchObject({ kind: 'actionable', quantity: 10 });
});

it('offers only the rest after a partly filled order was cancelled', () => {
  expect(getAlertStatus(ENTRY, { ...FACTS, orders: { ...NO_ORDERS, filledQty: 4 } })).toMatchObject(
    { quantity: 6 },
  );
});

it('offers no second order while one stands', () => {
  expect(
    getAlertStatus(ENTRY, { ...FACTS, orders: { ...NO_ORDERS, standingOrder: {} as Order } }),
  ).toEqual({ kind: 'acted' });
});

it('offers no entry once its trade has ended', () => {
  expect(getAlertStatus({ ...ENTRY, hasTradeEnded: true }, FACTS)).toEqual({
    kind: 'blocked',
    reason: 'tradeEnded',
  });
});

it('offers no entry whose stop nobody would watch', () => {
  expect(getAlertStatus(ENTRY, { ...FACTS, deploymentState: 'paused' })).toEqual({
    kind: 'blocked',
    reason: 'notRunning',
  });
});

it('offers an exit for what is held, even after the deployment has expired', () => {
  const holdings = [{ exitSignalId: 'exit', quantity: 7 } as SignalHolding];
  expect(getAlertStatus(EXIT, { ...FACTS, deploymentState: 'expired', holdings })).toMatchObject({
    kind: 'actionable',
    quantity: 7,
  });
});

it('offers no exit when nothing is held', () => {
  expect(getAlertStatus(EXIT, FACTS)).toEqual({ kind: 'blocked', reason: 'nothingHeld' });
});

it('does not claim that nothing is held before holdings have loaded', () => {
  expect(getAlertStatus(EXIT, { ...FACTS, holdings: undefined })).toEqual({ kind: 'loading' });
});

import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../market';
import { getOrderState } from '../order';
import {
  applyBookAbsence,
  applyBookExpiry,
  applyBrokerSnapshot,
  applyPlacementReply,
} from '../order-transitions';

import { createOrder, createSnapshot, PLACED_AT } from './fixtures';

const BOOK_READS = [
  createSnapshot({ status: 'pending' }),
  createSnapshot(),
  createSnapshot({ limitPrice: 805 }),
  createSnapshot({ limitPrice: 805, filledQuantity: 4, averagePrice: 805 }),
  createSnapshot({ limitPrice: 805, filledQuantity: 4, averagePrice: 805, status: 'cancelled' }),
].map((snapshot, index) => ({ snapshot, readAt: PLACED_AT + index }));

function applyReads(reads: typeof BOOK_READS) {
  return reads.reduce(
    (order, { snapshot, readAt }) => applyBrokerSnapshot(order, snapshot, readAt),
    createOrder(),
  );
}

test('the timeline has one event for each change, and none for a repeated read', () => {
  const order = applyReads(BOOK_READS.flatMap((read) => [read, read]));

  expect(order.timeline.map(({ kind }) => kind)).toEqual([
    'submitted',
    'pending',
    'open',
    'modified',
    'partlyFilled',
    'cancelled',
  ]);
});

test('reads applied in any order end in the state of the latest one', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(BOOK_READS, { minLength: 1 }), (reads) => {
      const latest = BOOK_READS.filter((read) => reads.includes(read)).at(-1)!.snapshot;

      expect(applyReads(reads)).toMatchObject({
        status: latest.status,
        price: latest.limitPrice,
        filledQty: latest.filledQuantity,
      });
    }),
    { seed: 1 },
  );
});

test('a final status does not go back, even for a later read', () => {
  const cancelledOrder = applyReads(BOOK_READS);
  const laggingSnapshot = createSnapshot({ filledQuantity: 4 });

  expect(applyBrokerSnapshot(cancelledOrder, laggingSnapshot, PLACED_AT + MINUTE_MS)).toBe(
    cancelledOrder,
  );
});

test('an acknowledgement that arrives after the fill changes nothing', () => {
  const fill = createSnapshot({ status: 'complete', filledQuantity: 10 });
  const order = applyBrokerSnapshot(createOrder(), fill, PLACED_AT);

  expect(applyPlacementReply(order, { kind: 'accepted', brokerOrderId: '1' }, PLACED_AT)).toBe(
    order,
  );
});

test('a market order that reads back with a protective limit is not shown as modified', () => {
  const order = applyBrokerSnapshot(createOrder({ price: null }), createSnapshot(), PLACED_AT);

  expect(order.timeline.map(({ kind }) => kind)).toEqual(['submitted', 'open']);
});

test('the broker’s order book overrides our conclusion that an order was not placed', () => {
  const notPlacedOrder = applyBookAbsence(createOrder(), PLACED_AT + 5 * MINUTE_MS);

  const order = applyBrokerSnapshot(notPlacedOrder, createSnapshot(), PLACED_AT + 6 * MINUTE_MS);

  expect([notPlacedOrder, order].map(getOrderState)).toEqual(['notPlaced', 'open']);
});

test('absence from the next day’s book leaves an order unresolved', () => {
  expect(getOrderState(applyBookAbsence(createOrder(), PLACED_AT + DAY_MS))).toBe('unresolved');
});

test('an acknowledged order never ends as not placed', () => {
  const order = applyPlacementReply(
    createOrder(),
    { kind: 'accepted', brokerOrderId: '1' },
    PLACED_AT,
  );

  expect(applyBookAbsence(order, PLACED_AT + 60 * MINUTE_MS)).toBe(order);
});

test('an order last seen open is unresolved, not assumed cancelled, after its day', () => {
  const openOrder = applyBrokerSnapshot(createOrder(), createSnapshot(), PLACED_AT);

  expect(applyBookExpiry(openOrder, PLACED_AT + DAY_MS)).toMatchObject({
    placement: 'unresolved',
    status: 'open',
  });
});

test('an order that a later day’s book still lists as open stays active', () => {
  const nextDay = PLACED_AT + DAY_MS;
  const order = applyBrokerSnapshot(createOrder(), createSnapshot(), nextDay);

  expect(applyBookExpiry(order, nextDay).isActive).toBe(true);
});

import { judgeOrders } from '../judge-orders';

const placement = { tag: 'cw1', receivedAt: 0, orderId: '1' };
const bookOrder = { orderId: '1', status: 'cancelled', filledQuantity: 4 } as const;
const book = { placements: [placement], orders: [bookOrder] };
const appOrder = {
  brokerOrderId: '1',
  isExternal: false,
  status: 'cancelled',
  filledQty: 4,
} as const;

test('records that agree give three zeros', () => {
  expect(judgeOrders(book, [appOrder])).toEqual({ duplicated: 0, lost: 0, mismatched: 0 });
});

test('a second request with the same tag is a duplicate, even if the broker refused it', () => {
  const placements = [placement, { ...placement, orderId: null }];
  expect(judgeOrders({ ...book, placements }, [appOrder]).duplicated).toBe(1);
});

test('an order of ours that the app takes for an external one is lost', () => {
  expect(judgeOrders(book, [{ ...appOrder, isExternal: true }]).lost).toBe(1);
});

test.each([{ status: 'complete' as const }, { filledQty: 3 }])('%j is a mismatch', (difference) => {
  expect(judgeOrders(book, [{ ...appOrder, ...difference }]).mismatched).toBe(1);
});

test('an order that the broker lacks is a mismatch while the app shows it as pending', () => {
  const pendingOrder = {
    ...appOrder,
    brokerOrderId: null,
    status: 'pending',
    filledQty: 0,
  } as const;
  expect(judgeOrders({ placements: [], orders: [] }, [pendingOrder]).mismatched).toBe(1);
});

import { runOrderDrill } from '../../../dev/drill/order-drill';

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

test('under seeded faults, no order is duplicated, lost or mismatched', async () => {
  const { result, countsByState } = await runOrderDrill({ orderCount: 60, seed: 1 });

  expect(result).toEqual({ orders: 60, duplicated: 0, lost: 0, mismatched: 0 });
  expect(Object.keys(countsByState).sort()).toEqual([
    'cancelled',
    'complete',
    'notPlaced',
    'rejected',
  ]);
}, 180_000);

test('the drill detects a transport that sends an order twice', async () => {
  const originalFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init) => {
    const isPlacement = /\/(orders\/regular|order\/place)$/.test(String(input));
    if (isPlacement) await Promise.allSettled([originalFetch(input, init)]);
    return originalFetch(input, init);
  });

  const { result } = await runOrderDrill({ orderCount: 4, seed: 1 });

  expect(result.duplicated).toBe(4);
});

import fc from 'fast-check';

import { REGULAR_CALENDARS } from '../../calendar';
import { getOrderTiming } from '../order-timing';
import { findTickIssue, listOrderWarnings } from '../ticket';
import { createTicketFormSchema, type TicketFormValues } from '../ticket-form';

import { GOLD, STOCK } from './fixtures';

const FORM_VALUES: TicketFormValues = {
  side: 'buy',
  qty: '10',
  type: 'limit',
  price: '800',
  product: 'intraday',
};

function parseForm(values: Partial<TicketFormValues>, instrument = STOCK, filledQuantity = 0) {
  return createTicketFormSchema(instrument, filledQuantity).safeParse({
    ...FORM_VALUES,
    ...values,
  });
}

describe('the ticket form', () => {
  test('reads amounts as people type them', () => {
    expect(parseForm({ qty: ' 1,000 ', price: '₹1,234.55' }).data).toMatchObject({
      qty: 1000,
      price: 1234.55,
    });
  });

  test('ignores leftover price text on a market order', () => {
    expect(parseForm({ type: 'market', price: 'abc' }).data).toMatchObject({ price: null });
  });

  test.each([
    [{ price: '' }, 'price', 'Enter a number'],
    [{ price: '0' }, 'price', 'above zero'],
    [{ price: '800.12' }, 'price', 'steps of ₹0.05. The nearest is ₹800.10.'],
    [{ qty: '0' }, 'qty', '1 or more'],
    [{ qty: '2.5' }, 'qty', 'whole number'],
  ])('refuses %j at the field %s', (values, field, messagePart) => {
    expect(parseForm(values).error?.issues[0]).toMatchObject({
      path: [field],
      message: expect.stringContaining(messagePart),
    });
  });

  test('refuses more lots than the exchange takes in one order', () => {
    expect(parseForm({ qty: '10' }, GOLD).success).toBe(true);
    expect(parseForm({ qty: '11' }, GOLD).error?.issues[0].message).toContain('at most 10 lots');
  });

  test('refuses a modification to no more than has filled', () => {
    expect(parseForm({ qty: '4' }, STOCK, 4).error?.issues[0].message).toContain(
      '4 already filled',
    );
  });
});

test('every multiple of a tick is accepted, whatever its binary representation', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(0.0025, 0.01, 0.05, 0.1),
      fc.integer({ min: 1, max: 4_000_000 }),
      (tickSize, tickCount) => {
        const price = Number((tickSize * tickCount).toFixed(4));
        expect(findTickIssue({ ...STOCK, tickSize }, price)).toBeNull();
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['a limit exactly 5% away', STOCK, { qty: 1, price: 840 }, 800, []],
  ['a limit over 5% above', STOCK, { qty: 1, price: 840.05 }, 800, ['priceAboveMarket']],
  ['a limit over 5% below', STOCK, { qty: 1, price: 759.95 }, 800, ['priceBelowMarket']],
  ['a value of exactly ₹10,00,000', STOCK, { qty: 1250, price: null }, 800, []],
  ['a value over ₹10,00,000', STOCK, { qty: 1251, price: null }, 800, ['largeValue']],
  ['one lot valued by its multiplier', GOLD, { qty: 1, price: null }, 120_000, ['largeValue']],
  ['an order without a market price', STOCK, { qty: 1, price: null }, null, ['noMarketPrice']],
])('warnings for %s', (_title, instrument, amounts, lastPrice, expectedKinds) => {
  expect(listOrderWarnings(instrument, amounts, lastPrice).map(({ kind }) => kind)).toEqual(
    expectedKinds,
  );
});

test.each([
  ['2026-12-11T15:29', { kind: 'regular' }],
  ['2026-12-11T15:30', { kind: 'blackout', endsAt: Date.parse('2026-12-11T16:00+05:30') }],
  ['2026-12-11T16:00', { kind: 'afterMarket', opensAt: Date.parse('2026-12-14T09:15+05:30') }],
])('at %s on a Friday, an NSE order at Kite is %j', (time, expectedTiming) => {
  expect(getOrderTiming('kite', REGULAR_CALENDARS, STOCK, Date.parse(`${time}+05:30`))).toEqual(
    expectedTiming,
  );
});

import { parseNumberText } from '..';

test.each([
  ['2%', 'percent', 2],
  [' 2.5 % ', 'percent', 2.5],
  ['.5', 'percent', 0.5],
  ['−3', 'percent', -3],
  ['1,00,000', 'rupees', 100_000],
  ['100,000.50', 'rupees', 100_000.5],
  ['10 00 000', 'rupees', 1_000_000],
  ['₹ 12,34,567.80', 'rupees', 1_234_567.8],
  ['Rs. 500/-', 'rupees', 500],
  ['1.1 Lakh', 'rupees', 110_000],
  ['2cr', 'rupees', 20_000_000],
  ['1,500', 'count', 1500],
] as const)('%j as %s is %d', (text, unit, expected) => {
  expect(parseNumberText(text, unit)).toEqual({ value: expected });
});

test.each([
  ['2,5', '2.5'],
  ['0,125', '0.125'],
])('the decimal comma in %j is refused with the correction', (text, correction) => {
  expect(parseNumberText(text, 'percent')).toEqual({
    error: `Use a point for decimals, like ${correction}`,
  });
});

test.each(['', 'abc', '1.2.3', '1e5', '0x10', '1 2', '5%'])(
  '%j is not an amount of rupees',
  (text) => {
    expect(parseNumberText(text, 'rupees')).toEqual({ error: 'Enter a number' });
  },
);

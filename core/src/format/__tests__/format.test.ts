import { formatDateTime, formatInstrumentId, formatPercent, formatPrice, formatRupees } from '..';

test('rupees are grouped the Indian way', () => {
  expect(formatRupees(1234567.8)).toBe('₹12,34,567.80');
});

test('a signed figure carries its sign before the unit', () => {
  expect([formatRupees(5, { signed: true }), formatRupees(-5, { signed: true })]).toEqual([
    '+₹5.00',
    '−₹5.00',
  ]);
});

test('a figure that rounds to zero has no sign', () => {
  expect(formatPercent(-0.001, { signed: true })).toBe('0.00%');
});

test('a figure with nothing to measure is a dash', () => {
  expect(formatPercent(null)).toBe('—');
});

test('a price has the decimals of its tick', () => {
  expect(formatPrice(90.25, 0.0025)).toBe('₹90.2500');
});

test('times are shown in exchange time', () => {
  expect(formatDateTime(Date.parse('2026-03-31T19:00:00Z'))).toBe('1 Apr 2026, 00:30');
});

test('a future is named by its root and expiry month', () => {
  expect(formatInstrumentId('MCX:GOLD:2027-02-05')).toBe('GOLD Feb 2027');
});

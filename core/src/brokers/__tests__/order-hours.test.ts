import { getOrderBlackoutEnd } from '..';

const parseTime = (timeOfDay: string) => Date.parse(`2027-01-08T${timeOfDay}+05:30`);

describe('getOrderBlackoutEnd', () => {
  it.each([
    ['kite', 'NSE', '16:00'],
    ['kite', 'NSE', '02:00'],
    ['kite', 'NSE', '08:57'],
    ['kite', 'CDS', '17:00'],
    ['kite', 'MCX', '23:56'],
    ['upstox', 'NSE', '05:30'],
  ] as const)('%s takes an after-market order for %s at %s', (brokerId, exchange, time) => {
    const market = { exchange, now: parseTime(time), isTradingDay: true };
    expect(getOrderBlackoutEnd(brokerId, market)).toBeNull();
  });

  it.each([
    ['kite', 'NSE', '15:45', '16:00'],
    ['kite', 'NSE', '08:58', '09:15'],
    ['kite', 'CDS', '08:59', '09:00'],
    ['kite', 'MCX', '08:58', '09:00'],
    ['upstox', 'NSE', '00:00', '05:30'],
  ] as const)('%s takes no order for %s from %s until %s', (brokerId, exchange, time, end) => {
    const market = { exchange, now: parseTime(time), isTradingDay: true };
    expect(getOrderBlackoutEnd(brokerId, market)).toBe(parseTime(end));
  });

  it('a holiday has no blackout around the open', () => {
    const market = { exchange: 'NSE', now: parseTime('09:05'), isTradingDay: false } as const;
    expect(getOrderBlackoutEnd('kite', market)).toBeNull();
  });

  it("Upstox's nightly blackout applies on holidays too", () => {
    const market = { exchange: 'NSE', now: parseTime('03:00'), isTradingDay: false } as const;
    expect(getOrderBlackoutEnd('upstox', market)).toBe(parseTime('05:30'));
  });
});

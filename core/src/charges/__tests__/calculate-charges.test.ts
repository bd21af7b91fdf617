import { calculateCharges, type ChargeTerms, estimateOrderCharges, sumCharges } from '..';

const DELIVERY: ChargeTerms = { brokerId: 'kite', exchange: 'NSE', product: 'delivery' };
const INTRADAY: ChargeTerms = { ...DELIVERY, product: 'intraday' };

describe("a round trip at Zerodha's rates", () => {
  test('100 shares delivered from 1,000 to 1,100 cost ₹248.20', () => {
    expect(calculateCharges(DELIVERY, { buyValue: 100_000, sellValue: 110_000 })).toEqual({
      brokerage: 0,
      transactionTax: 210,
      exchangeFee: 6.45,
      sebiFee: 0.21,
      stampDuty: 15,
      gst: 1.2,
      depositoryFee: 15.34,
      total: 248.2,
    });
  });

  test('100 shares intraday from 1,000 to 1,010 cost ₹82.97', () => {
    expect(calculateCharges(INTRADAY, { buyValue: 100_000, sellValue: 101_000 })).toEqual({
      brokerage: 40,
      transactionTax: 25.25,
      exchangeFee: 6.17,
      sebiFee: 0.2,
      stampDuty: 3,
      gst: 8.35,
      depositoryFee: 0,
      total: 82.97,
    });
  });

  test('10 USDINR lots from 90.00 to 90.25 cost ₹57.67', () => {
    const terms: ChargeTerms = { brokerId: 'kite', exchange: 'CDS', product: 'carryForward' };
    expect(calculateCharges(terms, { buyValue: 900_000, sellValue: 902_500 })).toEqual({
      brokerage: 40,
      transactionTax: 0,
      exchangeFee: 6.31,
      sebiFee: 1.8,
      stampDuty: 0.9,
      gst: 8.66,
      depositoryFee: 0,
      total: 57.67,
    });
  });

  test('one crude oil lot from 6,000 to 6,050 costs ₹150.99', () => {
    const terms: ChargeTerms = { brokerId: 'kite', exchange: 'MCX', product: 'carryForward' };
    expect(calculateCharges(terms, { buyValue: 600_000, sellValue: 605_000 })).toEqual({
      brokerage: 40,
      transactionTax: 60.5,
      exchangeFee: 25.31,
      sebiFee: 1.21,
      stampDuty: 12,
      gst: 11.97,
      depositoryFee: 0,
      total: 150.99,
    });
  });

  test("a day's second sale of a stock pays no depository fee", () => {
    const turnover = { buyValue: 1000, sellValue: 1000, isDepositoryFeePaid: true };
    expect(calculateCharges(DELIVERY, turnover).depositoryFee).toBe(0);
  });
});

describe("a single order's estimate", () => {
  test('a delivery buy pays stamp duty and no depository fee', () => {
    expect(estimateOrderCharges(DELIVERY, 'buy', 100_000)).toMatchObject({
      stampDuty: 15,
      depositoryFee: 0,
    });
  });

  test('an intraday sell pays one brokerage, STT and no stamp duty', () => {
    expect(estimateOrderCharges(INTRADAY, 'sell', 100_000)).toMatchObject({
      brokerage: 20,
      transactionTax: 25,
      stampDuty: 0,
    });
  });

  test.each([
    ['kite', 3],
    ['upstox', 10],
  ] as const)('a small intraday order at %s pays the percentage', (brokerId, expected) => {
    expect(estimateOrderCharges({ ...INTRADAY, brokerId }, 'buy', 10_000).brokerage).toBe(expected);
  });

  test('a delivery sell at Upstox pays ₹20 brokerage and a depository fee of ₹20 plus GST', () => {
    expect(estimateOrderCharges({ ...DELIVERY, brokerId: 'upstox' }, 'sell', 5000)).toMatchObject({
      brokerage: 20,
      depositoryFee: 23.6,
    });
  });
});

test('charges add up line by line', () => {
  const delivery = calculateCharges(DELIVERY, { buyValue: 100_000, sellValue: 110_000 });
  const intraday = calculateCharges(INTRADAY, { buyValue: 100_000, sellValue: 101_000 });
  expect(sumCharges([delivery, intraday])).toEqual({
    brokerage: 40,
    transactionTax: 235.25,
    exchangeFee: 12.62,
    sebiFee: 0.41,
    stampDuty: 18,
    gst: 9.55,
    depositoryFee: 15.34,
    total: 331.17,
  });
});

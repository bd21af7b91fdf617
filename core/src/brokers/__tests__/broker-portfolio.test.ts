import {
  type BrokerHolding,
  type BrokerPosition,
  calculateHoldingPnl,
  calculatePositionPnl,
} from '..';

const POSITION: BrokerPosition = {
  instrumentId: 'MCX:NATURALGAS:2027-01-25',
  brokerSymbol: 'NATURALGAS27JANFUT',
  brokerExchange: 'MCX',
  product: 'carryForward',
  quantity: 1,
  multiplier: 1250,
  averagePrice: 300,
  lastPrice: 300,
  pnl: 0,
};

const HOLDING: BrokerHolding = {
  instrumentId: 'NSE:INFY',
  brokerSymbol: 'INFY',
  brokerExchange: 'NSE',
  isin: 'INE009A01021',
  quantity: 15,
  unsettledQuantity: 5,
  sellableQuantity: 12,
  averagePrice: 1000,
  lastPrice: 1005,
  previousClose: 990,
};

describe('calculatePositionPnl', () => {
  it('one natural gas lot that falls ₹6.70 loses ₹8,375', () => {
    expect(calculatePositionPnl(POSITION, 293.3)).toBeCloseTo(-8375);
  });

  it('a short position adds a fall to the P&L that it already has', () => {
    expect(calculatePositionPnl({ ...POSITION, quantity: -2, pnl: 400 }, 299)).toBe(2900);
  });

  it("a position with an unconfirmed unit keeps the broker's figure", () => {
    expect(calculatePositionPnl({ ...POSITION, multiplier: null, pnl: 400 }, 299)).toBe(400);
  });
});

describe('calculateHoldingPnl', () => {
  it('unsettled and pledged shares count', () => {
    expect(calculateHoldingPnl(HOLDING, 1010)).toBe(150);
  });

  it('a holding of unknown cost has no P&L', () => {
    expect(calculateHoldingPnl({ ...HOLDING, averagePrice: null }, 1010)).toBeNull();
  });
});

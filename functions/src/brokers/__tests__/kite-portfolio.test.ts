import { ACCESS, createSuccess, KITE_FUTURE, KITE_STOCK, server } from './stub-support';

const ISIN = 'INE101A01026';
const HOLDING_ROW = {
  exchange: 'NSE',
  tradingsymbol: 'M&M',
  isin: ISIN,
  quantity: 10,
  average_price: 100,
  last_price: 120,
};

async function readHolding(changes: object, master = [KITE_STOCK]) {
  server.setReplies('GET /portfolio/holdings', createSuccess([{ ...HOLDING_ROW, ...changes }]));
  const [holding] = await server.brokers.kite.fetchHoldings(ACCESS, master);
  return holding;
}

it("positions are the net ones, not the day's", async () => {
  const row = {
    exchange: 'MCX',
    tradingsymbol: 'GOLD27FEBFUT',
    product: 'NRML',
    multiplier: 100,
    pnl: 500,
  };
  server.setReplies(
    'GET /portfolio/positions',
    createSuccess({ net: [{ ...row, quantity: -1 }], day: [{ ...row, quantity: 2 }] }),
  );
  expect(await server.brokers.kite.fetchPositions(ACCESS, [KITE_FUTURE])).toMatchObject([
    { instrumentId: KITE_FUTURE.id, product: 'carryForward', quantity: -1, multiplier: 100 },
  ]);
});

describe('a holding', () => {
  it('counts unsettled and pledged shares, but cannot sell pledged ones', async () => {
    expect(await readHolding({ t1_quantity: 5, collateral_quantity: 3 })).toMatchObject({
      quantity: 18,
      unsettledQuantity: 5,
      sellableQuantity: 15,
    });
  });

  it('counts margin-funded shares at their own cost', async () => {
    expect(await readHolding({ mtf: { quantity: 30, average_price: 140 } })).toMatchObject({
      quantity: 40,
      sellableQuantity: 10,
      averagePrice: 130,
    });
  });

  it('has no cost when it has a discrepancy', async () => {
    expect(await readHolding({ discrepancy: true })).toMatchObject({ averagePrice: null });
  });

  it('has no last price when Kite reports zero', async () => {
    expect(await readHolding({ last_price: 0 })).toMatchObject({ lastPrice: null });
  });

  it('under BSE is matched by its ISIN', async () => {
    expect(await readHolding({ exchange: 'BSE' }, [{ ...KITE_STOCK, isin: ISIN }])).toMatchObject({
      instrumentId: 'NSE:M&M',
    });
  });

  it('under BSE is not matched by its symbol alone', async () => {
    expect(await readHolding({ exchange: 'BSE' })).toMatchObject({ instrumentId: null });
  });
});

it('a disabled segment has no funds', async () => {
  server.setReplies(
    'GET /user/margins',
    createSuccess({
      equity: { enabled: true, net: 700, utilised: { debits: 300 } },
      commodity: { enabled: false },
    }),
  );
  expect(await server.brokers.kite.fetchFunds(ACCESS)).toEqual({
    equity: { available: 700, used: 300 },
    commodity: null,
  });
});

import { brokerIdSchema } from '@candlewright/core/market';
import {
  getFundsCall,
  getPortfolioCall,
  startHoldingsAuthorisationCall,
} from '@candlewright/core/portfolio';

import { setUpOrderServer, type Trader } from './trader';

jest.mock('firebase-functions/logger');

const { createTrader } = setUpOrderServer();

const HOLDING = { instrumentId: 'NSE:TCS', quantity: 20, t1Quantity: 5, averagePrice: 2500 };
const DELIVERY_SALE = { side: 'sell', product: 'delivery' } as const;

function readPortfolio({ server, userId }: Trader) {
  return server.callAs(userId, getPortfolioCall, {});
}

async function createUnauthorisedHolder(broker: 'kite' | 'upstox') {
  const trader = await createTrader(broker);
  await trader.control.setHoldings({ ...trader.account, holdings: [HOLDING] });
  await trader.control.setDepositoryAuthority({ ...trader.account, hasAuthority: false });
  return trader;
}

describe.each(brokerIdSchema.options)('at %s', (broker) => {
  test('a holding’s exit includes unsettled shares, less what is sold or being sold', async () => {
    const trader = await createTrader(broker);
    await trader.control.setHoldings({ ...trader.account, holdings: [HOLDING] });
    await trader.placeOrder({ ...DELIVERY_SALE, qty: 3 });
    await trader.placeOrder({ ...DELIVERY_SALE, qty: 4, price: 3100 });

    expect(await readPortfolio(trader)).toMatchObject({
      holdings: [{ quantity: 22, exit: { ...DELIVERY_SALE, qty: 18 } }],
      positions: [{ quantity: -3, exit: null }],
    });
  });

  test('funds are the broker’s', async () => {
    const { server, control, account, userId } = await createTrader(broker);
    await control.setFunds({ ...account, amount: 12_345 });

    expect(await server.callAs(userId, getFundsCall, {})).toMatchObject({
      equity: { available: 12_345 },
    });
  });

  test('a sale that the depository has not authorised is marked as needing authorisation', async () => {
    const trader = await createUnauthorisedHolder(broker);
    await trader.placeOrder(DELIVERY_SALE);

    expect(await trader.syncOrders()).toMatchObject([
      { status: 'rejected', needsAuthorisation: true },
    ]);
  });
});

test('an unconfirmed exit counts as already being sold', async () => {
  const trader = await createTrader();
  await trader.placeOrder();
  await trader.addFault('placeOrder', 'serverErrorBefore');
  await trader.placeOrder({ side: 'sell', qty: 6 });

  expect((await readPortfolio(trader)).positions).toMatchObject([
    { quantity: 10, exit: { qty: 4 } },
  ]);
});

test('a short future at Kite is exited by buying the same lots with the same product', async () => {
  const trader = await createTrader('kite');
  const instrumentIds = await trader.control.listInstrumentIds({});
  const instrumentId = instrumentIds.find((id) => id.startsWith('MCX:CRUDEOILM:'));
  await trader.placeOrder({ instrumentId, side: 'sell', qty: 2, product: 'carryForward' });

  expect((await readPortfolio(trader)).positions).toMatchObject([
    { multiplier: 10, exit: { instrumentId, side: 'buy', qty: 2, product: 'carryForward' } },
  ]);
});

test.each([
  ['kite', expect.stringContaining('/connect/portfolio/authorise/holdings/')],
  ['upstox', null],
] as const)('%s has an authorisation page only if its API offers one', async (broker, url) => {
  const { server, userId } = await createUnauthorisedHolder(broker);

  const reply = await server.callAs(userId, startHoldingsAuthorisationCall, {
    instrumentId: 'NSE:TCS',
  });

  expect(reply).toEqual({ url });
});

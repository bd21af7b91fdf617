import { unlinkBrokerCall } from '@candlewright/core/broker-links';
import { rescalePaperPositionsCall } from '@candlewright/core/portfolio';

import { createTicket, expectRefusal, setUpOrderServer, TCS_PRICE, type Trader } from './trader';

const { createTrader } = setUpOrderServer();

async function listPaperPositions({ server, userId }: Trader) {
  const { docs } = await server.db.collection('positions').where('userId', '==', userId).get();
  return docs.map((snapshot) => snapshot.data());
}

test('a paper order fills at the last price and never reaches a linked broker', async () => {
  const trader = await createTrader();

  const order = await trader.placeOrder({ paper: true });

  expect(order).toMatchObject({ paper: true, status: 'complete', avgPrice: TCS_PRICE });
  expect((await trader.readBook()).placements).toEqual([]);
});

test('a paper ticket submitted again as live stays on paper', async () => {
  const trader = await createTrader();
  const ticket = createTicket({ paper: true });
  await trader.submitTicket(ticket);

  expect(await trader.submitTicket({ ...ticket, paper: false })).toMatchObject({
    order: { paper: true },
  });
  expect((await trader.readBook()).placements).toEqual([]);
});

test('simultaneous paper fills each count once', async () => {
  const trader = await createTrader();
  const [first, second] = [createTicket({ paper: true }), createTicket({ paper: true, qty: 5 })];

  await Promise.all([first, first, second, second].map(trader.submitTicket));

  expect(await listPaperPositions(trader)).toMatchObject([{ qty: 15, avgPrice: TCS_PRICE }]);
});

test('a paper order never fills beyond its limit', async () => {
  const trader = await createTrader();

  await expectRefusal(trader.placeOrder({ paper: true, price: 2990 }), 'conflict', '₹3,000.00');
});

test('a split rescales an unlinked user’s paper position once', async () => {
  const trader = await createTrader();
  const { server, control, userId } = trader;
  const instrumentId = 'NSE:RELIANCE';
  await server.callAs(userId, unlinkBrokerCall, {});
  const { avgPrice } = await trader.placeOrder({ paper: true, instrumentId, product: 'delivery' });
  server.clock.setTime('2026-12-10T11:00:00+05:30');
  await control.applySplit({ instrumentId, ratio: 2 });

  await server.callAs(userId, rescalePaperPositionsCall, {});
  await server.callAs(userId, rescalePaperPositionsCall, {});

  expect(await listPaperPositions(trader)).toMatchObject([
    { qty: 20, avgPrice: expect.closeTo(avgPrice! / 2) },
  ]);
});

import { createFormRequest, KITE_ACCOUNT, startTestBroker } from './test-broker';

const SALE = { transaction_type: 'SELL' };

let broker: Awaited<ReturnType<typeof startTestBroker>>;
beforeEach(async () => {
  broker = await startTestBroker();
  await broker.control.setPrice({ instrumentId: 'NSE:TCS', price: 3000 });
  await broker.control.setFunds({ ...KITE_ACCOUNT, amount: 100_000 });
  const holdings = [{ instrumentId: 'NSE:TCS', quantity: 15, averagePrice: 2500 }];
  await broker.control.setHoldings({ ...KITE_ACCOUNT, holdings });
});

async function readHoldingOn(date: string) {
  broker.setTime(`${date}T12:00`);
  await broker.issueTokens();
  return (await broker.callKite('/portfolio/holdings')).data[0];
}

it('rejects an order that needs the funds which a resting order blocks', async () => {
  await broker.placeKiteOrder({ order_type: 'LIMIT', price: '2900', quantity: '30' });
  await broker.placeKiteOrder();
  expect(await broker.readLastKiteOrder()).toMatchObject({
    status: 'REJECTED',
    status_message:
      'Insufficient funds. Required margin is 30000.00 but available margin is 13000.00.',
  });
});

it('needs no funds to close a position', async () => {
  await broker.placeKiteOrder({ product: 'MIS' });
  await broker.control.setFunds({ ...KITE_ACCOUNT, amount: 0 });
  await broker.placeKiteOrder({ product: 'MIS', ...SALE });
  expect((await broker.readLastKiteOrder()).status).toBe('COMPLETE');
});

it('values a futures position in lots times the multiplier', async () => {
  const instrumentId = 'MCX:CRUDEOIL:2027-01-19';
  await broker.control.setPrice({ instrumentId, price: 6000 });
  const contract = { exchange: 'MCX', tradingsymbol: 'CRUDEOIL27JANFUT' };
  await broker.placeKiteOrder({ ...contract, product: 'NRML', quantity: '1' });
  await broker.control.setPrice({ instrumentId, price: 6050 });
  expect((await broker.callKite('/portfolio/positions')).data.net).toMatchObject([
    { quantity: 1, multiplier: 100, buy_value: 600_000, pnl: 5000 },
  ]);
});

it('opens a second position for an opposite order with another product', async () => {
  await broker.placeKiteOrder();
  await broker.placeKiteOrder({ product: 'MIS', ...SALE });
  expect((await broker.callKite('/portfolio/positions')).data.net).toMatchObject([
    { product: 'CNC', quantity: 10 },
    { product: 'MIS', quantity: -10 },
  ]);
});

it('holds bought shares as T1 on the next day and as settled on the day after', async () => {
  await broker.placeKiteOrder();
  expect(await readHoldingOn('2027-01-06')).toMatchObject({ quantity: 15, t1_quantity: 0 });
  expect(await readHoldingOn('2027-01-07')).toMatchObject({ quantity: 15, t1_quantity: 10 });
  expect(await readHoldingOn('2027-01-08')).toMatchObject({ quantity: 25, average_price: 2700 });
});

it("settles an intraday position that was left open at the day's close", async () => {
  await broker.placeKiteOrder({ product: 'MIS' });
  await broker.control.setPrice({ instrumentId: 'NSE:TCS', price: 3020 });
  broker.setTime('2027-01-07T10:00');
  expect(await broker.control.readAccount(KITE_ACCOUNT)).toMatchObject({
    positions: [],
    availableFunds: 100_200,
  });
});

it('rejects a delivery sale of more shares than are left', async () => {
  await broker.placeKiteOrder(SALE);
  await broker.placeKiteOrder(SALE);
  expect((await broker.callKite('/orders')).data).toMatchObject([
    { status: 'COMPLETE' },
    { status: 'REJECTED', status_message: expect.stringContaining('Insufficient stock holding') },
  ]);
});

it.each([
  ['allow', 'success', 200],
  ['deny', 'error', 428],
])(
  'after 428 and the decision %s, the depository page ends in %s and a sale gets HTTP %i',
  async (decision, expectedResult, expectedStatus) => {
    await broker.control.setDepositoryAuthority({ ...KITE_ACCOUNT, hasAuthority: false });
    expect((await broker.placeKiteOrder(SALE)).httpStatus).toBe(428);

    const { data } = await broker.callKite('/portfolio/holdings/authorise', createFormRequest({}));
    const { loginUrl, apiKey } = broker.settings.kite;
    const pageUrl = `${loginUrl}/connect/portfolio/authorise/holdings/${apiKey}/${data.request_id}`;
    const page = await fetch(pageUrl, { ...createFormRequest({ decision }), redirect: 'follow' });

    expect(page.url).toBe(`${pageUrl}/finish?status=${expectedResult}`);
    expect((await broker.placeKiteOrder(SALE)).httpStatus).toBe(expectedStatus);
  },
);

import { modifyOrderCall } from '@candlewright/core/orders';

import { createTicket, expectRefusal, setUpOrderServer, type Trader } from './trader';

jest.mock('firebase-functions/logger');

const { createTrader } = setUpOrderServer();

const EXIT = { side: 'sell', isExit: true } as const;

let trader: Trader;

beforeEach(async () => {
  trader = await createTrader();
});

describe.each([{ paper: false }, { paper: true }])('with 10 shares held and %j', (mode) => {
  beforeEach(() => trader.placeOrder(mode));

  test('a second exit does not open a short position', async () => {
    await trader.placeOrder({ ...mode, ...EXIT });

    await expectRefusal(trader.placeOrder({ ...mode, ...EXIT }), 'conflict', 'nothing left');
  });

  test('an exit of more than is held is refused with the quantity left', async () => {
    await expectRefusal(trader.placeOrder({ ...mode, ...EXIT, qty: 11 }), 'conflict', 'Only 10');
  });
});

describe('with 10 shares held at the broker', () => {
  beforeEach(() => trader.placeOrder());

  test('an exit is not sent after the position was closed elsewhere', async () => {
    await trader.control.placeExternalOrder({
      ...trader.account,
      instrumentId: 'NSE:TCS',
      side: 'sell',
      product: 'intraday',
      quantity: 10,
    });

    await expectRefusal(trader.placeOrder(EXIT), 'conflict', 'nothing left');
    expect((await trader.readBook()).orders).toHaveLength(2);
  });

  test('a repeated exit ticket returns its order', async () => {
    const ticket = createTicket(EXIT);
    await trader.submitTicket(ticket);

    expect(await trader.submitTicket(ticket)).toMatchObject({ isRepeat: true });
  });

  test('an open exit cannot be modified to more than is held', async () => {
    const { id: orderId } = await trader.placeOrder({ ...EXIT, qty: 6, price: 3100 });
    const modifyQuantity = (qty: number) =>
      trader.server.callAs(trader.userId, modifyOrderCall, { orderId, qty, price: null });

    await expectRefusal(modifyQuantity(11), 'conflict', 'Only 4');
    expect(await modifyQuantity(10)).toMatchObject({ order: { qty: 10 } });
  });

  test('an exit is sent while positions cannot be read, even with an expired plan', async () => {
    await trader.expirePlan();
    await trader.control.addFault({
      ...trader.account,
      operation: 'positions',
      kind: 'serverErrorBefore',
      probability: 1,
    });

    expect(await trader.placeOrder(EXIT)).toMatchObject({ placement: 'confirmed' });
  });
});

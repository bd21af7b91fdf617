import { on } from 'node:events';

import { brokerIdSchema } from '@candlewright/core/market';

import {
  type ContractFixture,
  createTestAccount,
  parseExchangeTime,
  START_TIME,
  startContractFixture,
  type TestAccount,
} from './contract-support';

const STOCK_ID = 'NSE:M&M';

describe.each(brokerIdSchema.options)('%s', (brokerId) => {
  let fixture: ContractFixture;
  let account: TestAccount;

  beforeAll(async () => {
    fixture = await startContractFixture(brokerId);
  });
  beforeEach(async () => {
    fixture.clock.now.mockReturnValue(START_TIME);
    await fixture.control.setPrice({ instrumentId: STOCK_ID, price: 3000 });
    account = await createTestAccount(fixture);
  });
  afterAll(() => fixture.stop());

  describe('orders', () => {
    it('a market order fills and keeps its tag', async () => {
      const tag = 'A1b2C3d4E5f6G7h8I9j0';
      const brokerOrderId = await account.placeOrder(STOCK_ID, {
        quantity: 4,
        product: 'delivery',
        tag,
      });
      expect(await account.fetchOrders()).toMatchObject([
        {
          brokerOrderId,
          tag,
          instrumentId: STOCK_ID,
          side: 'buy',
          product: 'delivery',
          status: 'complete',
          filledQuantity: 4,
          averagePrice: 3000,
          time: START_TIME,
        },
      ]);
    });

    it('an open order takes a new price and quantity', async () => {
      const brokerOrderId = await account.placeOrder(STOCK_ID, { limitPrice: 2900 });
      await fixture.broker.modifyOrder(account.access, {
        brokerOrderId,
        quantity: 3,
        limitPrice: 2950.5,
      });
      expect(await account.fetchOrders()).toMatchObject([
        { status: 'open', type: 'limit', quantity: 3, limitPrice: 2950.5 },
      ]);
    });

    it('a cancelled order keeps its partial fill', async () => {
      await fixture.control.queueOrderOutcomes({
        ...account.id,
        outcomes: [{ kind: 'partialFill', quantity: 4 }],
      });
      await fixture.broker.cancelOrder(
        account.access,
        await account.placeOrder(STOCK_ID, { quantity: 10 }),
      );
      expect(await account.fetchOrders()).toMatchObject([
        { status: 'cancelled', filledQuantity: 4, averagePrice: 3000 },
      ]);
    });

    it('a complete order cannot be cancelled', async () => {
      const brokerOrderId = await account.placeOrder(STOCK_ID);
      await expect(fixture.broker.cancelOrder(account.access, brokerOrderId)).rejects.toMatchObject(
        { kind: 'refused' },
      );
    });

    it("a rejection has the broker's reason verbatim", async () => {
      const reason = 'RMS: Blocked for <M&M>, ₹0 free';
      await fixture.control.queueOrderOutcomes({
        ...account.id,
        outcomes: [{ kind: 'reject', reason }],
      });
      await account.placeOrder(STOCK_ID);
      expect(await account.fetchOrders()).toMatchObject([
        { status: 'rejected', reason, needsAuthorisation: false },
      ]);
    });

    it('an after-market order waits as pending', async () => {
      fixture.clock.now.mockReturnValue(parseExchangeTime('2027-01-08T18:00'));
      await account.placeOrder(STOCK_ID, { isAfterMarket: true });
      expect(await account.fetchOrders()).toMatchObject([
        { status: 'pending', isAfterMarket: true },
      ]);
    });

    it('an after-market order can be cancelled', async () => {
      fixture.clock.now.mockReturnValue(parseExchangeTime('2027-01-08T18:00'));
      await fixture.broker.cancelOrder(
        account.access,
        await account.placeOrder(STOCK_ID, { isAfterMarket: true }),
      );
      expect(await account.fetchOrders()).toMatchObject([{ status: 'cancelled' }]);
    });

    it.each([
      ['replyDropped', 'outcomeUnknown', 1],
      ['serverErrorAfter', 'outcomeUnknown', 1],
      ['serverErrorBefore', 'outcomeUnknown', 0],
      ['rateLimited', 'rateLimited', 0],
    ] as const)(
      'the fault %s is %s and leaves %i orders',
      async (faultKind, errorKind, orderCount) => {
        await fixture.control.addFault({ ...account.id, operation: 'placeOrder', kind: faultKind });
        await expect(account.placeOrder(STOCK_ID)).rejects.toMatchObject({ kind: errorKind });
        expect(await account.fetchOrders()).toHaveLength(orderCount);
      },
    );

    it('a postback names the user and the order', async () => {
      const postbacks = on(fixture.receiver, 'postback');
      const brokerOrderId = await account.placeOrder(STOCK_ID);
      for await (const [body] of postbacks) {
        if (!body.includes(brokerOrderId)) continue;
        expect(fixture.broker.parsePostback(body)).toEqual({
          brokerUserId: account.id.clientId,
          brokerOrderId,
        });
        break;
      }
    });
  });

  describe('the portfolio', () => {
    it('a short position has a negative quantity and gains from a fall', async () => {
      await account.placeOrder(STOCK_ID, { side: 'sell', quantity: 5 });
      await fixture.control.setPrice({ instrumentId: STOCK_ID, price: 2990 });
      expect(await account.fetchPositions()).toMatchObject([
        {
          instrumentId: STOCK_ID,
          product: 'intraday',
          quantity: -5,
          multiplier: 1,
          averagePrice: 3000,
          lastPrice: 2990,
          pnl: 50,
        },
      ]);
    });

    it('the opposite order closes a position', async () => {
      await account.placeOrder(STOCK_ID);
      await account.placeOrder(STOCK_ID, { side: 'sell' });
      expect(await account.fetchPositions()).toMatchObject([{ quantity: 0 }]);
    });

    it('a delivery purchase uses its value from the funds', async () => {
      await fixture.control.setFunds({ ...account.id, amount: 10_000 });
      await account.placeOrder(STOCK_ID, { quantity: 2, product: 'delivery' });
      const funds = await fixture.broker.fetchFunds(account.access);
      expect(funds.equity).toEqual({ available: 4000, used: 6000 });
    });
  });

  describe('holdings', () => {
    const SALE = { side: 'sell', product: 'delivery', quantity: 4 } as const;

    beforeEach(() =>
      fixture.control.setHoldings({
        ...account.id,
        holdings: [{ instrumentId: STOCK_ID, quantity: 10, t1Quantity: 5, averagePrice: 2500 }],
      }),
    );

    it('include unsettled shares once', async () => {
      expect(await account.fetchHoldings()).toMatchObject([
        {
          instrumentId: STOCK_ID,
          quantity: 15,
          unsettledQuantity: 5,
          averagePrice: 2500,
          lastPrice: 3000,
        },
      ]);
    });

    it('exclude shares sold today, but not those in open orders', async () => {
      await account.placeOrder(STOCK_ID, SALE);
      await account.placeOrder(STOCK_ID, { ...SALE, quantity: 2, limitPrice: 3100 });
      expect(await account.fetchHoldings()).toMatchObject([{ quantity: 11, sellableQuantity: 11 }]);
    });
  });
});

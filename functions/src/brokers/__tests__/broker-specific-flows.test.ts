import type { BrokerId } from '@candlewright/core/market';

import { type ContractFixture, createTestAccount, startContractFixture } from './contract-support';

const STOCK_ID = 'NSE:INFY';
const SALE = { side: 'sell', product: 'delivery', quantity: 4 } as const;

let fixture: ContractFixture;

afterEach(() => fixture.stop());

async function createAccountWithoutAuthority(brokerId: BrokerId) {
  fixture = await startContractFixture(brokerId);
  const account = await createTestAccount(fixture);
  await fixture.control.setHoldings({
    ...account.id,
    holdings: [{ instrumentId: STOCK_ID, quantity: 10, averagePrice: 1000 }],
  });
  await fixture.control.setDepositoryAuthority({ ...account.id, hasAuthority: false });
  return account;
}

it('Kite takes a sale only after the user has authorised it on its page', async () => {
  const account = await createAccountWithoutAuthority('kite');
  await expect(account.placeOrder(STOCK_ID, SALE)).rejects.toMatchObject({
    kind: 'authorisationNeeded',
  });

  const pageUrl = await fixture.broker.startHoldingsAuthorisation(
    account.access,
    await account.fetchHoldings(),
  );
  await fetch(pageUrl!, { method: 'POST', body: new URLSearchParams({ decision: 'allow' }) });

  await account.placeOrder(STOCK_ID, SALE);
  expect(await account.fetchOrders()).toMatchObject([{ status: 'complete' }]);
});

it('a sale that Upstox accepts and then rejects is marked as needing authorisation', async () => {
  const account = await createAccountWithoutAuthority('upstox');
  await account.placeOrder(STOCK_ID, SALE);
  expect(await account.fetchOrders()).toMatchObject([
    { status: 'rejected', needsAuthorisation: true },
  ]);
});

it('one natural gas lot at Kite that falls ₹6.70 loses ₹8,375', async () => {
  fixture = await startContractFixture('kite');
  const account = await createTestAccount(fixture);
  const instrumentId = fixture.master.find(({ symbol }) => symbol === 'NATURALGAS')!.id;

  await fixture.control.setPrice({ instrumentId, price: 300 });
  await account.placeOrder(instrumentId, { product: 'carryForward' });
  await fixture.control.setPrice({ instrumentId, price: 293.3 });

  expect(await account.fetchPositions()).toMatchObject([
    { instrumentId, quantity: 1, multiplier: 1250, pnl: expect.closeTo(-8375) },
  ]);
});

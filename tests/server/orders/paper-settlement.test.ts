import { DAY_MS, parseInstrumentId } from '@candlewright/core/market';
import { buildPaperPositionId } from '@candlewright/core/portfolio';

import { setUpOrderServer } from './trader';

const { createTrader } = setUpOrderServer();

/** Buys 2 lots of a contract of `root` at 90, and moves to its expiry night at 91. */
async function holdUntilExpiry(root: string) {
  const { server, control, userId, placeOrder } = await createTrader();
  const instrumentIds = await control.listInstrumentIds({});
  const instrumentId = instrumentIds.findLast((id) => id.startsWith(`${root}:`))!;
  const { expiry } = parseInstrumentId(instrumentId);
  await control.setPrice({ instrumentId, price: 90 });
  await placeOrder({ paper: true, instrumentId, qty: 2, product: 'carryForward' });
  server.clock.setTime(`${expiry}T11:00:00+05:30`);
  await control.setPrice({ instrumentId, price: 91 });
  server.clock.setTime(`${expiry}T23:56:00+05:30`);

  async function settlePosition() {
    await server.runSchedule('settlePaperPositions');
    const positionId = buildPaperPositionId(userId, instrumentId, 'carryForward');
    return (await server.db.doc(`positions/${positionId}`).get()).data();
  }
  return { clock: server.clock, settlePosition };
}

test.each([
  ['CDS:USDINR', 2000],
  ['MCX:NATURALGAS', 2500],
])(
  'a paper position in %s closes once at its expiry day’s last price',
  async (root, realisedPnl) => {
    const { settlePosition } = await holdUntilExpiry(root);
    await settlePosition();

    expect(await settlePosition()).toMatchObject({ qty: 0, realisedPnl, settlement: 'done' });
  },
);

test('a paper position stays open on the night before its expiry', async () => {
  const { clock, settlePosition } = await holdUntilExpiry('CDS:EURINR');
  clock.advanceBy(-DAY_MS);

  expect(await settlePosition()).toMatchObject({ qty: 2 });
});

test('a paper position whose last price was missed closes at its cost', async () => {
  const { clock, settlePosition } = await holdUntilExpiry('CDS:GBPINR');
  clock.advanceBy(DAY_MS);

  expect(await settlePosition()).toMatchObject({ qty: 0, realisedPnl: 0, settlement: 'done' });
});

import { importIndexLists } from '@candlewright/functions/baskets';
import { loadInstrumentMaster, readBasket } from '@candlewright/functions/market-data';

import { startTestServer, type TestServer } from '../support/test-server';

const INFOSYS = {
  instrumentId: 'NSE:INFY',
  sector: 'Information Technology',
  isin: 'INE009A01021',
};
const TCS = { instrumentId: 'NSE:TCS', sector: 'Information Technology', isin: 'INE467B01029' };

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await importIndexLists(server.db, [{ name: 'Nifty 100', members: [INFOSYS] }]);
});
afterEach(() => server.close());

function importTcs(options?: { isDryRun: boolean }) {
  return importIndexLists(server.db, [{ name: 'Nifty 50', members: [TCS] }], options);
}

test('an import stores the index and extends the stored sector', async () => {
  await importTcs();
  expect(await readBasket(server.db, 'nifty-50')).toMatchObject({
    kind: 'index',
    instruments: ['NSE:TCS'],
  });
  expect(await readBasket(server.db, 'information-technology')).toMatchObject({
    kind: 'sector',
    instruments: ['NSE:INFY', 'NSE:TCS'],
  });
});

test('a dry run reports the changes and writes nothing', async () => {
  expect(await importTcs({ isDryRun: true })).toHaveLength(2);
  expect(await readBasket(server.db, 'nifty-50')).toBeNull();
});

test('a malformed stored basket stops the import and is named', async () => {
  await server.db.doc('baskets/information-technology').update({ instruments: ['infy'] });
  await expect(importTcs()).rejects.toThrow('baskets/information-technology is malformed');
  expect(await readBasket(server.db, 'nifty-50')).toBeNull();
});

test("Kite's instrument master gains the ISINs of every import", async () => {
  await importTcs();
  const { getInstrument } = await loadInstrumentMaster(server.context, 'kite');
  expect([getInstrument('NSE:INFY').isin, getInstrument('NSE:TCS').isin]).toEqual([
    INFOSYS.isin,
    TCS.isin,
  ]);
});

import * as logger from 'firebase-functions/logger';

import { REGULAR_CALENDARS } from '@candlewright/core/calendar';
import { listInstrumentsCall, parseInstrumentRow } from '@candlewright/core/market-data';
import {
  createMarketDataFunctions,
  loadCalendars,
  loadInstrumentMaster,
  readContractExpiries,
} from '@candlewright/functions/market-data';

import { type BrokerControl, createBrokerControl } from '../../../dev/simulated-broker';
import { startTestServer, type TestServer } from '../support/test-server';

jest.mock('firebase-functions/logger');

const NEXT_MONTH = '2027-01-11T10:00:00+05:30';

let server: TestServer;
let control: BrokerControl;

beforeEach(async () => {
  server = await startTestServer();
  control = createBrokerControl(server.broker.url);
});
afterEach(() => server.close());

function loadKiteMaster() {
  return loadInstrumentMaster(server.context, 'kite');
}

async function listInstruments() {
  const { rows } = await server.callAs(await server.createTrialUser(), listInstrumentsCall, {});
  return rows.map(parseInstrumentRow);
}

describe('listInstruments', () => {
  test('takes sectors from sector baskets only', async () => {
    const baskets = server.db.collection('baskets');
    await baskets
      .doc('it')
      .set({ id: 'it', kind: 'sector', name: 'IT', instruments: ['NSE:INFY'] });
    await baskets
      .doc('top')
      .set({ id: 'top', kind: 'index', name: 'Top', instruments: ['NSE:TCS'] });

    const instruments = await listInstruments();

    expect(instruments.filter(({ sector }) => sector)).toMatchObject([
      { id: 'NSE:INFY', symbol: 'INFY', type: 'equity', lotSize: 1, sector: 'IT' },
    ]);
  });

  test('needs neither a session nor an operator feed', async () => {
    server.settings.operatorFeed = undefined;
    expect((await listInstruments()).length).toBeGreaterThan(500);
  });
});

describe('the instrument master', () => {
  test('is not downloaded again on the day of the scheduled refresh', async () => {
    const { refreshInstrumentMasters } = createMarketDataFunctions(server.context);
    await refreshInstrumentMasters.run({ scheduleTime: '' });
    const counts = await control.getRequestCounts({ operation: 'instruments' });

    server.clock.setTime('2026-12-10T07:59:00+05:30');
    await Promise.all([loadKiteMaster(), listInstruments()]);

    expect(await control.getRequestCounts({ operation: 'instruments' })).toEqual(counts);
  });

  test('is refreshed on its first use from 08:00', async () => {
    await loadKiteMaster();
    server.clock.setTime('2026-12-10T08:00:00+05:30');
    expect((await loadKiteMaster()).date).toBe('2026-12-10');
  });

  test('falls back to the stored one, without expired contracts, if the broker is down', async () => {
    const contract = (await loadKiteMaster()).findNearestContract('MCX:CRUDEOIL')!;
    server.clock.setTime(NEXT_MONTH);
    await control.addFault({ kind: 'serverErrorBefore', operation: 'instruments', probability: 1 });

    const master = await loadKiteMaster();

    expect(master.date).toBe('2026-12-09');
    expect(master.findInstrument(contract.id)).toBeUndefined();
    expect(master.findNearestContract(contract.id)?.expiry).toMatch(/^2027-01/);
  });

  test("keeps a contract's expiry on record after it is delisted", async () => {
    const { expiry } = (await loadKiteMaster()).findNearestContract('MCX:CRUDEOIL')!;
    server.clock.setTime(NEXT_MONTH);
    const { instruments } = await loadKiteMaster();
    const listedContracts = instruments.filter(({ symbol }) => symbol === 'CRUDEOIL');

    expect(await readContractExpiries(server.db, 'MCX:CRUDEOIL')).toEqual({
      recordedSince: '2026-12-09',
      expiries: [expiry, ...listedContracts.map((contract) => contract.expiry).sort()],
    });
  });
});

test('a malformed calendar is logged and replaced by regular hours, and the others load', async () => {
  const mcxCalendar = { ...REGULAR_CALENDARS.MCX, holidays: ['2027-01-26'] };
  await server.db.doc('calendars/MCX').set(mcxCalendar);
  await server.db.doc('calendars/NSE').set({ ...REGULAR_CALENDARS.NSE, holidays: [26] });

  expect(await loadCalendars(server.db)).toEqual({ ...REGULAR_CALENDARS, MCX: mcxCalendar });
  expect(logger.error).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ path: 'calendars/NSE' }),
  );
});

import { z } from 'zod';

import { findMalformedDocuments, publishStartingSet } from '@candlewright/functions/operator';

import { startTestServer, type TestServer } from '../support/test-server';

const STRATEGY_PATH = 'strategies/ema-crossover';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await publishStartingSet(server.context);
});
afterEach(() => server.close());

async function readDocument(path: string) {
  return (await server.db.doc(path).get()).data();
}

function publishExamples(documents: Record<string, unknown>) {
  const entries = Object.entries(documents).map(([id, data]) => ({
    id,
    buildDocument: () => data,
  }));
  const startingSet = [{ name: 'examples', schema: z.object({ name: z.string() }), entries }];
  return publishStartingSet(server.context, { startingSet });
}

test('every entry of the starting set is valid', async () => {
  expect((await publishStartingSet(server.context)).skippedEntries).toEqual([]);
  expect(await findMalformedDocuments(server.db)).toEqual([]);
});

test.each([
  [STRATEGY_PATH, { name: 'Renamed', stopLossPct: 1.25 }],
  ['indicatorListings/rsi', { hidden: true }],
  ['calendars/NSE', { holidays: ['2028-01-26'] }],
])("publishing again keeps the operator's edit of %s", async (path, edit) => {
  await server.db.doc(path).update(edit);
  await publishStartingSet(server.context);
  expect(await readDocument(path)).toMatchObject(edit);
});

test('a deleted entry stays deleted', async () => {
  await server.db.doc(STRATEGY_PATH).delete();
  const { deletedPaths } = await publishStartingSet(server.context);
  expect(deletedPaths).toEqual([STRATEGY_PATH]);
  expect(await readDocument(STRATEGY_PATH)).toBeUndefined();
});

test('restoreDeleted creates a deleted entry again', async () => {
  await server.db.doc(STRATEGY_PATH).delete();
  await publishStartingSet(server.context, { restoreDeleted: true });
  expect(await readDocument(STRATEGY_PATH)).toMatchObject({ name: 'EMA 20/50 crossover' });
});

test('an entry added since the last run is created', async () => {
  await publishExamples({ added: { name: 'Added' } });
  expect(await readDocument('examples/added')).toEqual({ name: 'Added' });
});

test('a malformed entry is left out and reported, and the rest are published', async () => {
  const report = await publishExamples({ malformed: { name: 7 }, valid: { name: 'Valid' } });
  expect(report).toMatchObject({
    createdPaths: ['examples/valid'],
    skippedEntries: [{ path: 'examples/malformed', reason: expect.stringContaining('name') }],
  });
  expect(await readDocument('examples/malformed')).toBeUndefined();
});

test.each([
  ['stopLossPct', -1],
  ['id', 'macd-crossover'],
])('a console edit that breaks %s is reported by field', async (field, value) => {
  await server.db.doc(STRATEGY_PATH).update({ [field]: value });
  expect(await findMalformedDocuments(server.db)).toEqual([
    { path: STRATEGY_PATH, reason: expect.stringContaining(field) },
  ]);
});

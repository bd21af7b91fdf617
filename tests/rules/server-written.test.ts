import { difference } from 'es-toolkit';

import { COLLECTIONS } from '@candlewright/core/storage';

import { listAllowedRoles, setUpRulesEnvironment, writeAsServer } from './rules-environment';

setUpRulesEnvironment();

const OWNER_WRITTEN = ['strategies', 'scanners', 'watchlists'];
const KEYED_BY_USER = { users: 'owner', brokerStatuses: 'owner', usage: 'owner_2026-12-09' };
const USER_RECORDS = [
  'backtests',
  'latestBacktests',
  'luckChecks',
  'deployments',
  'signals',
  'orders',
  'positions',
  'scans',
  'liveScans',
];
const OPERATOR_DATA = ['indicatorListings', 'calendars', 'baskets'];

const serverWritten = [...difference(Object.values(COLLECTIONS), OWNER_WRITTEN), 'undeclared'];
const serverOnly = difference(serverWritten, [
  ...Object.keys(KEYED_BY_USER),
  ...USER_RECORDS,
  ...OPERATOR_DATA,
]);
const record = { userId: 'owner', ownerId: 'owner' };

describe.each([...serverWritten, 'backtests/parent/pages'])('%s', (collection) => {
  const path = `${collection}/${{ ...KEYED_BY_USER }[collection] ?? 'owner'}`;

  test('no client creates a document', async () => {
    await writeAsServer(path, null);
    expect(await listAllowedRoles((db) => db.doc(path).set(record))).toEqual([]);
  });

  test('no client changes a document', async () => {
    await writeAsServer(path, record);
    expect(await listAllowedRoles((db) => db.doc(path).update({ plan: 'active' }))).toEqual([]);
  });

  test('no client deletes a document', async () => {
    await writeAsServer(path, record);
    expect(await listAllowedRoles((db) => db.doc(path).delete())).toEqual([]);
  });
});

describe.each([...USER_RECORDS, 'backtests/parent/pages'])('%s', (collection) => {
  beforeAll(() => writeAsServer(`${collection}/record`, record));

  test('only the owner reads a record', async () => {
    expect(await listAllowedRoles((db) => db.doc(`${collection}/record`).get())).toEqual(['owner']);
  });

  test('only the owner lists their records', async () => {
    expect(
      await listAllowedRoles((db) =>
        db.collection(collection).where('userId', '==', 'owner').get(),
      ),
    ).toEqual(['owner']);
  });

  test("no one lists every user's records", async () => {
    expect(await listAllowedRoles((db) => db.collection(collection).get())).toEqual([]);
  });
});

describe.each(Object.entries(KEYED_BY_USER))('%s', (collection, documentId) => {
  test('only the owner reads their document', async () => {
    expect(await listAllowedRoles((db) => db.doc(`${collection}/${documentId}`).get())).toEqual([
      'owner',
    ]);
  });

  test('no one lists the collection', async () => {
    expect(await listAllowedRoles((db) => db.collection(collection).get())).toEqual([]);
  });
});

test.each(OPERATOR_DATA)('signed-in users read %s', async (collection) => {
  expect(await listAllowedRoles((db) => db.collection(collection).get())).toEqual([
    'owner',
    'stranger',
  ]);
});

test.each(serverOnly)('no client reads %s', async (collection) => {
  await writeAsServer(`${collection}/owner`, record);
  expect(await listAllowedRoles((db) => db.doc(`${collection}/owner`).get())).toEqual([]);
});

import {
  getDatabase,
  isAllowed,
  listAllowedRoles,
  setUpRulesEnvironment,
  writeAsServer,
} from './rules-environment';

setUpRulesEnvironment();

const definition = {
  id: 'mine',
  ownerId: 'owner',
  isCatalogue: false,
  name: 'Mine',
  revision: 1,
  instruments: ['NSE:INFY'],
};
const edit = { name: 'Edited', revision: 2 };

const canOwnerUpdate = (path: string, fields: object) =>
  isAllowed(getDatabase('owner').doc(path).update(fields));

describe.each(['strategies', 'scanners'])('%s', (collection) => {
  const path = `${collection}/mine`;
  beforeEach(() => writeAsServer(path, definition));

  test('only the owner creates one', async () => {
    await writeAsServer(path, null);
    expect(await listAllowedRoles((db) => db.doc(path).set(definition))).toEqual(['owner']);
  });

  test('only the owner reads one', async () => {
    expect(await listAllowedRoles((db) => db.doc(path).get())).toEqual(['owner']);
  });

  test('only the owner lists theirs', async () => {
    expect(
      await listAllowedRoles((db) =>
        db.collection(collection).where('ownerId', '==', 'owner').get(),
      ),
    ).toEqual(['owner']);
  });

  test("no one lists every user's", async () => {
    expect(await listAllowedRoles((db) => db.collection(collection).get())).toEqual([]);
  });

  test('only the owner edits one', async () => {
    expect(await listAllowedRoles((db) => db.doc(path).update(edit))).toEqual(['owner']);
  });

  test('no client deletes one without the server', async () => {
    expect(await listAllowedRoles((db) => db.doc(path).delete())).toEqual([]);
  });

  test('a stranger cannot take one over', async () => {
    expect(
      await isAllowed(
        getDatabase('stranger')
          .doc(path)
          .update({ ...edit, ownerId: 'stranger' }),
      ),
    ).toBe(false);
  });

  test.each([
    { ownerId: 'stranger' },
    { ownerId: null },
    { isCatalogue: true },
    { id: 'other' },
    { name: 'x'.repeat(61) },
  ])('the owner cannot set %j', async (fields) => {
    expect(await canOwnerUpdate(path, { ...edit, ...fields })).toBe(false);
  });

  test('a deleted account cannot write', async () => {
    await writeAsServer('users/owner', null);
    expect(await canOwnerUpdate(path, edit)).toBe(false);
  });

  describe('in the catalogue', () => {
    beforeEach(() => writeAsServer(path, { ...definition, ownerId: null, isCatalogue: true }));

    test('signed-in users list them', async () => {
      expect(
        await listAllowedRoles((db) =>
          db.collection(collection).where('isCatalogue', '==', true).get(),
        ),
      ).toEqual(['owner', 'stranger']);
    });

    test('no client overwrites one', async () => {
      expect(await listAllowedRoles((db) => db.doc(path).set({ ...definition, ...edit }))).toEqual(
        [],
      );
    });
  });
});

test('a strategy saved from a stale revision is refused', async () => {
  await writeAsServer('strategies/mine', { ...definition, revision: 2 });
  expect(await canOwnerUpdate('strategies/mine', edit)).toBe(false);
});

test('a strategy cannot hold 51 instruments', async () => {
  await writeAsServer('strategies/mine', definition);
  expect(
    await canOwnerUpdate('strategies/mine', { ...edit, instruments: Array(51).fill('NSE:INFY') }),
  ).toBe(false);
});

test('the owner cannot make a scanner live', async () => {
  await writeAsServer('scanners/mine', definition);
  expect(await canOwnerUpdate('scanners/mine', { ...edit, live: true })).toBe(false);
});

describe('watchlists', () => {
  const watchlist = { userId: 'owner', instruments: ['NSE:INFY'] };

  test('only the owner writes theirs', async () => {
    expect(await listAllowedRoles((db) => db.doc('watchlists/owner').set(watchlist))).toEqual([
      'owner',
    ]);
  });

  test('only the owner reads theirs', async () => {
    expect(await listAllowedRoles((db) => db.doc('watchlists/owner').get())).toEqual(['owner']);
  });

  test('the owner cannot assign it to another user', async () => {
    await writeAsServer('watchlists/owner', watchlist);
    expect(await canOwnerUpdate('watchlists/owner', { userId: 'stranger' })).toBe(false);
  });
});

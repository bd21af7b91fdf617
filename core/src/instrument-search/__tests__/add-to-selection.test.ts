import { addToSelection } from '../add-to-selection';

import { createTestIndex } from './create-test-index';

const { byId } = createTestIndex();

function getInstruments(...instrumentIds: string[]) {
  return instrumentIds.map((id) => byId.get(id)!);
}

test('candidates beyond maxCount are left out and reported', () => {
  const change = addToSelection(['NSE:INFY'], getInstruments('NSE:TCS', 'NSE:M&M'), {
    maxCount: 2,
  });
  expect(change).toMatchObject({ selectedIds: ['NSE:INFY', 'NSE:TCS'], overflowIds: ['NSE:M&M'] });
});

test('a candidate that is already selected does not count against maxCount', () => {
  const change = addToSelection(['NSE:INFY'], getInstruments('NSE:INFY'), { maxCount: 1 });
  expect(change).toMatchObject({ selectedIds: ['NSE:INFY'], overflowIds: [] });
});

test.each([
  ['an index', 'NSE:NIFTY 50'],
  ['a contract of unknown size', 'MCX:KAPAS:2027-02-26'],
])('%s cannot be selected', (_description, id) => {
  expect(addToSelection([], getInstruments(id), { maxCount: 50 })).toMatchObject({
    selectedIds: [],
    restrictedIds: [id],
  });
});

test('isStocksOnly refuses a tradable future', () => {
  const candidates = getInstruments('MCX:GOLD:2027-02-05', 'NSE:TCS');
  expect(addToSelection([], candidates, { maxCount: 500, isStocksOnly: true }).selectedIds).toEqual(
    ['NSE:TCS'],
  );
});

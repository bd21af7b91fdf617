import { range } from 'es-toolkit';

import {
  packEntryValues,
  packTradeRows,
  serializeTradeRow,
  TRADES_PER_PAGE,
  unpackEntryValues,
  unpackTrades,
} from '..';
import { MAX_CONDITIONS } from '../../conditions';

import { STORED_TRADE } from './stored-trade';

const FIRESTORE_DOCUMENT_LIMIT_BYTES = 2 ** 20;

test('packing a trade rounds nothing', () => {
  expect(unpackTrades(packTradeRows([serializeTradeRow(STORED_TRADE)]))).toEqual([STORED_TRADE]);
});

test('packing entry values keeps missing ones', () => {
  const values = [
    [
      { left: 1 / 3, right: 30, isTrue: true },
      { left: null, right: 0, isTrue: false },
    ],
  ];
  expect(unpackEntryValues(packEntryValues(values))).toEqual(values);
});

test('the largest possible page of entry values fits in one document', () => {
  const longestNumber = -1.2345678901234567e-6;
  const snapshots = range(MAX_CONDITIONS).map(() => ({
    left: longestNumber,
    right: longestNumber,
    isTrue: false,
  }));
  const json = packEntryValues(range(TRADES_PER_PAGE).map(() => snapshots));
  expect(json.length).toBeLessThan(FIRESTORE_DOCUMENT_LIMIT_BYTES);
});

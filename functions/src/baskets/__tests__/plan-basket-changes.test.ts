import { range } from 'es-toolkit';

import { createBasket, planBasketChanges } from '../plan-basket-changes';

const STORED_BASKETS = [
  createBasket('index', 'Nifty 50', ['NSE:A']),
  createBasket('sector', 'Metals & Mining', ['NSE:A', 'NSE:B']),
];

function createList(name: string, sector: string, symbols: string[]) {
  return {
    name,
    members: symbols.map((symbol) => ({
      instrumentId: `NSE:${symbol}`,
      sector,
      isin: 'INE001Z01011',
    })),
  };
}

function planInstrumentsById(...lists: ReturnType<typeof createList>[]) {
  return Object.fromEntries(
    planBasketChanges(STORED_BASKETS, lists).map(({ basket }) => [basket.id, basket.instruments]),
  );
}

test('a small list replaces its index and does not shrink a sector', () => {
  expect(planInstrumentsById(createList('Nifty 50', 'Metals & Mining', ['B']))).toEqual({
    'nifty-50': ['NSE:B'],
  });
});

test('a reclassified stock moves to its new sector', () => {
  expect(planInstrumentsById(createList('Nifty 50', 'Power', ['A']))).toEqual({
    'metals-mining': ['NSE:B'],
    power: ['NSE:A'],
  });
});

test('a sector in another letter case is the same sector', () => {
  expect(planInstrumentsById(createList('Nifty 50', 'METALS & MINING', ['A']))).toEqual({});
});

test('a list too long to scan updates only the sectors', () => {
  const symbols = range(750).map((index) => `S${index}`);
  expect(
    Object.keys(planInstrumentsById(createList('Nifty Total Market', 'Power', symbols))),
  ).toEqual(['power']);
});

test('two lists of one index are refused', () => {
  const list = createList('Nifty 50', 'Power', ['A']);
  expect(() => planInstrumentsById(list, list)).toThrow('"Nifty 50" is used by more than one');
});

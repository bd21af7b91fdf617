import Papa from 'papaparse';

import { formatTradesCsv } from '..';

import { STORED_TRADE } from './stored-trade';

function parseFirstRow(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('a trade is exported in exchange time, with plain numbers', () => {
  expect(parseFirstRow(formatTradesCsv([STORED_TRADE], { side: 'buy', timeframe: '5m' }))).toEqual({
    Instrument: 'NSE:M&M',
    Side: 'buy',
    Quantity: '10',
    'Lot size': '1',
    'Entry time (IST)': '2026-12-07 09:19',
    'Entry price': '100.1',
    'Exit time (IST)': '2026-12-08 14:02',
    'Exit price': '98.098',
    'Exit reason': 'stop',
    'P&L %': '-2',
    'P&L': '-20.02',
    Costs: '1.5',
    'Net P&L': '-21.52',
    'Bars held': '132',
    'Best excursion %': '0.3333',
    'Worst excursion %': '-2',
    Marks: 'stopAndTarget possibleSplit',
  });
});

test('a 1D trade has dates without times', () => {
  const row = parseFirstRow(formatTradesCsv([STORED_TRADE], { side: 'buy', timeframe: '1D' }));
  expect(row['Entry time (IST)']).toBe('2026-12-07');
});

test('text that a spreadsheet would evaluate is escaped', () => {
  const csv = formatTradesCsv([{ ...STORED_TRADE, instrumentId: '=1+1' }], {
    side: 'buy',
    timeframe: '1D',
  });
  expect(parseFirstRow(csv).Instrument).toBe("'=1+1");
});

import { round } from 'es-toolkit';
import Papa from 'papaparse';

import { getMinuteOfDay, isIntraday, toExchangeDate, toTimeOfDay } from '../market';
import type { Trade } from '../metrics';
import type { StrategyRules } from '../strategies';

type CsvRules = Pick<StrategyRules, 'side' | 'timeframe'>;

const PRICE_DECIMALS = 6;
const PERCENT_DECIMALS = 4;
const RUPEE_DECIMALS = 2;

function formatCsvTime(time: number, { timeframe }: CsvRules): string {
  const date = toExchangeDate(time);
  return isIntraday(timeframe) ? `${date} ${toTimeOfDay(getMinuteOfDay(time))}` : date;
}

/** ASCII only, because spreadsheets guess the encoding of a CSV file. */
const COLUMNS: Record<string, (trade: Trade, rules: CsvRules) => string | number> = {
  Instrument: (trade) => trade.instrumentId,
  Side: (_trade, rules) => rules.side,
  Quantity: (trade) => trade.quantity,
  'Lot size': (trade) => trade.lotSize,
  'Entry time (IST)': (trade, rules) => formatCsvTime(trade.entryTime, rules),
  'Entry price': (trade) => round(trade.entryPrice, PRICE_DECIMALS),
  'Exit time (IST)': (trade, rules) => formatCsvTime(trade.exitTime, rules),
  'Exit price': (trade) => round(trade.exitPrice, PRICE_DECIMALS),
  'Exit reason': (trade) => trade.exitReason,
  'P&L %': (trade) => round(trade.pnlPct, PERCENT_DECIMALS),
  'P&L': (trade) => round(trade.pnl, RUPEE_DECIMALS),
  Costs: (trade) => round(trade.costs, RUPEE_DECIMALS),
  'Net P&L': (trade) => round(trade.netPnl, RUPEE_DECIMALS),
  'Bars held': (trade) => trade.holdBars,
  'Best excursion %': (trade) => round(trade.bestExcursionPct, PERCENT_DECIMALS),
  'Worst excursion %': (trade) => round(trade.worstExcursionPct, PERCENT_DECIMALS),
  Marks: (trade) => trade.marks.join(' '),
};

/** Numbers stay numbers, and text that a spreadsheet would evaluate as a formula is escaped. */
export function formatTradesCsv(trades: readonly Trade[], rules: CsvRules): string {
  const cellReaders = Object.values(COLUMNS);
  const data = trades.map((trade) => cellReaders.map((readCell) => readCell(trade, rules)));
  return Papa.unparse({ fields: Object.keys(COLUMNS), data }, { escapeFormulae: true });
}

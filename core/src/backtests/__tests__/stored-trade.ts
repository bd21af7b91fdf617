import type { StoredTrade } from '..';

export const STORED_TRADE: StoredTrade = {
  index: 7,
  instrumentId: 'NSE:M&M',
  quantity: 10,
  lotSize: 1,
  entryBarTime: Date.parse('2026-12-07T09:15:00+05:30'),
  entryTime: Date.parse('2026-12-07T09:19:00+05:30'),
  entryPrice: 100.1,
  stopPrice: 100.1 * 0.98,
  targetPrice: 100.1 * 1.04,
  exitTime: Date.parse('2026-12-08T14:02:00+05:30'),
  exitPrice: 100.1 * 0.98,
  exitReason: 'stop',
  pnl: -20.019999999999953,
  pnlPct: -1.9999999999999956,
  costs: 1.5,
  netPnl: -21.519999999999953,
  holdBars: 132,
  bestExcursionPct: 1 / 3,
  worstExcursionPct: -2,
  marks: ['stopAndTarget', 'possibleSplit'],
};

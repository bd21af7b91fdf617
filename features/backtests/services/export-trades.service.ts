import { compact, kebabCase } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';

import { type FinishedBacktest, formatTradesCsv } from '@candlewright/core/backtests';

import { loadTradePage } from './results.service';
import { shareCsv } from './share-csv';
import { getTradeRange, listPageIndices } from './trade-ranges';

export async function exportTrades(db: Firestore, backtest: FinishedBacktest): Promise<void> {
  const { strategyName, from, to, results, rules } = backtest;
  const tradeRange = getTradeRange(results);
  const pages = await Promise.all(
    listPageIndices(tradeRange).map((pageIndex) =>
      loadTradePage(db, backtest, tradeRange.order, pageIndex),
    ),
  );
  const fileName = compact([kebabCase(strategyName), 'trades', from, 'to', to]).join('-');
  await shareCsv(`${fileName}.csv`, formatTradesCsv(pages.flat(), rules));
}

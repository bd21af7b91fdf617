import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { type Candles, isIntraday } from '@candlewright/core/market';
import { memoize } from 'es-toolkit';

import { readCandleFile } from './read-candle-file';
import { findTradeMismatch, readReferenceBacktest } from './reference-backtest';
import {
  backtestCandles,
  buildReferenceRules,
  getCandleTimeframe,
  replayCandles,
} from './simulate-reference';

const BACKTEST_FILE_SUFFIX = '.json.gz';
const REPLAYED_SYMBOL_COUNT = 3;

export interface CheckResult {
  name: string;
  status: 'passed' | 'failed' | 'skipped';
  detail?: string;
  /** The number of reference trades that a backtest matched. */
  matchedTradeCount?: number;
}

function createResult(name: string, mismatch: string | null, matchedTradeCount = 0): CheckResult {
  return mismatch === null
    ? { name, status: 'passed', matchedTradeCount }
    : { name, status: 'failed', detail: mismatch };
}

function checkBacktestFile(
  directory: string,
  strategyName: string,
  readCandles: (path: string) => Candles,
): CheckResult[] {
  const { strategy, trades, omitted } = readReferenceBacktest(
    join(directory, 'backtests', strategyName + BACKTEST_FILE_SUFFIX),
  );
  const checkedResults = Object.entries(trades).flatMap(
    ([symbol, expected], symbolIndex): CheckResult[] => {
      const name = `${strategyName} ${symbol}`;
      const rules = buildReferenceRules(strategy, symbol);
      const candlePath = join(directory, 'candles', getCandleTimeframe(rules), `${symbol}.csv.gz`);
      if (!existsSync(candlePath))
        return [{ name, status: 'skipped', detail: `${candlePath} not found` }];

      const candles = readCandles(candlePath);
      const results = [
        createResult(
          name,
          findTradeMismatch(backtestCandles(rules, candles), expected),
          expected.length,
        ),
      ];
      if (isIntraday(rules.timeframe) && symbolIndex < REPLAYED_SYMBOL_COUNT) {
        // A deployment has no end at which to close a trade.
        const expectedLive = expected.filter(({ reason }) => reason !== 'end');
        results.push(
          createResult(
            `${name} (live replay)`,
            findTradeMismatch(replayCandles(rules, candles), expectedLive),
          ),
        );
      }
      return results;
    },
  );
  const omittedResults = Object.entries(omitted).map(([symbol, reason]): CheckResult => ({
    name: `${strategyName} ${symbol}`,
    status: 'skipped',
    detail: `omitted by the reference: ${reason}`,
  }));
  return [...checkedResults, ...omittedResults];
}

/** Compares our trades with those of each file in `directory`/backtests, one check a symbol. */
export function checkBacktests(directory: string): CheckResult[] {
  const backtestDirectory = join(directory, 'backtests');
  if (!existsSync(backtestDirectory)) return [];
  const readCandles = memoize(readCandleFile);
  return readdirSync(backtestDirectory)
    .filter((fileName) => fileName.endsWith(BACKTEST_FILE_SUFFIX))
    .map((fileName) => basename(fileName, BACKTEST_FILE_SUFFIX))
    .flatMap((strategyName): CheckResult[] => {
      try {
        return checkBacktestFile(directory, strategyName, readCandles);
      } catch (error) {
        return [{ name: strategyName, status: 'failed', detail: String(error) }];
      }
    });
}

import { compact, round, uniq } from 'es-toolkit';

import { describeAsClause, TIMEFRAME_ADJECTIVES } from '../conditions';
import { formatCount, formatRupees } from '../format';
import { isIntraday, parseInstrumentId } from '../market';

import type { StrategyRules } from './strategy';

function describeEntry({ side, timeframe, entry }: StrategyRules): string {
  const action = side === 'buy' ? 'buy' : 'sell short';
  return `On the ${TIMEFRAME_ADJECTIVES[timeframe]} chart, ${action} when ${describeAsClause(entry)}.`;
}

function describeExit({ stopLossPct, trailingSlPct, targetPct, exit }: StrategyRules): string {
  const trailingStop = trailingSlPct ? `, a trailing stop-loss of ${trailingSlPct}%` : '';
  const exitCondition = exit?.items.length ? `, or when ${describeAsClause(exit)}` : '';
  return `Exit at a stop-loss of ${stopLossPct}%${trailingStop} or a target of ${targetPct}%${exitCondition}.`;
}

function describeWindow({ windowStart, windowEnd, holdOvernight }: StrategyRules): string {
  const ending = holdOvernight ? 'hold open trades overnight' : `close open trades at ${windowEnd}`;
  return `Enter between ${windowStart} and ${windowEnd}, and ${ending}.`;
}

function describeSize({ sizing, instruments }: StrategyRules): string {
  if (sizing.type === 'capitalPct') return `${round(sizing.value, 2)}% of capital`;
  const units = uniq(
    instruments.map((id) => (parseInstrumentId(id).exchange === 'NSE' ? 'share' : 'lot')),
  );
  const suffix = sizing.value === 1 ? '' : 's';
  return `${formatCount(sizing.value)} ${units.map((unit) => unit + suffix).join(' or ')}`.trim();
}

function describeExposure(rules: StrategyRules): string {
  return `Use ${describeSize(rules)} for each trade, with at most ${rules.maxOpenTrades} open at a time.`;
}

function describeEntryCap(maxEntriesPerDay: number): string {
  const frequency = maxEntriesPerDay === 1 ? 'once' : `${maxEntriesPerDay} times`;
  return `Enter each instrument at most ${frequency} a day.`;
}

function describeLossLimit(dailyLossLimit: number): string {
  const amount = formatRupees(dailyLossLimit, {
    decimals: Number.isInteger(dailyLossLimit) ? 0 : 2,
  });
  return `Stop entering for the day after losing ${amount}.`;
}

/** Returns a sentence for each rule other than the entry and the exit. */
export function describeStrategySettings(rules: StrategyRules): string[] {
  return compact([
    isIntraday(rules.timeframe) && describeWindow(rules),
    describeExposure(rules),
    rules.dynamicContracts && 'Trade the nearest contract of each future.',
    rules.maxEntriesPerDay !== undefined && describeEntryCap(rules.maxEntriesPerDay),
    rules.dailyLossLimit !== undefined && describeLossLimit(rules.dailyLossLimit),
  ]);
}

/** Returns the rules as plain sentences: the entry, the exit, then the remaining settings. */
export function describeStrategyRules(rules: StrategyRules): string[] {
  return [describeEntry(rules), describeExit(rules), ...describeStrategySettings(rules)];
}

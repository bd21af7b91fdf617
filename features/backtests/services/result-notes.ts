import { compact, maxBy } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { DateRange, FinishedBacktest, InstrumentResult } from '@candlewright/core/backtests';
import { formatCondition, listConditions } from '@candlewright/core/conditions';
import { formatCount, formatInstrumentId } from '@candlewright/core/format';
import { addExchangeDays, parseInstrumentId } from '@candlewright/core/market';
import { type NoTradeCause, TRADE_MARKS } from '@candlewright/core/metrics';
import { SKIP_REASONS, type SkipCounts } from '@candlewright/core/simulation';
import { holdsStockShortOvernight, type StrategyRules } from '@candlewright/core/strategies';

import { formatDateRange, formatRequiredCapital } from './result-format';

/** A weekend with holidays beside it is not missing data. */
const MAX_MARKET_CLOSURE_DAYS = 4;
const MAX_NAMED_INSTRUMENTS = 3;

export function hasShortHistory(
  { coverage }: Pick<InstrumentResult, 'coverage'>,
  { from, to }: DateRange,
): boolean {
  if (!coverage) return false;
  return (
    coverage.from > addExchangeDays(from, MAX_MARKET_CLOSURE_DAYS) ||
    coverage.to < addExchangeDays(to, -MAX_MARKET_CLOSURE_DAYS)
  );
}

/** A dynamic contract is named after what was traded, not after the expiry that the strategy lists. */
export function formatResultName({ instrumentId, contract }: InstrumentResult): string {
  return contract?.isContinuous
    ? parseInstrumentId(instrumentId).symbol
    : formatInstrumentId(contract?.id ?? instrumentId);
}

export function formatResultNames(
  results: readonly InstrumentResult[],
  t: TFunction<'backtests'>,
): string {
  const names = results.slice(0, MAX_NAMED_INSTRUMENTS).map(formatResultName).join(', ');
  const otherCount = results.length - MAX_NAMED_INSTRUMENTS;
  return otherCount > 0 ? t('notes.namesAndMore', { names, otherCount }) : names;
}

export function describeNoTradeCause(
  cause: NoTradeCause,
  rules: StrategyRules,
  t: TFunction<'backtests'>,
): string {
  switch (cause.type) {
    case 'conditionsNeverTrue': {
      const conditions = listConditions(rules.entry);
      const texts = cause.conditionIndices.map(
        (index) => `“${formatCondition(conditions[index])}”`,
      );
      return t('noTrades.conditionsNeverTrue', {
        count: texts.length,
        conditions: texts.join(', '),
      });
    }
    case 'insufficientCapital':
      return t('noTrades.insufficientCapital', {
        name: formatInstrumentId(cause.instrumentId),
        capital: formatRequiredCapital(cause.requiredCapital),
      });
    case 'outsideWindow':
      return t('noTrades.outsideWindow', { start: rules.windowStart, end: rules.windowEnd });
    default:
      return t(`noTrades.${cause.type}`);
  }
}

function listSkipNotes(skipCounts: SkipCounts, t: TFunction<'backtests'>): string[] {
  return SKIP_REASONS.flatMap((reason) => {
    const count = skipCounts[reason];
    return count
      ? t('notes.skipped', { count, total: formatCount(count), reason: t(`skipReasons.${reason}`) })
      : [];
  });
}

function listMarkNotes({ summary }: FinishedBacktest, t: TFunction<'backtests'>): string[] {
  return TRADE_MARKS.flatMap((mark) => {
    const count = summary.markedTrades[mark];
    return count ? t(`notes.${mark}`, { count, total: formatCount(count) }) : [];
  });
}

/** States the largest capital needed among futures and instruments that could not be afforded. */
function describeRequiredCapital(
  results: readonly InstrumentResult[],
  { sizing }: StrategyRules,
  t: TFunction<'backtests'>,
): string | null {
  const isFuture = ({ instrumentId }: InstrumentResult): boolean =>
    parseInstrumentId(instrumentId).expiry !== undefined;
  const costliest = maxBy(
    results.filter((result) => isFuture(result) || result.skippedEntries.insufficientSize),
    ({ requiredCapital }) => requiredCapital ?? 0,
  );
  if (!costliest?.requiredCapital) return null;
  const values = {
    name: formatResultName(costliest),
    capital: formatRequiredCapital(costliest.requiredCapital),
  };
  if (sizing.type === 'fixedQty') return t('notes.capitalForTrade', values);
  return t(isFuture(costliest) ? 'notes.capitalForLot' : 'notes.capitalForShare', values);
}

/** Lists what qualifies the result: short data, skipped entries and marked trades. */
export function listBacktestNotes(backtest: FinishedBacktest, t: TFunction<'backtests'>): string[] {
  const { results, rules, summary } = backtest;
  const shortResults = results.filter((result) => hasShortHistory(result, backtest));
  return compact([
    shortResults.length > 0 &&
      t('notes.shortHistory', { names: formatResultNames(shortResults, t) }),
    ...listSkipNotes(summary.skippedEntries, t),
    // That cause already states the capital.
    summary.noTradeCause?.type !== 'insufficientCapital' &&
      describeRequiredCapital(results, rules, t),
    ...listMarkNotes(backtest, t),
    holdsStockShortOvernight(rules) && t('notes.shortOvernight'),
  ]);
}

export function listInstrumentNotes(
  backtest: FinishedBacktest,
  result: InstrumentResult,
  t: TFunction<'backtests'>,
): string[] {
  return compact([
    result.coverage &&
      hasShortHistory(result, backtest) &&
      t('notes.coverage', { dates: formatDateRange(result.coverage) }),
    ...listSkipNotes(result.skippedEntries, t),
    describeRequiredCapital([result], backtest.rules, t),
  ]);
}

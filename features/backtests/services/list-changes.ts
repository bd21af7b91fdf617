import { difference, intersection, round, zip } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { BacktestRequest } from '@candlewright/core/backtests';
import { formatConditionGroup } from '@candlewright/core/conditions';
import { formatCount, formatInstrumentId } from '@candlewright/core/format';
import { type InstrumentId, isIntraday } from '@candlewright/core/market';

import { formatDateRange, formatWholeRupees } from './result-format';

type ComparedRun = Pick<BacktestRequest, 'rules' | 'from' | 'to' | 'capital' | 'slippagePct'>;

export interface SettingChange {
  label: string;
  first: string;
  second: string;
}

function formatInstrumentIds(instrumentIds: readonly InstrumentId[]): string {
  return instrumentIds.map(formatInstrumentId).join(', ');
}

/** Instruments are described relative to `otherRun`, so that a long list shows just its change. */
function describeSettings(
  run: ComparedRun,
  otherRun: ComparedRun,
  t: TFunction<'backtests'>,
): { label: string; text: string }[] {
  const { rules } = run;
  const { sizing, exit, trailingSlPct, maxEntriesPerDay, dailyLossLimit } = rules;
  const otherInstruments = otherRun.rules.instruments;
  const hasWindow = isIntraday(rules.timeframe);
  const formatFlag = (isOn: boolean): string => t(isOn ? 'settings.on' : 'settings.off');
  const texts = [
    ['entry', formatConditionGroup(rules.entry)],
    ['exit', exit && formatConditionGroup(exit)],
    ['side', t(`sides.${rules.side}`)],
    ['timeframe', rules.timeframe],
    ['stopLoss', `${rules.stopLossPct}%`],
    ['target', `${rules.targetPct}%`],
    ['trailingStop', trailingSlPct && `${trailingSlPct}%`],
    ['sizing', t(`settings.${sizing.type}`, { value: round(sizing.value, 4) })],
    ['maxOpenTrades', formatCount(rules.maxOpenTrades)],
    ['window', hasWindow && `${rules.windowStart} – ${rules.windowEnd}`],
    ['holdOvernight', formatFlag(rules.holdOvernight || !hasWindow)],
    ['dynamicContracts', formatFlag(rules.dynamicContracts)],
    ['maxEntriesPerDay', maxEntriesPerDay && formatCount(maxEntriesPerDay)],
    ['dailyLossLimit', dailyLossLimit && formatWholeRupees(dailyLossLimit)],
    ['ownInstruments', formatInstrumentIds(difference(rules.instruments, otherInstruments))],
    ['instrumentOrder', formatInstrumentIds(intersection(rules.instruments, otherInstruments))],
    ['dates', formatDateRange(run)],
    ['capital', formatWholeRupees(run.capital)],
    ['slippage', `${run.slippagePct}%`],
  ] as const;
  return texts.map(([key, text]) => ({
    label: t(`settings.${key}`),
    text: text || t('settings.none'),
  }));
}

/** Lists the rules and settings in which two runs differ. */
export function listChanges(
  firstRun: ComparedRun,
  secondRun: ComparedRun,
  t: TFunction<'backtests'>,
): SettingChange[] {
  return zip(describeSettings(firstRun, secondRun, t), describeSettings(secondRun, firstRun, t))
    .map(([first, second]) => ({ label: first.label, first: first.text, second: second.text }))
    .filter(({ first, second }) => first !== second);
}

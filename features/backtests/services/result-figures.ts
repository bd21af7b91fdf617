import type { TFunction } from 'i18next';

import { getSignTone, type Tone } from '@/shared/components/display/tone';
import {
  formatCount,
  formatDate,
  formatNumber,
  formatPercent,
  formatRupees,
  MISSING_VALUE,
} from '@candlewright/core/format';
import { getDayNumber } from '@candlewright/core/market';
import type { Metrics, NetMetrics } from '@candlewright/core/metrics';

import { formatReturn, formatWholeRupees } from './result-format';

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
  explanation?: string;
}

export function createReturnFigure(label: string, returnPct: number | null): Figure {
  return { label, value: formatReturn(returnPct), tone: getSignTone(returnPct) };
}

/** Ordered in pairs, for a grid of two columns. */
export function listGrossFigures(metrics: Metrics, t: TFunction<'backtests'>): Figure[] {
  return [
    createReturnFigure(t('gross.totalPnl'), metrics.totalPnlPct),
    { label: t('gross.maxDrawdown'), value: formatPercent(metrics.maxDrawdownPct) },
    { label: t('gross.trades'), value: formatCount(metrics.trades) },
    { label: t('gross.winRate'), value: formatPercent(metrics.winRate, { decimals: 1 }) },
    {
      label: t('gross.winsAndLosses'),
      value: `${formatCount(metrics.wins)} / ${formatCount(metrics.losses)}`,
    },
    { label: t('gross.avgHoldBars'), value: formatNumber(metrics.avgHoldBars, { decimals: 1 }) },
    createReturnFigure(t('gross.avgGain'), metrics.avgGainPct),
    createReturnFigure(t('gross.avgLoss'), metrics.avgLossPct),
    createReturnFigure(t('gross.maxGain'), metrics.maxGainPct),
    createReturnFigure(t('gross.maxLoss'), metrics.maxLossPct),
  ];
}

function createDrawdownFigure({ maxDrawdown }: NetMetrics, t: TFunction<'backtests'>): Figure {
  const label = t('net.drawdown.label');
  if (!maxDrawdown) return { label, value: MISSING_VALUE, explanation: t('net.drawdown.none') };
  const { depthPct, peakTime, troughTime, recoveryTime } = maxDrawdown;
  const dates = { peak: formatDate(peakTime), trough: formatDate(troughTime) };
  const explanation =
    recoveryTime === null
      ? t('net.drawdown.unrecovered', dates)
      : t('net.drawdown.recovered', { ...dates, recovery: formatDate(recoveryTime) });
  return { label, value: formatPercent(depthPct), explanation };
}

function createRecoveryFigure({ longestRecovery }: NetMetrics, t: TFunction<'backtests'>): Figure {
  const label = t('net.recovery.label');
  if (!longestRecovery) return { label, value: MISSING_VALUE, explanation: t('net.drawdown.none') };
  const { startTime, endTime, isRecovered } = longestRecovery;
  return {
    label,
    value: t('net.recovery.days', { count: getDayNumber(endTime) - getDayNumber(startTime) }),
    explanation: t(isRecovered ? 'net.recovery.recovered' : 'net.recovery.unrecovered'),
  };
}

export function listNetFigures(net: NetMetrics, t: TFunction<'backtests'>): Figure[] {
  const values = [
    ['yearlyReturn', formatReturn(net.yearlyReturnPct)],
    ['expectancy', formatRupees(net.expectancy, { signed: true })],
    ['profitFactor', formatNumber(net.profitFactor)],
    ['payoffRatio', formatNumber(net.payoffRatio)],
    ['sharpeRatio', formatNumber(net.sharpeRatio)],
    ['sortinoRatio', formatNumber(net.sortinoRatio)],
    ['calmarRatio', formatNumber(net.calmarRatio)],
    ['winStreak', formatCount(net.longestWinStreak)],
    ['lossStreak', formatCount(net.longestLossStreak)],
    ['timeInMarket', formatPercent(net.timeInMarketPct, { decimals: 1 })],
    ['peakCapital', formatWholeRupees(net.peakCapitalUsed)],
  ] as const;
  return [
    createDrawdownFigure(net, t),
    createRecoveryFigure(net, t),
    ...values.map(([key, value]) => ({
      label: t(`net.${key}.label`),
      value,
      explanation: t(`net.${key}.explanation`),
    })),
  ];
}

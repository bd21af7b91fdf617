import { i18n } from '@/shared/i18n';
import type { Signal } from '@candlewright/core/deployments';
import { formatExchangeTime, formatInstrumentId, formatTime } from '@candlewright/core/format';
import { getDayNumber } from '@candlewright/core/market';

export function describeSignalTitle({ kind, side, instrumentId }: Signal): string {
  return i18n.t(`deployments:signal.${kind === 'exit' ? kind : side}`, {
    name: formatInstrumentId(instrumentId),
  });
}

export function describeSignalReason(signal: Signal): string {
  return signal.kind === 'exit'
    ? i18n.t(`backtests:exitReasons.${signal.trade.exitReason}`)
    : i18n.t(`deployments:signal.${signal.kind}`);
}

/** Leaves out the date if it is today's. */
export function formatRecentTime(time: number, now: number): string {
  return getDayNumber(time) === getDayNumber(now)
    ? formatTime(time)
    : formatExchangeTime(time, 'd MMM, HH:mm');
}

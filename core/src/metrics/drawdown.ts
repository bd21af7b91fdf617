import type { EquitySeries } from './equity';
import type { Drawdown, Recovery } from './report-schemas';

interface DrawdownAnalysis {
  maxDrawdown: Drawdown | null;
  longestRecovery: Recovery | null;
}

/** Stops at 100, although a short or a future can lose more than the equity. */
export function calculateDrawdownPct(peak: number, equity: number): number {
  return Math.min(100, ((peak - equity) / peak) * 100);
}

export function analyseDrawdowns({ times, equity }: EquitySeries): DrawdownAnalysis {
  let maxDrawdown: Drawdown | null = null;
  let longestRecovery: Recovery | null = null;
  let maxDepthPct = 0;
  let maxDurationMs = 0;

  let peakIndex = 0;
  while (peakIndex < equity.length) {
    let troughIndex = peakIndex;
    let recoveryIndex = peakIndex + 1;
    for (
      ;
      recoveryIndex < equity.length && equity[recoveryIndex] < equity[peakIndex];
      recoveryIndex++
    ) {
      if (equity[recoveryIndex] < equity[troughIndex]) troughIndex = recoveryIndex;
    }

    if (troughIndex > peakIndex) {
      const peakTime = times[peakIndex];
      const isRecovered = recoveryIndex < equity.length;
      const endTime = times[isRecovered ? recoveryIndex : recoveryIndex - 1];
      const depthPct = calculateDrawdownPct(equity[peakIndex], equity[troughIndex]);
      if (depthPct > maxDepthPct) {
        maxDepthPct = depthPct;
        const recoveryTime = isRecovered ? endTime : null;
        maxDrawdown = { depthPct, peakTime, troughTime: times[troughIndex], recoveryTime };
      }
      if (endTime - peakTime > maxDurationMs) {
        maxDurationMs = endTime - peakTime;
        longestRecovery = { startTime: peakTime, endTime, isRecovered };
      }
    }
    peakIndex = recoveryIndex;
  }
  return { maxDrawdown, longestRecovery };
}

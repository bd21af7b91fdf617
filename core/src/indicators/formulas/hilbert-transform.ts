// John Ehlers' homodyne discriminator, with his published coefficients and TA-Lib's start bars.

import { clamp } from 'es-toolkit';

import type { IndicatorValues } from '../indicator-definition';
import { allocateMissing, computeWma, maskBefore } from '../kernels';

import { convertSlopeToDegrees } from './statistics';

const MIN_CYCLE_PERIOD = 6;
const MAX_CYCLE_PERIOD = 50;
const MAMA_BARS = { firstInput: 12, firstOutput: 32 };
const TRENDLINE_BARS = { firstInput: 37, firstOutput: 63 };

interface DominantCycle {
  /** In bars. */
  period: Float64Array;
  inPhase: Float64Array;
  quadrature: Float64Array;
}

export function computeMama(
  values: Float64Array,
  fastLimit: number,
  slowLimit: number,
): IndicatorValues<'mama' | 'fama'> {
  const { firstInput, firstOutput } = MAMA_BARS;
  const { inPhase, quadrature } = measureDominantCycle(values, firstInput);
  const mama = new Float64Array(values.length);
  const fama = new Float64Array(values.length);
  let previousPhase = 0;
  for (let index = firstInput; index < values.length; index++) {
    const phase =
      inPhase[index] === 0 ? 0 : convertSlopeToDegrees(quadrature[index] / inPhase[index]);
    const phaseChange = previousPhase - phase;
    const weight = phaseChange > 1 ? Math.max(fastLimit / phaseChange, slowLimit) : fastLimit;
    mama[index] = interpolateLinearly(mama[index - 1], values[index], weight);
    fama[index] = interpolateLinearly(fama[index - 1], mama[index], weight / 2);
    previousPhase = phase;
  }
  return { mama: maskBefore(mama, firstOutput), fama: maskBefore(fama, firstOutput) };
}

export function computeHilbertTrendline(values: Float64Array): Float64Array {
  const { firstInput, firstOutput } = TRENDLINE_BARS;
  const { period } = measureDominantCycle(values, firstInput);
  const cycleMeans = allocateMissing(values.length);
  let smoothedPeriod = 0;
  for (let index = firstInput; index < values.length; index++) {
    smoothedPeriod = interpolateLinearly(smoothedPeriod, period[index], 0.33);
    const barCount = Math.round(smoothedPeriod);
    let sum = 0;
    for (let lag = 1; lag < barCount; lag++) sum += values[index - lag] - values[index];
    cycleMeans[index] = values[index] + sum / barCount;
  }
  return maskBefore(computeWma(cycleMeans, 4), firstOutput);
}

/** Every filter's state is 0 before `startIndex`, which must be at least 6. */
function measureDominantCycle(values: Float64Array, startIndex: number): DominantCycle {
  const smoothed = computeWma(values, 4).fill(0, 0, startIndex);
  const detrended = new Float64Array(values.length);
  const inPhase = new Float64Array(values.length);
  const quadrature = new Float64Array(values.length);
  const period = new Float64Array(values.length);
  let phasorX = 0;
  let phasorY = 0;
  let rotationX = 0;
  let rotationY = 0;
  for (let index = startIndex; index < values.length; index++) {
    const previousPeriod = period[index - 1];
    const gain = 0.075 * previousPeriod + 0.54;
    detrended[index] = gain * applyHilbertFilter(smoothed, index);
    inPhase[index] = detrended[index - 3];
    quadrature[index] = gain * applyHilbertFilter(detrended, index);

    const rawX = inPhase[index] - gain * applyHilbertFilter(quadrature, index);
    const rawY = quadrature[index] + gain * applyHilbertFilter(inPhase, index);
    const nextX = interpolateLinearly(phasorX, rawX, 0.2);
    const nextY = interpolateLinearly(phasorY, rawY, 0.2);
    rotationX = interpolateLinearly(rotationX, nextX * phasorX + nextY * phasorY, 0.2);
    rotationY = interpolateLinearly(rotationY, nextX * phasorY - nextY * phasorX, 0.2);
    phasorX = nextX;
    phasorY = nextY;

    const hasRotation = rotationX !== 0 && rotationY !== 0;
    const measured = hasRotation
      ? (2 * Math.PI) / Math.atan(rotationY / rotationX)
      : previousPeriod;
    const rateLimited = clamp(measured, 0.67 * previousPeriod, 1.5 * previousPeriod);
    const bounded = clamp(rateLimited, MIN_CYCLE_PERIOD, MAX_CYCLE_PERIOD);
    period[index] = interpolateLinearly(previousPeriod, bounded, 0.2);
  }
  return { period, inPhase, quadrature };
}

function applyHilbertFilter(values: Float64Array, index: number): number {
  return (
    0.0962 * (values[index] - values[index - 6]) + 0.5769 * (values[index - 2] - values[index - 4])
  );
}

function interpolateLinearly(from: number, to: number, weight: number): number {
  return from + weight * (to - from);
}

import { scaleLinear } from 'd3-scale';
import { uniq } from 'es-toolkit';

import type { Curve } from '@candlewright/core/metrics';

type EquityCurve = Pick<Curve, 'times' | 'equity'>;

/** Returns the percentage gained since the first point, at each point. */
export function toReturns({ equity }: EquityCurve): number[] {
  return equity.map((value) => ((value - equity[0]) / equity[0]) * 100);
}

/** Curves are thinned separately, so each one is interpolated at the others' times. */
export function alignReturns(curves: readonly EquityCurve[]): {
  times: number[];
  returns: number[][];
} {
  const times = uniq(curves.flatMap((curve) => curve.times)).sort((left, right) => left - right);
  const returns = curves.map((curve) =>
    times.map(scaleLinear(curve.times, toReturns(curve)).clamp(true)),
  );
  return { times, returns };
}

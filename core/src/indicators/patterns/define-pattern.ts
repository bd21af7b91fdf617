import { defineValueOutput, UNIT_RANGE } from '../definitions/outputs';
import { defineDecimal } from '../definitions/parameters';
import {
  defineIndicator,
  type IndicatorDefinition,
  type IndicatorNaming,
  type IndicatorOutput,
  type IndicatorParameter,
} from '../indicator-definition';

import { CandleShapes } from './candle-shapes';

export const PATTERN_OUTPUT: IndicatorOutput<'value'> = {
  ...defineValueOutput(UNIT_RANGE),
  unit: 'flag',
};

interface PatternDeclaration extends IndicatorNaming {
  parameters?: readonly IndicatorParameter[];
  /** The index of the first bar that can be judged. */
  lookback: number;
  /** `index` is the pattern's last bar. */
  isMatch: (shapes: CandleShapes, index: number, params: readonly number[]) => boolean;
}

/** Declares an indicator that is 1 on the bar that completes the pattern, and otherwise 0. */
export function definePattern({
  lookback,
  isMatch,
  ...declaration
}: PatternDeclaration): IndicatorDefinition {
  return defineIndicator({
    ...declaration,
    category: 'pattern',
    outputs: [PATTERN_OUTPUT],
    warmUp: () => lookback,
    formula: (candles, params) => {
      const shapes = new CandleShapes(candles);
      const value = new Float64Array(candles.time.length).fill(NaN, 0, lookback);
      for (let index = lookback; index < value.length; index++) {
        if (isMatch(shapes, index, params)) value[index] = 1;
      }
      return { value };
    },
  });
}

/** The fraction of the first bar's body that the last bar must close beyond. */
export function definePenetration(defaultValue: number): IndicatorParameter {
  return { ...defineDecimal(defaultValue, 'Penetration', 0, 1), isOptional: true };
}

import type { Candles, OperandTimeframe } from '../market';

export const INDICATOR_CATEGORIES = [
  'price',
  'session',
  'average',
  'trend',
  'momentum',
  'volatility',
  'volume',
  'statistics',
  'pattern',
] as const;

export type IndicatorCategory = (typeof INDICATOR_CATEGORIES)[number];

export const INDICATOR_CATEGORY_NAMES: Readonly<Record<IndicatorCategory, string>> = {
  price: 'Price',
  session: 'Day and pivots',
  average: 'Moving averages',
  trend: 'Trend',
  momentum: 'Momentum',
  volatility: 'Volatility and bands',
  volume: 'Volume',
  statistics: 'Statistics',
  pattern: 'Candlestick patterns',
};

export interface IndicatorParameter {
  label: string;
  defaultValue: number;
  min: number;
  max: number;
  isInteger: boolean;
  /** A trailing parameter that is omitted from `params` and from text unless the user sets it. */
  isOptional?: boolean;
  /** For an enumeration, the label of each value from 0. */
  choices?: readonly string[];
  /** A duration in minutes, which must be a multiple of the time frame's bar length. */
  isMinutes?: boolean;
}

export interface IndicatorOutput<Field extends string = string> {
  field: Field;
  label: string;
  /** Inclusive bounds of every possible value. One side may be infinite. */
  range?: ValueRange;
  /** True if the output can be drawn over the candles and compared with a price. */
  isPriceScale?: boolean;
  /** `timeOfDay` is HHMM (930 for 09:30), `weekday` is 1 for Monday, and `flag` is 1 or 0. */
  unit?: 'percent' | 'timeOfDay' | 'weekday' | 'flag';
}

export interface ValueRange {
  min: number;
  max: number;
}

/** What session values need to know beyond a chart's own bars. */
export interface SessionContext {
  /** The exchange's day bars. Their close is the closing price, which no intraday bar holds. */
  dayBars: Candles;
  /** Returns when the market opened on the date of a day's first bar. */
  getOpenTime: (firstBarTime: number) => number;
}

export interface FormulaInput extends Candles, SessionContext {
  /** The input series. Every element is finite. */
  source: Float64Array;
  timeframe: OperandTimeframe;
}

/** One value a bar for each output field; NaN is missing. Arrays may alias inputs: never mutate. */
export type IndicatorValues<Field extends string = string> = Readonly<Record<Field, Float64Array>>;

export interface IndicatorDefinition<Field extends string = string> {
  /** Stored in strategies, so it never changes. */
  key: string;
  name: string;
  /** The identifier that is typed and printed in a condition. */
  shortName: string;
  /** Other identifiers. Keys, short names and aliases are unique across indicators, ignoring case. */
  aliases: readonly string[];
  category: IndicatorCategory;
  description: string;
  parameters: readonly IndicatorParameter[];
  /** The first is the default. */
  outputs: readonly IndicatorOutput<Field>[];
  acceptsSource: boolean;
  isIntradayOnly: boolean;
  /** True if the formula reads the previous day's prices, and so uses `dayBars`. */
  readsPreviousDay: boolean;
  /** Returns the input series to use when a condition names no source. */
  getDefaultSource: (candles: Candles) => Float64Array;
  /** Uncapped, and needs every parameter: call `getWarmUpBars` instead. */
  warmUp: (params: readonly number[], barsPerDay: number) => number;
  /** Needs every parameter and a finite source: call `computeIndicator` instead. */
  formula: (input: FormulaInput, params: readonly number[]) => IndicatorValues<NoInfer<Field>>;
}

type DefaultedProperty =
  | 'aliases'
  | 'parameters'
  | 'acceptsSource'
  | 'isIntradayOnly'
  | 'readsPreviousDay'
  | 'getDefaultSource';

type IndicatorDeclaration<Field extends string = string> = Omit<
  IndicatorDefinition<Field>,
  DefaultedProperty
> &
  Partial<Pick<IndicatorDefinition, DefaultedProperty>>;

/** The part of a declaration that users read or type. */
export type IndicatorNaming = Pick<
  IndicatorDeclaration,
  'key' | 'name' | 'shortName' | 'aliases' | 'description'
>;

/** Fills in defaults, and makes the compiler check that `formula` returns each declared output. */
export function defineIndicator<Field extends string>(
  declaration: IndicatorDeclaration<Field>,
): IndicatorDefinition {
  return {
    aliases: [],
    parameters: [],
    acceptsSource: false,
    isIntradayOnly: false,
    readsPreviousDay: false,
    getDefaultSource: (candles) => candles.close,
    ...declaration,
  };
}

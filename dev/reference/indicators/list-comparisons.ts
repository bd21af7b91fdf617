import type { Comparison, ListComparisons } from './comparison';
import {
  adjustFisher,
  type Adjustment,
  adjustMoneyFlow,
  adjustRsi,
  adjustStochastic,
  adjustStochasticRsi,
  adjustUltimate,
  adjustWilliamsR,
} from './neutral-values';
import { PATTERN_COMPARISONS } from './pattern-comparisons';
import type { ReferenceCase } from './reference-file';

/** Our field by the reference's field. */
type FieldMap = Record<string, string>;

const REAL: FieldMap = { real: 'value' };
const VALUE = mapSameFields('value');
const VALUE_AND_SIGNAL = mapSameFields('value', 'signal');
const BANDS = mapSameFields('lower', 'middle', 'upper');
const MACD_FIELDS: FieldMap = { macd: 'line', macdsignal: 'signal', macdhist: 'histogram' };

function mapSameFields(...fields: string[]): FieldMap {
  return Object.fromEntries(fields.map((field) => [field, field]));
}

function pairFields(
  key: string,
  params: number[],
  fields = REAL,
  adjust?: Adjustment,
): Comparison[] {
  return Object.entries(fields).map(([referenceField, field]) => ({
    referenceField,
    key,
    params,
    field,
    adjust,
  }));
}

/** For a function whose parameters are ours, in the same order. */
function mapTo(key: string, fields = REAL, adjust?: Adjustment): ListComparisons {
  return (params) => pairFields(key, Object.values(params), fields, adjust);
}

const TA_LIB_COMPARISONS: Record<string, ListComparisons> = {
  AD: mapTo('adl'),
  ADOSC: mapTo('chaikinOsc'),
  ADX: mapTo('adx'),
  ADXR: mapTo('adxr'),
  APO: mapTo('apo'),
  AROON: mapTo('aroon', { aroondown: 'down', aroonup: 'up' }),
  AROONOSC: mapTo('aroonOsc'),
  ATR: mapTo('atr'),
  AVGPRICE: mapTo('averagePrice'),
  BBANDS: ({ timeperiod, nbdevup, nbdevdn, matype }) => [
    ...pairFields('bbands', [timeperiod, nbdevup, matype], {
      upperband: 'upper',
      middleband: 'middle',
    }),
    ...pairFields('bbands', [timeperiod, nbdevdn, matype], { lowerband: 'lower' }),
  ],
  BOP: mapTo('bop'),
  CCI: mapTo('cci'),
  CMO: mapTo('cmo'),
  DEMA: mapTo('dema'),
  DX: mapTo('dx'),
  EMA: mapTo('ema'),
  HT_TRENDLINE: mapTo('htTrendline'),
  KAMA: mapTo('kama'),
  LINEARREG: mapTo('linReg'),
  LINEARREG_ANGLE: mapTo('linRegAngle'),
  LINEARREG_INTERCEPT: mapTo('linRegIntercept'),
  LINEARREG_SLOPE: mapTo('linRegSlope'),
  MA: ({ timeperiod, matype }) => pairFields(['sma', 'ema'][matype], [timeperiod]),
  MACD: mapTo('macd', MACD_FIELDS),
  MACDEXT: ({ fastperiod, slowperiod, signalperiod, fastmatype }) =>
    pairFields('macd', [fastperiod, slowperiod, signalperiod, fastmatype], MACD_FIELDS),
  MAMA: mapTo('mama', mapSameFields('mama', 'fama')),
  MEDPRICE: mapTo('medianPrice'),
  MFI: ({ timeperiod }) => pairFields('mfi', [timeperiod], REAL, adjustMoneyFlow(timeperiod)),
  MIDPOINT: mapTo('midpoint'),
  MIDPRICE: mapTo('midprice'),
  MINUS_DI: mapTo('minusDi'),
  MINUS_DM: mapTo('minusDm'),
  MOM: mapTo('momentum'),
  NATR: mapTo('natr'),
  OBV: mapTo('obv'),
  PLUS_DI: mapTo('plusDi'),
  PLUS_DM: mapTo('plusDm'),
  PPO: mapTo('ppo'),
  ROC: mapTo('roc'),
  RSI: mapTo('rsi', REAL, adjustRsi),
  SAR: mapTo('sar'),
  SMA: mapTo('sma'),
  STDDEV: mapTo('stdDev'),
  STOCH: ({ fastk_period: period, slowk_period, slowd_period, slowk_matype: averageType }) => {
    const params = [period, slowk_period, slowd_period, averageType];
    const adjustK = adjustStochastic(period, [slowk_period], averageType);
    const adjustD = adjustStochastic(period, [slowk_period, slowd_period], averageType);
    return [
      ...pairFields('stoch', params, { slowk: 'k' }, adjustK),
      ...pairFields('stoch', params, { slowd: 'd' }, adjustD),
    ];
  },
  STOCHF: ({ fastk_period: period, fastd_period, fastd_matype: averageType }) => {
    const params = [period, fastd_period, averageType];
    const adjustK = adjustStochastic(period, [], averageType);
    const adjustD = adjustStochastic(period, [fastd_period], averageType);
    return [
      ...pairFields('fastStoch', params, { fastk: 'k' }, adjustK),
      ...pairFields('fastStoch', params, { fastd: 'd' }, adjustD),
    ];
  },
  STOCHRSI: ({ timeperiod, fastk_period: period, fastd_period, fastd_matype: averageType }) => {
    const params = [timeperiod, period, 1, fastd_period, averageType];
    const adjustK = adjustStochasticRsi(period, [], averageType);
    const adjustD = adjustStochasticRsi(period, [fastd_period], averageType);
    return [
      ...pairFields('stochRsi', params, { fastk: 'k' }, adjustK),
      ...pairFields('stochRsi', params, { fastd: 'd' }, adjustD),
    ];
  },
  T3: mapTo('t3'),
  TEMA: mapTo('tema'),
  TRANGE: mapTo('trueRange'),
  TRIMA: mapTo('trima'),
  TRIX: mapTo('trix'),
  TSF: mapTo('tsf'),
  TYPPRICE: mapTo('typicalPrice'),
  ULTOSC: (params) => {
    const periods = Object.values(params);
    return pairFields('ultimate', periods, REAL, adjustUltimate(periods));
  },
  // TA-Lib accepts nbdev here and ignores it.
  VAR: ({ timeperiod }) => pairFields('variance', [timeperiod]),
  WCLPRICE: mapTo('weightedClose'),
  WILLR: ({ timeperiod }) =>
    pairFields('williamsR', [timeperiod], REAL, adjustWilliamsR(timeperiod)),
  WMA: mapTo('wma'),
};

const PANDAS_TA_COMPARISONS: Record<string, ListComparisons> = {
  ao: mapTo('ao', VALUE),
  chop: mapTo('chop', VALUE),
  cmf: mapTo('cmf', VALUE),
  coppock: mapTo('coppock', VALUE),
  donchian: ({ upper_length }) => pairFields('donchian', [upper_length], BANDS),
  efi: mapTo('forceIndex', VALUE),
  fisher: ({ length, signal }) =>
    pairFields('fisher', [length, signal], VALUE_AND_SIGNAL, adjustFisher(length)),
  ha: mapTo('heikinAshi', mapSameFields('open', 'high', 'low', 'close')),
  hma: mapTo('hma', VALUE),
  ichimoku: mapTo('ichimoku', mapSameFields('spanA', 'spanB', 'conversion', 'base')),
  kc: mapTo('keltner', BANDS),
  kst: mapTo('kst', VALUE_AND_SIGNAL),
  supertrend: mapTo('supertrend', mapSameFields('value', 'direction')),
  tsi: ({ slow, fast, signal }) => pairFields('tsi', [slow, fast, signal], VALUE_AND_SIGNAL),
  vortex: mapTo('vortex', mapSameFields('plus', 'minus')),
  vwap: mapTo('vwap', VALUE),
  vwma: mapTo('vwma', VALUE),
};

const COMPARISONS_BY_NAME = new Map(
  Object.entries({ ...TA_LIB_COMPARISONS, ...PANDAS_TA_COMPARISONS, ...PATTERN_COMPARISONS }),
);

/** Returns no comparisons for a function that we do not offer. */
export function listComparisons({ name, params }: ReferenceCase): Comparison[] {
  return COMPARISONS_BY_NAME.get(name)?.(params) ?? [];
}

import { mapValues } from 'es-toolkit';

import type { ListComparisons } from './comparison';

/** TA-Lib signs a two-sided pattern, where we have a bullish and a bearish indicator. */
const PATTERN_KEYS: Record<string, [key: string] | [bullishKey: string, bearishKey: string]> = {
  CDL3BLACKCROWS: ['threeBlackCrows'],
  CDL3INSIDE: ['threeInsideUp', 'threeInsideDown'],
  CDL3OUTSIDE: ['threeOutsideUp', 'threeOutsideDown'],
  CDL3WHITESOLDIERS: ['threeWhiteSoldiers'],
  CDLBELTHOLD: ['bullishBeltHold', 'bearishBeltHold'],
  CDLDARKCLOUDCOVER: ['darkCloudCover'],
  CDLDOJI: ['doji'],
  CDLDRAGONFLYDOJI: ['dragonflyDoji'],
  CDLENGULFING: ['bullishEngulfing', 'bearishEngulfing'],
  CDLEVENINGDOJISTAR: ['eveningDojiStar'],
  CDLEVENINGSTAR: ['eveningStar'],
  CDLGRAVESTONEDOJI: ['gravestoneDoji'],
  CDLHAMMER: ['hammer'],
  CDLHANGINGMAN: ['hangingMan'],
  CDLHARAMI: ['bullishHarami', 'bearishHarami'],
  CDLHARAMICROSS: ['bullishHaramiCross', 'bearishHaramiCross'],
  CDLINVERTEDHAMMER: ['invertedHammer'],
  CDLLONGLEGGEDDOJI: ['longLeggedDoji'],
  CDLMARUBOZU: ['bullishMarubozu', 'bearishMarubozu'],
  CDLMORNINGDOJISTAR: ['morningDojiStar'],
  CDLMORNINGSTAR: ['morningStar'],
  CDLPIERCING: ['piercingLine'],
  CDLSHOOTINGSTAR: ['shootingStar'],
  CDLSPINNINGTOP: ['spinningTop'],
};

const SIGNS = [1, -1];

export const PATTERN_COMPARISONS: Record<string, ListComparisons> = mapValues(
  PATTERN_KEYS,
  (keys): ListComparisons =>
    (params) =>
      keys.map((key, keyIndex) => {
        const signs = keys.length === 1 ? SIGNS : [SIGNS[keyIndex]];
        return {
          referenceField: 'integer',
          key,
          params: Object.values(params),
          field: 'value',
          adjust: (reference) => reference.map((value) => Number(signs.includes(Math.sign(value)))),
        };
      }),
);

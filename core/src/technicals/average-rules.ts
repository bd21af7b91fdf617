import { windowed } from 'es-toolkit';

import {
  CLOSE_INPUT,
  defineVoteRule,
  isAbove,
  isBelow,
  selectVote,
  voteByComparison,
  type VoteInput,
  type VoteRule,
} from './vote-rule';

const AVERAGE_PERIODS = [10, 20, 30, 50, 100, 200];
const ICHIMOKU: VoteInput = { key: 'ichimoku', params: [9, 26, 52] };

function defineAverageRule(name: string, key: string, period: number): VoteRule {
  return defineVoteRule({
    label: `${name} (${period})`,
    inputs: { value: { key, params: [period] }, close: CLOSE_INPUT },
    castVote: ({ value, close }) => voteByComparison(close, value),
  });
}

export const AVERAGE_RULES: readonly VoteRule[] = [
  ...AVERAGE_PERIODS.flatMap((period) => [
    defineAverageRule('SMA', 'sma', period),
    defineAverageRule('EMA', 'ema', period),
  ]),
  defineAverageRule('Hull MA', 'hma', 9),
  defineAverageRule('VWMA', 'vwma', 20),
  defineVoteRule({
    label: 'Ichimoku base line (9, 26, 52)',
    inputs: {
      value: { ...ICHIMOKU, field: 'base' },
      conversion: { ...ICHIMOKU, field: 'conversion' },
      spanA: { ...ICHIMOKU, field: 'spanA' },
      spanB: { ...ICHIMOKU, field: 'spanB' },
      close: CLOSE_INPUT,
    },
    castVote: ({ value: base, conversion, spanA, spanB, close }) => {
      const adjacentPairs = windowed([close, conversion, base, spanA, spanB], 2);
      return selectVote({
        buy: adjacentPairs.every(([left, right]) => isAbove(left, right)),
        sell: adjacentPairs.every(([left, right]) => isBelow(left, right)),
      });
    },
  }),
];

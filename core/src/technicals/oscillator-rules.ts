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

const TREND_EMA: VoteInput = { key: 'ema', params: [50] };
const STOCHASTIC: VoteInput = { key: 'stoch', params: [14, 3, 3] };
const STOCHASTIC_RSI: VoteInput = { key: 'stochRsi', params: [14, 14, 3, 3] };
const ADX: VoteInput = { key: 'adx', params: [14] };
const AWESOME_OSCILLATOR: VoteInput = { key: 'ao', params: [5, 34] };
const MOMENTUM: VoteInput = { key: 'momentum', params: [10] };
const MACD: VoteInput = { key: 'macd', params: [12, 26, 9] };
const ELDER_RAY: VoteInput = { key: 'elderRay', params: [13] };

/** Buys when the oscillator rises while oversold, and sells when it falls while overbought. */
function defineReversalRule(
  label: string,
  input: VoteInput,
  { oversold, overbought }: Record<'oversold' | 'overbought', number>,
): VoteRule {
  return defineVoteRule({
    label,
    inputs: { value: input, previous: { ...input, offset: 1 } },
    castVote: ({ value, previous }) =>
      selectVote({
        buy: isBelow(value, oversold) && isAbove(value, previous),
        sell: isAbove(value, overbought) && isBelow(value, previous),
      }),
  });
}

function isStochasticBuy(k: number, d: number): boolean {
  return isBelow(k, 20) && isBelow(d, 20) && isAbove(k, d);
}

function isStochasticSell(k: number, d: number): boolean {
  return isAbove(k, 80) && isAbove(d, 80) && isBelow(k, d);
}

export const OSCILLATOR_RULES: readonly VoteRule[] = [
  defineReversalRule('RSI (14)', { key: 'rsi', params: [14] }, { oversold: 30, overbought: 70 }),
  defineReversalRule('CCI (20)', { key: 'cci', params: [20] }, { oversold: -100, overbought: 100 }),
  defineReversalRule(
    'Williams %R (14)',
    { key: 'williamsR', params: [14] },
    { oversold: -80, overbought: -20 },
  ),
  defineVoteRule({
    label: 'Stochastic %K (14, 3, 3)',
    inputs: { value: { ...STOCHASTIC, field: 'k' }, d: { ...STOCHASTIC, field: 'd' } },
    castVote: ({ value: k, d }) =>
      selectVote({ buy: isStochasticBuy(k, d), sell: isStochasticSell(k, d) }),
  }),
  defineVoteRule({
    label: 'Stochastic RSI (3, 3, 14, 14)',
    inputs: {
      value: { ...STOCHASTIC_RSI, field: 'k' },
      d: { ...STOCHASTIC_RSI, field: 'd' },
      close: CLOSE_INPUT,
      trendEma: TREND_EMA,
    },
    castVote: ({ value: k, d, close, trendEma }) =>
      selectVote({
        buy: isStochasticBuy(k, d) && isBelow(close, trendEma),
        sell: isStochasticSell(k, d) && isAbove(close, trendEma),
      }),
  }),
  defineVoteRule({
    label: 'ADX (14)',
    inputs: {
      value: ADX,
      previous: { ...ADX, offset: 1 },
      plusDi: { key: 'plusDi', params: [14] },
      minusDi: { key: 'minusDi', params: [14] },
    },
    castVote: ({ value, previous, plusDi, minusDi }) =>
      isAbove(value, 20) && isAbove(value, previous)
        ? voteByComparison(plusDi, minusDi)
        : 'neutral',
  }),
  defineVoteRule({
    label: 'Awesome Oscillator',
    inputs: {
      value: AWESOME_OSCILLATOR,
      previous: { ...AWESOME_OSCILLATOR, offset: 1 },
      twoBarsAgo: { ...AWESOME_OSCILLATOR, offset: 2 },
    },
    castVote: ({ value, previous, twoBarsAgo }) => {
      const crossesAbove = isAbove(value, 0) && !isAbove(previous, 0);
      const crossesBelow = isBelow(value, 0) && !isBelow(previous, 0);
      const turnsUp = isAbove(value, previous) && isBelow(previous, twoBarsAgo);
      const turnsDown = isBelow(value, previous) && isAbove(previous, twoBarsAgo);
      return selectVote({
        buy: crossesAbove || (turnsUp && isAbove(previous, 0)),
        sell: crossesBelow || (turnsDown && isBelow(previous, 0)),
      });
    },
  }),
  defineVoteRule({
    label: 'Momentum (10)',
    inputs: { value: MOMENTUM, previous: { ...MOMENTUM, offset: 1 } },
    castVote: ({ value, previous }) => voteByComparison(value, previous),
  }),
  defineVoteRule({
    label: 'MACD (12, 26, 9)',
    inputs: { value: { ...MACD, field: 'line' }, signal: { ...MACD, field: 'signal' } },
    castVote: ({ value, signal }) => voteByComparison(value, signal),
  }),
  defineVoteRule({
    label: 'Bull and Bear Power (13)',
    inputs: {
      bull: { ...ELDER_RAY, field: 'bull' },
      previousBull: { ...ELDER_RAY, field: 'bull', offset: 1 },
      bear: { ...ELDER_RAY, field: 'bear' },
      previousBear: { ...ELDER_RAY, field: 'bear', offset: 1 },
      close: CLOSE_INPUT,
      trendEma: TREND_EMA,
    },
    getDisplayValue: ({ bull, bear }) => bull + bear,
    castVote: ({ bull, previousBull, bear, previousBear, close, trendEma }) =>
      selectVote({
        buy: isAbove(close, trendEma) && isBelow(bear, 0) && isAbove(bear, previousBear),
        sell: isBelow(close, trendEma) && isAbove(bull, 0) && isBelow(bull, previousBull),
      }),
  }),
  defineVoteRule({
    label: 'Ultimate Oscillator (7, 14, 28)',
    inputs: { value: { key: 'ultimate', params: [7, 14, 28] } },
    castVote: ({ value }) => selectVote({ buy: isAbove(value, 70), sell: isBelow(value, 30) }),
  }),
];

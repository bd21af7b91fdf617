import { mapValues } from 'es-toolkit';

import { computeIndicator, getIndicator, getWarmUpBars } from '../indicators';
import { type Candles, type Timeframe } from '../market';

import { AVERAGE_RULES } from './average-rules';
import { computeRating } from './compute-rating';
import { OSCILLATOR_RULES } from './oscillator-rules';
import {
  type IndicatorVote,
  type TechnicalSummary,
  type Vote,
  type VoteGroup,
} from './technical-summary';
import { type VoteInput, type VoteRule } from './vote-rule';

/** Returns how many bars before the last one the votes need to settle, on any time frame. */
export function getTechnicalsWarmUpBars(): number {
  // Only session indicators depend on this, and none of them votes.
  const barsPerDay = 1;
  const barCounts = [...AVERAGE_RULES, ...OSCILLATOR_RULES]
    .flatMap((rule) => Object.values(rule.inputs))
    .map(
      ({ key, params, offset = 0 }) =>
        getWarmUpBars(getIndicator(key), params, barsPerDay) + offset,
    );
  return Math.max(...barCounts);
}

/** Rates the last bar of `candles`, which may still be forming. */
export function computeTechnicalSummary(candles: Candles, timeframe: Timeframe): TechnicalSummary {
  const averages = computeVoteGroup(AVERAGE_RULES, candles, timeframe);
  const oscillators = computeVoteGroup(OSCILLATOR_RULES, candles, timeframe);
  return {
    ...computeRating([listVotes(averages.votes), listVotes(oscillators.votes)]),
    averages,
    oscillators,
  };
}

function computeVoteGroup(
  rules: readonly VoteRule[],
  candles: Candles,
  timeframe: Timeframe,
): VoteGroup {
  const votes: IndicatorVote[] = [];
  const omittedLabels: string[] = [];
  for (const { label, inputs, getDisplayValue, castVote } of rules) {
    const values = mapValues(inputs, (input) => computeInputValue(input, candles, timeframe));
    if (Object.values(values).every(Number.isFinite)) {
      votes.push({
        label,
        value: getDisplayValue?.(values) ?? values.value,
        vote: castVote(values),
      });
    } else {
      omittedLabels.push(label);
    }
  }
  return { ...computeRating([listVotes(votes)]), votes, omittedLabels };
}

/** Returns NaN if the value is missing. */
function computeInputValue(
  { key, params, field = 'value', offset = 0 }: VoteInput,
  candles: Candles,
  timeframe: Timeframe,
): number {
  const outputs = computeIndicator(getIndicator(key), {
    candles,
    params,
    timeframe,
    source: candles.close,
  });
  return outputs[field].at(-1 - offset) ?? NaN;
}

function listVotes(indicatorVotes: readonly IndicatorVote[]): Vote[] {
  return indicatorVotes.map(({ vote }) => vote);
}

import {
  findIndicator,
  getIndicator,
  type IndicatorDefinition,
  type IndicatorParameter,
} from '../../indicators';
import {
  compareTimeframes,
  isIntraday,
  MINUTES_PER_BAR,
  type OperandTimeframe,
} from '../../market';
import { isMarketTime } from '../calendar-constants';
import {
  type Condition,
  type IndicatorRef,
  isIndicatorRef,
  listChildOperands,
  listIndicatorRefs,
  type Operand,
} from '../condition-tree';
import { formatCondition } from '../format';
import { hasUnit } from '../indicator-ref';
import { LIMIT_MESSAGES, MAX_CONDITION_LENGTH, MAX_OFFSET } from '../limits';

import { findExceededSizeLimit } from './size-guard';

export interface ConditionProblem {
  message: string;
  /** The indicator at fault, by identity. Absent if the problem is the condition as a whole. */
  ref?: IndicatorRef;
}

/** Returns a phrase such as "a whole number from 2 to 500". */
export function describeAllowedValues({
  choices,
  isInteger,
  min,
  max,
}: IndicatorParameter): string {
  if (choices) return choices.join(' or ');
  return `${isInteger ? 'a whole number' : 'a number'} from ${min} to ${max}`;
}

export function describeOutputChoice({ shortName, outputs }: IndicatorDefinition): string {
  return outputs.length === 1
    ? `${shortName} has only one line`
    : `Choose a line of ${shortName}: ${outputs.map(({ field }) => field).join(', ')}`;
}

function checkParams(
  params: readonly number[],
  { shortName, parameters }: IndicatorDefinition,
): string | undefined {
  if (params.length > parameters.length) {
    const labels = parameters.map(({ label }) => label.toLowerCase()).join(', ');
    return parameters.length === 0
      ? `${shortName} has no settings. For an earlier bar, write ${shortName}[1]`
      : `Too many settings. ${shortName} takes: ${labels}`;
  }
  const invalidParameter = parameters
    .slice(0, params.length)
    .find(({ min, max, isInteger }, index) => {
      const value = params[index];
      return !(value >= min && value <= max) || (isInteger && !Number.isInteger(value));
    });
  return (
    invalidParameter &&
    `${invalidParameter.label} of ${shortName} must be ${describeAllowedValues(invalidParameter)}`
  );
}

function checkRef({ key, params, field, source, offset = 0 }: IndicatorRef): string | undefined {
  const definition = findIndicator(key);
  if (!definition) return `There is no indicator called "${key}"`;
  if (field !== undefined && !definition.outputs.some((output) => output.field === field)) {
    return describeOutputChoice(definition);
  }
  if (source !== undefined && !definition.acceptsSource) {
    return `${definition.shortName} cannot be calculated on another price or indicator`;
  }
  if (source !== undefined && listIndicatorRefs(source).length === 0) {
    return `${definition.shortName} must be calculated on a price or an indicator, not a number`;
  }
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_OFFSET) return LIMIT_MESSAGES.offset;
  return checkParams(params, definition);
}

function checkRefTimeframe(ref: IndicatorRef, enclosing: OperandTimeframe): string | undefined {
  const timeframe = ref.timeframe ?? enclosing;
  if (compareTimeframes(timeframe, enclosing) < 0) {
    const advice =
      timeframe === '1m'
        ? '1m is one minute; one month is 1M'
        : `Use ${enclosing} or longer here, or shorten that time frame`;
    return `${timeframe} is shorter than the ${enclosing} time frame it is used in. ${advice}`;
  }
  const { shortName, isIntradayOnly, parameters } = getIndicator(ref.key);
  if (!isIntraday(timeframe)) {
    return isIntradayOnly
      ? `${shortName} needs an intraday time frame, not ${timeframe}`
      : undefined;
  }
  const barMinutes = MINUTES_PER_BAR[timeframe];
  const splitsBar = parameters.some(
    ({ isMinutes, defaultValue }, index) =>
      isMinutes && (ref.params[index] ?? defaultValue) % barMinutes !== 0,
  );
  return splitsBar
    ? `On ${timeframe} bars, the minutes of ${shortName} must be a multiple of ${barMinutes}`
    : undefined;
}

/** `enclosing` is the time frame of the strategy, or of the indicator whose source `operand` is. */
export function findTimeframeProblems(
  operand: Operand,
  enclosing: OperandTimeframe,
): ConditionProblem[] {
  if (!isIndicatorRef(operand)) {
    return listChildOperands(operand).flatMap((child) => findTimeframeProblems(child, enclosing));
  }
  const message = checkRefTimeframe(operand, enclosing);
  if (message) return [{ message, ref: operand }];
  const { source, timeframe = enclosing } = operand;
  return source === undefined ? [] : findTimeframeProblems(source, timeframe);
}

function isInvalidTime(operand: Operand, otherSide: Operand): boolean {
  return typeof operand === 'number' && hasUnit(otherSide, 'timeOfDay') && !isMarketTime(operand);
}

/** Returns the first reason to refuse `condition`. The default `timeframe` restricts nothing. */
export function findConditionProblem(
  condition: Condition,
  timeframe: OperandTimeframe = '1m',
): ConditionProblem | undefined {
  const sizeMessage = findExceededSizeLimit(condition);
  if (sizeMessage) return { message: sizeMessage };

  const { left, right } = condition;
  const refs = [left, right].flatMap(listIndicatorRefs);
  if (refs.length === 0) return { message: 'Use a price or an indicator on at least one side' };
  for (const ref of refs) {
    const message = checkRef(ref);
    if (message) return { message, ref };
  }
  if (isInvalidTime(left, right) || isInvalidTime(right, left)) {
    return { message: 'Use a time from 09:00 to 23:59, like 10:30, 14:30 or 2:30 pm' };
  }
  if (formatCondition(condition).length > MAX_CONDITION_LENGTH) {
    return { message: `${LIMIT_MESSAGES.conditionLength}, with its settings written out` };
  }
  return [left, right].flatMap((operand) => findTimeframeProblems(operand, timeframe)).at(0);
}

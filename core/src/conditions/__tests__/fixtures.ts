import {
  type Condition,
  type ConditionGroup,
  type IndicatorRef,
  parseCondition,
  parseConditionGroup,
  type ParseOptions,
  type TextError,
} from '..';

export function createRef(
  key: string,
  params: number[] = [],
  rest: Partial<IndicatorRef> = {},
): IndicatorRef {
  return { key, params, ...rest };
}

export function readCondition(text: string, options?: ParseOptions): Condition {
  const { data, error } = parseCondition(text, options);
  if (error) throw new Error(`Failed to parse "${text}": ${error.message}`);
  return data;
}

export function readGroup(text: string, options?: ParseOptions): ConditionGroup {
  const { data, error } = parseConditionGroup(text, options);
  if (error) throw new Error(`Failed to parse "${text}": ${error.message}`);
  return data;
}

/** `excerpt` is the text that the error points at. */
export function readError(text: string, options?: ParseOptions): TextError & { excerpt: string } {
  const { error } = parseConditionGroup(text, options);
  if (!error) throw new Error(`Expected "${text}" to be refused`);
  return { ...error, excerpt: text.slice(error.start, error.end) };
}

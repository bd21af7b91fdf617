import { getIndicator, type IndicatorDefinition, type IndicatorOutput } from '../indicators';

import { type IndicatorRef, isIndicatorRef, type Operand } from './condition-tree';

/** Outputs that a trader means by the indicator's name alone. */
const MAIN_OUTPUT_FIELDS = ['value', 'line', 'pp', 'k'];

/** Returns undefined for an indicator such as Bollinger Bands, whose outputs are peers. */
export function findMainOutput({ outputs }: IndicatorDefinition): IndicatorOutput | undefined {
  const [firstOutput] = outputs;
  return outputs.length === 1 || MAIN_OUTPUT_FIELDS.includes(firstOutput.field)
    ? firstOutput
    : undefined;
}

export function getRefOutput({ key, field }: IndicatorRef): IndicatorOutput {
  const { outputs } = getIndicator(key);
  return outputs.find((output) => output.field === field) ?? outputs[0];
}

export function hasUnit(operand: Operand, unit: IndicatorOutput['unit']): boolean {
  return isIndicatorRef(operand) && getRefOutput(operand).unit === unit;
}

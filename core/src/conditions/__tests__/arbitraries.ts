import fc from 'fast-check';

import {
  BINARY_OPERATORS,
  COMPARATORS,
  type Condition,
  type ConditionGroup,
  findConditionProblem,
  type IndicatorRef,
  type Operand,
  UNARY_OPERATORS,
} from '..';
import { type IndicatorDefinition, type IndicatorParameter, INDICATORS } from '../../indicators';
import { OPERAND_TIMEFRAMES } from '../../market';

const INSTRUMENT_IDS = [
  'NSE:NIFTY 50',
  'NSE:NIFTY',
  'NSE:M&M',
  'NSE:BAJAJ-AUTO',
  'MCX:GOLD:2027-02-05',
];

function createRareOption<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
}

function createParamArbitrary({ min, max, isInteger }: IndicatorParameter): fc.Arbitrary<number> {
  return isInteger ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true });
}

function createRefArbitrary(
  definition: IndicatorDefinition,
  source: fc.Arbitrary<Operand>,
): fc.Arbitrary<IndicatorRef> {
  const allParams = fc.tuple(...definition.parameters.map(createParamArbitrary));
  return fc.record(
    {
      key: fc.constant(definition.key),
      params: fc
        .tuple(allParams, fc.nat(definition.parameters.length))
        .map(([params, count]) => params.slice(0, count)),
      field: fc.constantFrom(undefined, ...definition.outputs.map(({ field }) => field)),
      source: definition.acceptsSource
        ? fc.option(source, { nil: undefined })
        : fc.constant(undefined),
      offset: createRareOption(fc.nat(500)),
      timeframe: createRareOption(fc.constantFrom(...OPERAND_TIMEFRAMES)),
      instrument: createRareOption(fc.constantFrom(...INSTRUMENT_IDS)),
    },
    { noNullPrototype: true },
  );
}

function createOperandArbitrary(depth: number): fc.Arbitrary<Operand> {
  const constant = fc.oneof(
    fc.integer({ min: -10, max: 2400 }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  if (depth === 0) return fc.oneof(constant, fc.constant({ key: 'close', params: [] }));
  const child = createOperandArbitrary(depth - 1);
  const ref = fc
    .constantFrom(...INDICATORS)
    .chain((definition) => createRefArbitrary(definition, child));
  return fc.oneof(
    constant,
    { arbitrary: ref, weight: 3 },
    fc.record({ operator: fc.constantFrom(...UNARY_OPERATORS), operand: child }),
    {
      arbitrary: fc.record({
        operator: fc.constantFrom(...BINARY_OPERATORS),
        left: child,
        right: child,
      }),
      weight: 2,
    },
  );
}

const operandArbitrary = createOperandArbitrary(3);

/** Valid, but not necessarily canonical. */
export const conditionArbitrary: fc.Arbitrary<Condition> = fc
  .record({
    left: operandArbitrary,
    comparator: fc.constantFrom(...COMPARATORS),
    right: operandArbitrary,
  })
  .filter((condition) => findConditionProblem(condition) === undefined);

export function createGroupArbitrary(
  leaf: fc.Arbitrary<Condition>,
  depth: number,
): fc.Arbitrary<ConditionGroup> {
  const item = depth === 1 ? leaf : fc.oneof(leaf, createGroupArbitrary(leaf, depth - 1));
  return fc.record({
    op: fc.constantFrom('and', 'or'),
    items: fc.array(item, { minLength: 1, maxLength: 3 }),
  });
}

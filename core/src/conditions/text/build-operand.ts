import type { IndicatorDefinition, IndicatorParameter } from '../../indicators';
import { type IndicatorRef, listIndicatorRefs, type Operand } from '../condition-tree';
import { formatOperand } from '../format';

import { rejectAmbiguousIndicator } from './ambiguity';
import { appendSuggestion } from './nearest-name';
import type { ParseOptions } from './parse-options';
import { toFraction } from './percent-unit';
import { readNumber, readPercentage } from './read-literals';
import { readSeriesSelection, type SeriesSelection } from './read-qualifiers';
import type {
  ArithmeticNode,
  FunctionNode,
  IndicatorNode,
  LiteralNode,
  SyntaxNode,
} from './syntax-tree';
import { ParseError, type TextRange } from './text-error';
import { isToken } from './token-utils';
import * as Tokens from './tokens';
import { foldName, getIndicatorVocabulary, getOutputVocabulary } from './vocabulary';

export interface BuildContext {
  text: string;
  options: ParseOptions;
  /** The qualifiers of enclosing brackets, which apply to each indicator inside them. */
  selection: SeriesSelection;
  /** Filled in while building, so that a validation problem can be located in the text. */
  rangesByRef: Map<IndicatorRef, TextRange>;
}

/** Returns the signed value if `node` is a percentage such as `2%` or `-2%`. */
export function findPercentage(node: SyntaxNode): number | undefined {
  const literal = node.kind === 'negation' ? node.operand : node;
  if (literal.kind !== 'literal' || !isToken(literal.token, Tokens.Percentage)) return undefined;
  return (node.kind === 'negation' ? -1 : 1) * readPercentage(literal.token);
}

function buildLiteral(node: LiteralNode): number {
  const { token } = node;
  if (isToken(token, Tokens.Percentage)) {
    const message = `${token.image} of what? Write it like ${token.image} of close, or use a plain number`;
    throw new ParseError(message, node);
  }
  if (isToken(token, Tokens.ClockTime)) {
    throw new ParseError('Compare a time with the time of day, like time > 10:30', node);
  }
  if (isToken(token, Tokens.WeekdayName)) {
    throw new ParseError('Compare a day with the weekday, like weekday = Monday', node);
  }
  return readNumber(token);
}

/** Reads an argument that only this parameter allows: `EMA` as a choice, `2%` as a percentage. */
function findSpecialParam(
  node: SyntaxNode,
  parameter: IndicatorParameter | undefined,
  text: string,
): number | undefined {
  if (!parameter) return undefined;
  if (/percent|%$/i.test(parameter.label)) return findPercentage(node);
  const typedName = foldName(text.slice(node.start, node.end));
  const index = (parameter.choices ?? []).map(foldName).indexOf(typedName);
  return index >= 0 ? index : undefined;
}

/** The source may come at any position: `SMA(volume, 20)` and `SMA(20, volume)` are the same. */
function buildArguments(
  args: readonly SyntaxNode[],
  { shortName, parameters }: IndicatorDefinition,
  context: BuildContext,
): Pick<IndicatorRef, 'params' | 'source'> {
  const params: number[] = [];
  let source: Operand | undefined;
  for (const argument of args) {
    const operand =
      findSpecialParam(argument, parameters.at(params.length), context.text) ??
      buildOperand(argument, { ...context, selection: {} });
    if (typeof operand === 'number') params.push(operand);
    else if (source === undefined && listIndicatorRefs(operand).length > 0) source = operand;
    else throw new ParseError(`This setting of ${shortName} must be a plain number`, argument);
  }
  return { params, source };
}

/**
 * Reads a last argument of 0 or less as an offset, where no numeric parameter takes it:
 * `close(-1)`, `EMA(close, 20, -1)`, `MACD(12, 26, 9, 0)`.
 */
function extractOffsetArgument(
  ref: IndicatorRef,
  { parameters, category }: IndicatorDefinition,
): IndicatorRef {
  const { params, offset = 0 } = ref;
  const lastValue = params.at(-1);
  if (lastValue === undefined || lastValue > 0) return ref;
  const parameter = parameters.at(params.length - 1);
  if (parameter && !parameter.choices) return ref;
  // `Pivot(-1)` may count days, and `close(-1) on 1D` may count from the forming bar.
  if (lastValue < 0 && (category === 'session' || ref.timeframe)) return ref;
  return { ...ref, params: params.slice(0, -1), offset: offset - lastValue };
}

function buildIndicator(node: IndicatorNode, context: BuildContext): IndicatorRef {
  const definition = getIndicatorVocabulary().getValue(node.name.image);
  rejectAmbiguousIndicator(node, definition, context.options);

  const selection = readSeriesSelection(node.qualifiers, context.selection, context.options);
  if (context.selection.offset && selection.timeframe !== context.selection.timeframe) {
    throw new ParseError('This has its own time frame, so give it its own bars ago', node);
  }
  const { args = [], output } = node.qualifiers;
  const options = {
    ...context.options,
    timeframe: selection.timeframe ?? context.options.timeframe,
  };
  const typedRef: IndicatorRef = {
    key: definition.key,
    ...(node.leadingNumber
      ? { params: [readNumber(node.leadingNumber)] }
      : buildArguments(args, definition, { ...context, options })),
    field: output && getOutputVocabulary(definition).getValue(output.image).field,
    ...selection,
  };
  // A choice such as `SMA` is stored as a number too, but is never an offset.
  const endsWithName = args.at(-1)?.kind === 'indicator';
  const ref = endsWithName ? typedRef : extractOffsetArgument(typedRef, definition);
  context.rangesByRef.set(ref, node);
  return ref;
}

function buildFunction(node: FunctionNode, context: BuildContext): Operand {
  const name = node.name.image.toLowerCase();
  const operands = node.args.map((argument) => buildOperand(argument, context));
  if (name === 'min' || name === 'max') {
    if (operands.length < 2) {
      throw new ParseError(`${name} needs two values, like ${name}(open, close)`, node);
    }
    return operands.reduce((left, right) => ({ operator: name, left, right }));
  }
  if (operands.length !== 1)
    throw new ParseError('abs takes one value, like abs(close - open)', node);
  return { operator: 'abs', operand: operands[0] };
}

/** `close + 2%` is `close * 1.02` on a calculator, and `close + 0.02` in a spreadsheet. */
function rejectAddedPercentage(node: ArithmeticNode, context: BuildContext): void {
  const percentage = findPercentage(node.right);
  if (percentage === undefined) return;
  const suggestion = formatOperand({
    operator: 'multiply',
    left: buildOperand(node.left, { ...context, selection: {} }),
    right: toFraction(node.operator === 'add' ? 100 + percentage : 100 - percentage),
  });
  const message = appendSuggestion(`${Math.abs(percentage)}% of what is not clear`, suggestion);
  throw new ParseError(message, node, suggestion);
}

function buildArithmetic(node: ArithmeticNode, context: BuildContext): Operand {
  const { operator } = node;
  if (operator === 'add' || operator === 'subtract') rejectAddedPercentage(node, context);
  const [left, right] = [node.left, node.right].map((side) => {
    const percentage = operator === 'multiply' ? findPercentage(side) : undefined;
    return percentage === undefined ? buildOperand(side, context) : toFraction(percentage);
  });
  return { operator, left, right };
}

export function buildOperand(node: SyntaxNode, context: BuildContext): Operand {
  switch (node.kind) {
    case 'literal':
      return buildLiteral(node);
    case 'indicator':
      return buildIndicator(node, context);
    case 'function':
      return buildFunction(node, context);
    case 'arithmetic':
      return buildArithmetic(node, context);
    case 'negation': {
      const operand = buildOperand(node.operand, context);
      return typeof operand === 'number' ? -operand : { operator: 'negate', operand };
    }
    case 'qualified': {
      const selection = readSeriesSelection(node.qualifiers, context.selection, context.options);
      return buildOperand(node.operand, { ...context, selection });
    }
    case 'comparison':
    case 'group':
      throw new ParseError('Use a price, an indicator or a number here, not a condition', node);
  }
}

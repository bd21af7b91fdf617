import { EmbeddedActionsParser, type IToken, type TokenType } from 'chevrotain';
import { isUndefined, omitBy, once } from 'es-toolkit';

import { type Comparator, COMPARATORS, type ConditionGroup } from '../condition-tree';

import { canChain } from './comparison-chain';
import { TOKEN_TYPES } from './lexer';
import { createSyntaxError } from './syntax-errors';
import {
  createArithmetic,
  createComparison,
  createLiteral,
  type IndicatorNode,
  joinComparisons,
  type Qualifiers,
  type SyntaxNode,
} from './syntax-tree';
import { joinRanges, ParseError, type TextRange } from './text-error';
import { getTokenRange, isToken } from './token-utils';
import * as Tokens from './tokens';

type LeadingPeriod = Pick<IndicatorNode, 'leadingNumber' | 'leadingUnit'> &
  Pick<Qualifiers, 'timeframe'>;

/** Rules are in order of precedence, loosest first. */
class ConditionParser extends EmbeddedActionsParser {
  constructor() {
    super(TOKEN_TYPES, { maxLookahead: 2, skipValidations: true });
    this.performSelfAnalysis();
  }

  readonly group = this.RULE('group', (): SyntaxNode => {
    const firstToken = this.LA(1);
    const items = [this.SUBRULE(this.comparison)];
    let op: ConditionGroup['op'] | undefined;
    this.MANY(() => {
      const nextOp = this.consumeOneOf([
        [Tokens.And, 'and'],
        [Tokens.Or, 'or'],
      ]);
      this.ACTION(() => {
        if (op && op !== nextOp) {
          const message = 'Add brackets to show what "and" and "or" join, like A and (B or C)';
          throw new ParseError(message, getTokenRange(this.LA(0)));
        }
        op = nextOp;
      });
      items.push(this.SUBRULE2(this.comparison));
    });
    return op ? { kind: 'group', op, items, ...this.getRangeFrom(firstToken) } : items[0];
  });

  private readonly comparison = this.RULE('comparison', (): SyntaxNode => {
    const left = this.SUBRULE(this.sum);
    return this.OR([
      { ALT: () => this.SUBRULE(this.comparisonChain, { ARGS: [left] }) },
      { ALT: () => this.SUBRULE(this.between, { ARGS: [left] }) },
      { ALT: () => left },
    ]);
  });

  /** `a > b`, or `a > b > c`. */
  private readonly comparisonChain = this.RULE(
    'comparisonChain',
    (first: SyntaxNode): SyntaxNode => {
      const comparators = [this.SUBRULE(this.comparator)];
      const operands = [first, this.SUBRULE(this.sum)];
      this.MANY({
        GATE: () => canChain(comparators[0], this.LA(1)),
        DEF: () => {
          comparators.push(this.SUBRULE2(this.comparator));
          operands.push(this.SUBRULE2(this.sum));
        },
      });
      return this.ACTION(() =>
        joinComparisons(
          comparators.map((comparator, index) =>
            createComparison(operands[index], comparator, operands[index + 1]),
          ),
        ),
      );
    },
  );

  private readonly comparator = this.RULE('comparator', (): Comparator =>
    this.consumeOneOf(COMPARATORS.map((name) => [Tokens.COMPARATOR_TOKENS[name], name])),
  );

  private readonly between = this.RULE('between', (subject: SyntaxNode): SyntaxNode => {
    this.CONSUME(Tokens.Between);
    const lower = this.SUBRULE(this.sum);
    this.CONSUME(Tokens.And);
    const upper = this.SUBRULE2(this.sum);
    return this.ACTION(() =>
      joinComparisons([
        createComparison(subject, 'gte', lower),
        createComparison(subject, 'lte', upper),
      ]),
    );
  });

  private readonly sum = this.RULE('sum', (): SyntaxNode => {
    let node = this.SUBRULE(this.product);
    this.MANY(() => {
      const operator = this.consumeOneOf([
        [Tokens.Plus, 'add'],
        [Tokens.Minus, 'subtract'],
      ]);
      node = createArithmetic(node, operator, this.SUBRULE2(this.product));
    });
    return node;
  });

  private readonly product = this.RULE('product', (): SyntaxNode => {
    let node = this.SUBRULE(this.signed);
    this.MANY({
      GATE: () => !isToken(this.LA(1), Tokens.Of) || isToken(this.LA(0), Tokens.Percentage),
      DEF: () => {
        const operator = this.consumeOneOf([
          [Tokens.Times, 'multiply'],
          [Tokens.Of, 'multiply'],
          [Tokens.Divide, 'divide'],
        ]);
        node = createArithmetic(node, operator, this.SUBRULE2(this.signed));
      },
    });
    return node;
  });

  private readonly signed = this.RULE('signed', (): SyntaxNode => {
    const firstToken = this.LA(1);
    const isNegated = this.OPTION(() =>
      this.consumeOneOf([
        [Tokens.Minus, true],
        [Tokens.Plus, false],
      ]),
    );
    const operand = this.SUBRULE(this.primary);
    return isNegated ? { kind: 'negation', operand, ...this.getRangeFrom(firstToken) } : operand;
  });

  private readonly primary = this.RULE('primary', (): SyntaxNode =>
    this.OR([
      { ALT: () => this.SUBRULE(this.indicator) },
      { ALT: () => this.SUBRULE(this.functionCall) },
      { ALT: () => this.SUBRULE(this.bracketed) },
      { ALT: () => createLiteral(this.CONSUME(Tokens.Literal)) },
    ]),
  );

  private readonly indicator = this.RULE('indicator', (): SyntaxNode => {
    const firstToken = this.LA(1);
    const offset = this.OPTION(() =>
      this.OR2([
        { ALT: () => this.CONSUME(Tokens.Offset) },
        { ALT: () => this.CONSUME(Tokens.LeadingOffset) },
      ]),
    );
    const { timeframe, ...leadingPeriod } = this.SUBRULE(this.leadingPeriod);
    const output = this.OPTION2(() => this.CONSUME(Tokens.OutputName));
    const name = this.CONSUME(Tokens.IndicatorName);
    const qualifiers = this.collectQualifiers(
      omitBy({ offset, timeframe, output }, isUndefined),
      () =>
        this.OR<Qualifiers>([
          { ALT: () => ({ args: this.SUBRULE(this.argumentList) }) },
          { ALT: () => ({ args: this.SUBRULE(this.unbracketedParams) }) },
          { ALT: () => ({ output: this.SUBRULE(this.output) }) },
          { ALT: () => this.SUBRULE(this.seriesQualifier) },
        ]),
    );
    return {
      kind: 'indicator',
      name,
      ...leadingPeriod,
      qualifiers,
      ...this.getRangeFrom(firstToken),
    };
  });

  /** `50 day`, or any part of `weekly 20 period`. */
  private readonly leadingPeriod = this.RULE('leadingPeriod', (): LeadingPeriod => {
    const timeframe = this.OPTION(() => this.CONSUME(Tokens.TimeframeAdjective));
    const period = this.OPTION2(() => {
      const leadingNumber = this.CONSUME(Tokens.PlainNumber);
      const leadingUnit = this.OPTION3(() =>
        this.OR([
          { ALT: () => this.CONSUME(Tokens.BarUnit) },
          { GATE: () => !timeframe, ALT: () => this.CONSUME(Tokens.CalendarUnit) },
        ]),
      );
      return { leadingNumber, leadingUnit };
    });
    return this.ACTION(() => ({
      ...period,
      timeframe: isToken(period?.leadingUnit, Tokens.CalendarUnit)
        ? period?.leadingUnit
        : timeframe,
    }));
  });

  private readonly functionCall = this.RULE('functionCall', (): SyntaxNode => {
    const name = this.CONSUME(Tokens.FunctionName);
    const args = this.SUBRULE(this.argumentList);
    return { kind: 'function', name, args, ...this.getRangeFrom(name) };
  });

  private readonly bracketed = this.RULE('bracketed', (): SyntaxNode => {
    const firstToken = this.CONSUME(Tokens.OpenBracket);
    const operand = this.SUBRULE(this.group);
    this.CONSUME(Tokens.CloseBracket);
    const qualifiers = this.collectQualifiers({}, () => this.SUBRULE(this.seriesQualifier));
    const range = this.getRangeFrom(firstToken);
    return Object.keys(qualifiers).length > 0
      ? { kind: 'qualified', operand, qualifiers, ...range }
      : { ...operand, ...range };
  });

  private readonly argumentList = this.RULE('argumentList', (): SyntaxNode[] => {
    const args: SyntaxNode[] = [];
    this.CONSUME(Tokens.OpenBracket);
    this.MANY_SEP({ SEP: Tokens.Comma, DEF: () => args.push(this.SUBRULE(this.sum)) });
    this.CONSUME(Tokens.CloseBracket);
    return args;
  });

  private readonly unbracketedParams = this.RULE('unbracketedParams', (): SyntaxNode[] => {
    const numbers = [this.CONSUME(Tokens.PlainNumber)];
    this.MANY({
      GATE: () => !isToken(this.LA(1), Tokens.Comma) || isToken(this.LA(2), Tokens.PlainNumber),
      DEF: () => {
        this.OPTION(() => this.CONSUME(Tokens.Comma));
        numbers.push(this.CONSUME2(Tokens.PlainNumber));
      },
    });
    return numbers.map(createLiteral);
  });

  private readonly output = this.RULE('output', (): IToken => {
    this.OPTION(() => this.CONSUME(Tokens.Dot));
    return this.CONSUME(Tokens.OutputName);
  });

  private readonly seriesQualifier = this.RULE('seriesQualifier', (): Qualifiers =>
    this.OR<Qualifiers>([
      { ALT: () => ({ offset: this.CONSUME(Tokens.Offset) }) },
      { ALT: () => ({ timeframe: this.SUBRULE(this.timeframe) }) },
      { ALT: () => ({ instrument: this.SUBRULE(this.instrument) }) },
    ]),
  );

  private readonly timeframe = this.RULE('timeframe', (): IToken => {
    this.CONSUME(Tokens.On);
    return this.CONSUME(Tokens.TimeframeName);
  });

  private readonly instrument = this.RULE('instrument', (): IToken => {
    this.CONSUME(Tokens.Of);
    return this.OR([
      { ALT: () => this.CONSUME(Tokens.QuotedText) },
      { ALT: () => this.CONSUME(Tokens.UnquotedSymbol) },
    ]);
  });

  /** Consumes one of the token types, and returns the value paired with it. */
  private consumeOneOf<const Value>(choices: [TokenType, Value][]): Value {
    return this.OR(
      choices.map(([tokenType, value]) => ({
        ALT: () => {
          this.CONSUME(tokenType);
          return value;
        },
      })),
    );
  }

  private collectQualifiers(initial: Qualifiers, parseQualifier: () => Qualifiers): Qualifiers {
    const qualifiers = { ...initial };
    this.MANY(() => {
      const firstToken = this.LA(1);
      const qualifier = parseQualifier();
      this.ACTION(() => {
        if (Object.keys(qualifier).some((name) => name in qualifiers)) {
          const message = 'This part is given twice, or a comparison is missing before it';
          throw new ParseError(message, this.getRangeFrom(firstToken));
        }
        Object.assign(qualifiers, qualifier);
      });
    });
    return qualifiers;
  }

  private getRangeFrom(firstToken: IToken): TextRange {
    return joinRanges(getTokenRange(firstToken), getTokenRange(this.LA(0)));
  }
}

// Built on first use, so that the grammar's analysis does not delay the app's start.
const getParser = once(() => new ConditionParser());

export function parseSyntaxTree(tokens: IToken[], text: string): SyntaxNode {
  const parser = getParser();
  parser.input = tokens;
  const tree = parser.group();
  const error = parser.errors.at(0);
  if (error) throw createSyntaxError(error.token, tokens, text);
  return tree;
}

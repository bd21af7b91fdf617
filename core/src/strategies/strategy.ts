import { z } from 'zod';

import { conditionGroupSchema, findTimeframeIssues } from '../conditions';
import {
  type InstrumentId,
  instrumentIdSchema,
  parseInstrumentId,
  sideSchema,
  timeframeSchema,
  timeOfDaySchema,
} from '../market';
import { documentIdSchema } from '../storage';

export const MAX_STRATEGY_INSTRUMENTS = 50;
export const MAX_STRATEGY_NAME_LENGTH = 60;

/** `z.int` would abort the cross-field checks, and hide their errors from the form. */
function createWholeNumberSchema(message: string): z.ZodNumber {
  return z.number(message).refine(Number.isSafeInteger, message);
}

const sizingSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('fixedQty'),
    /** Shares of a stock, or lots of a future. */
    value: createWholeNumberSchema('Enter a whole number of shares or lots').min(
      1,
      'Quantity must be at least 1',
    ),
  }),
  z.object({
    type: z.literal('capitalPct'),
    value: z
      .number('Enter a share of capital')
      .positive('Share of capital must be more than 0%')
      .max(100, 'Share of capital can be at most 100%'),
  }),
]);
export type Sizing = z.infer<typeof sizingSchema>;

const windowTimeSchema = z
  .string()
  .refine((time) => timeOfDaySchema.safeParse(time).success, 'Enter a time like 09:15');

const ruleFieldsSchema = z.object({
  timeframe: timeframeSchema,
  side: sideSchema,
  entry: conditionGroupSchema,
  exit: conditionGroupSchema.optional(),
  stopLossPct: z
    .number('Enter a stop-loss')
    .positive('Stop-loss must be more than 0%')
    .max(100, 'Stop-loss can be at most 100%'),
  targetPct: z.number('Enter a target').positive('Target must be more than 0%'),
  trailingSlPct: z
    .number('Enter a trailing stop-loss, or leave it empty')
    .positive('Trailing stop-loss must be more than 0%')
    .optional(),
  sizing: sizingSchema,
  maxOpenTrades: createWholeNumberSchema('Enter a whole number of trades')
    .min(1, 'Allow at least 1 open trade')
    .max(MAX_STRATEGY_INSTRUMENTS, `Maximum ${MAX_STRATEGY_INSTRUMENTS} open trades`),
  /** The window is ignored on 1D. */
  windowStart: windowTimeSchema,
  windowEnd: windowTimeSchema,
  dynamicContracts: z.boolean(),
  instruments: z
    .array(z.string())
    .min(1, 'Add at least one instrument')
    .max(MAX_STRATEGY_INSTRUMENTS, `Maximum ${MAX_STRATEGY_INSTRUMENTS} instruments`)
    // Piped, so that an oversized list is refused before each id is matched.
    .pipe(z.array(instrumentIdSchema)),
  /** Disables the exit at `windowEnd`. Ignored on 1D, which always holds overnight. */
  holdOvernight: z.boolean(),
  /** Per instrument. */
  maxEntriesPerDay: createWholeNumberSchema('Enter a whole number of entries, or leave it empty')
    .min(1, 'Allow at least 1 entry a day')
    .optional(),
  /** In rupees. */
  dailyLossLimit: z
    .number('Enter an amount in rupees, or leave it empty')
    .positive('Daily loss limit must be more than ₹0')
    .optional(),
});

/** Everything that affects trading. Backtests and deployments store their own copy. */
export type StrategyRules = z.infer<typeof ruleFieldsSchema>;

/** Runs a cross-field check as soon as `fields` are valid, so that a form shows all errors at once. */
function runWhenValid(...fields: (keyof StrategyRules)[]): z.core.$ZodSuperRefineParams {
  return {
    when: ({ issues }) =>
      !issues.some(({ path = [] }) => path.length === 0 || fields.some((name) => name === path[0])),
  };
}

/** With dynamic contracts, every expiry of a future resolves to the same contract. */
function findDuplicateSymbol(
  instrumentIds: readonly InstrumentId[],
  dynamicContracts: boolean,
): string | undefined {
  const instruments = instrumentIds.map(parseInstrumentId);
  const identities = dynamicContracts
    ? instruments.map(({ exchange, symbol }) => `${exchange}:${symbol}`)
    : instrumentIds;
  return instruments.find((_, index) => identities.indexOf(identities[index]) < index)?.symbol;
}

function createTimeframeCheck(field: 'entry' | 'exit') {
  return (rules: StrategyRules, context: z.RefinementCtx): void => {
    const group = rules[field];
    if (!group) return;
    for (const { path, message } of findTimeframeIssues(group, rules.timeframe)) {
      context.addIssue({ code: 'custom', path: [field, ...path], message });
    }
  };
}

export const strategyRulesSchema = ruleFieldsSchema
  .refine(({ trailingSlPct = 0, stopLossPct }) => trailingSlPct <= stopLossPct, {
    path: ['trailingSlPct'],
    error: 'Trailing stop-loss cannot be more than the stop-loss',
    ...runWhenValid('trailingSlPct', 'stopLossPct'),
  })
  .refine(({ windowStart, windowEnd }) => windowStart < windowEnd, {
    path: ['windowEnd'],
    error: 'The trading window must end after it starts',
    ...runWhenValid('windowStart', 'windowEnd'),
  })
  .superRefine(
    ({ instruments, dynamicContracts }, context) => {
      const symbol = findDuplicateSymbol(instruments, dynamicContracts);
      if (symbol === undefined) return;
      const message = `${symbol} is in the list twice`;
      context.addIssue({ code: 'custom', path: ['instruments'], message });
    },
    runWhenValid('instruments', 'dynamicContracts'),
  )
  .superRefine(createTimeframeCheck('entry'), runWhenValid('entry', 'timeframe'))
  .superRefine(createTimeframeCheck('exit'), runWhenValid('exit', 'timeframe'));

const strategyModeSchema = z.enum(['basic', 'advanced']);
export type StrategyMode = z.infer<typeof strategyModeSchema>;

/** The part of a strategy that its owner edits. */
export const strategyDraftSchema = strategyRulesSchema.safeExtend({
  name: z
    .string('Give the strategy a name')
    .trim()
    .min(1, 'Give the strategy a name')
    .max(MAX_STRATEGY_NAME_LENGTH, `Maximum ${MAX_STRATEGY_NAME_LENGTH} characters`),
  mode: strategyModeSchema,
});
export type StrategyDraft = z.infer<typeof strategyDraftSchema>;

export const strategySchema = strategyDraftSchema.safeExtend({
  id: documentIdSchema,
  formatVersion: z.literal(1),
  /** Null for a catalogue strategy. */
  ownerId: z.string().min(1).nullable(),
  isCatalogue: z.boolean(),
  category: z.string().trim().min(1).max(40).optional(),
  /** Why a ready-made strategy should work. */
  idea: z.string().max(600).optional(),
  /** The market in which a ready-made strategy tends to lose. */
  failsWhen: z.string().max(600).optional(),
  updatedAt: z.int().nonnegative(),
  /** Incremented by each save, so that a device can detect a newer edit. */
  revision: z.int().nonnegative(),
});
export type Strategy = z.infer<typeof strategySchema>;

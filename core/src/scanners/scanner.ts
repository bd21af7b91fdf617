import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { conditionGroupSchema, findTimeframeIssues } from '../conditions';
import { instrumentIdSchema, timeframeSchema } from '../market';
import { documentIdSchema } from '../storage';

export const MAX_SCANNER_INSTRUMENTS = 500;
/** The Nifty 500 holds a few more than 500 stocks after a demerger, and must still be scanned. */
export const MAX_OPERATOR_BASKET_SIZE = 520;
export const MAX_SCANNER_NAME_LENGTH = 60;

const stockIdsSchema = z
  .array(z.string())
  .min(1, 'Add at least one stock')
  .max(MAX_SCANNER_INSTRUMENTS, `Maximum ${MAX_SCANNER_INSTRUMENTS} stocks`)
  .refine(
    (ids) => ids.every((id) => id.startsWith('NSE:') && instrumentIdSchema.safeParse(id).success),
    'A basket can hold only NSE stocks',
  )
  .refine((ids) => uniq(ids).length === ids.length, 'A stock is in the basket twice');

/** A string `value` is the id of one of the operator's baskets. An array is the user's own basket. */
const universeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('sector'), value: documentIdSchema }),
  z.object({ kind: z.literal('basket'), value: z.union([documentIdSchema, stockIdsSchema]) }),
]);
export type Universe = z.infer<typeof universeSchema>;

/** Everything that affects the matches. Each scan stores its own copy. */
export const scannerRulesSchema = z
  .object({
    universe: universeSchema,
    conditions: conditionGroupSchema,
    timeframe: timeframeSchema,
  })
  .superRefine(
    ({ conditions, timeframe }, context) => {
      for (const { path, message } of findTimeframeIssues(conditions, timeframe)) {
        context.addIssue({ code: 'custom', path: ['conditions', ...path], message });
      }
    },
    { when: ({ issues }) => issues.length === 0 },
  );
export type ScannerRules = z.infer<typeof scannerRulesSchema>;

/** The part of a scanner that its owner edits. */
export const scannerDraftSchema = scannerRulesSchema.safeExtend({
  name: z
    .string('Give the scanner a name')
    .trim()
    .min(1, 'Give the scanner a name')
    .max(MAX_SCANNER_NAME_LENGTH, `Maximum ${MAX_SCANNER_NAME_LENGTH} characters`),
});
export type ScannerDraft = z.infer<typeof scannerDraftSchema>;

export const scannerSchema = scannerDraftSchema.safeExtend({
  id: documentIdSchema,
  formatVersion: z.literal(1),
  /** Null for a catalogue scanner. */
  ownerId: z.string().min(1).nullable(),
  isCatalogue: z.boolean(),
  description: z.string().max(600).optional(),
  updatedAt: z.int().nonnegative(),
});
export type Scanner = z.infer<typeof scannerSchema>;

export function getScannerRules({ universe, conditions, timeframe }: ScannerRules): ScannerRules {
  return { universe, conditions, timeframe };
}

import { z } from 'zod';

import { type NumberUnit, parseNumberText } from './parse-number-text';

function convertText(text: string, unit: NumberUnit, context: z.RefinementCtx): number {
  const result = parseNumberText(text, unit);
  if ('value' in result) return result.value;
  context.addIssue({ code: 'custom', message: result.error });
  return z.NEVER;
}

/** Reads a form field's text as a number. Pipe it into the schema of the stored value. */
export function createNumberTextSchema(unit: NumberUnit): z.ZodType<number, string> {
  return z.string().transform((text, context) => convertText(text, unit, context));
}

/** Like `createNumberTextSchema`, but blank text gives `undefined`. */
export function createOptionalNumberTextSchema(
  unit: NumberUnit,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() ? convertText(text, unit, context) : undefined));
}

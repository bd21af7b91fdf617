import { z } from 'zod';

import { type NumberUnit, parseNumberText } from './parse-number-text';

/** Reads a form field's text as a number. Pipe it into the schema of the stored value. */
export function createNumberTextSchema(unit: NumberUnit): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseNumberText(text, unit);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

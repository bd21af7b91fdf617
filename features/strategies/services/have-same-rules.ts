import { isEqual } from 'es-toolkit';

import { type StrategyRules, strategyRulesSchema } from '@candlewright/core/strategies';

const RULE_FIELDS = strategyRulesSchema.keyof().options;

/** Ignores `revision`, which a rename increments and an edit in the database console does not. */
export function haveSameRules(first: StrategyRules, second: StrategyRules): boolean {
  return RULE_FIELDS.every((field) => isEqual(first[field], second[field]));
}

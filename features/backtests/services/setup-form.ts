import type { z } from 'zod';

import {
  type BacktestSetup,
  backtestSetupSchema,
  findRangeProblem,
  getDefaultSetup,
} from '@candlewright/core/backtests';
import { formatCount } from '@candlewright/core/format';
import { createNumberTextSchema } from '@candlewright/core/input';
import type { ExchangeDate, Timeframe } from '@candlewright/core/market';
import type { StrategyRules } from '@candlewright/core/strategies';

type SetupFormValues = Record<keyof BacktestSetup, string>;

export function createSetupFormSchema(
  rules: StrategyRules,
  today: ExchangeDate,
): z.ZodType<BacktestSetup, SetupFormValues> {
  const { capital, slippagePct } = backtestSetupSchema.shape;
  return backtestSetupSchema
    .extend({
      capital: createNumberTextSchema('rupees').pipe(capital),
      slippagePct: createNumberTextSchema('percent').pipe(slippagePct),
    })
    .superRefine((setup, context) => {
      const problem = findRangeProblem(rules, setup, today);
      if (problem)
        context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    });
}

export function getDefaultFormValues(timeframe: Timeframe, today: ExchangeDate): SetupFormValues {
  const setup = getDefaultSetup(timeframe, today);
  return { ...setup, capital: formatCount(setup.capital), slippagePct: String(setup.slippagePct) };
}

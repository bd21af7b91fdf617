import { z } from 'zod';

import { backtestSetupSchema } from '../backtests';
import { defineCall } from '../calls';
import { documentIdSchema } from '../storage';

import { deploymentModeSchema } from './deployment';
import { signalHoldingSchema } from './signal';

export const DEFAULT_VALIDITY_DAYS = 30;
/** How far ahead of now `validUntil` can be. */
export const MAX_VALIDITY_DAYS = 365;

export const deploymentCapitalSchema = backtestSetupSchema.shape.capital;

export const validityDaysSchema = z
  .int('Enter a whole number of days')
  .min(1, 'Choose at least 1 day')
  .max(MAX_VALIDITY_DAYS, `Choose at most ${MAX_VALIDITY_DAYS} days`);

const deploymentReferenceSchema = z.object({ deploymentId: documentIdSchema });
const emptySchema = z.object({});

export const deployStrategyCall = defineCall({
  name: 'deployStrategy',
  request: z.object({
    /** Made by the client, so that a repeated request creates one deployment. */
    deploymentId: z.uuid(),
    strategyId: documentIdSchema,
    mode: deploymentModeSchema,
    capital: deploymentCapitalSchema,
    validityDays: validityDaysSchema.default(DEFAULT_VALIDITY_DAYS),
  }),
  response: deploymentReferenceSchema,
});

export const pauseDeploymentCall = defineCall({
  name: 'pauseDeployment',
  request: deploymentReferenceSchema,
  response: emptySchema,
});

export const resumeDeploymentCall = defineCall({
  name: 'resumeDeployment',
  request: deploymentReferenceSchema,
  response: emptySchema,
});

export const stopDeploymentCall = defineCall({
  name: 'stopDeployment',
  request: deploymentReferenceSchema,
  response: emptySchema,
});

export const extendDeploymentCall = defineCall({
  name: 'extendDeployment',
  /** An absolute time, so that a repeated request extends once. */
  request: deploymentReferenceSchema.extend({ validUntil: z.int() }),
  response: emptySchema,
});

/** Stops the strategy's deployments, then deletes it. */
export const deleteStrategyCall = defineCall({
  name: 'deleteStrategy',
  request: z.object({ strategyId: documentIdSchema }),
  response: emptySchema,
});

/** Fills a paper signal at its price, at most once. */
export const recordSignalCall = defineCall({
  name: 'recordSignal',
  request: z.object({ signalId: documentIdSchema }),
  response: emptySchema,
});

export const listSignalHoldingsCall = defineCall({
  name: 'listSignalHoldings',
  request: emptySchema,
  response: z.object({ holdings: z.array(signalHoldingSchema) }),
});

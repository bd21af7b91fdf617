import { z } from 'zod';

import { fundsSchema } from '../brokers';
import { defineCall } from '../calls';
import { brokerIdSchema, instrumentIdSchema } from '../market';

import { portfolioSchema } from './exits';

export const getPortfolioCall = defineCall({
  name: 'getPortfolio',
  request: z.object({}),
  response: portfolioSchema.extend({ broker: brokerIdSchema, asOf: z.number() }),
});

export const getFundsCall = defineCall({
  name: 'getFunds',
  request: z.object({}),
  response: fundsSchema,
});

export const startHoldingsAuthorisationCall = defineCall({
  name: 'startHoldingsAuthorisation',
  request: z.object({ instrumentId: instrumentIdSchema }),
  /** `url` is null if only the broker's own app can authorise a sale. */
  response: z.object({ url: z.string().nullable() }),
});

/** Restates the caller's paper positions after any split or bonus. */
export const rescalePaperPositionsCall = defineCall({
  name: 'rescalePaperPositions',
  request: z.object({}),
  response: z.object({}),
});

import { z } from 'zod';

import { quoteSchema } from '../brokers';
import { defineCall } from '../calls';
import {
  brokerIdSchema,
  DAY_MS,
  exchangeDateSchema,
  instrumentIdSchema,
  parseExchangeDate,
  type Timeframe,
  timeframeSchema,
} from '../market';

import { feedSourceSchema } from './feed-source';
import { instrumentRowSchema } from './instrument-row';

export const MAX_QUOTES_PER_CALL = 500;

/** Calendar days per `getCandles` call, counting both ends. */
export const MAX_CHART_DAYS: Readonly<Record<Timeframe, number>> = {
  '1m': 14,
  '5m': 70,
  '15m': 200,
  '30m': 400,
  '1h': 400,
  '1D': 7500,
};

export const listInstrumentsCall = defineCall({
  name: 'listInstruments',
  request: z.object({}),
  response: z.object({
    broker: brokerIdSchema,
    /** The date of the broker's master. */
    date: exchangeDateSchema,
    /** Read each with `parseInstrumentRow`. */
    rows: z.array(instrumentRowSchema),
  }),
});

export const getQuotesCall = defineCall({
  name: 'getQuotes',
  request: z.object({
    instrumentIds: z
      .array(instrumentIdSchema)
      .max(
        MAX_QUOTES_PER_CALL,
        `Prices load for up to ${MAX_QUOTES_PER_CALL} instruments at once.`,
      ),
  }),
  response: z.object({
    /** An instrument that is not listed or has no price is omitted. */
    quotes: z.array(quoteSchema),
    source: feedSourceSchema,
    asOf: z.number(),
  }),
});

export const getCandlesCall = defineCall({
  name: 'getCandles',
  request: z
    .object({
      instrumentId: instrumentIdSchema,
      timeframe: timeframeSchema,
      from: exchangeDateSchema,
      /** Inclusive. */
      to: exchangeDateSchema,
      /** Reads the nearest contract, with expired contracts' bars where the broker has them. */
      isContinuous: z.boolean().optional(),
    })
    .refine(({ from, to }) => from <= to, 'The start date must not be after the end date.')
    .refine(
      ({ timeframe, from, to }) =>
        parseExchangeDate(to) - parseExchangeDate(from) < MAX_CHART_DAYS[timeframe] * DAY_MS,
      'That is too long a range for this time frame. Choose fewer days or a longer time frame.',
    ),
  response: z.object({
    /** Read with `createCandlesFromRows`. The last bar can still have been forming at `asOf`. */
    rows: z.array(
      z.tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()]),
    ),
    source: feedSourceSchema,
    asOf: z.number(),
  }),
});

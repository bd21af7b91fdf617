import { z } from 'zod';

const voteSchema = z.enum(['buy', 'neutral', 'sell']);
export type Vote = z.infer<typeof voteSchema>;

/** Ordered as on a gauge, from left to right. */
const verdictSchema = z.enum(['strongSell', 'sell', 'neutral', 'buy', 'strongBuy']);
export type Verdict = z.infer<typeof verdictSchema>;

const indicatorVoteSchema = z.object({
  /** Unique, such as `RSI (14)`. */
  label: z.string(),
  value: z.number(),
  vote: voteSchema,
});
export type IndicatorVote = z.infer<typeof indicatorVoteSchema>;

/** `score` and `verdict` are null when no indicator has enough history to vote. */
const ratingSchema = z.object({
  score: z.number().min(-1).max(1).nullable(),
  verdict: verdictSchema.nullable(),
  counts: z.record(voteSchema, z.number().int()),
});
export type Rating = z.infer<typeof ratingSchema>;

const voteGroupSchema = ratingSchema.extend({
  votes: z.array(indicatorVoteSchema),
  /** The indicators that have no value, for lack of history or of volume, and so no vote. */
  omittedLabels: z.array(z.string()),
});
export type VoteGroup = z.infer<typeof voteGroupSchema>;

export const technicalSummarySchema = ratingSchema.extend({
  averages: voteGroupSchema,
  oscillators: voteGroupSchema,
});
export type TechnicalSummary = z.infer<typeof technicalSummarySchema>;

import { z } from 'zod';

export const planSchema = z.enum(['trial', 'active', 'expired']);
export type Plan = z.infer<typeof planSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.number(),
  trialEndsAt: z.number(),
  subscriptionEndsAt: z.number().optional(),
  /** The end of the trial or subscription, plus reward days. */
  accessEndsAt: z.number(),
  /** As of the last write. Use `getEffectivePlan` for decisions. */
  plan: planSchema,
  referralCode: z.string(),
  referredBy: z.string().optional(),
  rewardDays: z.int(),
  pushEnabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

import type { Plan, User } from '../accounts';

export const TRIAL_DAYS = 7;

export interface PlanLimits {
  /** Per calendar day in exchange time. */
  backtests: number;
  /** Per calendar day in exchange time. */
  scans: number;
  /** Waiting or active at once. */
  deployments: number;
  liveScanners: number;
}

export const PLAN_LIMITS: Readonly<Record<Plan, PlanLimits>> = {
  trial: { backtests: 50, scans: 50, deployments: 5, liveScanners: 5 },
  active: { backtests: 1000, scans: 1000, deployments: 25, liveScanners: 25 },
  expired: { backtests: 0, scans: 0, deployments: 0, liveScanners: 0 },
};

/** Derived from the dates, so that a plan ends on time whether or not a sweep has run. */
export function getEffectivePlan(
  user: Pick<User, 'accessEndsAt' | 'subscriptionEndsAt'>,
  now: number,
): Plan {
  if (now >= user.accessEndsAt) return 'expired';
  return user.subscriptionEndsAt === undefined ? 'trial' : 'active';
}

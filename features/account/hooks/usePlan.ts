import { useUser } from '@/features/auth';
import { useNow } from '@/shared/hooks/useNow';
import type { Plan } from '@candlewright/core/accounts';
import { DAY_MS } from '@candlewright/core/market';
import { getEffectivePlan } from '@candlewright/core/plans';

export function usePlan(): { plan: Plan; daysLeft: number } {
  const user = useUser();
  const now = useNow(10_000);
  return {
    plan: getEffectivePlan(user, now),
    daysLeft: Math.ceil((user.accessEndsAt - now) / DAY_MS),
  };
}

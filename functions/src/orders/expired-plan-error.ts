import { CallError } from '@candlewright/core/calls';

export function createExpiredPlanError(): CallError {
  return new CallError(
    'subscribe',
    'Your plan has ended. You can still cancel orders and exit what you hold. Subscribe to open new positions.',
  );
}

import type { ReactNode } from 'react';

import { Notice } from './Notice';
import { useErrorRecovery } from './useErrorRecovery';

/** Shows a failed call inline, with Subscribe, Link broker or Try again as its code requires. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: Error;
  onRetry?: () => unknown;
}): ReactNode {
  return <Notice kind="error" {...useErrorRecovery(error, onRetry)} />;
}

import { useState } from 'react';

import type { OrderTerms } from '@candlewright/core/orders';

export interface OrderReview {
  /** The terms that await the user's confirmation. */
  pending: { terms: OrderTerms; warnings: string[] } | null;
  /** Sends `terms` at once if they raise no warning. */
  reviewTerms: (terms: OrderTerms) => void;
  confirmTerms: () => void;
  dismissReview: () => void;
}

export function useOrderReview(
  listWarnings: (terms: OrderTerms) => string[],
  sendTerms: (terms: OrderTerms) => void,
): OrderReview {
  const [pending, setPending] = useState<OrderReview['pending']>(null);
  return {
    pending,
    reviewTerms(terms) {
      const warnings = listWarnings(terms);
      if (warnings.length > 0) setPending({ terms, warnings });
      else sendTerms(terms);
    },
    confirmTerms() {
      setPending(null);
      if (pending) sendTerms(pending.terms);
    },
    dismissReview: () => setPending(null),
  };
}

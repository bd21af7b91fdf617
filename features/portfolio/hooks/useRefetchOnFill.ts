import { useQueryClient } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import { useOrders } from '@/features/orders';
import { getPortfolioCall } from '@candlewright/core/portfolio';

/** Reads the portfolio again as soon as an order fills, ahead of the next poll. */
export function useRefetchOnFill(): void {
  const queryClient = useQueryClient();
  const orders = useOrders().data;
  const filledQuantity = orders && sumBy(orders, (order) => order.filledQty);
  const previousQuantityRef = useRef(filledQuantity);
  useEffect(() => {
    const previousQuantity = previousQuantityRef.current;
    previousQuantityRef.current = filledQuantity;
    if (previousQuantity !== undefined && previousQuantity !== filledQuantity) {
      void queryClient.invalidateQueries({ queryKey: [getPortfolioCall.name] });
    }
  }, [filledQuantity, queryClient]);
}

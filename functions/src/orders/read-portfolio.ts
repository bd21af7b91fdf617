import type { CallResponse } from '@candlewright/core/calls';
import { buildPortfolio, type getPortfolioCall } from '@candlewright/core/portfolio';

import type { BrokerRequestOptions } from '../broker-links';
import type { ServerContext } from '../platform';

import { runWithOrderSession } from './order-session';
import { listActiveAccountOrders, syncOrders } from './sync-orders';

/** Reads positions and holdings from the user's broker, each with the order that exits it. */
export function readPortfolio(
  context: ServerContext,
  userId: string,
  options?: BrokerRequestOptions,
): Promise<CallResponse<typeof getPortfolioCall>> {
  return runWithOrderSession(
    context,
    userId,
    async (session) => {
      const { broker, access, master } = session;
      // Orders are read first, so a fill between the reads makes an exit too small, never too large.
      const asOf = await syncOrders(context, session);
      const activeOrders = await listActiveAccountOrders(context.db, session);
      const [positions, holdings] = await Promise.all([
        broker.fetchPositions(access, master.instruments),
        broker.fetchHoldings(access, master.instruments),
      ]);
      return { ...buildPortfolio(positions, holdings, activeOrders), broker: broker.id, asOf };
    },
    options,
  );
}

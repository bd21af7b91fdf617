import { pick } from 'es-toolkit';

import type { Simulation } from '../gateway';
import { type Account, computeFunds, type Order, type OrderState } from '../trading';

import type { AccountRecord, OrderRecord } from './commands';

export function createAccountRecord(
  { market, sessions }: Simulation,
  account: Account,
): AccountRecord {
  return {
    orders: account.orders.map(createOrderRecord),
    placements: account.placements,
    positions: account.positions.map(({ listing, product, quantity }) => ({
      instrumentId: listing.id,
      product,
      quantity,
    })),
    availableFunds: computeFunds(account, 'equity', market).available,
    activeSessionCount: sessions.listActiveSessions(account).length,
  };
}

function createOrderRecord(order: Order): OrderRecord {
  const { state } = order;
  return {
    orderId: order.id,
    instrumentId: order.listing.id,
    status: getRecordStatus(state),
    ...pick(order, ['tag', 'side', 'product', 'isAfterMarket', 'isExternal']),
    ...pick(state, [
      'type',
      'statusMessage',
      'quantity',
      'filledQuantity',
      'price',
      'averagePrice',
    ]),
  };
}

function getRecordStatus({ status, exchangeOrderId }: OrderState): OrderRecord['status'] {
  if (status === 'complete' || status === 'rejected' || status === 'cancelled') return status;
  return exchangeOrderId === null ? 'pending' : 'open';
}

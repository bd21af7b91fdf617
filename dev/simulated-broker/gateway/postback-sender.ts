import { setTimeout as sleep } from 'node:timers/promises';

import type { BrokerId } from '@candlewright/core/market';

import type { Account, Order, OrderState } from '../trading';

import type { FaultInjector } from './fault-injector';

/** Returns the postback's body, or undefined if the broker posts nothing for `state`. */
export type FormatPostback = (
  account: Account,
  order: Order,
  state: OrderState,
) => object | undefined;

interface PostbackOptions {
  functionsUrl: string;
  formatters: Record<BrokerId, FormatPostback>;
  faults: FaultInjector;
  /** Aborted when the server closes. */
  signal: AbortSignal;
}

/** Posts each order's updates one after another, and retries none. */
export class PostbackSender {
  private readonly lastDeliveries = new WeakMap<Order, Promise<void>>();

  constructor(private readonly options: PostbackOptions) {}

  sendUpdate(account: Account, order: Order): void {
    const { faults, formatters } = this.options;
    const { broker, clientId } = account;
    const body = formatters[broker](account, order, order.state);
    if (!body || order.isExternal) return;
    const scope = { broker, clientId, instrumentId: order.listing.id };

    if (faults.drawFault('postbackForged', scope)) {
      this.enqueueBody(broker, order, formatters[broker](account, order, forgeState(order.state)));
    }
    if (faults.drawFault('postbackLost', scope)) return;
    const reordering = faults.drawFault('postbackReordered', scope);
    if (reordering) void this.postBody(broker, body, reordering.delayMs);
    else this.enqueueBody(broker, order, body);
    if (faults.drawFault('postbackRepeated', scope)) this.enqueueBody(broker, order, body);
  }

  private enqueueBody(broker: BrokerId, order: Order, body: unknown): void {
    const lastDelivery = this.lastDeliveries.get(order) ?? Promise.resolve();
    this.lastDeliveries.set(
      order,
      lastDelivery.then(() => this.postBody(broker, body, 0)),
    );
  }

  private async postBody(broker: BrokerId, body: unknown, delayMs: number): Promise<void> {
    // A signal per request keeps listeners from piling up on the shared one.
    const signal = AbortSignal.any([this.options.signal]);
    try {
      await sleep(delayMs, undefined, { signal });
      const response = await fetch(`${this.options.functionsUrl}/brokerPostback/${broker}`, {
        method: 'POST',
        // Kite's body is JSON, but its content type does not say so.
        headers: {
          'Content-Type':
            broker === 'kite' ? 'application/x-www-form-urlencoded' : 'application/json',
        },
        body: JSON.stringify(body),
        signal,
      });
      await response.arrayBuffer();
    } catch {
      // A real broker drops a postback that it cannot deliver.
    }
  }
}

function forgeState(state: OrderState): OrderState {
  return state.status === 'complete'
    ? { ...state, status: 'rejected', statusMessage: 'Forged', filledQuantity: 0, averagePrice: 0 }
    : { ...state, status: 'complete', filledQuantity: state.quantity, averagePrice: 1 };
}

import type { CallInput } from '@candlewright/core/calls';
import type { BrokerId } from '@candlewright/core/market';
import {
  canCancelOrder,
  cancelOrderCall,
  type Order,
  orderSchema,
  placeOrderCall,
} from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';
import { HttpsError } from 'firebase-functions/https';

import { linkBroker } from '../../tests/server/broker-links/link-broker';
import type { TestServer } from '../../tests/server/support/test-server';
import { type BrokerControl, createBrokerControl } from '../simulated-broker';
import type { AccountRecord } from '../simulated-broker/control/commands';

import type { CrashInjector } from './crash-injector';
import type { TicketPlan } from './plan-tickets';

const BROKER_FAULTS: Parameters<BrokerControl['addFault']>[0][] = [
  { operation: 'placeOrder', kind: 'replyDropped', probability: 0.08 },
  { operation: 'placeOrder', kind: 'serverErrorAfter', probability: 0.04 },
  { operation: 'placeOrder', kind: 'serverErrorBefore', probability: 0.04 },
  { operation: 'placeOrder', kind: 'rateLimited', probability: 0.04 },
  { operation: 'cancelOrder', kind: 'replyDropped', probability: 0.1 },
  { operation: 'cancelOrder', kind: 'serverErrorBefore', probability: 0.1 },
  { operation: 'readOrders', kind: 'serverErrorBefore', probability: 0.02 },
  { operation: 'readOrders', kind: 'rateLimited', probability: 0.02 },
  { operation: 'readOrders', kind: 'replyDelayed', probability: 0.05, delayMs: 300 },
  { kind: 'postbackLost', probability: 0.3 },
  { kind: 'postbackRepeated', probability: 0.1 },
  { kind: 'postbackReordered', probability: 0.15, delayMs: 300 },
  { kind: 'postbackForged', probability: 0.1 },
];

/** A refusal is an outcome for the judge. Any other error is a defect, and ends the drill. */
function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof HttpsError)) throw error;
}

/** One user with one broker account, who submits tickets one after another. */
export class DrillTrader {
  private readonly control: BrokerControl;
  private readonly account: { broker: BrokerId; clientId: string };

  constructor(
    private readonly server: TestServer,
    private readonly crashInjector: CrashInjector,
    private readonly userId: string,
    broker: BrokerId,
  ) {
    this.control = createBrokerControl(server.broker.url);
    this.account = { broker, clientId: userId };
  }

  async linkAccount(): Promise<void> {
    await linkBroker(this.server, this.userId, this.account.broker);
  }

  async addBrokerFaults(seed: number): Promise<void> {
    for (const fault of BROKER_FAULTS)
      await this.control.addFault({ ...fault, ...this.account, seed });
  }

  async runTicket(plan: TicketPlan): Promise<void> {
    const { control, account } = this;
    const { ticket, outcome, crashPoint, tokenExpiry } = plan;
    if (outcome) await control.queueOrderOutcomes({ ...account, outcomes: [outcome] });
    if (tokenExpiry === 'beforeOrder') await control.expireTokens(account);
    if (crashPoint) this.crashInjector.scheduleCrash(ticket.key, crashPoint);

    const taps = plan.isDoubleTapped ? [ticket, ticket] : [ticket];
    const [firstReply] = await Promise.all(taps.map((tap) => this.submitTicket(tap)));
    if (plan.isEditedAndRetried) await this.submitTicket({ ...ticket, qty: ticket.qty + 1 });
    const order = firstReply ?? (await this.submitTicket(ticket));

    if (tokenExpiry === 'afterOrder') await control.expireTokens(account);
    if (plan.isCancelled && order && canCancelOrder(order)) {
      await this.server
        .callAs(this.userId, cancelOrderCall, { orderId: order.id })
        .catch(ignoreRefusal);
    }
    if (tokenExpiry) {
      await this.linkAccount();
      await this.submitTicket(ticket);
    }
  }

  /** Fills the orders that still rest, without a postback, and lets the order book be read. */
  async endFaults(): Promise<void> {
    await this.control.clearFaults(this.account);
    await this.control.addFault({ ...this.account, kind: 'postbackLost', probability: 1 });
    await this.control.releaseOrders(this.account);
  }

  async readRecords(): Promise<{ book: AccountRecord; appOrders: Order[] }> {
    const { docs } = await this.server.db
      .collection(COLLECTIONS.orders)
      .where('userId', '==', this.userId)
      .get();
    return {
      book: await this.control.readAccount(this.account),
      appOrders: docs.map((snapshot) => orderSchema.parse(snapshot.data())),
    };
  }

  private async submitTicket(ticket: CallInput<typeof placeOrderCall>): Promise<Order | undefined> {
    const result = await Promise.race([
      this.server.callAs(this.userId, placeOrderCall, ticket).catch(ignoreRefusal),
      this.crashInjector.waitForCrash(ticket.key),
    ]);
    return result?.order;
  }
}

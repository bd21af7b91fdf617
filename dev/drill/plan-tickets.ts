import { hash } from 'node:crypto';

import type { CallInput } from '@candlewright/core/calls';
import { type placeOrderCall, TICKET_KEY_BYTE_COUNT } from '@candlewright/core/orders';
import { range } from 'es-toolkit';

import { SeededRandom } from '../simulated-broker/seeded-random';
import type { OrderOutcome } from '../simulated-broker/trading';

import type { CrashPoint } from './crash-injector';

const INSTRUMENT_IDS = ['NSE:ITC', 'NSE:SBIN', 'NSE:INFY', 'NSE:RELIANCE'];
const QUANTITIES = [2, 3, 5, 8];

export interface TicketPlan {
  ticket: CallInput<typeof placeOrderCall>;
  /** Null lets the order fill normally. */
  outcome: OrderOutcome | null;
  crashPoint: CrashPoint | null;
  isDoubleTapped: boolean;
  /** Submitted once more with another quantity, as after a reply that never reached the device. */
  isEditedAndRetried: boolean;
  tokenExpiry: 'beforeOrder' | 'afterOrder' | null;
  isCancelled: boolean;
}

function planTicket(seedKey: string): TicketPlan {
  const random = new SeededRandom(seedKey);
  const drawChance = (probability: number): boolean => random.drawUniform() < probability;
  const drawItem = <const Item>(items: readonly Item[]): Item =>
    items[Math.floor(random.drawUniform() * items.length)];

  const outcome = drawChance(0.3)
    ? drawItem<OrderOutcome>([
        { kind: 'reject', reason: 'RMS: margin exceeds the limit' },
        { kind: 'partialFill', quantity: 1 },
        { kind: 'holdOpen' },
        { kind: 'fillOnCancel' },
      ])
    : null;
  return {
    ticket: {
      key: hash('sha256', seedKey).slice(0, 2 * TICKET_KEY_BYTE_COUNT),
      paper: false,
      instrumentId: drawItem(INSTRUMENT_IDS),
      side: drawItem(['buy', 'sell']),
      qty: drawItem(QUANTITIES),
      price: null,
      product: 'intraday',
    },
    outcome,
    crashPoint: drawChance(0.1) ? drawItem(['beforeBrokerCall', 'afterBrokerCall']) : null,
    isDoubleTapped: drawChance(0.2),
    isEditedAndRetried: drawChance(0.1),
    tokenExpiry: drawChance(0.05) ? drawItem(['beforeOrder', 'afterOrder']) : null,
    isCancelled: outcome !== null && drawChance(0.7),
  };
}

/** The same `seed` gives the same tickets and faults. */
export function planTickets(ticketCount: number, seed: number): TicketPlan[] {
  return range(ticketCount).map((index) => planTicket(`ticket:${seed}:${index}`));
}

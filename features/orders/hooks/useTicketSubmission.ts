import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { useCall } from '@/shared/hooks/useCall';
import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useUserId } from '@/shared/hooks/useUserId';
import type { CallError } from '@candlewright/core/calls';
import {
  buildOrderId,
  type Order,
  orderSchema,
  type PlacementResult,
  placeOrderCall,
  type Ticket,
} from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';

import { rotateTicketKey } from '../services/ticket-key.store';

export type SubmissionState =
  | { kind: 'editing'; error: CallError | null }
  | { kind: 'sending' }
  /** Nothing was placed, and the same ticket can succeed after a relink, a wait or an authorisation. */
  | { kind: 'failed'; order: Order }
  /** The key has an order that the user has not seen yet. */
  | { kind: 'alreadyOrdered'; order: Order };

interface TicketSubmission {
  state: SubmissionState;
  submitTicket: (ticket: Omit<Ticket, 'key'>) => void;
  openOrder: (order: Order) => void;
  startAnotherOrder: () => void;
}

function isRetryableFailure(order: Order): boolean {
  return order.placement === 'notPlaced' || order.needsAuthorisation;
}

export function useTicketSubmission(deviceKey: string): TicketSubmission {
  const router = useRouter();
  const placement = useCall(placeOrderCall);
  // Two taps can arrive before the button renders as busy.
  const isSendingRef = useRef(false);
  // A ticket keeps the key that it has sent, even if another screen rotates the device's key.
  const [sentKey, setSentKey] = useState<string | null>(null);
  const key = sentKey ?? deviceKey;
  const storedOrder = useLiveDocument(
    COLLECTIONS.orders,
    buildOrderId(useUserId(), key),
    orderSchema,
  ).data;

  function releaseKey(): void {
    rotateTicketKey(key);
    setSentKey(null);
  }

  function openOrder(order: Order): void {
    setSentKey(key);
    rotateTicketKey(key);
    router.dismissTo({ pathname: '/orders', params: { orderId: order.id } });
  }

  function handleResult({ order, isRepeat }: PlacementResult): void {
    if (isRetryableFailure(order)) releaseKey();
    else if (!isRepeat) openOrder(order);
  }

  function submitTicket(ticket: Omit<Ticket, 'key'>): void {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    setSentKey(key);
    placement.mutate(
      { ...ticket, key },
      { onSuccess: handleResult, onSettled: () => (isSendingRef.current = false) },
    );
  }

  function startAnotherOrder(): void {
    releaseKey();
    placement.reset();
  }

  function getState(): SubmissionState {
    const { data: result, isPending, error } = placement;
    if (result && isRetryableFailure(result.order)) return { kind: 'failed', order: result.order };
    const isOpeningOrderBook = result !== undefined && !result.isRepeat;
    if (isPending || isOpeningOrderBook) return { kind: 'sending' };
    const order = storedOrder ?? result?.order;
    return order ? { kind: 'alreadyOrdered', order } : { kind: 'editing', error };
  }

  return { state: getState(), submitTicket, openOrder, startAnotherOrder };
}

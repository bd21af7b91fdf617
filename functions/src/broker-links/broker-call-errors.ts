import { CallError, type CallErrorCode } from '@candlewright/core/calls';
import { BROKER_NAMES, type BrokerId } from '@candlewright/core/market';

import { BrokerError, type BrokerErrorKind } from '../brokers';

const CODE_BY_ERROR_KIND: Record<BrokerErrorKind, CallErrorCode> = {
  sessionExpired: 'linkBroker',
  refused: 'brokerRefused',
  authorisationNeeded: 'brokerRefused',
  rateLimited: 'rateLimited',
  unavailable: 'unavailable',
  outcomeUnknown: 'unavailable',
};

export function toCallError(error: BrokerError): CallError {
  return new CallError(CODE_BY_ERROR_KIND[error.kind], error.message);
}

/** For `promise.catch`: converts a `BrokerError`, and rethrows any other error as it is. */
export function rethrowAsCallError(error: unknown): never {
  throw error instanceof BrokerError ? toCallError(error) : error;
}

export function createRelinkError(brokerId: BrokerId): CallError {
  return new CallError(
    'linkBroker',
    `Your ${BROKER_NAMES[brokerId]} session has expired. Link it again to continue.`,
  );
}

/** Only `outcomeUnknown` leaves open whether an order was placed, modified or cancelled. */
export type BrokerErrorKind =
  /** The user must link again. */
  | 'sessionExpired'
  /** Repeating the request or relinking will not help. The broker's reason is verbatim. */
  | 'refused'
  /** The depository must authorise the sale: see `Broker.startHoldingsAuthorisation`. */
  | 'authorisationNeeded'
  | 'rateLimited'
  | 'unavailable'
  /** Never send the mutation again; settle it from the order book. */
  | 'outcomeUnknown';

/** `message` can be shown to the user. It has no `cause`, which could hold a token. */
export class BrokerError extends Error {
  override readonly name = 'BrokerError';
  readonly kind: BrokerErrorKind;
  /** Technical description for logs, such as the HTTP status. */
  readonly detail: string | undefined;

  constructor(kind: BrokerErrorKind, message: string, detail?: string) {
    super(message);
    this.kind = kind;
    this.detail = detail;
  }
}

export function isBrokerError(error: unknown, kind: BrokerErrorKind): boolean {
  return error instanceof BrokerError && error.kind === kind;
}

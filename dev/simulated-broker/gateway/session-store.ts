import { randomBytes } from 'node:crypto';

import { type BrokerId, brokerIdSchema, type Clock, MINUTE_MS } from '@candlewright/core/market';

import { OPERATOR_TOKENS } from '../broker-settings';
import { type AccountId, getAccountKey } from '../trading';

import { getNextOccurrence } from './wire-time';

const LOGIN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
const TOKEN_EXPIRY_TIMES = { kite: '06:00', upstox: '03:30' };
const OPERATOR_CLIENT_ID = 'OPERATOR';

export interface Session {
  account: AccountId;
  expiresAt: number;
  isReadOnly: boolean;
}

export function createSecret(): string {
  return randomBytes(16).toString('hex');
}

export class SessionStore {
  private readonly loginCodes = new Map<string, { account: AccountId; expiresAt: number }>();
  private readonly sessionsByToken = new Map<string, Session>(
    brokerIdSchema.options.map((broker) => [
      OPERATOR_TOKENS[broker],
      { account: { broker, clientId: OPERATOR_CLIENT_ID }, expiresAt: Infinity, isReadOnly: true },
    ]),
  );

  constructor(private readonly clock: Clock) {}

  issueLoginCode(account: AccountId): string {
    const code = createSecret();
    this.loginCodes.set(code, { account, expiresAt: this.clock.now() + LOGIN_CODE_LIFETIME_MS });
    return code;
  }

  /** Spends `code`. Returns undefined if it is unknown, spent, expired or another broker's. */
  redeemLoginCode(broker: BrokerId, code: string): AccountId | undefined {
    const login = this.loginCodes.get(code);
    this.loginCodes.delete(code);
    const isValid = login?.account.broker === broker && this.clock.now() < login.expiresAt;
    return isValid ? login.account : undefined;
  }

  issueToken(account: AccountId): { accessToken: string; expiresAt: number } {
    const accessToken = createSecret();
    const expiresAt = getNextOccurrence(TOKEN_EXPIRY_TIMES[account.broker], this.clock.now());
    this.sessionsByToken.set(accessToken, { account, expiresAt, isReadOnly: false });
    return { accessToken, expiresAt };
  }

  /** Also returns an expired session, so that its requests count towards its account. */
  findSession(broker: BrokerId, accessToken: string): Session | undefined {
    const session = this.sessionsByToken.get(accessToken);
    return session?.account.broker === broker ? session : undefined;
  }

  isExpired(session: Session): boolean {
    return this.clock.now() >= session.expiresAt;
  }

  expireSession(session: Session): void {
    session.expiresAt = -Infinity;
  }

  listActiveSessions(account: AccountId): Session[] {
    return [...this.sessionsByToken.values()].filter(
      (session) =>
        getAccountKey(session.account) === getAccountKey(account) && !this.isExpired(session),
    );
  }
}

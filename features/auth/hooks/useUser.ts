import { type Context, createContext, useContext } from 'react';

import type { User } from '@candlewright/core/accounts';

export const UserContext: Context<User | null> = createContext<User | null>(null);

/** Returns the signed-in user's live account document. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error('useUser is available only inside AccountGate');
  return user;
}

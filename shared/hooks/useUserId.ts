import { type Context, createContext, useContext } from 'react';

export const UserIdContext: Context<string | null> = createContext<string | null>(null);

export function useUserId(): string {
  const userId = useContext(UserIdContext);
  if (!userId) throw new Error('useUserId is available only inside the signed-in layout');
  return userId;
}

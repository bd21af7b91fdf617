import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { useServices } from '@/shared/hooks/useServices';
import { clearUserStorage } from '@/shared/stores/user-storage';

/** Returns undefined while the stored session is being restored, and null when signed out. */
export function useSessionUserId(): string | null | undefined {
  const { auth } = useServices().firebase;
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => onAuthStateChanged(auth, (user) => setUserId(user?.uid ?? null)), [auth]);
  // Runs after the signed-in screens have unmounted, so that none of them writes again.
  useEffect(() => {
    if (userId === null) void clearUserStorage();
  }, [userId]);
  return userId;
}

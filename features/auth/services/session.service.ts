import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  GoogleAuthProvider,
  sendPasswordResetEmail,
  signInWithCredential,
} from 'firebase/auth';

import type { GoogleSignIn } from '@/shared/services/app-services';

export async function startGoogleSession(auth: Auth, googleSignIn: GoogleSignIn): Promise<void> {
  const idToken = await googleSignIn.requestIdToken();
  if (idToken) await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
}

/** Succeeds for an unknown `email` too, so that the form does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  }
}

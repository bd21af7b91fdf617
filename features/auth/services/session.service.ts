import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  EmailAuthProvider,
  GoogleAuthProvider,
  reauthenticateWithCredential,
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

export function hasPasswordLogin({ currentUser }: Auth): boolean {
  return Boolean(
    currentUser?.providerData.some(
      ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
    ),
  );
}

/** Confirms the user by `password`, or through Google if they have none. False if they cancel. */
export async function reauthenticateUser(
  auth: Auth,
  password: string,
  googleSignIn: GoogleSignIn | undefined,
): Promise<boolean> {
  const { currentUser } = auth;
  if (!currentUser?.email) return false;
  if (hasPasswordLogin(auth)) {
    await reauthenticateWithCredential(
      currentUser,
      EmailAuthProvider.credential(currentUser.email, password),
    );
    return true;
  }
  const idToken = await googleSignIn?.requestIdToken();
  if (!idToken) return false;
  await reauthenticateWithCredential(currentUser, GoogleAuthProvider.credential(idToken));
  return true;
}

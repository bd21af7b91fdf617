import { FirebaseError } from 'firebase/app';

import { i18n } from '@/shared/i18n';
import type authStrings from '@/shared/i18n/locales/en/auth.json';

const MESSAGE_KEY_BY_CODE: Partial<Record<string, keyof typeof authStrings.errors>> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/missing-password': 'passwordRequired',
  'auth/user-mismatch': 'otherAccount',
  'auth/user-disabled': 'disabled',
  'auth/network-request-failed': 'network',
};

export function describeAuthError(error: Error): string {
  const code = error instanceof FirebaseError ? error.code : '';
  return i18n.t(`errors.${MESSAGE_KEY_BY_CODE[code] ?? 'unexpected'}`, { ns: 'auth' });
}

import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { GoogleSignIn } from './app-services';
import { GOOGLE_REDIRECT_PATH } from './deep-links';

const SCOPES = ['openid', 'email'];

async function promptForConsent(request: AuthRequest): Promise<Record<string, string> | null> {
  const result = await request.promptAsync(discovery);
  if (result.type === 'error')
    throw new Error('Google authorization failed', { cause: result.error });
  return result.type === 'success' ? result.params : null;
}

/** Google gives installed apps an authorization code, exchanged with PKCE. */
async function requestWithCodeFlow(clientId: string): Promise<string | null> {
  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  const redirectUri = makeRedirectUri({ native: `${applicationId}:${GOOGLE_REDIRECT_PATH}` });
  const request = new AuthRequest({ clientId, redirectUri, scopes: SCOPES });
  const params = await promptForConsent(request);
  if (!params) return null;
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: params.code,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  if (!idToken) throw new Error('Google token response has no id_token');
  return idToken;
}

/** A web client cannot exchange a code without its secret, so it asks for the ID token directly. */
async function requestWithImplicitFlow(clientId: string): Promise<string | null> {
  const params = await promptForConsent(
    new AuthRequest({
      clientId,
      redirectUri: makeRedirectUri(),
      scopes: SCOPES,
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    }),
  );
  return params?.id_token ?? null;
}

export function createGoogleSignIn(clientId: string): GoogleSignIn {
  const requestIdToken = Platform.OS === 'web' ? requestWithImplicitFlow : requestWithCodeFlow;
  return { requestIdToken: () => requestIdToken(clientId) };
}

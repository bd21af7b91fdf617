import { createURL, parse as parseUrl } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { Functions } from 'firebase/functions';
import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { callFunction } from '@/shared/services/call.service';
import { startBrokerLinkCall } from '@candlewright/core/broker-links';
import { CallError } from '@candlewright/core/calls';
import type { BrokerId } from '@candlewright/core/market';

const consentReplySchema = z.object({ state: z.string().catch(''), code: z.string().catch('') });

/** `state` is empty if there is no reply, and `code` is empty if the user declined. */
type ConsentReply = z.infer<typeof consentReplySchema>;

export function parseConsentReply(queryParams: object | null): ConsentReply {
  return consentReplySchema.parse({ ...queryParams });
}

/** Opens the broker's consent page. Resolves to null if the browser closes without a redirect. */
export async function requestConsent(
  functions: Functions,
  broker: BrokerId,
): Promise<ConsentReply | null> {
  const returnUrl = createURL('broker-callback', { scheme: 'candlewright' });
  const { consentUrl } = await callFunction(functions, startBrokerLinkCall, { broker, returnUrl });
  const result = await openAuthSessionAsync(consentUrl, returnUrl).catch(() => {
    throw new CallError('unavailable', i18n.t('broker:link.browserFailed'));
  });
  return result.type === 'success' ? parseConsentReply(parseUrl(result.url).queryParams) : null;
}

import { openBrowserAsync } from 'expo-web-browser';
import type { Functions } from 'firebase/functions';

import { callFunction } from '@/shared/services/call.service';
import type { InstrumentId } from '@candlewright/core/market';
import { startHoldingsAuthorisationCall } from '@candlewright/core/portfolio';

/** Opens the depository's page. It does not redirect back, so its result is not known. */
export async function openSaleAuthorisation(
  functions: Functions,
  instrumentId: InstrumentId,
): Promise<'opened' | 'needsBrokerApp'> {
  const { url } = await callFunction(functions, startHoldingsAuthorisationCall, { instrumentId });
  if (url === null) return 'needsBrokerApp';
  await openBrowserAsync(url);
  return 'opened';
}

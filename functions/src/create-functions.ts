import { createAccountFunctions } from './accounts';
import { createBrokerLinkFunctions } from './broker-links';
import { createMarketDataFunctions } from './market-data';
import type { ServerContext } from './platform';

/** Returns every Cloud Function by its deployed name. Both entry points export this. */
export function createFunctions(context: ServerContext): Record<string, unknown> {
  return {
    ...createAccountFunctions(context),
    ...createBrokerLinkFunctions(context),
    ...createMarketDataFunctions(context),
  };
}

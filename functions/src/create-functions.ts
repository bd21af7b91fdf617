import { createAccountFunctions } from './accounts';
import { BACKTEST_JOB, createBacktestFunctions } from './backtests';
import { createBrokerLinkFunctions } from './broker-links';
import { createDeploymentFunctions } from './deployments';
import { createJobFunctions } from './jobs';
import { createLuckFunctions, LUCK_JOB } from './luck';
import { createMarketDataFunctions } from './market-data';
import { createOrderFunctions } from './orders';
import type { ServerContext } from './platform';
import { createPortfolioFunctions } from './portfolio';
import { createScanFunctions, SCAN_JOB } from './scans';
import { createTechnicalsFunctions } from './technicals';

/** Returns every Cloud Function by its deployed name. Both entry points export this. */
export function createFunctions(context: ServerContext): Record<string, unknown> {
  return {
    ...createAccountFunctions(context),
    ...createBrokerLinkFunctions(context),
    ...createMarketDataFunctions(context),
    ...createTechnicalsFunctions(context),
    ...createOrderFunctions(context),
    ...createPortfolioFunctions(context),
    ...createBacktestFunctions(context),
    ...createLuckFunctions(context),
    ...createDeploymentFunctions(context),
    ...createScanFunctions(context),
    ...createJobFunctions(context, [BACKTEST_JOB, LUCK_JOB, SCAN_JOB]),
  };
}

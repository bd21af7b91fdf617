import { type ConditionGroup, parseConditionGroup } from '@candlewright/core/conditions';
import type { StrategyDraft } from '@candlewright/core/strategies';

import { getStackContext } from '../stack/stack-context';
import type { StackSettings } from '../stack/stack-settings';

import { linkSimulatedBroker } from './link-simulated-broker';
import { runStackBacktest } from './run-stack-backtest';
import { createStackUser, grantSubscription } from './stack-user';
import { storeStrategy } from './store-strategy';
import { TEST_LOGINS } from './test-logins';

function parseConditions(text: string): ConditionGroup {
  const result = parseConditionGroup(text);
  if (!result.success) throw new Error(`Cannot parse "${text}": ${result.error.message}`);
  return result.data;
}

const SUBSCRIBER_STRATEGIES: Partial<StrategyDraft>[] = [
  {
    name: 'Oversold large caps',
    entry: parseConditions('RSI(14) < 35'),
    instruments: ['NSE:INFY', 'NSE:TCS', 'NSE:SBIN', 'NSE:LT', 'NSE:MARUTI', 'NSE:AXISBANK'],
  },
  {
    name: 'Trend with a trailing stop',
    entry: parseConditions('EMA(9) crosses above EMA(21) and close > SMA(100)'),
    stopLossPct: 5,
    trailingSlPct: 4,
    targetPct: 15,
    instruments: ['NSE:INFY', 'NSE:SBIN'],
  },
  {
    name: 'Intraday MACD',
    mode: 'advanced',
    timeframe: '5m',
    entry: parseConditions('MACD crosses above MACD signal and close > VWAP'),
    exit: parseConditions('MACD crosses below MACD signal'),
    stopLossPct: 0.5,
    targetPct: 1,
    instruments: ['NSE:INFY', 'NSE:SBIN', 'NSE:TCS'],
  },
  {
    name: 'Minute momentum (alerts often)',
    mode: 'advanced',
    timeframe: '1m',
    entry: parseConditions('close > high[1]'),
    stopLossPct: 0.2,
    targetPct: 0.3,
    instruments: ['NSE:INFY', 'NSE:SBIN', 'NSE:TCS'],
  },
];

export async function seedTestLogins({
  isRealBroker,
  candlesDirectory,
}: StackSettings): Promise<void> {
  const context = getStackContext();
  await createStackUser(TEST_LOGINS.trial);
  const subscriber = await createStackUser(TEST_LOGINS.subscriber);
  await grantSubscription(context, subscriber.userId);
  if (!isRealBroker) await linkSimulatedBroker(context, subscriber.userId, 'kite');

  // Only the generated market is known to have candles for every range.
  const canWarmCache = !isRealBroker && !candlesDirectory;
  for (const draft of SUBSCRIBER_STRATEGIES) {
    const strategy = await storeStrategy(context, subscriber.userId, draft);
    if (canWarmCache) await runStackBacktest(subscriber, strategy.id);
  }
}

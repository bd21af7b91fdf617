import type { StrategyRules } from '../strategies';

import { getCloseTime, type TimedCandles } from './timed-candles';
import { type Exit, getDirection, type OpenTrade } from './trade';

export type LevelRules = Pick<
  StrategyRules,
  'side' | 'stopLossPct' | 'targetPct' | 'trailingSlPct'
>;

/** A price within this relative distance of a level touches it. */
const TOUCH_TOLERANCE = 1e-10;

/** Returns `price` moved by `gainPct` in the trade's favour. */
function movePrice({ side }: LevelRules, price: number, gainPct: number): number {
  return price * (1 + (getDirection(side) * gainPct) / 100);
}

export function calculateTargetPrice(rules: LevelRules, entryPrice: number): number {
  return movePrice(rules, entryPrice, rules.targetPct);
}

function calculateFixedStopPrice(rules: LevelRules, entryPrice: number): number {
  return movePrice(rules, entryPrice, -rules.stopLossPct);
}

/** Returns the tighter of the fixed stop and the stop that trails `bestPrice`. */
export function calculateStopPrice(
  rules: LevelRules,
  entryPrice: number,
  bestPrice: number = entryPrice,
): number {
  const fixedStop = calculateFixedStopPrice(rules, entryPrice);
  if (rules.trailingSlPct === undefined) return fixedStop;
  const trailingStop = movePrice(rules, bestPrice, -rules.trailingSlPct);
  return rules.side === 'buy'
    ? Math.max(fixedStop, trailingStop)
    : Math.min(fixedStop, trailingStop);
}

/**
 * Follows `trade` through steps [`startIndex`, `endIndex`), updating it in place, until its stop
 * or target ends it. Returns null if neither does.
 */
export function followSteps(
  trade: OpenTrade,
  rules: LevelRules,
  steps: TimedCandles,
  startIndex: number,
  endIndex: number,
): Exit | null {
  // Prices are multiplied by `direction`, so that one loop serves buys and sells.
  const direction = getDirection(rules.side);
  const opens = steps.open;
  const favourablePrices = direction > 0 ? steps.high : steps.low;
  const adversePrices = direction > 0 ? steps.low : steps.high;
  const targetTrigger = (direction - TOUCH_TOLERANCE) * trade.targetPrice;
  let stopTrigger = (direction + TOUCH_TOLERANCE) * trade.stopPrice;
  let best = direction * trade.bestPrice;
  let worst = direction * trade.worstPrice;

  let index = startIndex;
  for (; index < endIndex; index++) {
    const open = direction * opens[index];
    const favourable = direction * favourablePrices[index];
    const adverse = direction * adversePrices[index];
    if (open <= stopTrigger || open >= targetTrigger) break;
    if (adverse <= stopTrigger || favourable >= targetTrigger) break;
    if (adverse < worst) worst = adverse;
    if (favourable > best) {
      // The stop moves after this step's checks, because the order of prices within it is unknown.
      best = favourable;
      trade.stopPrice = calculateStopPrice(rules, trade.entryPrice, favourablePrices[index]);
      stopTrigger = (direction + TOUCH_TOLERANCE) * trade.stopPrice;
    }
  }
  trade.bestPrice = direction * best;
  trade.worstPrice = direction * worst;
  if (index >= endIndex) return null;

  const opensAtStop = direction * opens[index] <= stopTrigger;
  const opensAtTarget = direction * opens[index] >= targetTrigger;
  const isGap = opensAtStop || opensAtTarget;
  const isStopped = isGap ? opensAtStop : direction * adversePrices[index] <= stopTrigger;
  const level = isStopped ? trade.stopPrice : trade.targetPrice;
  trade.lastPrice = isGap ? opens[index] : level;
  trade.lastPriceTime = steps.time[index];
  return {
    time: getCloseTime(steps, index),
    reason: isStopped ? getStopReason(trade, rules) : 'target',
    touchedStopAndTarget:
      isStopped && !isGap && direction * favourablePrices[index] >= targetTrigger,
  };
}

function getStopReason(trade: OpenTrade, rules: LevelRules): 'stop' | 'trailing' {
  return trade.stopPrice === calculateFixedStopPrice(rules, trade.entryPrice) ? 'stop' : 'trailing';
}

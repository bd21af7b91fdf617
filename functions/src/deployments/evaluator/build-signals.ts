import type { ConditionGroup } from '@candlewright/core/conditions';
import {
  buildSignalId,
  type Deployment,
  isLateSignal,
  type Signal,
} from '@candlewright/core/deployments';
import type { ConditionSnapshot, Evaluator } from '@candlewright/core/evaluation';
import { findLowerBound, getOppositeSide, type InstrumentId } from '@candlewright/core/market';
import { createCostCalculator, DEFAULT_SLIPPAGE_PCT } from '@candlewright/core/metrics';
import type { SimulationEvent, SimulationMarket } from '@candlewright/core/simulation';
import { getProduct } from '@candlewright/core/strategies';

interface SignalContext {
  deployment: Deployment;
  market: SimulationMarket;
  evaluator: Evaluator;
  now: number;
}

/** Returns the values of `group` on the bar that contains `time`. */
function captureSnapshots(
  evaluator: Evaluator,
  instrumentId: InstrumentId,
  group: ConditionGroup,
  time: number,
): ConditionSnapshot[] {
  const evaluation = evaluator.evaluateInstrument(instrumentId);
  return evaluation.captureSnapshots(group, findLowerBound(evaluation.bars.time, time + 1) - 1);
}

/** `events` must be in time order. */
export function buildSignals(
  { deployment, market, evaluator, now }: SignalContext,
  events: readonly SimulationEvent[],
): Signal[] {
  const { id: deploymentId, userId, strategyName, mode, rules, brokerId } = deployment;
  const calculateCosts = createCostCalculator(rules, {
    brokerId,
    slippagePct: DEFAULT_SLIPPAGE_PCT,
  });

  return events.map((event): Signal => {
    const { instrumentId } = event;
    const contract = market.getContract(instrumentId);
    if (!contract?.lotSize)
      throw new Error(`No tradable contract for instrumentId ${instrumentId}`);
    const commonFields = {
      userId,
      deploymentId,
      strategyName,
      mode,
      tickSize: contract.tickSize,
      lotSize: contract.lotSize,
      product: getProduct(rules, contract.exchange),
      at: event.time,
      createdAt: now,
      isLate: isLateSignal(event.time, now),
      acted: false,
      hasTradeEnded: false,
    };

    if (event.type === 'exit') {
      const { trade } = event;
      const exitGroup = trade.exitReason === 'exit' ? rules.exit : undefined;
      return {
        ...commonFields,
        kind: 'exit',
        id: buildSignalId(deploymentId, instrumentId, trade.entryBarTime, 'exit'),
        entrySignalId: buildSignalId(deploymentId, instrumentId, trade.entryBarTime, 'entry'),
        instrumentId: trade.contractId,
        side: getOppositeSide(rules.side),
        price: trade.exitPrice,
        quantity: trade.quantity,
        snapshots: exitGroup
          ? captureSnapshots(evaluator, instrumentId, exitGroup, trade.exitTime)
          : [],
        trade,
        netPnl: calculateCosts(trade).netPnl,
      };
    }

    const barTime = event.type === 'entry' ? event.trade.entryBarTime : event.barTime;
    const entryFields = {
      ...commonFields,
      id: buildSignalId(deploymentId, instrumentId, barTime, 'entry'),
      instrumentId: contract.id,
      side: rules.side,
      snapshots: captureSnapshots(evaluator, instrumentId, rules.entry, barTime),
    };
    if (event.type === 'insufficientSize') {
      return { ...entryFields, kind: 'insufficientSize', price: event.price, quantity: 0 };
    }
    const { entryPrice: price, quantity, stopPrice, targetPrice } = event.trade;
    return {
      ...entryFields,
      kind: 'entry',
      price,
      quantity,
      stopPrice,
      targetPrice,
      exit: null,
      isSettled: false,
    };
  });
}

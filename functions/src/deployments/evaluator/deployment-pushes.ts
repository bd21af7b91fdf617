import { type CheckIssue, type Deployment, listOpenTrades } from '@candlewright/core/deployments';
import { formatDateTime, formatTime } from '@candlewright/core/format';
import type { PushPayload } from '@candlewright/core/notifications';

function getDeploymentPath({ id }: Deployment): string {
  return `/deployments/${id}`;
}

function hasOpenTrades({ simulation }: Deployment): boolean {
  return listOpenTrades(simulation).length > 0;
}

export function describeEndWarning(deployment: Deployment, endTime: number): PushPayload {
  const advice =
    endTime < deployment.validUntil
      ? 'Subscribe to keep it running.'
      : 'Extend it to keep it running.';
  const warning = hasOpenTrades(deployment)
    ? ' After that, the stops of its open trades are no longer watched.'
    : '';
  return {
    title: `${deployment.strategyName} ends soon`,
    body: `It ends on ${formatDateTime(endTime)}.${warning} ${advice}`,
    path: getDeploymentPath(deployment),
  };
}

export function describeExpiry(deployment: Deployment, endTime: number): PushPayload {
  const cause = endTime < deployment.validUntil ? 'Your plan has ended' : 'Its validity has ended';
  const warning = hasOpenTrades(deployment)
    ? ' The stops of its open trades are no longer watched.'
    : '';
  return {
    title: `${deployment.strategyName} has expired`,
    body: `${cause}, so it sends no more alerts.${warning}`,
    path: getDeploymentPath(deployment),
  };
}

export function describeIssue(
  deployment: Deployment,
  { instrumentIds, message }: CheckIssue,
): PushPayload {
  const isPartial = instrumentIds.length < deployment.rules.instruments.length;
  const affectsOpenTrade = listOpenTrades(deployment.simulation).some(({ instrumentId }) =>
    instrumentIds.includes(instrumentId),
  );
  return {
    title: `${deployment.strategyName}: ${isPartial ? 'some checks' : 'checks'} have stopped`,
    body: affectsOpenTrade ? `${message} Stops are not watched until prices return.` : message,
    path: getDeploymentPath(deployment),
  };
}

export function describeRelinkReminder(openTime: number): PushPayload {
  return {
    title: 'Relink your broker',
    body: `The market opens at ${formatTime(openTime)}. You need a broker session to act on live alerts.`,
    path: '/link-broker',
  };
}

export function describeLateSignals(deployment: Deployment, signalCount: number): PushPayload {
  return {
    title: `${deployment.strategyName}: ${signalCount} late alerts`,
    body: 'Missed minutes have been caught up. Check whether you still hold anything that it has exited.',
    path: getDeploymentPath(deployment),
  };
}

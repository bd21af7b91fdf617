import { z } from 'zod';

export const deploymentStateSchema = z.enum(['waiting', 'active', 'paused', 'stopped', 'expired']);
export type DeploymentState = z.infer<typeof deploymentStateSchema>;

export type DeploymentAction = 'pause' | 'resume' | 'extend' | 'stop';
type DeploymentEvent = DeploymentAction | 'marketOpen' | 'marketClose' | 'expire';

const TRANSITIONS: Record<DeploymentState, Partial<Record<DeploymentEvent, DeploymentState>>> = {
  waiting: {
    marketOpen: 'active',
    pause: 'paused',
    extend: 'waiting',
    stop: 'stopped',
    expire: 'expired',
  },
  active: {
    marketClose: 'waiting',
    pause: 'paused',
    extend: 'active',
    stop: 'stopped',
    expire: 'expired',
  },
  paused: { resume: 'active', extend: 'paused', stop: 'stopped', expire: 'expired' },
  stopped: {},
  expired: {},
};

/** The states that give signals and count against the plan's limit. */
export const RUNNING_STATES: readonly DeploymentState[] = ['waiting', 'active'];

export function isRunning(state: DeploymentState): boolean {
  return RUNNING_STATES.includes(state);
}

export function hasEnded(state: DeploymentState): boolean {
  return state === 'stopped' || state === 'expired';
}

/** Returns null if `event` does not apply in `state`. */
export function getNextState(
  state: DeploymentState,
  event: DeploymentEvent,
): DeploymentState | null {
  return TRANSITIONS[state][event] ?? null;
}

export function applyMarketHours(state: DeploymentState, isMarketOpen: boolean): DeploymentState {
  return getNextState(state, isMarketOpen ? 'marketOpen' : 'marketClose') ?? state;
}

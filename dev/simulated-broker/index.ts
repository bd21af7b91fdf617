export { createSimulatedBrokerSettings } from './broker-settings';
export type { BrokerControl } from './control/commands';
export { createBrokerControl } from './control/create-broker-control';
export { SIMULATED_STOCKS } from './market';
export * from './start-simulated-broker';

export { useStrategyDeployments } from './hooks/useDeployments';

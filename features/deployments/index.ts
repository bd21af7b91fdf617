export { DeploymentStatePill } from './components/DeploymentPills';
export { SignalListener } from './components/SignalListener';
export { useStrategyDeployments } from './hooks/useDeployments';
export { DeploymentScreen } from './screens/DeploymentScreen';
export { DeploymentsScreen } from './screens/DeploymentsScreen';
export { DeployScreen } from './screens/DeployScreen';
export { SignalAlertScreen } from './screens/SignalAlertScreen';

export { StrategiesScreen } from './screens/StrategiesScreen';
export { StrategyDetailScreen } from './screens/StrategyDetailScreen';

export { AccountListeners } from './components/AccountListeners';
export { NotificationPrompt } from './components/NotificationPrompt';
export { usePlan } from './hooks/usePlan';
export { AccountScreen } from './screens/AccountScreen';
export { SubscribeScreen } from './screens/SubscribeScreen';

export { BrokerLinkPanel } from './components/BrokerLinkPanel';
export { RelinkBanner } from './components/RelinkBanner';
export { useBrokerLink } from './hooks/useBrokerLink';
export { BrokerCallbackScreen } from './screens/BrokerCallbackScreen';
export { LinkBrokerScreen } from './screens/LinkBrokerScreen';
export { StartScreen } from './screens/StartScreen';

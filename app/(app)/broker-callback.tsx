export { BrokerCallbackScreen as default } from '@/features/broker';

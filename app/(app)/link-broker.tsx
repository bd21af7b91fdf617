export { LinkBrokerScreen as default } from '@/features/broker';

export { SignalAlertScreen as default } from '@/features/deployments';

export { DeploymentsScreen as default } from '@/features/deployments';

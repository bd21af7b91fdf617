export { DeploymentScreen as default } from '@/features/deployments';

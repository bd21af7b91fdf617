export { DeployScreen as default } from '@/features/deployments';

export { redirectSystemPath } from '@/shared/services/deep-links';

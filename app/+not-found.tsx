export { UnknownRouteScreen as default } from '@/shared/components/layout/UnknownRouteScreen';

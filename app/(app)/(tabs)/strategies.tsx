export { StrategiesScreen as default } from '@/features/strategies';

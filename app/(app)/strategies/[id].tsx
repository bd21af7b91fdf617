export { StrategyDetailScreen as default } from '@/features/strategies';

export { TradeListScreen as default } from '@/features/backtests';

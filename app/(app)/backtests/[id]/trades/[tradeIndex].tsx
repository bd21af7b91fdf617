export { TradeScreen as default } from '@/features/backtests';

export { BacktestScreen as default } from '@/features/backtests';

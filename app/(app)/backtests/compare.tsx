export { CompareScreen as default } from '@/features/backtests';

export { StartScreen as default } from '@/features/broker';

export { LuckScreen as default } from '@/features/luck';

export { TechnicalsScreen as default } from '@/features/technicals';

export { ScannersScreen as default } from '@/features/scanners';

export { ScannerScreen as default } from '@/features/scanners';

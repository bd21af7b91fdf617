export { ScannerEditorScreen as default } from '@/features/scanners';

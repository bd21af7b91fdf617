export { LiveScanListener } from './components/live/LiveScanListener';
export { ScannerEditorScreen } from './screens/ScannerEditorScreen';
export { ScannerScreen } from './screens/ScannerScreen';
export { ScannersScreen } from './screens/ScannersScreen';

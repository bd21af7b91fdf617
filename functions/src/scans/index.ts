export { createScanFunctions } from './scan-functions';
export { SCAN_JOB } from './scan-job';
export { getLiveScanReference } from './scan-store';

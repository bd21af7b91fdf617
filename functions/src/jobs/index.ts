export type { JobDefinition, JobRun, JobUpdate } from './job-definition';
export { createJobFunctions } from './job-functions';
export { enqueueJob } from './job-transitions';
export { processJob } from './process-job';

export { createLuckFunctions } from './luck-functions';
export { LUCK_JOB } from './luck-job';

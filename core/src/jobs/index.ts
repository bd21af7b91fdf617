export * from './job';
export * from './job-calls';

export * from './exits';
export * from './paper-position';
export * from './portfolio-calls';
export * from './portfolio-rows';

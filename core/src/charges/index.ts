export * from './calculate-charges';

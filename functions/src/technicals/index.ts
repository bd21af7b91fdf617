export { createTechnicalsFunctions } from './technicals-functions';

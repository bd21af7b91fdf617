export { createPortfolioFunctions } from './portfolio-functions';

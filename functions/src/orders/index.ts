export { createOrderFunctions } from './order-functions';
export { runWithOrderSession } from './order-session';
export { listSignalOrders } from './order-store';
export { recordPaperFill, rescalePaperPositions } from './paper-fills';
export { readPortfolio } from './read-portfolio';

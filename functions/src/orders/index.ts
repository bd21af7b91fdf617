export { listSignalOrders } from './order-store';
export { recordPaperFill, rescalePaperPositions } from './paper-fills';

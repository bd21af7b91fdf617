export { OrderStatePill } from './components/OrderStatePill';
export { useAvailableFunds } from './hooks/useAvailableFunds';
export { useOrders } from './hooks/useOrders';
export { useTickSize } from './hooks/useTickSize';
export { OrderBookScreen } from './screens/OrderBookScreen';
export { OrderTicketScreen } from './screens/OrderTicketScreen';
export { describeQuantity } from './services/describe-order';
export { buildTicketHref } from './services/ticket-route';

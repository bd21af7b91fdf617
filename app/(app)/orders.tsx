export { OrderBookScreen as default } from '@/features/orders';

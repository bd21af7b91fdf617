export { OrderTicketScreen as default } from '@/features/orders';

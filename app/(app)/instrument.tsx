export { InstrumentScreen as default } from '@/features/technicals';

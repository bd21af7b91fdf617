import { type Instrument, parseInstrumentId } from '../../market';
import { buildInstrumentIndex } from '../instrument-index';

function createInstrument(
  id: string,
  name: string,
  overrides: Partial<Instrument> = {},
): Instrument {
  return {
    id,
    ...parseInstrumentId(id),
    name,
    type: 'equity',
    lotSize: 1,
    tickSize: 0.05,
    ...overrides,
  };
}

export function createTestIndex() {
  return buildInstrumentIndex([
    createInstrument('NSE:TCS', 'Tata Consultancy Services'),
    createInstrument('NSE:TATASTEEL', 'Tata Steel'),
    createInstrument('NSE:RELIANCE', 'Reliance Industries'),
    createInstrument('NSE:M&M', 'Mahindra & Mahindra'),
    createInstrument('NSE:INFY', 'INFOSYS LIMITED'),
    createInstrument('NSE:GOLDIAM', 'Goldiam International'),
    createInstrument('NSE:BAJAJ-AUTO', 'Bajaj Auto'),
    createInstrument('NSE:BHARTIARTL', 'Bharti Airtel'),
    createInstrument('NSE:AURUM', 'Gold Star Mining'),
    createInstrument('NSE:ADGM', 'Deccan Gold Mines'),
    createInstrument('NSE:JISLJALEQS', 'Jain Irrigation'),
    createInstrument('NSE:JISLDVREQS', 'Jain Irrigation'),
    createInstrument('NSE:NIFTY 50', 'NIFTY 50', { type: 'index' }),
    createInstrument('MCX:GOLD:2027-04-05', 'GOLD', { type: 'commodityFuture', lotSize: 100 }),
    createInstrument('MCX:GOLD:2027-02-05', 'GOLD', { type: 'commodityFuture', lotSize: 100 }),
    createInstrument('MCX:KAPAS:2027-02-26', 'KAPAS', { type: 'commodityFuture', lotSize: null }),
  ]);
}

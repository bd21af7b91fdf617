export type {
  CandleBatchOptions,
  CandleRequest,
  CandleResult,
  LoadedCandles,
} from './candle-requests';
export { toCandleRows } from './candle-rows';
export { readContractExpiries } from './contract-expiries';
export { type Feed, openFeed } from './feed';
export { type InstrumentMaster } from './instrument-master';
export { loadInstrumentMaster } from './instrument-master-store';
export type { QuoteBatch } from './load-quotes';
export { createMarketDataFunctions } from './market-data-functions';
export { getStockIsinsReference, loadCalendars, readBasket } from './operator-data';
export { createProgressListener } from './progress-listener';
export { getLastSettledDate } from './quoted-day-candles';

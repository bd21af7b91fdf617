export type { CandleLevel, CandleMarker } from './candle-geometry';
export { CandleChart } from './CandleChart';
export { LineChart } from './LineChart';

export { CandleChart } from './CandleChart';
export { LineChart } from './LineChart';

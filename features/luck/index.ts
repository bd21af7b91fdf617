export { LuckScreen } from './screens/LuckScreen';

export { InstrumentScreen, TechnicalsScreen } from './screens/TechnicalsScreen';

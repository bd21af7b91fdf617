export { TechnicalsScreen } from './screens/TechnicalsScreen';

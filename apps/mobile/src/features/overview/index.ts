export { EntityScreen } from './presentation/screens/EntityScreen';

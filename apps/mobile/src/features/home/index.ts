export { HomeScreen } from './presentation/screens/HomeScreen';

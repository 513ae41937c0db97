export { DeadlinesScreen } from './presentation/screens/DeadlinesScreen';

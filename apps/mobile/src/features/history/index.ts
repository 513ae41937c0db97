export { RecentHistory } from './presentation/components/RecentHistory';
export { HistoryScreen } from './presentation/screens/HistoryScreen';

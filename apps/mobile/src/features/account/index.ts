export { PasswordScreen } from './presentation/screens/PasswordScreen';
export { PlanScreen } from './presentation/screens/PlanScreen';
export { SettingsScreen } from './presentation/screens/SettingsScreen';

import type { EntitySection } from '@/components';
import { addOptions } from './presentation/add-options';
import { EquityTab } from './presentation/components/tab/EquityTab';
import { t } from './strings';

export const equitySection: EntitySection = {
  key: 'equity',
  label: t('tab'),
  Tab: EquityTab,
  addOptions,
};

export {
  AuthorizedChangeFormScreen,
  ShareClassFormScreen,
  SplitFormScreen,
} from './presentation/screens/ClassFormScreens';
export { DepartureScreen } from './presentation/screens/DepartureScreen';
export { ElectionFormScreen } from './presentation/screens/ElectionFormScreen';
export { ElectionScreen } from './presentation/screens/ElectionScreen';
export { ElectionsScreen } from './presentation/screens/ElectionsScreen';
export { ExerciseFormScreen } from './presentation/screens/ExerciseFormScreen';
export { GrantFormScreen } from './presentation/screens/GrantFormScreen';
export { GrantScreen } from './presentation/screens/GrantScreen';
export { HolderScreen } from './presentation/screens/HolderScreen';
export { PoolChangeFormScreen, PoolFormScreen } from './presentation/screens/PoolFormScreens';
export { QuickSetupScreen } from './presentation/screens/QuickSetupScreen';
export { SafeFormScreen } from './presentation/screens/SafeFormScreen';
export { ShareEventFormScreen } from './presentation/screens/ShareEventFormScreen';
export { StatementScreen } from './presentation/screens/StatementScreen';
export { ValuationFormScreen, ValuationsScreen } from './presentation/screens/ValuationScreens';

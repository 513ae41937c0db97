export { BoiDateScreen } from './presentation/screens/BoiDateScreen';
export { complianceSection } from './presentation/screens/ComplianceTab';
export { FilingFormScreen } from './presentation/screens/FilingFormScreen';

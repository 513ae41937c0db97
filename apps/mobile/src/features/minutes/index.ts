export { MinuteFormScreen } from './presentation/screens/MinuteFormScreen';
export { minutesSection } from './presentation/screens/MinutesTab';
export { TemplateFormScreen } from './presentation/screens/TemplateFormScreen';
export { TemplatesScreen } from './presentation/screens/TemplatesScreen';

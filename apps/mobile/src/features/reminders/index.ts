export { RemindersBanner } from './presentation/components/RemindersBanner';
export { useReminders } from './presentation/hooks/useReminders';

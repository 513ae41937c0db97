export { notifier } from './notifier';
export type { LocalNotification, NotificationAccess } from './types';

import { defineStrings } from '@/infrastructure/localization';

export const t = defineStrings('reminders', {
  off: {
    title: 'Reminders are off',
    help: 'Allow notifications to be told 30 and 7 days before each deadline, and on the day.',
    askable: 'Enable notifications',
    blocked: 'Enable in system settings',
  },
  failed: {
    title: 'Reminders could not be set',
    help: 'This device refused them. The app tries again each time you open it.',
  },
  web: {
    title: 'A browser cannot remind you while closed',
    help: 'Add your deadlines to your calendar, or use the phone app.',
    calendar: 'Get calendar file',
    dismiss: 'Dismiss',
  },
});

import { create } from 'zustand';
import { notifier, type NotificationAccess } from '@/infrastructure/notifications';
import { createPreference } from '@/infrastructure/storage';
import { storedPortfolio, storedProfile } from '@/infrastructure/store';
import { upcomingReminders } from '../domain/schedule';

/** How the last rebuild went; null before the first. */
export const useReminderStatus = create<NotificationAccess | 'failed' | null>(() => null);

export const webNoticeDismissed = createPreference('reminders-web-notice-dismissed', false);
const hasPrompted = createPreference('reminders-prompted', false);

const planned = () => upcomingReminders(storedPortfolio(), new Date());

async function schedule(): Promise<NotificationAccess> {
  let access = await notifier.access();
  // The system's prompt comes once, when there is first something to be reminded of.
  if (access === 'askable' && !hasPrompted.get() && planned().length > 0) {
    hasPrompted.set(true);
    await notifier.requestAccess();
    access = await notifier.access();
  }
  // With no profile, the owner signed out meanwhile or their records have not been read yet.
  if (access === 'granted' && storedProfile()) await notifier.replaceAll(planned());
  return access;
}

export async function rebuildReminders() {
  useReminderStatus.setState(await schedule().catch(() => 'failed' as const), true);
}

export const enableReminders = () =>
  notifier.requestAccess().then(rebuildReminders, rebuildReminders);

import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { defineStrings } from '@/infrastructure/localization';
import type { LocalNotification, Notifier } from './types';

const t = defineStrings('notifications', { channel: 'Deadline reminders' });

const CHANNEL_ID = 'deadlines';
/** iOS throws for a time that has passed by the moment it is scheduled. */
const LEAST_NOTICE_MS = 2_000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android needs the channel before its prompt and before scheduling. iOS ignores the call. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

let queue = Promise.resolve();

/** One change at a time, so that a rebuild under way cannot add to what a sign-out cleared. */
const inTurn = (change: () => Promise<void>) => (queue = queue.then(change, change));

async function replaceAll(notifications: LocalNotification[]) {
  await createChannel();
  // Scheduling under the same id replaces, so an app closed halfway still has its reminders.
  const wanted = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { id, at, title, body, link } of notifications) {
    if (at.getTime() - Date.now() < LEAST_NOTICE_MS) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { link }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const notifier: Notifier = {
  async access() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android can say `granted` while the app's notifications are switched off in its settings.
    return canAskAgain && !granted ? 'askable' : 'blocked';
  },

  async requestAccess() {
    if ((await notifier.access()) === 'blocked') return Linking.openSettings();
    await createChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  replaceAll: (notifications) => inTurn(() => replaceAll(notifications)),

  clear: () =>
    inTurn(async () => {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  onTap(open) {
    function handle(response: Notifications.NotificationResponse | null) {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(link);
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};

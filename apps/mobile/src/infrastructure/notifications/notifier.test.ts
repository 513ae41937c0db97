import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { notifier } from './notifier';

const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

const DAY_MS = 86_400_000;
const inDays = (days) => ({
  id: `day-${days}`,
  at: new Date(Date.now() + days * DAY_MS),
  title: 'Due today',
  body: 'Annual report',
  link: '/deadlines',
});
const pending = () => Notifications.getAllScheduledNotificationsAsync();
const pendingIds = async () => (await pending()).map(({ identifier }) => identifier);

beforeEach(async () => {
  await notifier.clear();
  jest.clearAllMocks();
});

it('schedules a trigger that the library reads as that moment, on our channel', async () => {
  const notification = inDays(1);
  await notifier.replaceAll([notification]);
  const [{ trigger, content }] = await pending();
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(parseTrigger(trigger)).toEqual({
    type: 'date',
    timestamp: notification.at.getTime(),
    channelId,
  });
  expect(content.data).toEqual({ link: '/deadlines' });
});

it('replaces what was pending, and skips a time that has passed', async () => {
  await notifier.replaceAll([inDays(1), inDays(2)]);
  await notifier.replaceAll([inDays(0), inDays(2), inDays(3)]);
  expect(await pendingIds()).toEqual(['day-2', 'day-3']);
});

it('leaves nothing when cleared during a rebuild', async () => {
  await Promise.all([notifier.replaceAll([inDays(1), inDays(2)]), notifier.clear()]);
  expect(await pendingIds()).toEqual([]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('works again after a rebuild that failed', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
  await expect(notifier.replaceAll([inDays(1)])).rejects.toThrow('Refused');
  await notifier.replaceAll([inDays(2)]);
  expect(await pendingIds()).toEqual(['day-2']);
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['askable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['askable', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('reports %s for %j', async (access, permissions) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permissions);
  expect(await notifier.access()).toBe(access);
});

it('opens the settings once the prompt is used up', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: false });
  await notifier.requestAccess();
  expect(openSettings).toHaveBeenCalled();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

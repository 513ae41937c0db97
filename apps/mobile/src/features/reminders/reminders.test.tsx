import { portfolioBuilder } from '@entitybook/core/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { useSession } from '@/infrastructure/api';
import { forgetAccount } from '@/infrastructure/store';
import { useRecords } from '@/infrastructure/store/state';
import { RemindersBanner, useReminders } from '.';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const LINK = '/entities/1/filings/2';
const TAP = { notification: { request: { content: { data: { link: LINK } } } } };

function Root() {
  useReminders();
  return <RemindersBanner />;
}

function portfolioDue(...dueDates) {
  const book = portfolioBuilder('2027-01-06T12:00:00.000Z');
  // Tracking starts far ahead, so that no tax date is generated.
  const fields = { name: 'Example Labs', ein: '123456789', trackFrom: '2100-01-01' };
  const { id: entityId } = book.add('entities', fields);
  for (const dueDate of dueDates) {
    book.add('entityFacts', { entityId, label: 'License', value: 'L-1', expiryDate: dueDate });
  }
  return book.portfolio();
}

const settle = (change = () => {}) =>
  act(async () => {
    await change();
    await jest.advanceTimersByTimeAsync(0);
  });
const returnToApp = () => settle(() => AppState.addEventListener.mock.lastCall[1]('active'));
const pending = () => Notifications.getAllScheduledNotificationsAsync();
const pendingTimes = async () => (await pending()).map(({ trigger }) => trigger.date);
const nineOn = (month, day) => new Date(2027, month - 1, day, 9);

async function launch(...dueDates) {
  useSession.setState({ session: { accountId: 'owner', tokens: null } });
  useRecords.setState({ profile: { id: 'owner' }, portfolio: portfolioDue(...dueDates) });
  render(<Root />);
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 8) });
  jest.clearAllMocks();
  jest.spyOn(router, 'navigate').mockImplementation(() => {});
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await Notifications.cancelAllScheduledNotificationsAsync();
});
afterEach(() => jest.useRealTimers());

it('schedules nine in the morning, across a clock change too, with no EIN and no banner', async () => {
  await launch('2027-03-20');
  expect(await pendingTimes()).toEqual([nineOn(2, 18), nineOn(3, 13), nineOn(3, 20)]);
  expect(JSON.stringify(await pending())).not.toContain('3456789');
  expect(screen.toJSON()).toBeNull();
});

it('rebuilds when the records change', async () => {
  await launch('2027-03-20');
  await settle(() => useRecords.setState({ portfolio: portfolioDue('2027-01-10') }));
  expect(await pendingTimes()).toEqual([nineOn(1, 10)]);
});

it('rebuilds on a return to the app, without the morning that has passed', async () => {
  await launch('2027-01-13');
  expect(await pendingTimes()).toEqual([nineOn(1, 6), nineOn(1, 13)]);
  jest.setSystemTime(new Date(2027, 0, 6, 10));
  await returnToApp();
  expect(await pendingTimes()).toEqual([nineOn(1, 13)]);
});

it('opens the record on a tap', async () => {
  await launch();
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);
  expect(router.navigate.mock.calls).toEqual([[LINK]]);
});

it('opens the record of the tap that launched the app, once', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP);
  await launch();
  expect(router.navigate.mock.calls).toEqual([[LINK]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('clears everything on sign-out', async () => {
  await launch('2027-03-20');
  await settle(forgetAccount);
  expect(await pending()).toEqual([]);
});

it('prompts once there is a deadline, then leaves it to the banner', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  await launch();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await settle(() => useRecords.setState({ portfolio: portfolioDue('2027-03-20') }));
  await returnToApp();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await pending()).toEqual([]);

  Notifications.getPermissionsAsync.mockResolvedValueOnce(DENIED).mockResolvedValue(GRANTED);
  await settle(() => fireEvent.press(screen.getByText('Enable notifications')));
  expect(await pending()).toHaveLength(3);
  expect(screen.toJSON()).toBeNull();
});

it('says so when the device refuses them', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
  await launch('2027-03-20');
  expect(screen.getByText('Reminders could not be set')).toBeTruthy();
});

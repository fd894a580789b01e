import { createDeviceNotifier } from '@smidgen/mobile/src/services/device/notifier';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The library's own enums, with a mock for each call that would reach the phone.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(Notifications);
const errors = { report: jest.fn() };
const TIME = new Date('2027-01-07T23:00');
const ALERT = {
  id: 'alert-1',
  kind: 'missed',
  title: 'No dose was logged',
  body: 'Never double up.',
};

const notificationWith = (data) => ({ request: { content: { data } } });
const tapOn = (data) => ({ notification: notificationWith(data) });
const lastListenerOf = (addListener) => addListener.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  expo.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  expo.getLastNotificationResponse.mockReturnValue(null);
});

test('a pending notification is cancelled by the id that the phone lists', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alert-1' }]);
  const notifier = createDeviceNotifier(errors);

  const [id] = await notifier.pendingIds();
  await notifier.cancel(id);

  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
});

test('the tray is cleared of all but those that should stay', async () => {
  const shownFor = (patientId) => ({
    request: { identifier: `for-${patientId}`, content: { data: { patientId, kind: 'reminder' } } },
  });
  expo.getPresentedNotificationsAsync.mockResolvedValue([shownFor('maya'), shownFor('theo')]);

  await createDeviceNotifier(errors).dismissAllBut(({ patientId }) => patientId === 'theo');

  expect(expo.dismissNotificationAsync.mock.calls).toEqual([['for-maya']]);
});

test('a notification shows and sounds while the app is open', async () => {
  createDeviceNotifier(errors);

  const behaviour = await lastListenerOf(expo.setNotificationHandler).handleNotification();

  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['undetermined', 'denied'],
])('a permission prompt that ends %s answers %s', async (status, answer) => {
  expo.getPermissionsAsync.mockResolvedValue({ status });

  expect(await createDeviceNotifier(errors).requestPermission()).toBe(answer);
});

test('onMissed reports missed-dose alerts, and not reminders', () => {
  const listener = jest.fn();
  createDeviceNotifier(errors).onMissed(listener);
  const receive = lastListenerOf(expo.addNotificationReceivedListener);

  receive(notificationWith({ patientId: 'theo', kind: 'reminder' }));
  receive(notificationWith({ patientId: 'maya', kind: 'missed' }));

  expect(listener.mock.calls).toEqual([[{ patientId: 'maya', kind: 'missed' }]]);
});

test('a tap reports its subject, and one with none is ignored', () => {
  const listener = jest.fn();
  createDeviceNotifier(errors).onTap(listener);
  const respond = lastListenerOf(expo.addNotificationResponseReceivedListener);

  respond(tapOn(undefined));
  respond(tapOn({ patientId: 'maya', kind: 'reminder' }));

  expect(listener.mock.calls).toEqual([[{ patientId: 'maya', kind: 'reminder' }]]);
});

test('the tap that started the app is forgotten once it is taken', () => {
  expo.getLastNotificationResponse.mockReturnValue(tapOn({ patientId: 'maya', kind: 'missed' }));

  createDeviceNotifier(errors).takeLaunchTap();

  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the channel is made before the permission prompt', async () => {
    await createDeviceNotifier(errors).requestPermission();

    const [channelMade] = expo.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptShown] = expo.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelMade).toBeLessThan(promptShown);
  });

  test.each(['reminders', 'reaction-timer'])('the channel %s vibrates and pops up', async (id) => {
    await createDeviceNotifier(errors).getPermission();

    expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith(
      id,
      expect.objectContaining({
        enableVibrate: true,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    );
  });

  test('a channel that can’t be made stops no booking, and is reported', async () => {
    const failure = new Error('No channel provider');
    expo.setNotificationChannelAsync.mockRejectedValueOnce(failure);

    await createDeviceNotifier(errors).schedule('maya', TIME, ALERT);

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(errors.report).toHaveBeenCalledWith('notifications', failure);
  });

  test('a channel that can’t be made does not stop the permission prompt', async () => {
    expo.setNotificationChannelAsync.mockRejectedValueOnce(new Error('No channel provider'));

    expect(await createDeviceNotifier(errors).requestPermission()).toBe('granted');
  });

  test('a channel that the user switched off counts as denied', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    expo.getNotificationChannelAsync.mockResolvedValueOnce({ importance });

    expect(await createDeviceNotifier(errors).getPermission()).toBe('denied');
  });
}

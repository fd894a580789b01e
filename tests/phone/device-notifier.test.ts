import { createDeviceNotifier } from '@smidgen/mobile/src/services/notifier';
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

test('a notification is scheduled as a dated one-off under its own id', async () => {
  await createDeviceNotifier().schedule('maya', TIME, ALERT);

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: {
      title: ALERT.title,
      body: ALERT.body,
      sound: true,
      data: { patientId: 'maya', kind: 'missed' },
    },
    trigger: { type: 'date', date: TIME, channelId: 'doses' },
  });
});

test('a pending notification is cancelled by the id that the phone lists', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alert-1' }]);
  const notifier = createDeviceNotifier();

  const [id] = await notifier.pendingIds();
  await notifier.cancel(id);

  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
});

test('the tray is cleared of all but the named patients’ notifications', async () => {
  const shownFor = (patientId) => ({
    request: { identifier: `for-${patientId}`, content: { data: { patientId, kind: 'reminder' } } },
  });
  expo.getPresentedNotificationsAsync.mockResolvedValue([shownFor('maya'), shownFor('theo')]);

  await createDeviceNotifier().dismissAllBut(['theo']);

  expect(expo.dismissNotificationAsync.mock.calls).toEqual([['for-maya']]);
});

test('a notification shows and sounds while the app is open', async () => {
  createDeviceNotifier();

  const behaviour = await lastListenerOf(expo.setNotificationHandler).handleNotification();

  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['undetermined', 'denied'],
])('a permission prompt that ends %s answers %s', async (status, answer) => {
  expo.getPermissionsAsync.mockResolvedValue({ status });

  expect(await createDeviceNotifier().requestPermission()).toBe(answer);
});

test('onMissed reports missed-dose alerts, and not reminders', () => {
  const listener = jest.fn();
  createDeviceNotifier().onMissed(listener);
  const receive = lastListenerOf(expo.addNotificationReceivedListener);

  receive(notificationWith({ patientId: 'theo', kind: 'reminder' }));
  receive(notificationWith({ patientId: 'maya', kind: 'missed' }));

  expect(listener.mock.calls).toEqual([['maya']]);
});

test('a tap reports its patient, and one with no patient is ignored', () => {
  const listener = jest.fn();
  createDeviceNotifier().onTap(listener);
  const respond = lastListenerOf(expo.addNotificationResponseReceivedListener);

  respond(tapOn(undefined));
  respond(tapOn({ patientId: 'maya', kind: 'reminder' }));

  expect(listener.mock.calls).toEqual([['maya']]);
});

test('the tap that started the app is reported, and then forgotten', () => {
  expo.getLastNotificationResponse.mockReturnValue(tapOn({ patientId: 'maya', kind: 'missed' }));
  const listener = jest.fn();

  createDeviceNotifier().onTap(listener);

  expect(listener.mock.calls).toEqual([['maya']]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the channel is made before the permission prompt', async () => {
    await createDeviceNotifier().requestPermission();

    const [channelMade] = expo.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptShown] = expo.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelMade).toBeLessThan(promptShown);
  });

  test('a channel that the user switched off counts as denied', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    expo.getNotificationChannelAsync.mockResolvedValueOnce({ importance });

    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });
}

import { native } from '../harness/native-modules';
import { NOTIFICATION_KINDS } from '@smidgen/core';
import { createDeviceServices } from '@smidgen/mobile/src/services/device-services';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform, Vibration } from 'react-native';

// Each library's own JavaScript runs here, down to the native modules that jest-expo mocks.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// This library's own mock gives no ids.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const device = createDeviceServices('http://localhost');

beforeEach(() => jest.clearAllMocks());

describe('a notification', () => {
  const TIME = new Date('2027-01-07T23:00');

  async function book(kind, patientId = 'maya') {
    await device.notifier.schedule(patientId, TIME, { id: 'one', kind, title: 'Maya', body: 'Hi' });
    const [id, content, trigger] =
      native.ExpoNotificationScheduler.scheduleNotificationAsync.mock.lastCall;
    return { id, content, trigger };
  }

  test.each([
    ['reminder', 'reminders', 'timeSensitive'],
    ['missed', 'reminders', 'timeSensitive'],
    ['deferral_end', 'reminders', 'timeSensitive'],
    ['visit', 'reminders', 'timeSensitive'],
    ['second_dose', 'reaction-timer', 'timeSensitive'],
    ['period_end', 'subscription', 'active'],
  ])('for %s sounds once, on the channel %s, as %s', async (kind, channelId, interruptionLevel) => {
    expect(await book(kind)).toMatchObject({
      id: 'one',
      content: { title: 'Maya', body: 'Hi', sound: true, interruptionLevel },
      trigger: { type: 'date', timestamp: TIME.getTime(), channelId },
    });
  });

  test.each(NOTIFICATION_KINDS)('for %s is known again at a cold start', async (kind) => {
    const patientId = kind === 'period_end' ? null : 'maya';
    const { data } = (await book(kind, patientId)).content;
    // The library's Android side hands the data back as text.
    const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
    native.ExpoNotificationsEmitter.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content } },
    });

    expect(device.notifier.takeLaunchTap()).toEqual({ kind, patientId });
  });
});

describe('the dialer', () => {
  test.each([
    ['000', 'tel:000'],
    ['+1 (555) 010-0199', 'tel:+15550100199'],
  ])('opens %s as %s', async (number, url) => {
    expect(await device.dialer.call(number)).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('answers false on a device that cannot call', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    expect(await device.dialer.call('911')).toBe(false);
  });
});

describe('the share sheet', () => {
  test.each([
    ['shareCsv', 'log.csv', 'text/csv', 'public.comma-separated-values-text'],
    ['shareText', 'errors.txt', 'text/plain', 'public.plain-text'],
  ])('gets the file of %s with its type', async (share, fileName, mimeType, UTI) => {
    await device.sharing[share](fileName, 'Maya');

    const file = new File(Paths.cache, 'exports', fileName);
    expect(native.ExpoSharing.shareAsync).toHaveBeenCalledWith(file.uri, { mimeType, UTI });
    expect(file.textSync()).toBe('Maya');
  });

  test('gets the PDF that the phone printed, under its own name', async () => {
    const printed = new File(Paths.cache, 'printed.pdf');
    printed.write('The page');
    native.ExpoPrint.printToFileAsync.mockResolvedValueOnce({ uri: printed.uri });

    await device.sharing.sharePdf('summary.pdf', '<p>Maya</p>');

    const [uri, { mimeType }] = native.ExpoSharing.shareAsync.mock.lastCall;
    expect(native.ExpoPrint.printToFileAsync).toHaveBeenCalledWith({ html: '<p>Maya</p>' });
    expect([new File(uri).name, mimeType]).toEqual(['summary.pdf', 'application/pdf']);
    expect(new File(uri).textSync()).toBe('The page');
  });
});

test.each(['success', 'warning'])('the haptic for %s reaches the phone', (type) => {
  device.haptics[type]();

  expect(native.ExpoHaptics.notificationAsync).toHaveBeenCalledWith(type);
});

test('the alarm starts to vibrate at once, and does not repeat for ever', () => {
  device.haptics.alarm();

  const [[firstWaitMs], repeats] = Vibration.vibrate.mock.lastCall;
  expect(firstWaitMs).toBe(0);
  expect(repeats).toBeFalsy();
});

test('a screen that lets the phone sleep does not end another screen’s claim', () => {
  const letSleep = device.keepAwake();
  device.keepAwake();

  letSleep();

  const [[first], [second]] = native.ExpoKeepAwake.activate.mock.calls;
  expect(first).not.toBe(second);
  expect(native.ExpoKeepAwake.deactivate.mock.calls).toEqual([[first]]);
});

if (Platform.OS === 'android') {
  test('where Android has no setting for exact alarms, the app’s settings open', async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('No such activity'));

    await device.notifier.openExactAlarmSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
}

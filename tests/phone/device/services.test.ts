import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceLifecycle } from '@smidgen/mobile/src/services/device/lifecycle';
import { readDeviceLocale } from '@smidgen/mobile/src/services/device/locale';
import { deviceNetwork } from '@smidgen/mobile/src/services/device/network';
import { deviceStorage } from '@smidgen/mobile/src/services/device/storage';
import { deviceTokens } from '@smidgen/mobile/src/services/device/tokens';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { native } from '../harness/native-modules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
  ]),
  getLocales: jest.fn(() => [{ languageTag: 'en-DE', regionCode: 'DE', decimalSeparator: ',' }]),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

describe('tokens', () => {
  const keychain = native.ExpoSecureStore;
  const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

  test('are stored alone, and on this phone only', async () => {
    await deviceTokens.write({ ...TOKENS, account: { email: 'parent@example.com' } });

    expect(keychain.setValueWithKeyAsync).toHaveBeenLastCalledWith(
      JSON.stringify(TOKENS),
      'smidgen.tokens',
      { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
  });

  test.each([
    [JSON.stringify(TOKENS), TOKENS],
    [null, null],
  ])('stored as %s read as %j', async (stored, tokens) => {
    keychain.getValueWithKeyAsync.mockResolvedValueOnce(stored);

    expect(await deviceTokens.read()).toEqual(tokens);
  });

  test('in a locked keychain are an error, and not a sign-out', async () => {
    keychain.getValueWithKeyAsync.mockRejectedValueOnce(new Error('Locked'));

    await expect(deviceTokens.read()).rejects.toThrow('Locked');
  });
});

describe('storage', () => {
  beforeEach(() => AsyncStorage.clear());

  test('reads back what was written', async () => {
    await deviceStorage.write('january', 'doses');

    expect(await deviceStorage.read('january')).toBe('doses');
  });

  test('removes only the keys that are named', async () => {
    await deviceStorage.write('january', 'doses');
    await deviceStorage.write('february', 'doses');

    await deviceStorage.remove(['january']);

    expect(await deviceStorage.keys()).toEqual(['february']);
  });
});

describe('the lifecycle', () => {
  test.each([
    ['onForeground', 1],
    ['onBackground', 2],
  ])('calls %s at its own change, and at no other', (event, count) => {
    const listener = jest.fn();
    deviceLifecycle[event](listener);
    const [, report] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active', 'background'].forEach(report);

    expect(listener).toHaveBeenCalledTimes(count);
  });

  test.each([
    ['Europe/Berlin', false],
    ['Asia/Tokyo', true],
  ])('that began in Berlin takes %s for a new time zone: %s', (timeZone, hasChanged) => {
    getCalendars.mockReturnValueOnce([{ timeZone }]);

    expect(deviceLifecycle.hasTimeZoneChanged()).toBe(hasChanged);
  });
});

describe('the locale', () => {
  test('follows the phone’s settings rather than its language', () => {
    expect(readDeviceLocale()).toEqual({
      locale: 'en-GB',
      region: 'DE',
      decimalMark: ',',
      uses24HourClock: true,
      firstWeekday: 1,
      timeZone: 'Europe/Berlin',
    });
  });

  test.each([null, '٫'])('has a decimal point where the phone’s mark is %s', (decimalSeparator) => {
    getLocales.mockReturnValueOnce([{ languageTag: 'ar-EG', decimalSeparator }]);

    expect(readDeviceLocale().decimalMark).toBe('.');
  });
});

describe('the network', () => {
  const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };
  const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

  test.each([
    { change: 'a connection that comes back', from: NONE, to: WIFI, count: 1 },
    { change: 'a move to mobile data', from: WIFI, to: { ...WIFI, type: 'CELLULAR' }, count: 1 },
    {
      change: 'a new route out',
      from: { ...WIFI, isInternetReachable: false },
      to: WIFI,
      count: 1,
    },
    { change: 'a lost connection', from: WIFI, to: NONE, count: 0 },
    { change: 'a stronger signal', from: WIFI, to: WIFI, count: 0 },
  ])('reports $count reconnections for $change', ({ from, to, count }) => {
    const listener = jest.fn();
    deviceNetwork.onReconnect(listener);
    const [report] = addNetworkStateListener.mock.lastCall;
    report(from);
    listener.mockClear();

    report(to);

    expect(listener).toHaveBeenCalledTimes(count);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceDialer } from '@smidgen/mobile/src/services/dialer';
import { deviceLifecycle } from '@smidgen/mobile/src/services/lifecycle';
import { readDeviceLocale } from '@smidgen/mobile/src/services/locale';
import { deviceNetwork } from '@smidgen/mobile/src/services/network';
import { deviceStorage } from '@smidgen/mobile/src/services/storage';
import { deviceTokens } from '@smidgen/mobile/src/services/tokens';
import { openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-DE', regionCode: 'DE', decimalSeparator: ',' }]),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('tokens', () => {
  const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

  test('are stored alone, and on this phone only', async () => {
    await deviceTokens.write({ ...TOKENS, account: { email: 'parent@example.com' } });

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      'smidgen.tokens',
      JSON.stringify(TOKENS),
      { keychainAccessible: 'this device only' },
    );
  });

  test.each([
    [JSON.stringify(TOKENS), TOKENS],
    [null, null],
  ])('stored as %s read as %j', async (stored, tokens) => {
    SecureStore.getItemAsync.mockResolvedValueOnce(stored);

    expect(await deviceTokens.read()).toEqual(tokens);
  });

  test('in a locked keychain are an error, and not a sign-out', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Locked'));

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

describe('the dialer', () => {
  test.each([
    ['000', 'tel:000'],
    ['+1 (555) 010-0199', 'tel:+15550100199'],
  ])('opens %s as %s', async (number, url) => {
    expect(await deviceDialer.call(number)).toBe(true);
    expect(openURL).toHaveBeenLastCalledWith(url);
  });

  test('answers false on a device that cannot call', async () => {
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    expect(await deviceDialer.call('911')).toBe(false);
  });
});

describe('the lifecycle', () => {
  test('reports a return to the foreground, and no other change', () => {
    const listener = jest.fn();
    deviceLifecycle.onForeground(listener);
    const [, report] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach(report);

    expect(listener).toHaveBeenCalledTimes(1);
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
      locale: 'en-DE',
      region: 'DE',
      decimalMark: ',',
      uses24HourClock: true,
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

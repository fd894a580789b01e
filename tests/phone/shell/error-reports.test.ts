import { aChart } from '@smidgen/dev/samples';
import { createMemoryStorage } from '@smidgen/dev/stand-ins/memory-storage';
import { reportUncaughtErrors } from '@smidgen/mobile/src/services/device/uncaught-errors';
import { createErrorReporter } from '@smidgen/mobile/src/services/error-reporter';
import { screen } from '@testing-library/react-native';
import { HOME, openApp } from '../harness';

afterEach(() => jest.restoreAllMocks());

test('being offline leaves no report to share', async () => {
  await openApp({ path: '/settings/sync', online: false });

  expect(screen.getByText(/reach the server/)).toBeVisible();
  expect(screen.queryByText('Share error report')).not.toBeOnTheScreen();
});

test('a crash in a screen can be shared from Sync, without its message', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await openApp({ charts: [aChart()], path: `${HOME}/edit` });
  app.services.DateTimePicker = function BrokenPicker() {
    throw new RangeError('Maya was born in 2019');
  };
  await app.press('Date of birth');

  await app.open('/settings/sync');
  await app.press(/Share error report/);

  const [{ content }] = app.services.sharing.shared;
  expect(content).toMatch(/render\nRangeError\n +at BrokenPicker/);
  expect(content).not.toContain('Maya');
});

describe('on the device', () => {
  function startReporting(defaultHandler = () => {}) {
    const storage = createMemoryStorage();
    const errors = createErrorReporter({
      storage,
      clock: { now: () => new Date() },
      appVersion: '1',
    });
    const handlers = {};
    jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(() => defaultHandler(storage));
    jest
      .spyOn(ErrorUtils, 'setGlobalHandler')
      .mockImplementation((onError) => (handlers.onError = onError));
    globalThis.HermesInternal = {
      enablePromiseRejectionTracker: ({ onUnhandled }) => (handlers.onUnhandled = onUnhandled),
    };
    reportUncaughtErrors(errors);
    return { errors, ...handlers };
  }

  afterEach(() => {
    delete globalThis.HermesInternal;
  });

  test('a fatal error is stored before the app ends', async () => {
    const storedAtExit = await new Promise((resolve) => {
      const { onError } = startReporting((storage) => resolve([...storage.values.values()].join()));
      onError(new TypeError(), true);
    });

    expect(storedAtExit).toContain('TypeError');
  });

  test('an unhandled rejection is reported', async () => {
    const { errors, onUnhandled } = startReporting();

    onUnhandled(1, new Error());

    expect(await errors.list()).toMatchObject([{ source: 'unhandled-rejection' }]);
  });
});

import { LIMITS } from '@smidgen/core';
import { aChart, local, MAYA_ID } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HOME, mayaAt, openApp, pendingToday, reminderAndAlert, REMINDERS } from '../harness';

const DENIED_BANNER = 'Reminders are off — enable in settings';
const PROMPT = { name: 'requestPermission' };

describe('the Reminders screen', () => {
  test('acceptance check 12: with notifications denied, the banner shows', async () => {
    const app = await openApp({ charts: [aChart()], notifications: 'denied' });

    await app.press('Maya');
    await app.press('Reminders');

    expect(screen.getByText(DENIED_BANNER)).toBeVisible();
  });

  test('permission is asked there, and not before', async () => {
    const app = await openApp({ charts: [aChart()], path: HOME });
    expect(app.services.notifier.calls).not.toContainEqual(PROMPT);

    await app.open(REMINDERS);

    expect(app.services.notifier.calls).toContainEqual(PROMPT);
  });

  test('Patient Home leads there when a reminder is on but cannot reach this phone', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], notifications: 'denied' });
    await app.press('Maya');

    await app.press('Reminders can’t reach this phone');

    expect(app.pathname()).toBe(REMINDERS);
  });

  test('the banner opens the phone’s settings', async () => {
    const app = await openApp({ charts: [aChart()], path: REMINDERS, notifications: 'denied' });

    await app.press(DENIED_BANNER);

    expect(app.services.notifier.calls).toContainEqual({ name: 'openSettings' });
  });

  test('the banner clears on return from allowing notifications', async () => {
    const app = await openApp({ charts: [aChart()], path: REMINDERS, notifications: 'denied' });

    app.services.notifier.permission = 'granted';
    await app.foreground();

    expect(screen.queryByText(DENIED_BANNER)).toBeNull();
  });

  test('a reminder added offline is scheduled with its missed-dose alert', async () => {
    const app = await openApp({ charts: [aChart()], path: REMINDERS, online: false });

    await app.pickDate('Time', local('Thu 19:15'));
    await app.press('Save reminder');

    expect(screen.getByText('Missed-dose alert: 11:15 PM')).toBeVisible();
    expect(pendingToday(app)).toEqual(reminderAndAlert(MAYA_ID, '19:15', '23:15'));
  });

  test('a saved reminder is confirmed on screen and by touch', async () => {
    const app = await openApp({ charts: [aChart()], path: REMINDERS });

    await app.press('Save reminder');

    expect(screen.getByText('Reminder saved')).toBeVisible();
    expect(app.services.haptics.played).toEqual(['success']);
  });

  test('a moved reminder leaves nothing at its old time', async () => {
    const app = await openApp({
      now: local('Thu 12:00'),
      charts: [mayaAt('16:00')],
      path: REMINDERS,
    });

    await app.press('Edit the 4:00 PM reminder');
    await app.pickDate('Time', local('Thu 18:00'));
    await app.press('Save reminder');

    expect(pendingToday(app)).toEqual(reminderAndAlert(MAYA_ID, '18:00', '22:00'));
  });

  test('switching the only reminder off cancels its notifications', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });

    await app.press('7:00 PM reminder');

    expect(screen.getByText('Off')).toBeVisible();
    expect(app.services.notifier.pending()).toMatchObject([{ kind: 'period_end' }]);
  });

  test('deleting the only reminder cancels its notifications', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });

    await app.press('Edit the 7:00 PM reminder');
    await app.press('Delete reminder');

    expect(screen.getByText('When is the daily dose?')).toBeVisible();
    expect(app.services.notifier.pending()).toMatchObject([{ kind: 'period_end' }]);
  });

  test('only the day’s last reminder shows a missed-dose alert', async () => {
    await openApp({ charts: [mayaAt('19:00', '08:00')], path: REMINDERS });

    expect(screen.getByText(/Missed-dose alert/)).toHaveTextContent(/11:00 PM/);
  });

  test('a second reminder at the same time is refused', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });

    await app.press('Add a reminder');
    await app.pickDate('Time', local('Thu 19:00'));
    await app.press('Save reminder');

    expect(screen.getByText('There is already a reminder at that time.')).toBeVisible();
  });

  test('a thirteenth reminder is refused', async () => {
    const times = Array.from({ length: LIMITS.remindersPerPatient }, (_, n) => `${10 + n}:30`);
    const app = await openApp({ charts: [mayaAt(...times)], path: REMINDERS });

    await app.press('Add a reminder');
    await app.press('Save reminder');

    expect(screen.getByText('A patient can have at most 12 reminders.')).toBeVisible();
  });

  test('a reminder that could not be stored keeps its time for another try', async () => {
    const app = await openApp({ charts: [aChart()], path: REMINDERS });
    await app.pickDate('Time', local('Thu 19:15'));
    app.services.storage.failWrites = /./;
    await app.press('Save reminder');
    expect(pendingToday(app)).toEqual([]);

    app.services.storage.failWrites = null;
    await app.press('Save reminder');

    expect(pendingToday(app)).toEqual(reminderAndAlert(MAYA_ID, '19:15', '23:15'));
  });

  test('a time that two phones both added is one row, which can be switched off', async () => {
    const app = await openApp({ charts: [mayaAt('19:00', '19:00')], path: REMINDERS });

    await app.press('7:00 PM reminder');

    expect(screen.getByText('Off')).toBeVisible();
    expect(pendingToday(app)).toEqual([]);
  });

  test('a notification that the phone refuses shows, until another try works', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });
    app.services.notifier.refusing = true;
    await app.foreground();
    expect(screen.getByText('Some reminders could not be set')).toBeVisible();

    app.services.notifier.refusing = false;
    await app.press('Try again');

    expect(screen.queryByText('Some reminders could not be set')).toBeNull();
  });

  test('the help for late reminders leads to the setting that matters on this phone', async () => {
    const { button, call } = Platform.select({
      android: { button: 'Open Alarms & reminders', call: 'openExactAlarmSettings' },
      default: { button: 'Open Smidgen’s settings', call: 'openSettings' },
    });
    const app = await openApp({ charts: [aChart()], path: REMINDERS });

    await app.press('Reminders arriving late?');
    await app.press(button);

    expect(app.services.notifier.calls).toContainEqual({ name: call });
  });
});

describe('the first reminder', () => {
  const path = `${HOME}/first-reminder`;

  test('is scheduled at the chosen mealtime, and asks for permission only then', async () => {
    const app = await openApp({ now: local('Thu 09:00'), charts: [aChart()], path });
    await app.press('Lunch');
    expect(app.services.notifier.calls).not.toContainEqual(PROMPT);

    await app.press('Save reminder');

    expect(app.services.notifier.calls).toContainEqual(PROMPT);
    expect(pendingToday(app)).toEqual(reminderAndAlert(MAYA_ID, '12:00', '16:00'));
  });

  test('leads on to Today, on Android by way of the exact-alarm setting', async () => {
    const app = await openApp({ charts: [aChart()], path });

    await app.press('Save reminder');
    if (Platform.OS === 'android') await app.press('Open Alarms & reminders');

    expect(app.pathname()).toBe(HOME);
  });

  test('can be skipped', async () => {
    const app = await openApp({ charts: [aChart()], path });

    await app.press('Skip for now');

    expect(app.pathname()).toBe(HOME);
    expect(pendingToday(app)).toEqual([]);
  });
});

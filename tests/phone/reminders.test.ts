import { LIMITS } from '@smidgen/core';
import { MAYA_ID, aChart, aReminder } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp } from './harness';

const REMINDERS = `/patients/${MAYA_ID}/reminders`;
const DENIED_BANNER = 'Reminders are off — enable in settings';

const today = (time: string) => new Date(`2027-01-07T${time}`);
const mayaAt = (...times: string[]) => aChart({ reminders: times.map((time) => aReminder(time)) });
function pendingToday(app) {
  return app.services.notifier
    .pending()
    .filter(({ time }) => time <= today('23:59'))
    .map(({ patientId, kind, time }) => ({ patientId, kind, time }));
}

const bookings = (patientId: string, reminderTime: string, alertTime: string) => [
  { patientId, kind: 'reminder', time: today(reminderTime) },
  { patientId, kind: 'missed', time: today(alertTime) },
];

describe('the Reminders screen', () => {
  test('acceptance check 12: with notifications denied, the banner shows', async () => {
    const app = await openApp({ charts: [aChart()], notifications: 'denied' });

    await app.press('Maya');
    await app.press('Reminders');

    expect(screen.getByText(DENIED_BANNER)).toBeVisible();
  });

  test('permission is asked there, and not before', async () => {
    const app = await openApp({ charts: [aChart()], path: `/patients/${MAYA_ID}` });
    expect(app.services.notifier.calls).toEqual([]);

    await app.open(REMINDERS);

    expect(app.services.notifier.calls).toEqual([{ name: 'requestPermission' }]);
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

  test('a reminder added offline is booked with its missed-dose alert', async () => {
    const app = await openApp({ charts: [aChart()], path: REMINDERS, online: false });

    await app.pickDate('Time', today('19:15'));
    await app.press('Save reminder');

    expect(screen.getByText('Missed-dose alert at 11:15 PM')).toBeVisible();
    expect(pendingToday(app)).toEqual(bookings(MAYA_ID, '19:15', '23:15'));
  });

  test('a saved reminder is confirmed on screen and by touch', async () => {
    const app = await openApp({ charts: [aChart()], path: REMINDERS });

    await app.press('Save reminder');

    expect(screen.getByText('Reminder saved')).toBeVisible();
    expect(app.services.haptics.played).toEqual(['success']);
  });

  test('a moved reminder leaves nothing at its old time', async () => {
    const app = await openApp({ now: today('12:00'), charts: [mayaAt('16:00')], path: REMINDERS });

    await app.press('Edit the 4:00 PM reminder');
    await app.pickDate('Time', today('18:00'));
    await app.press('Save reminder');

    expect(pendingToday(app)).toEqual(bookings(MAYA_ID, '18:00', '22:00'));
  });

  test('switching the only reminder off cancels everything', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });

    await app.press('7:00 PM reminder');

    expect(screen.getByText('Off')).toBeVisible();
    expect(app.services.notifier.pending()).toEqual([]);
  });

  test('deleting the only reminder cancels everything', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });

    await app.press('Edit the 7:00 PM reminder');
    await app.press('Delete reminder');

    expect(screen.getByText('When is the daily dose?')).toBeVisible();
    expect(app.services.notifier.pending()).toEqual([]);
  });

  test('only the day’s last reminder shows a missed-dose alert', async () => {
    await openApp({ charts: [mayaAt('19:00', '08:00')], path: REMINDERS });

    expect(screen.getByText(/Missed-dose alert at/)).toHaveTextContent(/11:00 PM/);
  });

  test('a second reminder at the same time is refused', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });

    await app.press('Add a reminder');
    await app.pickDate('Time', today('19:00'));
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
    await app.pickDate('Time', today('19:15'));
    app.services.storage.failWrites = /./;
    await app.press('Save reminder');
    expect(pendingToday(app)).toEqual([]);

    app.services.storage.failWrites = null;
    await app.press('Save reminder');

    expect(pendingToday(app)).toEqual(bookings(MAYA_ID, '19:15', '23:15'));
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

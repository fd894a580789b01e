import { aChart, aReminder, local, MAYA_ID, takenAt, THEO, THEO_ID } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import {
  GUIDE,
  mayaAt,
  openApp,
  pendingToday,
  reminderAndAlert,
  REMINDERS,
  signOut,
} from '../harness';

const theoAt = (time: string) => aChart({ patient: THEO, reminders: [aReminder(time)] });

describe('missed doses', () => {
  test('acceptance check 6: a 19:00 reminder and no dose by 23:00 give a Missed event and an alert', async () => {
    const app = await openApp({ charts: [aChart()] });
    await app.press('Maya');
    await app.press('Reminders');
    await app.pickDate('Time', local('Thu 19:00'));
    await app.press('Save reminder');
    await app.back();

    await app.setTime(local('Thu 23:00'));

    expect(app.services.notifier.fired.at(-1)).toMatchObject({
      title: 'No dose was logged for Maya',
      time: local('Thu 23:00'),
    });
    expect(screen.getAllByText(/^Missed/)[0]).toBeVisible();
    expect(await app.serverEntries()).toMatchObject([{ kind: 'missed', day: '2027-01-07' }]);
  });

  test('the alert arrives with the app closed', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')] });

    app.close();
    await app.setTime(local('Thu 23:00'));

    expect(app.services.notifier.fired).toMatchObject([{ kind: 'reminder' }, { kind: 'missed' }]);
  });
});

describe('pending notifications', () => {
  test('a dose from another phone cancels that patient’s notifications for today only', async () => {
    const app = await openApp({ charts: [mayaAt('19:00'), theoAt('19:00')] });

    await app.server.write({ type: 'entry', data: takenAt(local('Thu 18:20')) });
    await app.reconnect();

    expect(pendingToday(app)).toEqual(reminderAndAlert(THEO_ID, '19:00', '23:00'));
    expect(app.services.notifier.pending()).toContainEqual(
      expect.objectContaining({ patientId: MAYA_ID, time: new Date('2027-01-08T19:00') }),
    );
  });

  test('those that the phone dropped are scheduled again on foreground', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], online: false });
    const { notifier } = app.services;
    await Promise.all(notifier.pending().map(({ id }) => notifier.cancel(id)));

    await app.foreground();

    expect(pendingToday(app)).toEqual(reminderAndAlert(MAYA_ID, '19:00', '23:00'));
  });

  test('a slow run does not bring back a reminder that was switched off meanwhile', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: REMINDERS });
    let answerAtLast;
    const slowAnswer = new Promise((resolve) => (answerAtLast = resolve));
    jest.spyOn(app.services.notifier, 'pendingIds').mockReturnValueOnce(slowAnswer);
    await app.foreground();

    await app.press('7:00 PM reminder');
    answerAtLast([]);
    await app.settle();

    expect(pendingToday(app)).toEqual([]);
  });

  test('signing out cancels them all', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')], path: '/settings' });

    await signOut(app);

    expect(app.services.notifier.pending()).toEqual([]);
  });

  test('a start on which the storage cannot be opened cancels none', async () => {
    const app = await openApp({ charts: [mayaAt('19:00')] });
    app.services.storage.keys = () => Promise.reject(new Error('The database is locked'));

    await app.restart();

    expect(pendingToday(app)).toEqual(reminderAndAlert(MAYA_ID, '19:00', '23:00'));
  });
});

describe('a change of time zone', () => {
  test('reloads the app on foreground', async () => {
    const app = await openApp({ charts: [aChart()] });

    app.services.lifecycle.timeZoneChanged = true;
    await app.foreground();

    expect(app.services.lifecycle.reloadCount).toBe(1);
  });

  test('waits until the Reaction Guide is left', async () => {
    const app = await openApp({ charts: [aChart()] });
    await app.open(GUIDE);

    app.services.lifecycle.timeZoneChanged = true;
    await app.foreground();
    expect(app.services.lifecycle.reloadCount).toBe(0);

    await app.back();
    expect(app.services.lifecycle.reloadCount).toBe(1);
  });
});

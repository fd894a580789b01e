import { LIMITS } from '@smidgen/core';
import { MAYA_ID, aChart, aReminder } from '@smidgen/dev/samples';
import { DEFAULT_NOW as NOW } from '@smidgen/dev/situation/situation';
import { COLORS } from '@smidgen/theme';
import { screen } from '@testing-library/react-native';
import { openApp, signIn, signOut, TEST_LOGIN, UNSENT_DOSE } from '../harness';

const path = '/settings';
const charts = [aChart({ reminders: [aReminder('19:00')] })];

const withUnsyncedDose = { charts, path, ...UNSENT_DOSE };

test('Settings shows the account, the disclaimer and the version', async () => {
  const app = await openApp();

  await app.press('Settings');

  expect(screen.getByText(TEST_LOGIN.email)).toBeVisible();
  expect(screen.getByText(/no substitute for professional medical advice/)).toBeVisible();
  expect(screen.getByText(`Smidgen ${app.services.appVersion}`)).toBeVisible();
});

test('the dark appearance outlives a restart', async () => {
  const app = await openApp({ path });

  await app.press('Appearance');
  await app.press('Dark');
  await app.restart(path);

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.text,
  });
});

describe('changing the password', () => {
  async function changePassword(current: string, next: string) {
    const app = await openApp({ path });
    await app.press('Change password');
    await app.type('Current password', current);
    await app.type('New password', next);
    await app.press('Save new password');
    return app;
  }

  test('the new password signs in', async () => {
    const app = await changePassword(TEST_LOGIN.password, 'three new words here');

    await signOut(app);
    await signIn(app, 'three new words here');

    expect(screen.getByText('Add your first patient')).toBeVisible();
  });

  test('a wrong current password is named beside its field, and the form is kept', async () => {
    await changePassword('not my password', 'three new words here');

    expect(screen.getByLabelText('Current password').props.accessibilityHint).toMatch(/password/);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('three new words here');
  });

  test('a short new password is refused', async () => {
    await changePassword(TEST_LOGIN.password, 'short');

    expect(screen.getByText(/Use at least 12 characters/)).toBeVisible();
  });
});

describe('signing out', () => {
  test('warns of an unsynced dose', async () => {
    const app = await openApp(withUnsyncedDose);

    await app.press('Sign out');

    expect(screen.getByText(/1\schange not synced yet/)).toBeVisible();
  });

  test('keeps that dose for the next sign-in', async () => {
    const app = await openApp(withUnsyncedDose);
    await signOut(app);
    await app.reconnect();
    expect(await app.serverEntries()).toEqual([]);

    await signIn(app);

    expect(await app.serverEntries()).toMatchObject([{ kind: 'dose' }]);
  });
});

describe('deleting the account', () => {
  async function deleteAccount(situation = {}) {
    const app = await openApp({ charts, path, ...situation });
    await app.press('Delete account');
    await app.type('Password', TEST_LOGIN.password);
    await app.press('Delete my account');
    return app;
  }

  test('returns to Welcome', async () => {
    const app = await deleteAccount();

    expect(app.pathname()).toBe('/welcome');
  });

  test('leaves no patient or notification on the phone', async () => {
    const app = await deleteAccount();

    expect([...app.services.storage.values.keys()]).toEqual(['smidgen/preferences']);
    expect(app.services.notifier.pending()).toEqual([]);
  });

  test('offline, says so and keeps the patients', async () => {
    await deleteAccount({ online: false });

    expect(screen.getByText("Can't reach the server, try again")).toBeVisible();
    expect(screen.getByText('Maya')).toBeVisible();
  });
});

describe('a change that the server refuses', () => {
  const reminders = Array.from({ length: LIMITS.remindersPerPatient }, () => aReminder('19:00'));
  const changes = [{ type: 'reminder', data: aReminder('08:00') }];
  const withOneReminderTooMany = {
    charts: [aChart({ reminders })],
    prepare: ({ actions }) => actions.record(MAYA_ID, () => ({ ok: true, changes })),
  };

  test('is announced on Patient List, and listed with the reason', async () => {
    const app = await openApp(withOneReminderTooMany);

    await app.press(/1\schange needs attention/);

    expect(screen.getByText(/Reminder at 8:00\sAM/)).toBeVisible();
    expect(screen.getByText('A patient can have at most 12 reminders.')).toBeVisible();
  });

  test('goes through on a retry, once the cause is gone', async () => {
    const app = await openApp({ ...withOneReminderTooMany, path: '/settings/sync' });
    const removed = { ...reminders[0], removedAt: NOW.toISOString() };
    await app.server.write({ type: 'reminder', data: removed });

    await app.press('Try again');

    expect(screen.getByText('Synced just now')).toBeVisible();
  });
});

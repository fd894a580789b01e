import { editPatient } from '@smidgen/core';
import { backUp } from '@smidgen/dev/memory-server/backup';
import {
  MAYA_ID,
  aChart,
  aClinicPlan,
  aMedication,
  openReactionAt,
  pausedAt,
} from '@smidgen/dev/samples';
import { DEFAULT_NOW as NOW } from '@smidgen/dev/situation/situation';
import { screen } from '@testing-library/react-native';
import {
  deletePatient,
  GUIDE,
  HOME,
  logDose,
  openApp,
  openDoseForm,
  UNSENT_DOSE,
} from '../harness';

const injector = aMedication();
const chart = aChart({ ownMedications: [injector] });
const charts = [chart];
const linked = [aChart({ clinicPlan: aClinicPlan() })];

const endSessions = ({ server }) => server.memory.accounts.get(server.accountId).sessions.clear();
const accountKeys = (app) =>
  [...app.services.storage.values.keys()].filter((key) => key.includes(app.server.accountId));

describe('“Who uses this phone?”', () => {
  test('is not asked of an account’s only phone', async () => {
    await openApp({ charts });

    expect(screen.queryByText('Who uses this phone?')).toBeNull();
  });

  test('puts the answer on the next dose', async () => {
    const app = await openApp({ charts, otherPhones: ['Mom'] });

    await app.press('Dad');
    await app.open(HOME);
    await logDose(app);

    expect(await app.serverEntries()).toMatchObject([{ authorName: 'Dad' }]);
  });

  test('is asked only once', async () => {
    const app = await openApp({ charts, otherPhones: ['Mom'] });

    await app.press('Skip');
    await app.restart();

    expect(screen.queryByText('Who uses this phone?')).toBeNull();
  });
});

test('Settings signs another phone out', async () => {
  const app = await openApp({ path: '/settings', otherPhones: ['Dad', 'Gran'] });

  await app.press('Phones');
  await app.press('Dad’s phone');
  await app.press('Sign it out');

  expect(screen.queryByText('Dad’s phone')).toBeNull();
  expect(screen.getByText('Gran’s phone')).toBeVisible();
});

test('a replaced change is told until it has been read', async () => {
  const prepare = ({ actions }) =>
    actions.record(MAYA_ID, (latest) => editPatient(latest, { weightKg: 18 }));
  const app = await openApp({ charts, online: false, prepare });
  await app.server.write({ type: 'patient', data: { ...chart.patient, weightKg: 19 } });

  await app.reconnect();
  expect(screen.getByText(/Now: 19\skg.*Replaced: 18\skg/s)).toBeVisible();

  await app.press('Got it');
  expect(screen.queryByText(/Replaced/)).toBeNull();
});

test('a medicine’s new dose is kept when it arrives over the open form', async () => {
  const app = await openApp({ charts, path: `${HOME}/medications/${injector.id}` });
  await app.server.write({ type: 'medication', data: { ...injector, dose: 0.3 } });
  await app.foreground();

  await app.type('Name', 'School pen');
  await app.press('Save');

  const { record } = (await app.serverRecords()).find((it) => it.record.type === 'medication');
  expect(record.data).toMatchObject({ name: 'School pen', dose: 0.3 });
});

describe('a forced sign-out', () => {
  async function signedOutWithUnsentDose() {
    const app = await openApp({ charts, ...UNSENT_DOSE });
    endSessions(app);
    await app.reconnect();
    return app;
  }

  test('says after a restart that reminders have stopped, and what is unsent', async () => {
    const app = await signedOutWithUnsentDose();

    await app.restart();

    expect(
      screen.getByText(/have stopped on this phone\. 1\schange hasn’t been sent/),
    ).toBeVisible();
  });

  test('lets Welcome remove the phone’s copy, with a warning', async () => {
    const app = await signedOutWithUnsentDose();

    await app.press('Remove this phone’s copy');
    expect(screen.getByText(/lost for good/)).toBeVisible();

    await app.press('Remove the copy');
    expect(accountKeys(app)).toEqual([]);
  });

  test('waits until the dose that is being logged is saved', async () => {
    const app = await openDoseForm();
    endSessions(app);

    await app.press('Save');

    expect(screen.getByText(/1\schange hasn’t been sent/)).toBeVisible();
  });

  test('does not close a form that is being filled in', async () => {
    const app = await openApp({ charts, path: '/add-patient' });
    await app.type('Name', 'Theo');
    endSessions(app);

    await app.foreground();

    expect(screen.getByDisplayValue('Theo')).toBeVisible();
  });

  test('waits until the screen that follows a reaction is closed', async () => {
    const inReaction = [aChart({ entries: [openReactionAt(NOW)] })];
    const app = await openApp({ charts: inReaction, path: GUIDE });
    endSessions(app);

    await app.press('End and save');
    await app.press('Save reaction');
    expect(app.pathname()).toBe(GUIDE);

    await app.press('Finish');
    expect(app.pathname()).toBe('/welcome');
  });
});

test('Sign out can remove the phone’s copy', async () => {
  const app = await openApp({ charts, path: '/settings' });

  await app.press('Sign out');
  await app.press('Remove this phone’s copy');
  await app.press('Sign out and remove');

  expect(accountKeys(app)).toEqual([]);
});

test('a deletion made offline shows as pending until it is sent', async () => {
  const app = await openApp({ charts: linked, path: `${HOME}/edit`, online: false });

  await deletePatient(app);
  expect(screen.getByText(/The clinic’s copy goes at the next connection/)).toBeVisible();
  expect(screen.getByText('Deletion pending')).toBeVisible();

  await app.reconnect();
  expect(screen.queryByText('Deletion pending')).toBeNull();
});

test('a pause that a restore lost holds dosing until the clinic has been contacted', async () => {
  const app = await openApp({ charts: linked, path: HOME });
  const restore = backUp(app.server);
  await app.server.write({ type: 'entry', data: pausedAt(NOW) });
  await app.foreground();

  restore();
  await app.foreground();
  expect(
    screen.getByText(/restored from a backup, which changed whether dosing is paused/),
  ).toBeVisible();

  await app.press('We checked with the clinic');
  await app.press('Yes, they checked it');
  expect(screen.queryByText(/restored from a backup/)).toBeNull();
});

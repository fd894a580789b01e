import {
  MAYA_ID,
  aChart,
  deferredAt,
  missedAt,
  pausedAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { openApp } from './harness';

const at = (time) => new Date(`2027-01-${time}`);
const NOW = at('07T20:00');
const HISTORY = `/patients/${MAYA_ID}/history`;

function openHistory(entries, situation = {}) {
  return openApp({ now: NOW, path: HISTORY, charts: [aChart({ entries })], ...situation });
}

async function openEntry(entry, title, situation = {}) {
  const app = await openHistory([entry], situation);
  await app.press(new RegExp(title));
  return app;
}

async function changeAmount(app, amount) {
  await app.press('Edit');
  await app.type('Peanut protein', amount);
  await app.press('Save');
}

async function deleteEntry(app) {
  await app.press('Delete');
  await app.press('Delete entry');
}

describe('an entry', () => {
  test('it shows the device’s time and the server’s', async () => {
    await openEntry(takenAt(at('07T19:04')), '20 mg taken');

    expect(screen.getByLabelText('Device time: Jan 7, 2027 at 7:04 PM')).toBeVisible();
    expect(screen.getByLabelText('Server time: Jan 7, 2027 at 8:00 PM')).toBeVisible();
  });

  test('a reaction shows its timeline from the dose on', async () => {
    const dose = takenAt(at('07T19:00'));
    const app = await openHistory([dose, reactionAt(at('07T19:20'), { doseEventId: dose.id })]);

    await app.press(/Mild reaction/);

    expect(screen.getByLabelText('Timeline')).toHaveTextContent(/Peanut 20 mg.*7:00 PM.*7:20 PM/);
  });

  test('an edited amount reaches the server', async () => {
    const app = await openEntry(takenAt(at('07T19:04')), '20 mg taken');

    await changeAmount(app, '12,5');

    expect(await app.serverEntries()).toMatchObject([
      { takenMg: 12.5, status: 'reduced', editedAt: NOW.toISOString() },
    ]);
  });

  test('an edit made offline shows in the list as pending sync', async () => {
    const app = await openEntry(takenAt(at('07T19:04')), '20 mg taken', { online: false });

    await changeAmount(app, '10');
    await app.back();

    expect(screen.getByText('7:04 PM · pending sync')).toBeVisible();
  });

  test('an edit that can’t be stored keeps the form', async () => {
    const app = await openEntry(takenAt(at('07T19:04')), '20 mg taken');
    app.services.storage.failWrites = /./;

    await changeAmount(app, '10');

    expect(screen.getByText(/couldn’t save/i)).toBeVisible();
    expect(screen.getByLabelText('Peanut protein')).toHaveDisplayValue('10');
  });

  test('a deferral’s note can be edited', async () => {
    const app = await openEntry(deferredAt(at('07T19:00')), 'Deferred for');

    await app.press('Edit');
    await app.type('Note', 'Fever of 39');
    await app.press('Save note');

    expect(await app.serverEntries()).toMatchObject([{ kind: 'deferral', note: 'Fever of 39' }]);
  });

  test('a deleted dose leaves the list and stays on the server as removed', async () => {
    const app = await openEntry(takenAt(at('07T19:04')), '20 mg taken');

    await deleteEntry(app);

    expect(screen.getByText('Nothing logged yet')).toBeVisible();
    expect(await app.serverEntries()).toMatchObject([{ removedAt: NOW.toISOString() }]);
  });

  test('deleting a deferral makes the dose due again', async () => {
    const app = await openEntry(deferredAt(at('07T19:00')), 'Deferred for');

    await deleteEntry(app);
    await app.press('Today');

    expect(screen.getByText('Due')).toBeVisible();
  });

  test('deleting a severe reaction warns that its hold stays', async () => {
    const app = await openEntry(reactionAt(at('07T19:20'), { tier: 'severe' }), 'Severe reaction');

    await app.press('Delete');

    expect(screen.getByText(/does not lift its hold/)).toBeVisible();
  });

  test('editing closes after 24 hours, also with the entry open', async () => {
    const app = await openEntry(takenAt(at('07T19:04')), '20 mg taken');

    await app.setTime(at('08T19:04'));

    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });

  test('the clinic’s entries can’t be edited', async () => {
    await openEntry(pausedAt(at('07T19:00')), 'Dosing paused');

    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });

  test('an older entry takes an added note', async () => {
    const app = await openEntry(takenAt(at('06T19:04')), '20 mg taken');

    await app.press('Add a note');
    await app.type('Note', 'She left a spoonful');
    await app.press('Save note');

    expect(screen.getByText('She left a spoonful')).toBeVisible();
    expect(screen.getByText('Added Jan 7, 2027 · synced')).toBeVisible();
  });

  test('an empty note is refused', async () => {
    const app = await openEntry(takenAt(at('06T19:04')), '20 mg taken');

    await app.press('Add a note');
    await app.press('Save note');

    expect(screen.getByText('Write a note first.')).toBeVisible();
  });

  test('recording yesterday’s dose puts it in place of the Missed entry', async () => {
    const app = await openEntry(missedAt(at('06T23:00')), 'No dose was logged', {
      now: at('07T08:00'),
    });

    await app.press('Record the dose');
    await app.press('Save');

    expect(screen.getByText('20 mg taken')).toBeVisible();
    expect(screen.queryByText(/No dose was logged/)).not.toBeOnTheScreen();
  });

  test('nothing can be changed while the subscription is locked', async () => {
    await openEntry(takenAt(at('07T19:04')), '20 mg taken', { subscription: 'cancelled' });

    expect(screen.getByText('History is read-only')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Edit|Delete|Add a note/ })).not.toBeOnTheScreen();
  });
});

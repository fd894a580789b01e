import {
  deferredAt,
  local,
  missedAt,
  noteAddedAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { openHistory } from '../harness';

async function openEntry(entry, title, situation = {}) {
  const app = await openHistory([entry], situation);
  await app.press(new RegExp(title));
  return app;
}

async function changeAmount(app, amount) {
  await app.press('Edit');
  await app.type('Amount', amount);
  await app.press('Save');
}

async function addNote(app, note) {
  await app.press('Add a note');
  await app.type('Note', note);
  await app.press('Save note');
}

describe('an entry', () => {
  test('it shows the device’s time and the server’s', async () => {
    await openEntry(takenAt(local('Thu 19:04')), '20 mg taken');

    expect(screen.getByText('Logged 7:04 PM · synced 8:00 PM')).toBeVisible();
  });

  test('a reaction shows its timeline from the dose on', async () => {
    const dose = takenAt(local('Thu 19:00'));
    const app = await openHistory([dose, reactionAt(local('Thu 19:20'), { doseEventId: dose.id })]);

    await app.press(/Today 7:20 PM/);

    expect(screen.getByLabelText('Timeline')).toHaveTextContent(/Peanut 20 mg.*7:00 PM.*7:20 PM/);
  });

  test('an edited amount reaches the server', async () => {
    const app = await openEntry(takenAt(local('Thu 19:04')), '20 mg taken');

    await changeAmount(app, '12,5');

    expect(await app.serverEntries()).toMatchObject([
      { foods: [{ takenMg: 12.5 }], status: 'reduced', editedAt: local('Thu 20:00').toISOString() },
    ]);
  });

  test('an edit made offline shows in the list as pending sync', async () => {
    const app = await openEntry(takenAt(local('Thu 19:04')), '20 mg taken', { online: false });

    await changeAmount(app, '10');
    await app.back();

    expect(screen.getByText('Today 7:04 PM · pending sync')).toBeVisible();
  });

  test('an edit that can’t be stored keeps the form', async () => {
    const app = await openEntry(takenAt(local('Thu 19:04')), '20 mg taken');
    app.services.storage.failWrites = /./;

    await changeAmount(app, '10');

    expect(screen.getByText(/couldn’t save/i)).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
  });

  test('a deferral’s note can be edited', async () => {
    const app = await openEntry(deferredAt(local('Thu 19:00')), 'Deferred for');

    await app.press('Edit');
    await app.type('Note', 'Fever of 39');
    await app.press('Save note');

    expect(await app.serverEntries()).toMatchObject([{ kind: 'deferral', note: 'Fever of 39' }]);
  });

  test('a deleted dose leaves the list and stays on the server as removed', async () => {
    const app = await openEntry(takenAt(local('Thu 19:04')), '20 mg taken');

    await app.press('Delete');
    await app.press('Delete entry');

    expect(screen.getByText('Nothing logged yet')).toBeVisible();
    expect(await app.serverEntries()).toMatchObject([
      { removedAt: local('Thu 20:00').toISOString() },
    ]);
  });

  test('deleting a severe reaction warns that its hold stays', async () => {
    const app = await openEntry(
      reactionAt(local('Thu 19:20'), { tier: 'severe' }),
      'Severe reaction',
    );

    await app.press('Delete');

    expect(screen.getByText(/does not lift its hold/)).toBeVisible();
  });

  test('editing closes after 24 hours, also with the entry open', async () => {
    const app = await openEntry(takenAt(local('Thu 19:04')), '20 mg taken');

    await app.setTime(local('Fri 19:04'));

    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });

  test('an older entry takes an added note', async () => {
    const app = await openEntry(takenAt(local('Wed 19:04')), '20 mg taken');

    await addNote(app, 'She left a spoonful');

    expect(screen.getByText('“She left a spoonful”')).toBeVisible();
    expect(screen.getByText('Jan 7, 2027 · synced')).toBeVisible();
  });

  test('a note added to a day-old note shows', async () => {
    const dose = takenAt(local('Mon 19:04'));
    const note = noteAddedAt(local('Tue 09:00'), dose, 'Left some');
    const app = await openHistory([dose, note]);
    await app.press(/20 mg taken/);
    await app.press(/Left some/);

    await addNote(app, 'About a spoonful');

    expect(screen.getByText('“About a spoonful”')).toBeVisible();
  });

  test('a note added offline makes its entry’s row pending sync', async () => {
    const app = await openEntry(takenAt(local('Wed 19:04')), '20 mg taken', { online: false });

    await addNote(app, 'She left a spoonful');
    await app.back();

    expect(screen.getByText('Yesterday 7:04 PM · pending sync')).toBeVisible();
  });

  test('an empty note is refused', async () => {
    const app = await openEntry(takenAt(local('Wed 19:04')), '20 mg taken');

    await app.press('Add a note');
    await app.press('Save note');

    expect(screen.getByText('Write a note first.')).toBeVisible();
  });

  test('recording yesterday’s dose puts it in place of the Missed entry', async () => {
    const app = await openEntry(missedAt(local('Wed 23:00')), 'No dose was logged', {
      now: local('Thu 08:00'),
    });

    await app.press('Record the dose');
    await app.press('Save');

    expect(screen.getByText('Taken · Step 4')).toBeVisible();
    expect(screen.queryByText(/No dose was logged/)).not.toBeOnTheScreen();
  });

  test('nothing can be changed while the subscription is locked', async () => {
    await openEntry(takenAt(local('Thu 19:04')), '20 mg taken', { subscription: 'cancelled' });

    expect(screen.getByText('History is read-only')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Edit|Delete|Add a note/ })).not.toBeOnTheScreen();
  });
});

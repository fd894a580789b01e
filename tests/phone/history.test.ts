import { saveEntries } from '@smidgen/core';
import {
  MAYA_ID,
  THEO,
  aChart,
  dailyDoses,
  deferredAt,
  missedAt,
  pausedAt,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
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

describe('the list', () => {
  test('the History tab lists the days newest first', async () => {
    const app = await openHistory(dailyDoses(3, at('07T19:04')), { path: '/' });

    await app.press('Maya');
    await app.press('History');

    const days = screen.getAllByRole('heading', { name: /day/ });
    expect(days[0]).toHaveTextContent('Today');
    expect(days[1]).toHaveTextContent('Yesterday');
    expect(days[2]).toHaveTextContent('Tuesday · Jan 5, 2027');
  });

  test('an empty log says where to begin', async () => {
    await openHistory([]);

    expect(screen.getByText('Nothing logged yet')).toBeVisible();
  });

  test('a filter keeps only its type of entry', async () => {
    const app = await openHistory([takenAt(at('07T19:00')), reactionAt(at('07T19:20'))]);

    await app.press('Reactions');

    expect(screen.getByText('Mild reaction')).toBeVisible();
    expect(screen.queryByText('20 mg taken')).not.toBeOnTheScreen();
  });

  test('a long log draws only its first rows', async () => {
    await openHistory(dailyDoses(200, at('07T19:00')));

    expect(screen.getAllByText('20 mg taken').length).toBeLessThan(20);
  });

  test('pulling down fetches what another phone logged', async () => {
    const app = await openHistory([]);
    await app.server.write({ type: 'entry', data: takenAt(at('07T19:04')) });

    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    await app.settle();

    expect(screen.getByText('7:04 PM · synced 8:00 PM')).toBeVisible();
  });

  test('the chart follows the chosen period', async () => {
    const app = await openHistory(dailyDoses(100, at('07T19:00')));

    await app.press('1 month');

    expect(screen.getByRole('img', { name: /since Dec 7, 2026: 32 doses of 20 mg/ })).toBeVisible();
  });
});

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

describe('an entry that the server refused', () => {
  function openRefused() {
    // Only a clinic may pause dosing, so the server refuses this from a phone.
    const pause = pausedAt(at('07T19:00'));
    return openHistory([], {
      prepare: ({ actions }) => actions.record(MAYA_ID, () => saveEntries(pause)),
    });
  }

  test('it needs attention, and gives the reason', async () => {
    const app = await openRefused();

    await app.press(/needs attention/);

    expect(screen.getByText(/the server did not take it\. .*clinic/)).toBeVisible();
  });

  test('trying again puts it back in the queue', async () => {
    const app = await openRefused();
    await app.press(/needs attention/);
    await app.goOffline();

    await app.press('Try again');

    expect(screen.getByLabelText('Status: pending sync')).toBeVisible();
  });
});

describe('exports', () => {
  async function exportFile(app, choice) {
    await app.press('Export');
    await app.press(new RegExp(choice));
    return app.services.sharing.shared[0];
  }

  test('the CSV holds the whole log, whatever the filter', async () => {
    const app = await openHistory([
      ...dailyDoses(100, at('07T19:00')),
      removed(deferredAt(at('07T09:00'))),
    ]);
    await app.press('Reactions');

    const { fileName, content } = await exportFile(app, 'Whole log');

    expect(fileName).toBe('smidgen-log-maya-2027-01-07.csv');
    expect(content.match(/^"Maya"/gm)).toHaveLength(101);
  });

  test('an export holds nothing of another patient', async () => {
    const theo = aChart({ patient: THEO, entries: [takenAt(at('07T19:00'), { note: 'Theo’s' })] });
    const app = await openHistory([], {
      charts: [aChart({ entries: [takenAt(at('07T19:00'))] }), theo],
    });

    expect((await exportFile(app, 'Whole log')).content).not.toContain('Theo');
  });

  test.each([
    ['Whole log', '"Taken","4","Peanut"'],
    ['Visit summary', '<h1>Maya</h1>'],
  ])('"%s" is exported with a lapsed subscription too', async (choice, text) => {
    const app = await openHistory([takenAt(at('07T19:00'))], { subscription: 'past_due' });

    expect((await exportFile(app, choice)).content).toContain(text);
  });

  test('a file that can’t be made says so', async () => {
    const app = await openHistory([takenAt(at('07T19:00'))]);
    app.services.sharing.failing = true;

    await exportFile(app, 'Visit summary');

    expect(screen.getByText(/The file couldn’t be made/)).toBeVisible();
  });
});

describe('a month that can’t be read', () => {
  function openDamagedHistory() {
    const prepare = ({ services }) => (services.storage.failReads = /log\/2026-11$/);
    return openHistory(dailyDoses(60, at('07T19:00')), { online: false, prepare });
  }

  test('History says so and lists the rest', async () => {
    await openDamagedHistory();

    expect(screen.getByText('Part of the log can’t be read')).toBeVisible();
    expect(screen.getAllByText('20 mg taken')[0]).toBeVisible();
  });

  test('no export leaves it out', async () => {
    const app = await openDamagedHistory();

    await app.press('Export');

    expect(screen.getByText('The log isn’t whole on this phone')).toBeVisible();
    expect(screen.queryByText('Whole log')).not.toBeOnTheScreen();
  });

  test('it comes back from the server', async () => {
    const app = await openDamagedHistory();

    await app.reconnect();

    expect(screen.getByRole('img', { name: /60 doses/ })).toBeVisible();
  });
});

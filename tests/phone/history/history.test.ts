import { saveEntries } from '@smidgen/core';
import {
  aChart,
  dailyDoses,
  deferredAt,
  doseOutcomeAt,
  local,
  MAYA_ID,
  pausedAt,
  reactionAt,
  removed,
  takenAt,
  THEO,
} from '@smidgen/dev/samples';
import { act, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { openHistory } from '../harness';

describe('the list', () => {
  test('the History tab lists the days newest first', async () => {
    const app = await openHistory(dailyDoses(3, local('Thu 19:04')), { path: '/' });

    await app.press('Maya');
    await app.press('History');

    expect(screen.getByText('Today 7:04 PM · synced 8:00 PM')).toBeVisible();
    const rows = screen.getAllByRole('button', { name: /20 mg taken/ });
    expect(rows[1]).toHaveTextContent(/Yesterday 7:04 PM/);
    expect(rows[2]).toHaveTextContent(/Tuesday 7:04 PM/);
  });

  test('an older row says when, who and how it went, and not that it synced', async () => {
    const dose = takenAt(local('Wed 19:04'), { authorName: 'Dad' });

    await openHistory([dose, doseOutcomeAt(local('Wed 20:10'), dose)]);

    expect(screen.getByText('Yesterday 7:04 PM · Dad · Fine')).toBeVisible();
  });

  test('a filter keeps only its type of entry', async () => {
    const app = await openHistory([takenAt(local('Thu 19:00')), reactionAt(local('Thu 19:20'))]);

    await app.press('Reactions');

    expect(screen.getByText('Mild reaction')).toBeVisible();
    expect(screen.queryByText('20 mg taken')).not.toBeOnTheScreen();
  });

  test('a long log draws only its first rows', async () => {
    await openHistory(dailyDoses(200, local('Thu 19:00')));

    expect(screen.getAllByText('20 mg taken').length).toBeLessThan(20);
  });

  test('scrolling to the end reads older months', async () => {
    const app = await openHistory(dailyDoses(90, local('Thu 19:00')));
    const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    expect(list().props.data).toHaveLength(38);

    act(() => list().props.onEndReached());
    await app.settle();

    expect(list().props.data).toHaveLength(90);
  });

  test('pulling down fetches what another phone logged', async () => {
    const app = await openHistory([]);
    await app.server.write({ type: 'entry', data: takenAt(local('Thu 19:04')) });

    act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
    await app.settle();

    expect(screen.getByText('Today 7:04 PM · synced 8:00 PM')).toBeVisible();
  });

  test('the chart follows the chosen period', async () => {
    const app = await openHistory(dailyDoses(100, local('Thu 19:00')));

    await app.press('1 month');

    expect(screen.getByRole('img', { name: /since Dec 7, 2026: 32 doses of 20 mg/ })).toBeVisible();
  });
});

describe('the calendar', () => {
  async function openCalendar(entries) {
    const app = await openHistory(entries);
    await app.press('Calendar');
    return app;
  }

  test('an earlier month has its count of days dosed', async () => {
    const app = await openCalendar(dailyDoses(60, local('Thu 19:00')));

    await app.press('Previous month');

    expect(screen.getByText('31 of 31 days dosed')).toBeVisible();
  });

  test('a day leads to its entries', async () => {
    const app = await openCalendar([
      ...dailyDoses(7, local('Thu 19:00')),
      reactionAt(new Date('2027-01-01T19:20')),
    ]);

    await app.press('Friday, January 1: Taken. Mild reaction');
    await app.press(/Friday 7:20 PM/);

    expect(screen.getByLabelText('Timeline')).toBeVisible();
  });
});

describe('an entry that the server refused', () => {
  function openRefused() {
    // Only a clinic may pause dosing, so the server refuses this from a phone.
    const pause = pausedAt(local('Thu 19:00'));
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

    expect(screen.getByText('Logged 7:00 PM · pending sync')).toBeVisible();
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
      ...dailyDoses(100, local('Thu 19:00')),
      removed(deferredAt(local('Thu 09:00'))),
    ]);
    await app.press('Reactions');

    const { fileName, content } = await exportFile(app, 'Whole log');

    expect(fileName).toBe('smidgen-log-maya-2027-01-07.csv');
    expect(content.match(/^"Maya"/gm)).toHaveLength(101);
  });

  test('an export holds nothing of another patient', async () => {
    const theo = aChart({
      patient: THEO,
      entries: [takenAt(local('Thu 19:00'), { note: 'Theo’s' })],
    });
    const app = await openHistory([], {
      charts: [aChart({ entries: [takenAt(local('Thu 19:00'))] }), theo],
    });

    expect((await exportFile(app, 'Whole log')).content).not.toContain('Theo');
  });

  test.each([
    ['Whole log', '"Taken","4","Peanut"'],
    ['Visit summary', '<h1>Maya</h1>'],
  ])('"%s" is exported with a lapsed subscription too', async (choice, text) => {
    const app = await openHistory([takenAt(local('Thu 19:00'))], { subscription: 'past_due' });

    expect((await exportFile(app, choice)).content).toContain(text);
  });

  test('a file that can’t be made says so', async () => {
    const app = await openHistory([takenAt(local('Thu 19:00'))]);
    app.services.sharing.failing = true;

    await exportFile(app, 'Visit summary');

    expect(screen.getByText(/The file couldn’t be made/)).toBeVisible();
  });
});

describe('a month that can’t be read', () => {
  function openDamagedHistory() {
    const prepare = ({ services }) => (services.storage.failReads = /log\/2026-11$/);
    return openHistory(dailyDoses(60, local('Thu 19:00')), { online: false, prepare });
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

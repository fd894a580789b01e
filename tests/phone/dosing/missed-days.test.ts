import { aChart, aReminder, local, takenAt } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { HOME, logDose, openApp, openToday } from '../harness';

const morning = aReminder('08:00');

/** The phone is left closed, and the next start finds it behind the server. */
async function closedOnMonday() {
  const chart = aChart({ reminders: [morning], entries: [takenAt(local('Mon 08:00'))] });
  const app = await openApp({ now: local('Mon 09:00'), charts: [chart] });
  app.close();
  return app;
}

async function missedOnServer(app) {
  const entries = await app.serverEntries();
  return entries.filter(({ kind, removedAt }) => kind === 'missed' && removedAt === null);
}

test('a phone that missed the move of a reminder to 19:00 reads Due at 14:00', async () => {
  const app = await closedOnMonday();
  const activeFrom = local('Mon 09:00').toISOString();
  await app.server.write({
    type: 'reminder',
    data: { ...morning, timeOfDay: '19:00', activeFrom },
  });

  await app.setTime(local('Tue 14:00'));
  await app.restart();

  expect(screen.getByText(/^Due/)).toBeVisible();
  expect(await missedOnServer(app)).toMatchObject([
    { deviceTime: local('Tue 23:00').toISOString() },
  ]);
});

test('a phone opened 3 days after a cancellation elsewhere leaves no Missed day', async () => {
  const app = await closedOnMonday();
  await app.services.billing.manage({ action: 'cancel' });

  await app.setTime(local('Thu 09:00'));
  await app.restart();

  expect(screen.getByText(/^Locked/)).toBeVisible();
  expect(await missedOnServer(app)).toEqual([]);
});

test('a dose from a phone whose clock is two days ahead shows today, flagged', async () => {
  const app = await openApp({ charts: [aChart()], path: `${HOME}/history` });

  await app.server.write({ type: 'entry', data: takenAt(local('Sat 18:30')) });
  await app.reconnect();

  expect(screen.getByText('Clock was wrong')).toBeVisible();
  expect(await app.serverEntries()).toMatchObject([{ kind: 'dose', day: '2027-01-07' }]);
});

describe('a dose logged offline while the clock is two days ahead', () => {
  async function loggedAhead() {
    const app = await openToday({ entries: [takenAt(local('Wed 18:30'))] }, { online: false });
    await app.setTime(local('Sat 18:30'));
    await app.press('I understand');
    await logDose(app);
    await app.setTime(local('Thu 18:40'));
    return app;
  }

  test('is today’s once the clock is right, with a notice to check its time', async () => {
    await loggedAhead();

    expect(screen.getByText('Check this dose’s time')).toBeVisible();
  });

  test('does not take the place of the later day’s dose', async () => {
    const app = await loggedAhead();
    await app.setTime(local('Sat 19:00'));

    await app.press('On Thursday');
    await logDose(app);
    await app.reconnect();

    const doses = (await app.serverEntries()).filter(({ kind }) => kind === 'dose');
    expect(doses.map(({ day }) => day).sort()).toEqual(['2027-01-06', '2027-01-07', '2027-01-09']);
  });
});

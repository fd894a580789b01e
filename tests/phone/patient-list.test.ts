import { completeCheck } from '@smidgen/core';
import {
  MAYA_ID,
  THEO,
  THEO_ID,
  aChart,
  aClinicPlan,
  aReminder,
  deferredAt,
  takenAt,
} from '@smidgen/dev/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openApp } from './harness';

const today = (hour) => new Date(2027, 0, 7, hour);
const card = (name) => screen.getByRole('button', { name: new RegExp(`^${name},`) });
const siblings = [aChart({ entries: [takenAt(today(8))] }), aChart({ patient: THEO })];

test('acceptance check 11: two patients on one account are both listed', async () => {
  await openApp({ charts: siblings });

  expect(card('Maya')).toHaveAccessibleName(/Taken$/);
  expect(card('Theo')).toHaveAccessibleName(/Due$/);
});

test('a pull to refresh that cannot reach the server says so', async () => {
  await openApp({ charts: siblings, online: false });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText("Can't reach the server, try again")).toBeVisible();
});

test.each([
  ['Maya', 1],
  ['Theo', 0],
])('acceptance check 11: logs are separate, so %s’s holds %d doses', async (name, doses) => {
  const app = await openApp({ charts: siblings });

  await app.press(name);
  await app.press('History');

  expect(screen.queryAllByText(/mg taken/)).toHaveLength(doses);
});

describe('a patient’s card', () => {
  test('gives the mode and the dose', async () => {
    await openApp({ charts: [aChart({ clinicPlan: aClinicPlan() })] });

    expect(screen.getByText('Clinic · Peanut 20 mg')).toBeVisible();
  });

  test('gives the reduced dose while a safety check calls for it', async () => {
    const chart = aChart({ clinicPlan: aClinicPlan() });
    const { rules } = chart.clinicPlan.protocol;
    const isIll = new Map(rules.map(({ id, trigger }) => [id, trigger === 'illness']));
    const safetyCheck = completeCheck(chart, isIll, today(18));

    await openApp({
      now: today(18),
      charts: [chart],
      prepare: ({ actions }) => actions.setPatientLocal(MAYA_ID, { safetyCheck }),
    });

    expect(screen.getByText('Clinic · Peanut reduced to 10 mg')).toBeVisible();
  });

  test('turns Missed at the deadline while the list is open', async () => {
    const app = await openApp({ charts: [aChart({ reminders: [aReminder('19:00')] })] });

    await app.setTime(today(23));

    expect(card('Maya')).toHaveAccessibleName(/Missed$/);
  });

  test('turns Due when a deferral ends', async () => {
    const app = await openApp({ charts: [aChart({ entries: [deferredAt(today(17), 3)] })] });
    expect(card('Maya')).toHaveAccessibleName(/Deferred$/);

    await app.setTime(new Date(2027, 0, 8, 7));

    expect(card('Maya')).toHaveAccessibleName(/Due$/);
  });

  test('does not read Due while logging is locked', async () => {
    await openApp({ charts: [aChart()], subscription: 'cancelled' });

    expect(card('Maya')).toHaveAccessibleName(/Locked$/);
  });
});

describe('the Reaction button', () => {
  test('opens the only patient’s guide at once', async () => {
    const app = await openApp({ charts: [aChart()] });

    await app.press('Reaction');

    expect(app.pathname()).toBe(`/patients/${MAYA_ID}/reaction`);
  });

  test('asks "Who?" when there are several patients', async () => {
    const app = await openApp({ charts: siblings });

    await app.press('Reaction');
    await app.press('Help Theo');

    expect(app.pathname()).toBe(`/patients/${THEO_ID}/reaction`);
  });

  test('opens the standard guide with no patient and no subscription', async () => {
    const app = await openApp({ subscription: 'none' });

    await app.press('Reaction');

    expect(screen.getByText('Throat tightness')).toBeVisible();
  });
});

describe('the free month', () => {
  test('is offered by "+", and leads on to the form', async () => {
    const app = await openApp({ charts: [aChart()], subscription: 'none' });

    await app.press('Add patient');
    await app.press('Start free month');

    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  test('says so when it could not be started', async () => {
    const app = await openApp({ subscription: 'none', online: false });

    await app.press('Start free month');

    expect(screen.getByText("Can't reach the server, try again")).toBeVisible();
  });

  test('is asked for once, however fast the button is tapped', async () => {
    const app = await openApp({ subscription: 'none' });
    const startTrial = jest.spyOn(app.services.billing, 'startTrial');
    const button = screen.getByRole('button', { name: 'Start free month' });

    fireEvent.press(button);
    fireEvent.press(button);
    fireEvent.press(button);
    await app.settle();

    expect(startTrial).toHaveBeenCalledTimes(1);
  });
});

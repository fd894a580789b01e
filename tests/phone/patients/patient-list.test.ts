import {
  aChart,
  aClinicPlan,
  aReminder,
  deferredAt,
  local,
  MAYA_ID,
  openReactionAt,
  takenAt,
  THEO,
  withCheck,
} from '@smidgen/dev/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openApp } from '../harness';

const card = (name) => screen.getByRole('button', { name: new RegExp(`^${name},`) });
const siblings = [aChart({ entries: [takenAt(local('Thu 08:00'))] }), aChart({ patient: THEO })];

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
  test('gives the mode, the step and the dose with its time', async () => {
    await openApp({
      charts: [aChart({ clinicPlan: aClinicPlan(), reminders: [aReminder('19:00')] })],
    });

    expect(card('Maya')).toHaveAccessibleName(
      'Maya, Clinic · Step 4, Peanut 20 mg at 7:00 PM, Due',
    );
  });

  test('says who gave today’s dose', async () => {
    await openApp({
      charts: [aChart({ entries: [takenAt(local('Thu 18:00'), { authorName: 'Dad' })] })],
    });

    expect(screen.getByText('Peanut 20 mg, 6:00 PM, by Dad')).toBeVisible();
  });

  test('offers no dose just after midnight, when the last one was late', async () => {
    const entries = [takenAt(local('Wed 23:50'))];

    await openApp({ charts: [aChart({ entries })], now: local('Thu 00:10') });

    expect(card('Maya')).toHaveAccessibleName(/No dose until 11:50 AM, Too soon$/);
  });

  test('promises no dose at the end of a deferral that runs into a hold', async () => {
    const entries = [takenAt(local('Mon 19:00')), deferredAt(local('Tue 18:00'), 72)];

    await openApp({ charts: [aChart({ entries })] });

    expect(card('Maya')).toHaveAccessibleName(/Contact your allergist before next dose, Deferred$/);
  });

  test('gives the reduced dose while a safety check calls for it', async () => {
    const chart = aChart({ clinicPlan: aClinicPlan() });
    const { safetyCheck } = withCheck(chart, local('Thu 18:00'), 'illness').phone;

    await openApp({
      now: local('Thu 18:00'),
      charts: [chart],
      prepare: ({ actions }) => actions.setPatientLocal(MAYA_ID, { safetyCheck }),
    });

    expect(screen.getByText('Lower dose: Peanut 10 mg')).toBeVisible();
  });

  test('turns Missed at the deadline while the list is open', async () => {
    const app = await openApp({ charts: [aChart({ reminders: [aReminder('19:00')] })] });

    await app.setTime(local('Thu 23:00'));

    expect(card('Maya')).toHaveAccessibleName(/Missed$/);
  });

  test('turns Due when a deferral ends', async () => {
    const app = await openApp({
      charts: [aChart({ entries: [deferredAt(local('Thu 17:00'), 3)] })],
    });
    expect(card('Maya')).toHaveAccessibleName(/Deferred$/);

    await app.setTime(local('Fri 07:00'));

    expect(card('Maya')).toHaveAccessibleName(/Due$/);
  });
});

test('each open reaction has a way into its guide', async () => {
  const reacting = (patient) => aChart({ patient, entries: [openReactionAt(local('Thu 18:00'))] });
  const app = await openApp({ charts: [reacting({}), reacting(THEO)] });

  await app.open('/');

  expect(screen.getAllByRole('button', { name: /^Open the guide for (Maya|Theo)$/ })).toHaveLength(
    2,
  );
});

test('the Reaction button opens the standard guide with no patient and no subscription', async () => {
  const app = await openApp({ subscription: 'none' });

  await app.press('Reaction');

  expect(screen.getByText('Throat tightness')).toBeVisible();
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

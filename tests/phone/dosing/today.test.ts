import {
  aChart,
  aClinicPlan,
  aMeasure,
  aMedication,
  aReminder,
  aStepCopy,
  aThreeFoodProtocol,
  local,
  lowerDoseAt,
  nextVisitSetAt,
  openReactionAt,
  pausedAt,
  reactionAt,
  resumedAt,
  takenAt,
  THEO,
  THEO_ID,
  visitAt,
} from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { HOME, openApp, openToday } from '../harness';

const clinicPlan = aClinicPlan();
const dose = takenAt(local('Thu 18:12'));

describe('before the dose', () => {
  test('the measure leads, with the food and its mg beneath', async () => {
    await openToday({ clinicPlan });

    expect(screen.getByText('mL of mix B')).toBeVisible();
    expect(screen.getByText('Peanut · 20 mg protein')).toBeVisible();
  });

  test('each of several foods has its own measure', async () => {
    await openToday({ clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol() }) });

    expect(
      screen.getAllByText(/^(3 peanut puffs|1.5 mL cashew milk|0.5 g egg powder)$/),
    ).toHaveLength(3);
  });

  test('a lower dose is counted, and says what follows it', async () => {
    await openToday({ clinicPlan, entries: [lowerDoseAt(local('Thu 09:00'))] });

    expect(screen.getByText('Lower dose 1 of 2')).toBeVisible();
    expect(screen.getByText('Peanut · 10 mg protein')).toBeVisible();
    expect(screen.getByText('Then back to 2 mL')).toBeVisible();
  });

  test('the next visit shows', async () => {
    const visit = nextVisitSetAt(local('Thu 09:00'), { day: '2027-01-12', timeOfDay: '10:00' });

    await openToday({ clinicPlan, entries: [visit] });

    expect(screen.getByText('Next visit Tuesday, 10:00 AM')).toBeVisible();
  });

  test('a new measure of the same dose is announced', async () => {
    const inMixA = aStepCopy(4, { measure: aMeasure(8, 'mL', 'mix A') });
    const entries = [takenAt(local('Wed 19:00'), { step: inMixA })];

    await openToday({ clinicPlan: { ...clinicPlan, version: 2 }, entries });

    expect(screen.getByText(/The measure has changed to 2 mL of mix B/)).toBeVisible();
  });

  test('a clinic’s note stays away once it is acknowledged', async () => {
    const note = {
      ...resumedAt(local('Thu 09:00')),
      authorName: 'Nina Park',
      note: 'Glad she is better',
    };
    const app = await openToday({ clinicPlan, entries: [note] });
    expect(screen.getByText('Nina Park, Riverside Allergy')).toBeVisible();

    await app.press('Got it');
    await app.restart(HOME);

    expect(screen.queryByText('Glad she is better')).toBeNull();
  });
});

describe('after the dose', () => {
  test('the watch time counts down', async () => {
    const app = await openToday({ entries: [dose] });

    await app.setTime(local('Thu 19:00'));

    expect(screen.getByText('Watch until 7:12 PM')).toBeVisible();
    expect(screen.getByLabelText('12 minutes left to watch')).toBeVisible();
  });

  test('the rest times show', async () => {
    await openToday({ entries: [dose] });

    expect(screen.getByText('No bed until 8:12 PM')).toBeVisible();
    expect(screen.getByText('No exercise or hot shower until 9:12 PM')).toBeVisible();
  });

  test('an office dose says so, and what to give from tomorrow', async () => {
    const step = aStepCopy(5, { plannedMg: 40 });
    const officeDose = takenAt(local('Thu 10:05'), { step, place: 'clinic' });

    await openToday({ clinicPlan: aClinicPlan({ stepId: 'step-5' }), entries: [officeDose] });

    expect(
      screen.getByText('Given at the clinic at 10:05 AM. No dose at home today'),
    ).toBeVisible();
    expect(screen.getByText('From tomorrow · Step 5 of 11')).toBeVisible();
    expect(screen.getByText('4 mL mix B')).toBeVisible();
  });

  test.each([
    ['by itself', []],
    ['with a pause', [pausedAt(local('Thu 12:00'))]],
  ])('a reaction to an office dose is told, %s', async (_, orders) => {
    const officeDose = takenAt(local('Thu 10:05'), { place: 'clinic' });
    const visit = visitAt(local('Thu 10:05'), { outcome: 'reacted', doseId: officeDose.id });

    await openToday({ clinicPlan, entries: [officeDose, visit, ...orders] });

    expect(screen.getByText('The clinic noted a reaction to it')).toBeVisible();
  });

  test.each([
    [
      'ten times the dose',
      [takenAt(local('Thu 18:12'), { takenMg: 200 })],
      /^Call your allergist for advice/,
    ],
    [
      'a severe reaction',
      [dose, reactionAt(local('Thu 18:20'), { tier: 'severe' })],
      /^Contact your allergist/,
    ],
  ])('%s takes the place of the routine advice', async (_, entries, advice) => {
    await openToday({ entries });

    expect(screen.getByText(advice)).toBeVisible();
    expect(screen.queryByText(/^(Watch until|Taken)/)).toBeNull();
  });
});

describe('How did it go?', () => {
  test.each([
    [['Fine'], 'fine'],
    [['Ate only part', 'About half'], 'ate_half'],
  ])('%j is saved with its dose', async (taps, outcome) => {
    const app = await openToday({ entries: [dose] });

    for (const tap of taps) await app.press(tap);

    expect(await app.serverEntries()).toContainEqual(
      expect.objectContaining({ doseId: dose.id, outcome }),
    );
  });

  test('a dose that was spat out is not to be repeated', async () => {
    const app = await openToday({ entries: [dose] });

    await app.press('Spat it out');

    expect(screen.getByText('Don’t give more today.')).toBeVisible();
  });

  test('a dose that was spat out reads Partly given', async () => {
    const app = await openToday({ entries: [dose] });

    await app.press('Spat it out');

    expect(screen.getByText(/^Partly given/)).toBeVisible();
  });

  test('an answer can be changed', async () => {
    const app = await openToday({ entries: [dose] });
    await app.press('Spat it out');

    await app.press('Change how it went');
    await app.press('Fine');

    expect(screen.getByText('It went fine')).toBeVisible();
  });

  test('the next morning, a spat-out dose does not forbid that day’s', async () => {
    const app = await openToday({ entries: [dose] });
    await app.press('Spat it out');

    await app.setTime(local('Fri 06:00'));

    expect(screen.getByText('Don’t give extra to make up for it.')).toBeVisible();
  });

  test('a reaction since the dose stands as the answer', async () => {
    await openToday({
      entries: [dose, reactionAt(local('Thu 18:20'), { symptoms: ['itchy_mouth'] })],
    });

    expect(screen.getByText('Mild reaction at 6:20 PM')).toBeVisible();
  });

  test('Something else opens the symptom picker', async () => {
    const app = await openToday({ entries: [dose] });

    await app.press('Something else');

    expect(screen.getByText('Throat tightness')).toBeVisible();
  });
});

test('a sibling’s open reaction leads to that sibling’s guide', async () => {
  const theo = aChart({ patient: THEO, entries: [openReactionAt(local('Thu 18:20'))] });
  const app = await openApp({ charts: [aChart(), theo] });
  await app.open(HOME);

  await app.press('Open the guide for Theo');

  expect(app.pathname()).toBe(`/patients/${THEO_ID}/reaction`);
  expect(screen.getByText(/^Theo/)).toBeVisible();
});

describe('the set-up checklist', () => {
  test.each([
    ['Set a daily reminder', `${HOME}/reminders`],
    ['Add epinephrine', `${HOME}/medications/new`],
    ['Add your allergist', `${HOME}/allergist`],
    ['Confirm your email', '/settings/confirm-email'],
  ])('"%s" opens its screen', async (row, screenPath) => {
    const app = await openToday({}, { emailConfirmed: false });

    await app.press(row);

    expect(app.pathname()).toBe(screenPath);
  });

  test('is gone once all is done', async () => {
    await openToday(
      { clinicPlan, reminders: [aReminder('19:00')], ownMedications: [aMedication()] },
      { prepare: ({ actions }) => actions.setPreferences({ emergencyNumber: '911' }) },
    );

    expect(screen.queryByText('Left to set up')).toBeNull();
  });
});

test('a dose that was given where it was still yesterday says which day it counts for', async () => {
  await openToday({ entries: [takenAt(local('Thu 07:00'), { day: '2027-01-06' })] });

  expect(screen.getByText(/^Last dose.*7:00\sAM \(counts for Wednesday\)/)).toBeVisible();
});

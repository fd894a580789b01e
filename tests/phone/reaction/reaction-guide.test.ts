import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import {
  aChart,
  aClinicPlan,
  aMedication,
  CETIRIZINE,
  local,
  takenAt,
  THEO,
  THEO_ID,
} from '@smidgen/dev/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import { GUIDE, HOME, openApp } from '../harness';

const USE_EPINEPHRINE = 'Use epinephrine 0.15 mg now';

const maya = aChart({
  entries: [takenAt(local('Thu 19:04'))],
  ownMedications: [aMedication(), CETIRIZINE],
});

const openGuide = (situation = {}) =>
  openApp({ now: local('Thu 19:22'), charts: [maya], path: GUIDE, ...situation });

async function giveEpinephrine() {
  const app = await openGuide();
  await app.press('Wheeze');
  await app.press('Done: Use epinephrine');
  return app;
}

describe('reaching help', () => {
  test('acceptance check 8: throat tightness is severe, with the patient’s epinephrine first and then the call', async () => {
    const app = await openGuide({ path: '/' });

    await app.press('Reaction');
    await app.press('Throat tightness');

    const [first, second] = screen.getAllByRole('button', { name: /^(Done|Call)/ });
    expect(screen.getByText('Severe reaction')).toBeVisible();
    expect(first).toHaveAccessibleName(`Done: ${USE_EPINEPHRINE}`);
    expect(second).toHaveAccessibleName('Call emergency 911');
  });

  test('epinephrine is two taps from Patient Home', async () => {
    const app = await openGuide({ path: HOME });

    fireEvent.press(screen.getByRole('button', { name: 'Reaction' }));
    await app.press('Severe or not sure');

    expect(screen.getByText(USE_EPINEPHRINE)).toBeVisible();
  });

  test('the dialer is two taps from Patient Home', async () => {
    const app = await openGuide({ path: HOME });

    fireEvent.press(screen.getByRole('button', { name: 'Reaction' }));
    await app.press('Call 911');

    expect(app.services.dialer.dialed).toEqual(['911']);
  });

  test.each([
    ['Maya', '0.15 mg'],
    ['Theo', '0.3 mg'],
  ])('of two patients, %s’s guide shows %s', async (name, dose) => {
    const theo = aChart({ patient: THEO, ownMedications: [aMedication({ dose: 0.3 })] });
    const app = await openGuide({ charts: [maya, theo], path: '/' });

    await app.press('Reaction');
    await app.press(`Help ${name}`);
    await app.press('Wheeze');

    expect(screen.getByText(`Use epinephrine ${dose} now`)).toBeVisible();
  });

  test.each([{ online: false }, { subscription: 'cancelled' }])(
    'the red tab opens it with %j',
    async (situation) => {
      const app = await openGuide({ path: HOME, ...situation });

      fireEvent.press(screen.getByRole('tab', { name: 'Reaction' }));
      await app.press('Wheeze');

      expect(screen.getByText(USE_EPINEPHRINE)).toBeVisible();
    },
  );

  test('on Welcome it shows the disclaimer, and then the standard plan with no dose', async () => {
    const app = await openGuide({ signedIn: false, path: '/' });

    await app.press('Help with a reaction');
    await app.press('I understand');
    await app.press('Wheeze');

    expect(screen.getByText('Use epinephrine now')).toBeVisible();
  });

  test('signed out, the timer rings and outlives a restart too', async () => {
    const app = await openGuide({ signedIn: false, disclaimerAccepted: true, path: '/reaction' });
    await app.press('Wheeze');
    await app.press('Done: Use epinephrine');

    await app.restart();

    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
    expect(app.services.notifier.pending()).toMatchObject([{ kind: 'second_dose' }]);
  });

  test('sisters who share a first name are told apart', async () => {
    const charts = [
      aChart({ patient: { name: 'Ana Sofia' } }),
      aChart({ patient: { ...THEO, name: 'Ana Lucia' } }),
    ];

    await openGuide({ charts });

    expect(screen.getByText('Ana Sofia')).toBeVisible();
  });

  test('the call button notes when the dialer opened', async () => {
    const app = await openGuide();

    await app.press('Call 911');

    expect(screen.getByText('Dialer opened 7:22 PM')).toBeVisible();
  });

  test('a phone with no dialer says which number to dial', async () => {
    const app = await openGuide();
    app.services.dialer.available = false;

    await app.press('Call 911');

    expect(screen.getByText(/Dial 911 on any phone/)).toBeVisible();
  });

  test('with a full disk it still guides, and says that nothing is being saved', async () => {
    const app = await openGuide();
    app.services.storage.failWrites = /./;

    await app.press('Wheeze');

    expect(screen.getByText(USE_EPINEPHRINE)).toBeVisible();
    expect(screen.getByText(/isn’t being saved/)).toBeVisible();
  });

  test('the screen stays awake until the guide is closed', async () => {
    const app = await openGuide();
    expect(app.services.isKeptAwake()).toBe(true);

    await app.press('Close');

    expect(app.services.isKeptAwake()).toBe(false);
  });
});

describe('as things change', () => {
  async function openMildSteps(situation = {}) {
    const app = await openGuide(situation);
    await app.press('Itchy skin');
    await app.press('Show what to do');
    return app;
  }

  test('the mild steps name the patient’s antihistamine and its dose', async () => {
    await openMildSteps();

    expect(screen.getByText('Cetirizine 5 mL (strength 1 mg/mL), by mouth')).toBeVisible();
  });

  test('a clinic’s plan decides the tier', async () => {
    const { tiers } = STANDARD_ACTION_PLAN;
    const moderate = { ...tiers.moderate, symptoms: ['itchy_skin'] };
    const actionPlan = { ...STANDARD_ACTION_PLAN, tiers: { ...tiers, moderate } };

    await openMildSteps({ charts: [aChart({ clinicPlan: aClinicPlan({ actionPlan }) })] });

    expect(screen.getByText('Moderate reaction')).toBeVisible();
  });

  test('"Getting worse or not sure" leads to epinephrine', async () => {
    const app = await openMildSteps();

    await app.press('Getting worse or not sure');

    expect(screen.getByText(USE_EPINEPHRINE)).toBeVisible();
  });

  test('a symptom in a second body system makes it severe, and the guide says why', async () => {
    const app = await openMildSteps();

    await app.press('Add a symptom');
    await app.press('Mild nausea');

    expect(screen.getByText(/more than one body system \(skin, gut\)/)).toBeVisible();
  });

  test('an antihistamine is not asked for again when the tier rises', async () => {
    const app = await openMildSteps();
    await app.press('Done: Give the antihistamine');

    await app.press('Add a symptom');
    await app.press('A few hives');
    await app.press('Show what to do');

    expect(screen.getByText('Moderate reaction')).toBeVisible();
    expect(screen.queryByText('Give the antihistamine')).not.toBeOnTheScreen();
  });

  test('epinephrine marked as given under the mild steps starts the timer and shows the call', async () => {
    const app = await openMildSteps();

    await app.press('Mark given: Epinephrine');

    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
    expect(screen.getByRole('button', { name: 'Call emergency 911' })).toBeVisible();
  });

  test('the system’s back goes from the steps to the symptoms', async () => {
    const app = await openMildSteps();

    await app.back();

    expect(screen.getByRole('checkbox', { name: 'Itchy skin' })).toBeChecked();
  });
});

describe('after epinephrine', () => {
  test('the step shows when it was done', async () => {
    await giveEpinephrine();

    expect(screen.getByText('Done 7:22 PM')).toBeVisible();
  });

  test('Undo brings the instruction back', async () => {
    const app = await giveEpinephrine();

    await app.press('Undo');

    expect(screen.getByText(USE_EPINEPHRINE)).toBeVisible();
  });

  test('a killed app starts again in the guide, with the timer still running', async () => {
    const app = await giveEpinephrine();

    await app.setTime(new Date('2027-01-07T19:24:30'));
    await app.restart();

    expect(screen.getByRole('timer')).toHaveTextContent('2:30');
  });

  test('five minutes on, the second dose takes the top of the screen', async () => {
    const app = await giveEpinephrine();

    await app.setTime(local('Thu 19:27'));

    expect(screen.getByRole('heading', { name: 'No better? Use a second dose' })).toBeVisible();
  });

  test('five minutes on, the phone vibrates and leaves the symptoms for the second dose', async () => {
    const app = await giveEpinephrine();
    await app.press('Add a symptom');

    await app.setTime(local('Thu 19:27'));

    expect(app.services.haptics.played.at(-1)).toBe('alarm');
    expect(screen.getByText('No better? Use a second dose')).toBeVisible();
  });

  test('with a full disk, the notification is still booked', async () => {
    const app = await openGuide();
    app.services.storage.failWrites = /./;

    await app.press('Wheeze');
    await app.press('Done: Use epinephrine');

    expect(app.services.notifier.pending()[0]).toMatchObject({ kind: 'second_dose' });
  });

  test('with two children’s reactions open, a restart opens the one last touched', async () => {
    const theo = aChart({
      patient: THEO,
      addedAt: local('Thu 19:10'),
      ownMedications: [aMedication({ dose: 0.3 })],
    });
    const app = await openGuide({ charts: [maya, theo] });
    await app.press('Wheeze');
    await app.setTime(local('Thu 19:23'));
    await app.restart(`/patients/${THEO_ID}/reaction`);
    await app.press('Wheeze');

    await app.restart();

    expect(screen.getByText('Use epinephrine 0.3 mg now')).toBeVisible();
  });

  test('the crew hears of a medicine that was marked as given below the steps', async () => {
    const app = await giveEpinephrine();

    await app.press('Mark given: Cetirizine');
    await app.press('Summary for the ambulance crew');

    expect(screen.getByText(/^Gave Cetirizine 5 mL.*, 7:22 PM$/)).toBeVisible();
  });

  test('the summary for the crew has the age, weight, last dose, symptoms and medicine', async () => {
    const app = await giveEpinephrine();

    await app.press('Summary for the ambulance crew');

    expect(screen.getByText(/^7 years old, 23 kg/)).toBeVisible();
    expect(screen.getByText('Peanut, 20 mg of protein')).toBeVisible();
    expect(screen.getByText('Since 7:22 PM')).toBeVisible();
    expect(screen.getByText('Gave epinephrine 0.15 mg, 7:22 PM')).toBeVisible();
  });
});

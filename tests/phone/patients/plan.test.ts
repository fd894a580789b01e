import {
  aClinicPlan,
  aStandardPlan,
  aStepCopy,
  local,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { openToday } from '../harness';

const clinicPlan = aClinicPlan();
const twoWeeksIn = { standardPlan: aStandardPlan({ stepSince: '2026-12-24' }) };

async function openPlan(facts) {
  const app = await openToday(facts);
  await app.press('Plan');
  return app;
}

async function stepDownToTwo(app) {
  await app.press('Record a step down');
  await app.press('New step');
  await app.press('Step 2');
  await app.press('Our allergist prescribed this step');
  await app.press('Save the lower step');
}

describe('the Plan tab', () => {
  test('gives the way so far', async () => {
    const firstDose = takenAt(new Date(2026, 10, 6, 19), { step: aStepCopy(1, { plannedMg: 3 }) });

    await openPlan({ clinicPlan, entries: [firstDose] });

    expect(screen.getByText('From 3 mg to 20 mg in 62 days')).toBeVisible();
  });

  test('folds the far-off steps until they are asked for', async () => {
    const app = await openPlan({ clinicPlan });
    expect(screen.queryByText('8 mL of mix B · 80 mg')).toBeNull();

    await app.press(/^6\smore steps/);

    expect(screen.getByText('8 mL of mix B · 80 mg')).toBeVisible();
  });

  test('does not count maintenance among the steps to come', async () => {
    await openPlan({});

    expect(screen.getByText('6 more steps')).toBeVisible();
  });

  test('words the clinic’s rules plainly', async () => {
    const app = await openPlan({ clinicPlan });

    await app.press('Dosing rules');

    expect(screen.getByText('Reduce the dose by 50%')).toBeVisible();
  });

  test('leads back to the Patient List when a link opened it', async () => {
    const app = await openPlan({});

    await app.press('Back');

    expect(app.pathname()).toBe('/');
  });

  test('leaves the step to the clinic in clinic mode', async () => {
    await openPlan({ clinicPlan });

    expect(screen.queryByRole('button', { name: /^Record/ })).toBeNull();
  });
});

describe('an up-dose', () => {
  test('says when it is first allowed', async () => {
    const app = await openPlan({ standardPlan: aStandardPlan({ stepSince: '2027-01-02' }) });

    await app.press('Record an up-dose');

    expect(screen.getByText('Not before Saturday, January 16')).toBeVisible();
  });

  test('needs the confirmation that a clinic gave it', async () => {
    const app = await openPlan(twoWeeksIn);
    await app.press('Record an up-dose');

    await app.press('Record the 40 mg up-dose');

    expect(screen.getByText('Tick the box to confirm.')).toBeVisible();
  });

  test('leads to the new step’s card on Today', async () => {
    const app = await openPlan(twoWeeksIn);
    await app.press('Record an up-dose');

    await app.press('40 mg was given in a clinic');
    await app.press('Record the 40 mg up-dose');

    expect(screen.getByText('Well done, Maya. From 20 mg to 40 mg.')).toBeVisible();
  });
});

describe('a step down', () => {
  test('becomes the current step', async () => {
    const app = await openPlan({});

    await stepDownToTwo(app);

    expect(screen.getByText('Step 2 of 11')).toBeVisible();
  });

  test('can be undone, with the days on the old step', async () => {
    const app = await openPlan({});
    await stepDownToTwo(app);

    await app.press('Undo the step down');
    await app.press('Undo it');

    expect(screen.getByText('Step 4 of 11')).toBeVisible();
    expect(screen.getByText(/day 10 of at least 14/)).toBeVisible();
  });
});

describe('the allergist in standard mode', () => {
  test('can be called from a hold once the number is entered', async () => {
    const app = await openToday({
      entries: [reactionAt(local('Thu 09:00'), { tier: 'moderate' })],
    });
    await app.press('Add the allergist’s number');
    await app.type('Allergist or clinic', 'Dr. Okafor');
    await app.type('Phone', '(202) 555-0199');
    await app.press('Save changes');

    await app.press('Call Dr. Okafor');

    expect(app.services.dialer.dialed).toEqual(['(202) 555-0199']);
  });

  test('has a next visit that the family enters', async () => {
    const app = await openPlan({});
    await app.press('Allergist and next visit');
    await app.pickDate('Day', new Date(2027, 0, 12));
    await app.pickDate('Time', new Date(2027, 0, 12, 10));

    await app.press('Save changes');
    await app.press('Today');

    expect(screen.getByText('Next visit Tuesday, 10:00 AM')).toBeVisible();
  });
});

import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import { aClinicPlan, aMedication } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { GUIDE, openToday } from '../harness';

async function openActionPlan(facts = {}) {
  const app = await openToday(facts);
  await app.press('Action plan');
  return app;
}

test('it fills in the patient’s medicine', async () => {
  await openActionPlan({ ownMedications: [aMedication({ dose: 0.3 })] });

  expect(screen.getByText('Use epinephrine 0.3 mg now')).toBeVisible();
});

test('a number in a step’s own words stays on one line with its unit', async () => {
  await openActionPlan();

  expect(screen.getByText(/in 5\u00a0minutes/, { normalizer: (text) => text })).toBeVisible();
});

test('it shows a tier at a time', async () => {
  const app = await openActionPlan();

  await app.press('Mild');

  expect(screen.getByText('Give the antihistamine')).toBeVisible();
  expect(screen.queryByText('Call 911')).not.toBeOnTheScreen();
});

test('it is shared as a PDF with the patient’s dose', async () => {
  const app = await openActionPlan({ ownMedications: [aMedication({ dose: 0.3 })] });

  await app.press('Share as a PDF');

  expect(app.services.sharing.shared).toEqual([
    {
      fileName: 'smidgen-action-plan-maya-2027-01-07.pdf',
      content: expect.stringMatching(/Use epinephrine 0.3\smg now/),
    },
  ]);
});

test('it says whose plan it is', async () => {
  await openActionPlan({
    clinicPlan: aClinicPlan({ actionPlan: STANDARD_ACTION_PLAN }),
  });

  expect(screen.getByText('Set by Riverside Allergy')).toBeVisible();
});

test('a changed emergency number is the one that the guide dials after a restart', async () => {
  const app = await openActionPlan();
  await app.press('Emergency number');
  await app.type('Number to call', ' 0 0 0 ');
  await app.press('Save number');

  await app.restart(GUIDE);
  await app.press('Call 000');

  expect(app.services.dialer.dialed).toEqual(['000']);
});

test('an emergency number in words is refused', async () => {
  const app = await openActionPlan();
  await app.press('Emergency number');

  await app.type('Number to call', 'ambulance');
  await app.press('Save number');

  expect(screen.getByText(/Enter the number in digits/)).toBeVisible();
});

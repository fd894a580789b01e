import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import { MAYA_ID, aChart, aClinicPlan, aMedication } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { openApp } from './harness';

const HOME = `/patients/${MAYA_ID}`;
const NO_EPINEPHRINE = 'No epinephrine recorded';

const openHome = (facts = {}) => openApp({ charts: [aChart(facts)], path: HOME });

async function openPage(page: string, facts = {}) {
  const app = await openHome(facts);
  await app.press(page);
  return app;
}

describe('Medications', () => {
  const ownMedications = [aMedication({ name: 'School pen' })];
  const clinicPlan = aClinicPlan({ medications: [aMedication({ name: 'Clinic pen', dose: 0.3 })] });

  test('Patient Home asks for epinephrine until a device is picked', async () => {
    const app = await openHome();

    await app.press(NO_EPINEPHRINE);
    await app.press('Auto-injector 0.3 mg');
    await app.press('Save medicine');

    expect(app.pathname()).toBe(HOME);
    expect(screen.queryByText(NO_EPINEPHRINE)).not.toBeOnTheScreen();
  });

  test('a liquid typed with a decimal comma is listed with its dose, unit and route', async () => {
    const app = await openPage('Medications', { ownMedications });

    await app.press('Add a medicine');
    await app.type('Name', 'Cetirizine');
    await app.type('Dose', '2,5');
    await app.type('Strength', '1 mg/mL');
    await app.press('Save medicine');

    expect(screen.getByText('2.5 mL · By mouth')).toBeVisible();
  });

  test('an edited dose is the one that the guide shows', async () => {
    const app = await openPage('Medications', { ownMedications });
    await app.press('School pen');
    await app.type('Dose', '0.3');
    await app.press('Save medicine');

    await app.open(`${HOME}/reaction`);
    await app.press('Wheeze');

    expect(screen.getByText('Use epinephrine 0.3 mg now')).toBeVisible();
  });

  test('an epinephrine dose with a lost decimal mark is refused', async () => {
    const app = await openPage('Medications', { ownMedications });
    await app.press('School pen');

    await app.type('Dose', '15');
    await app.press('Save medicine');

    expect(screen.getByText(/more than the largest device holds/)).toBeVisible();
  });

  test('a deleted medicine leaves the list', async () => {
    const app = await openPage('Medications', { ownMedications });
    await app.press('School pen');

    await app.press('Delete medicine');
    await app.press('Delete');

    expect(screen.getByText('No medicines yet')).toBeVisible();
  });

  test('the clinic’s medicines cannot be opened for editing', async () => {
    await openPage('Medications', { clinicPlan });

    expect(screen.getByText('Clinic pen')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Clinic pen/ })).not.toBeOnTheScreen();
  });

  test('the family’s own says so when the guide uses the clinic’s', async () => {
    await openPage('Medications', { clinicPlan, ownMedications });

    expect(screen.getByText('The Reaction Guide shows Clinic pen 0.3 mg instead.')).toBeVisible();
  });

  test('an expiry date within 30 days warns on Patient Home', async () => {
    const app = await openPage('Medications', { ownMedications });
    await app.press('School pen');
    await app.pickDate('Expiry date (optional)', new Date(2027, 0, 31, 12));
    await app.press('Save medicine');

    await app.back();

    expect(screen.getByText('School pen expires soon')).toBeVisible();
  });
});

describe('Action Plan', () => {
  test('it fills in the patient’s medicine', async () => {
    await openPage('Action plan', { ownMedications: [aMedication({ dose: 0.3 })] });

    expect(screen.getByText('Use epinephrine 0.3 mg now')).toBeVisible();
  });

  test('it says whose plan it is', async () => {
    await openPage('Action plan', {
      clinicPlan: aClinicPlan({ actionPlan: STANDARD_ACTION_PLAN }),
    });

    expect(screen.getByText('Set by Riverside Allergy')).toBeVisible();
  });

  test('a changed emergency number is the one that the guide dials after a restart', async () => {
    const app = await openPage('Action plan');
    await app.press('Emergency number');
    await app.type('Number to call', ' 0 0 0 ');
    await app.press('Save number');

    await app.restart(`${HOME}/reaction`);
    await app.press('Call 000');

    expect(app.services.dialer.dialed).toEqual(['000']);
  });

  test('an emergency number in words is refused', async () => {
    const app = await openPage('Action plan');
    await app.press('Emergency number');

    await app.type('Number to call', 'ambulance');
    await app.press('Save number');

    expect(screen.getByText(/Enter the number in digits/)).toBeVisible();
  });
});

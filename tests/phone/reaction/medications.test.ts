import { aClinicPlan, aMedication } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { GUIDE, HOME, openToday } from '../harness';

const NO_EPINEPHRINE = 'Add epinephrine';

async function openMedications(facts = {}) {
  const app = await openToday(facts);
  await app.press('Medications');
  return app;
}

describe('Medications', () => {
  const ownMedications = [aMedication({ name: 'School pen' })];
  const clinicPlan = aClinicPlan({ medications: [aMedication({ name: 'Clinic pen', dose: 0.3 })] });

  test('Patient Home asks for epinephrine until a device is picked', async () => {
    const app = await openToday();

    await app.press(NO_EPINEPHRINE);
    await app.press('Auto-injector 0.3 mg');
    await app.press('Save medicine');

    expect(app.pathname()).toBe(HOME);
    expect(screen.queryByText(NO_EPINEPHRINE)).not.toBeOnTheScreen();
  });

  test('a liquid typed with a decimal comma is listed with its dose, unit and route', async () => {
    const app = await openMedications({ ownMedications });

    await app.press('Add a medicine');
    await app.type('Name', 'Cetirizine');
    await app.type('Dose', '2,5');
    await app.type('Strength', '1 mg/mL');
    await app.press('Save medicine');

    expect(screen.getByText('2.5 mL · By mouth')).toBeVisible();
  });

  test('an edited dose is the one that the guide shows', async () => {
    const app = await openMedications({ ownMedications });
    await app.press('School pen');
    await app.type('Dose', '0.3');
    await app.press('Save medicine');

    await app.open(GUIDE);
    await app.press('Wheeze');

    expect(screen.getByText('Use epinephrine 0.3 mg now')).toBeVisible();
  });

  test('an epinephrine dose with a lost decimal mark is refused', async () => {
    const app = await openMedications({ ownMedications });
    await app.press('School pen');

    await app.type('Dose', '15');
    await app.press('Save medicine');

    expect(screen.getByText(/more than the largest device holds/)).toBeVisible();
  });

  test('3 mL typed for an antihistamine does not carry over to epinephrine', async () => {
    const app = await openMedications({ ownMedications });
    await app.press('Add a medicine');
    await app.type('Dose', '3');

    await app.press('Epinephrine');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
    expect(screen.getByText('By injection')).toBeVisible();
  });

  test('a stored dose that can’t be right asks to be corrected until it is', async () => {
    const app = await openToday({
      ownMedications: [aMedication({ name: 'Pen', dose: 3, unit: 'mL', route: 'oral' })],
    });

    await app.press('Pen needs correcting');
    await app.press('3 mL · By mouth');
    await app.press('Auto-injector 0.3 mg');
    await app.press('Save medicine');

    expect(screen.getByText('0.3 mg · By injection')).toBeVisible();
    expect(screen.queryByText('Needs correcting')).not.toBeOnTheScreen();
  });

  test('a deleted medicine leaves the list', async () => {
    const app = await openMedications({ ownMedications });
    await app.press('School pen');

    await app.press('Delete medicine');
    await app.press('Delete');

    expect(screen.getByText('No medicines yet')).toBeVisible();
  });

  test('the clinic’s medicines cannot be opened for editing', async () => {
    await openMedications({ clinicPlan });

    expect(screen.getByText('Clinic pen')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Clinic pen/ })).not.toBeOnTheScreen();
  });

  test('the family’s own says so when the guide uses the clinic’s', async () => {
    await openMedications({ clinicPlan, ownMedications });

    expect(screen.getByRole('button', { name: /^School pen/ })).toHaveTextContent(
      /No step of the plan gives this/,
    );
  });

  test('an expiry date within 30 days warns on Patient Home', async () => {
    const app = await openMedications({ ownMedications });
    await app.press('School pen');
    await app.pickDate('Expiry date (optional)', new Date(2027, 0, 31, 12));
    await app.press('Save medicine');

    await app.back();

    expect(screen.getByText('School pen expires soon')).toBeVisible();
  });
});

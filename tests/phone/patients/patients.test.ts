import { aChart, aStandardPlan, local, takenAt, THEO } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { deletePatient, HOME, openApp } from '../harness';

async function fillInPatient({ birthDate = new Date(2019, 8, 14), ...situation } = {}) {
  const app = await openApp(situation);
  await app.press('Add patient');
  await app.type('Name', 'Maya');
  await app.pickDate('Date of birth', birthDate);
  await app.press('My allergist isn’t on Smidgen');
  return app;
}

async function serverData(app, type) {
  const records = await app.serverRecords();
  return records.filter(({ record }) => record.type === type).map(({ record }) => record.data);
}

describe('adding a patient', () => {
  test('acceptance check 2: on a trial, a new standard patient’s home shows the step 1 dose', async () => {
    const app = await fillInPatient({ subscription: 'trial' });

    await app.press('Save patient');
    await app.press('No, not at the clinic');
    await app.press('Skip for now');

    expect(screen.getByText('Step 1 of 11')).toBeVisible();
    expect(screen.getByText('3')).toBeVisible();
    expect(screen.getByText('Due')).toBeVisible();
  });

  test('a first dose that the clinic gave today is that day’s dose', async () => {
    const app = await fillInPatient({ charts: [aChart({ patient: THEO })] });
    await app.press('Save patient');

    await app.press('Yes, it was given at the clinic');

    expect(screen.getByText(/No dose at home today/)).toBeVisible();
  });

  test('the first patient leads straight to choosing a reminder time', async () => {
    const app = await fillInPatient();
    await app.pickDate('On this step since', new Date(2026, 11, 29));

    await app.press('Save patient');

    expect(app.pathname()).toMatch(/first-reminder$/);
  });

  test('the first patient’s form shows the emergency number', async () => {
    await openApp({ path: '/add-patient' });

    expect(screen.getByText('911')).toBeVisible();
  });

  test('the name and birth date of a patient on the account lead to that patient', async () => {
    const app = await fillInPatient({ charts: [aChart()] });
    expect(screen.queryByText('Save patient')).toBeNull();

    await app.press('Open Maya');

    expect(app.pathname()).toBe(HOME);
  });

  test('someone else with that name and birth date can be added', async () => {
    const app = await fillInPatient({ charts: [aChart()] });

    await app.press('This is someone else');
    await app.press('Save patient');

    expect(await serverData(app, 'patient')).toHaveLength(2);
  });

  test('a bare weight on a US phone is in pounds', async () => {
    const app = await fillInPatient();
    await app.type('Weight (optional)', '28');

    await app.press('Save patient');

    expect(await serverData(app, 'patient')).toMatchObject([{ weightKg: 12.701 }]);
  });

  test('the picked step and its first day are saved', async () => {
    const app = await fillInPatient();
    await app.press('Current step');
    await app.press('Step 4');
    await app.pickDate('On this step since', new Date(2026, 11, 29));

    await app.press('Save patient');

    expect(await serverData(app, 'standardPlan')).toMatchObject([
      { stepId: 'standard-4', stepSince: '2026-12-29' },
    ]);
  });

  test('the picked epinephrine is saved', async () => {
    const app = await fillInPatient();
    await app.press(/0\.15\smg/);

    await app.press('Save patient');

    expect(await serverData(app, 'medication')).toMatchObject([
      { kind: 'epinephrine', dose: 0.15 },
    ]);
  });

  test('no step is assumed for a two-year-old', async () => {
    const app = await fillInPatient({ birthDate: new Date(2024, 5, 1) });

    await app.press('Save patient');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose the step/);
  });

  test('a baby’s date of birth must be confirmed', async () => {
    const app = await fillInPatient({ birthDate: new Date(2026, 5, 1) });

    await app.press('Save patient');

    expect(screen.getByText('Confirm the date of birth, or correct it.')).toBeVisible();
  });

  test('an empty form gets a message beside each field that is needed', async () => {
    const app = await openApp({ path: '/add-patient' });

    await app.press('Save patient');

    const [name, birthDate, mode] = screen.getAllByRole('alert');
    expect(name).toHaveTextContent('Enter a name.');
    expect(birthDate).toHaveTextContent('Choose the date of birth.');
    expect(mode).toHaveTextContent('Choose one of these.');
  });

  test('a weight in stone gets a message, and the form keeps what was typed', async () => {
    const app = await fillInPatient();
    await app.type('Weight (optional)', '3 st');

    await app.press('Save patient');

    expect(screen.getByRole('alert')).toHaveTextContent('This field is in lb, not st.');
    expect(screen.getByLabelText('Weight (optional)')).toHaveDisplayValue('3 st');
  });

  test('a failed write says so and keeps the form', async () => {
    const app = await fillInPatient();
    app.services.storage.failWrites = /./;

    await app.press('Save patient');

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  test('leaving a filled-in form asks first', async () => {
    const app = await fillInPatient();

    await app.back();
    await app.press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  test('a discarded form adds nobody', async () => {
    const app = await fillInPatient();

    await app.press('Close');
    await app.press('Discard');

    expect(screen.getByText('Add your first patient')).toBeVisible();
  });
});

const openEditPatient = (charts = [aChart()]) => openApp({ charts, path: `${HOME}/edit` });

describe('editing a patient', () => {
  const pickedAt = local('Thu 09:00').toISOString();
  const pickedThisMorning = aChart({ standardPlan: aStandardPlan({ pickedAt }) });

  test('a new name shows on the Patient List', async () => {
    const app = await openApp({ charts: [aChart()] });
    await app.press('Maya');
    await app.press('Plan');
    await app.press('Edit patient');
    await app.type('Name', 'Maia');

    await app.press('Save changes');
    await app.press('Back');

    expect(screen.getByRole('button', { name: /^Maia, Standard/ })).toBeVisible();
  });

  test('a new name leaves the weight exactly as it was', async () => {
    const app = await openEditPatient();
    await app.type('Name', 'Maia');

    await app.press('Save changes');

    expect(await serverData(app, 'patient')).toMatchObject([{ name: 'Maia', weightKg: 23 }]);
  });

  test('a step that was just picked can be corrected', async () => {
    const app = await openEditPatient([pickedThisMorning]);
    await app.press('Correct the step');
    await app.press('Current step');
    await app.press('Step 2');

    await app.press('Save plan');

    expect(screen.getByText('Step 2 · 6 mg')).toBeVisible();
  });

  test('after 24 hours the step can no longer be corrected', async () => {
    const app = await openEditPatient([pickedThisMorning]);

    await app.setTime(local('Fri 09:00'));

    expect(screen.queryByText('Correct the step')).not.toBeOnTheScreen();
  });
});

describe('deleting a patient', () => {
  test('another name deletes nothing', async () => {
    const app = await openEditPatient();

    await deletePatient(app, 'Theo');

    expect(screen.getByRole('alert')).toHaveTextContent('That doesn’t match the name.');
    expect(await serverData(app, 'patient')).toHaveLength(1);
  });

  test('a sister with the same first name is asked for by both names', async () => {
    const sisters = [{ name: 'Ana Sofia Ruiz' }, { ...THEO, name: 'Ana Lucia Ruiz' }];
    const app = await openEditPatient(sisters.map((patient) => aChart({ patient })));

    await app.press('Delete patient');

    expect(screen.getByLabelText('Type “Ana Sofia” to confirm')).toBeVisible();
  });

  test('the typed name removes the patient’s records from the server', async () => {
    const app = await openEditPatient([aChart({ entries: [takenAt(local('Wed 19:00'))] })]);

    await deletePatient(app, 'maya');

    expect(await app.serverRecords()).toEqual([]);
  });

  test('the Patient List then shows only the others', async () => {
    const app = await openEditPatient([aChart(), aChart({ patient: THEO })]);
    await app.type('Name', 'An unsaved change');

    await deletePatient(app, 'Maya');

    expect(screen.getByRole('button', { name: /, Standard/ })).toHaveTextContent(/Theo/);
  });
});

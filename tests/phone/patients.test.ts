import { MAYA_ID, THEO, aChart, aStandardPlan, takenAt } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { openApp } from './harness';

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

    expect(screen.getByLabelText('Step 1 of 11')).toBeVisible();
    expect(screen.getByText('3 mg')).toBeVisible();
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

  test('a weight in pounds gets a message, and the form keeps what was typed', async () => {
    const app = await fillInPatient();
    await app.type('Weight (optional)', '50 lb');

    await app.press('Save patient');

    expect(screen.getByRole('alert')).toHaveTextContent('This field is in kg, not lb.');
    expect(screen.getByLabelText('Weight (optional)')).toHaveDisplayValue('50 lb');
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

const openEditPatient = (charts = [aChart()]) =>
  openApp({ charts, path: `/patients/${MAYA_ID}/edit` });

describe('editing a patient', () => {
  const pickedAt = new Date(2027, 0, 7, 9).toISOString();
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

    await app.setTime(new Date(2027, 0, 8, 9));

    expect(screen.queryByText('Correct the step')).not.toBeOnTheScreen();
  });
});

describe('deleting a patient', () => {
  async function deleteByTyping(app, name) {
    await app.press('Delete patient');
    await app.type('Type “Maya” to confirm', name);
    await app.press('Delete for good');
  }

  test('another name deletes nothing', async () => {
    const app = await openEditPatient();

    await deleteByTyping(app, 'Theo');

    expect(screen.getByRole('alert')).toHaveTextContent('That doesn’t match the name.');
    expect(await serverData(app, 'patient')).toHaveLength(1);
  });

  test('the typed name removes the patient’s records from the server', async () => {
    const app = await openEditPatient([aChart({ entries: [takenAt(new Date(2027, 0, 6, 19))] })]);

    await deleteByTyping(app, 'maya');

    expect(await app.serverRecords()).toEqual([]);
  });

  test('the Patient List then shows only the others', async () => {
    const app = await openEditPatient([aChart(), aChart({ patient: THEO })]);
    await app.type('Name', 'An unsaved change');

    await deleteByTyping(app, 'Maya');

    expect(screen.getByRole('button', { name: /, Standard/ })).toHaveTextContent(/Theo/);
  });
});

import { addTemplate } from '@smidgen/api/src/clinic/templates';
import {
  aFood,
  aProtocol,
  aThreeFoodProtocol,
  dailyDoses,
  local,
  stepsOf,
  takenAt,
} from '@smidgen/dev/samples';
import { addPatient, expect, press, stored, test } from '../harness';

const currentStep = (page) => page.getByRole('region', { name: 'Current step' });

async function openVisit(page, admin, outcome, facts = {}) {
  const path = await addPatient(admin, { entries: dailyDoses(9, local('Wed 19:00')), ...facts });
  await page.goto(path);
  await press(page, 'Record visit');
  if (outcome) await page.getByLabel(outcome).check();
  return path;
}

test('a tolerated visit moves the patient up, and sets the next visit', async ({ page, admin }) => {
  await openVisit(page, admin, 'Tolerated');

  await press(page, 'In 2 weeks');
  await press(page, 'Save visit');

  await expect(currentStep(page)).toContainText('40 mg');
  await expect(page.getByRole('button', { name: 'Thu Jan 21' })).toBeVisible();
});

test('the form says what the family will be told after a reaction', async ({ page, admin }) => {
  await openVisit(page, admin, 'Reacted');

  await expect(page.getByRole('dialog').getByRole('status')).toContainText(
    /No dose at home today.*Next dose: Peanut 20\smg/,
  );
});

test('a reaction to the current step’s dose warns that the family will give it again', async ({
  page,
  admin,
}) => {
  await openVisit(page, admin, 'Reacted');

  await page.getByLabel('Dosed on step').selectOption('step-4');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'reacted to Peanut 20 mg at the clinic',
  );
});

test('a visit with no dose warns that the first one will be at home', async ({ page, admin }) => {
  await openVisit(page, admin, 'Not dosed', { entries: [], addedAt: local('Thu 09:00') });

  await expect(page.getByRole('dialog')).toContainText('starts Peanut at home');
});

test('a visit is not saved until its outcome is chosen', async ({ page, admin }) => {
  await openVisit(page, admin);

  await press(page, 'Save visit');

  await expect(page.getByText('Choose how it went.')).toBeVisible();
});

test('Save after a lost reply does not move the patient up twice', async ({ page, admin }) => {
  const path = await openVisit(page, admin, 'Tolerated');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/visits', loseReply, { times: 1 });
  await press(page, 'Save visit');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();

  await press(page, 'Save visit');

  await expect(page.getByText('Visit recorded')).toBeVisible();
  expect((await stored(page, path)).plan).toMatchObject({ stepId: 'step-5', version: 2 });
});

test('one food moves up, one is kept and one is dropped', async ({ page, admin }) => {
  await openVisit(page, admin, 'Tolerated', {
    plan: { protocol: aThreeFoodProtocol() },
    entries: [],
  });
  await page.getByLabel('Dosed on step').selectOption('step-5');

  await page.getByRole('combobox', { name: 'Cashew' }).selectOption('Keep');
  await page.getByRole('combobox', { name: 'Egg' }).selectOption('Drop');
  await press(page, 'Save visit');

  await expect(currentStep(page)).toContainText(/320 mgPeanut.*25 mgCashew/);
  await expect(currentStep(page)).not.toContainText('Egg');
});

test('a food is added from another of the clinic’s protocols', async ({ page, admin }) => {
  const steps = stepsOf([1, 2].map((plannedMg) => [aFood({ name: 'Sesame', plannedMg })]));
  await addTemplate(admin, 'protocol', aProtocol({ name: 'Sesame ladder', steps }));
  await openVisit(page, admin, 'Tolerated');

  await press(page, 'Add a food');
  await page.getByLabel('New food').selectOption('Sesame · Sesame ladder');
  await page.getByLabel('Starting amount').selectOption({ index: 1 });
  await press(page, 'Save visit');

  await expect(currentStep(page)).toContainText(/40 mgPeanut.*1 mgSesame/);
});

test('Record visit names a smaller dose that the family logged at the clinic', async ({
  page,
  admin,
}) => {
  const dose = takenAt(local('Thu 10:00'), { place: 'clinic', takenMg: 6 });
  await page.goto(await addPatient(admin, { entries: [dose] }));

  await press(page, 'Record visit');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'The family logged 6 mg at the clinic that day',
  );
});

import {
  aFood,
  aMeasure,
  aProtocol,
  local,
  lowerDoseAt,
  pausedAt,
  reactionAt,
  stepsOf,
  takenAt,
} from '@smidgen/dev/samples';
import { addPatient, expect, logRows, press, test } from '../harness';

async function pressInMore(page, name) {
  await press(page, 'More');
  await press(page, name);
}

async function orderHalfForTwoDoses(page) {
  await page.getByLabel('Give', { exact: true }).fill('50%');
  await page.getByLabel('For', { exact: true }).fill('2');
}

const preview = (page) => page.getByRole('dialog').getByRole('status');

async function chooseStep(page, stepId) {
  await pressInMore(page, 'Change step');
  await page.getByLabel('New step').selectOption(stepId);
}

test('a step change shows the old and the new dose first', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await chooseStep(page, 'step-5');

  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([/Peanut20\smg.*40\smg/]);
});

test('a step change to more than double the dose warns', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await chooseStep(page, 'step-6');

  await expect(page.getByRole('alert')).toHaveText('That is more than double the current dose.');
});

test('a confirmed step down becomes the current step', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await chooseStep(page, 'step-3');
  await press(page, 'Change to 12 mg');

  await expect(page.getByRole('region', { name: 'Current step' })).toContainText('12 mg');
});

test('after a change, the page says that the phone lacks it', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));
  await expect(page.getByText('The phone has the current plan')).toBeVisible();

  await chooseStep(page, 'step-5');
  await press(page, 'Change to 40 mg');

  await expect(page.getByText('phone does not have the current plan')).toBeVisible();
});

test('a pause is logged with its note', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await pressInMore(page, 'Pause dosing');
  await page.getByLabel('Note for the family').fill('Until the lung test');
  await press(page, 'Pause dosing');

  await expect(logRows(page)).toHaveText([/Dosing paused.*Until the lung test/]);
});

test('Escape does not throw a typed note away', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));
  await pressInMore(page, 'Pause dosing');
  await page.getByLabel('Note for the family').fill('Until the lung test');

  await page.keyboard.press('Escape');

  await expect(page.getByLabel('Note for the family')).toHaveValue('Until the lung test');
});

test('paused dosing can be resumed', async ({ page, admin }) => {
  await page.goto(await addPatient(admin, { entries: [pausedAt(local('Thu 09:00'))] }));

  await press(page, 'Resume dosing');
  await press(page.getByRole('dialog'), 'Resume dosing');

  await expect(logRows(page).first()).toContainText('Dosing resumed');
});

test('a released hold is logged, and its notice goes', async ({ page, admin }) => {
  const entries = [reactionAt(local('Thu 09:00'), { tier: 'moderate' })];
  await page.goto(await addPatient(admin, { entries }));
  await expect(page.getByText('On hold').first()).toBeVisible();

  await press(page, 'Release hold');
  await press(page.getByRole('dialog'), 'Release hold');

  await expect(logRows(page).first()).toContainText('Released by the clinic');
  await expect(page.getByText('On hold')).toBeHidden();
});

test('a hold can be released on a lower dose', async ({ page, admin }) => {
  const entries = [reactionAt(local('Thu 09:00'), { tier: 'moderate' })];
  await page.goto(await addPatient(admin, { entries }));
  await press(page, 'Release hold');

  await press(page, 'Start on a lower dose');
  await orderHalfForTwoDoses(page);
  await press(page, 'Release hold');

  await expect(page.getByText('Lower dose 1 of 2 comes next: Peanut 10 mg')).toBeVisible();
});

test('a resume on a lower dose says which one it replaces', async ({ page, admin }) => {
  const entries = [lowerDoseAt(local('Thu 09:00')), pausedAt(local('Thu 10:00'))];
  await page.goto(await addPatient(admin, { entries }));
  await press(page, 'Resume dosing');

  await press(page, 'Start on a lower dose');

  await expect(page.getByRole('dialog')).toContainText('the lower dose in force, which is at 50%');
});

test('a release while paused promises no next dose', async ({ page, admin }) => {
  const entries = [
    reactionAt(local('Thu 09:00'), { tier: 'moderate' }),
    pausedAt(local('Thu 10:00')),
  ];
  await page.goto(await addPatient(admin, { entries }));

  await press(page, 'Release hold');

  await expect(preview(page)).toContainText('No dose until you resume dosing.');
  await expect(preview(page)).not.toContainText(/Next dose|Due at home/);
});

test('a lower dose that the family can’t measure warns first', async ({ page, admin }) => {
  const steps = stepsOf([[aFood({ plannedMg: 80, measure: aMeasure(1, 'piece', 'puff', 1) })]]);
  const plan = { protocol: aProtocol({ steps }), stepId: 'step-1' };
  await page.goto(await addPatient(admin, { plan }));

  await pressInMore(page, 'Lower the dose');
  await orderHalfForTwoDoses(page);

  await expect(page.getByRole('alert')).toContainText('less than the family can measure');
});

test('a review can leave a follow-up, which keeps the patient on the list that day', async ({
  page,
  admin,
}) => {
  await page.goto(await addPatient(admin, { entries: [reactionAt(local('Thu 09:00'))] }));

  await press(page, 'Mark reviewed');
  await page.getByLabel('Follow up on').fill('2027-01-07');
  await press(page, 'Mark reviewed');
  await press(page, 'Patients');

  await expect(page.getByRole('cell', { name: 'Follow-up due', exact: true })).toBeVisible();
});

test('a parent’s phone that is added can be called from the page', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await press(page, 'Add a parent’s phone');
  await page.getByLabel('Parent’s phone').fill('(202) 555-0117');
  await press(page, 'Save');

  const link = page.getByRole('link', { name: '(202) 555-0117' });
  await expect(link).toHaveAttribute('href', 'tel:2025550117');
});

test('an unlinked patient can no longer be opened', async ({ page, admin }) => {
  const maya = await addPatient(admin);
  await page.goto(maya);
  await pressInMore(page, 'Unlink');
  await press(page.getByRole('dialog'), 'Unlink');
  await expect(page.getByText('No patients yet')).toBeVisible();

  await page.goto(maya);

  await expect(page.getByText('This patient isn’t linked to your clinic')).toBeVisible();
});

test('a colleague’s order that loads behind an open form is not replaced unseen', async ({
  page,
  admin,
}) => {
  const path = await addPatient(admin);
  await page.goto(path);
  await pressInMore(page, 'Lower the dose');
  await orderHalfForTwoDoses(page);
  const data = { stages: [{ percentOfDose: 25, doseCount: 3 }] };
  await page.request.post(`/portal-api${path}/lower-dose`, { data, failOnStatusCode: true });
  await page.dispatchEvent('body', 'visibilitychange');
  await page.getByText('It replaces the lower dose in force').waitFor();

  await press(page.getByRole('dialog'), 'Lower the dose');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Someone else gave an order',
  );
});

test('a restart after days that have not synced is not stated as certain', async ({
  page,
  admin,
}) => {
  const protocol = aProtocol({ restartRules: [{ afterDays: 2, percentOfDose: 50, doseCount: 2 }] });
  const dose = takenAt(local('Mon 19:00'));
  const sync = { lastSyncAt: dose.deviceTime };

  await page.goto(await addPatient(admin, { plan: { protocol }, entries: [dose], sync }));

  await expect(page.getByText('comes next, if no dose is missing from the log')).toBeVisible();
});

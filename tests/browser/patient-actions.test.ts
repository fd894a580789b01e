import { pausedAt, reactionAt } from '@smidgen/dev/samples';
import { addPatient, at, expect, logRows, press, test } from './harness';

async function chooseStep(page, stepId) {
  await press(page, 'Change step');
  await page.getByLabel('New step').selectOption(stepId);
}

test('a step change shows the old and the new dose first', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await chooseStep(page, 'step-5');

  await expect(page.getByRole('status')).toHaveText(/Now20\smg.*Next dose40\smg/);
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
  await expect(page.getByText('and has the current plan')).toBeVisible();

  await chooseStep(page, 'step-5');
  await press(page, 'Change to 40 mg');

  await expect(page.getByText('doesn’t have the current plan yet')).toBeVisible();
});

test('a pause is logged with its note', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await press(page, 'Pause dosing');
  await page.getByLabel('Note for the family').fill('Until the lung test');
  await press(page, 'Pause dosing');

  await expect(logRows(page)).toHaveText([/Dosing paused.*Until the lung test/]);
});

test('Escape does not throw a typed note away', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));
  await press(page, 'Pause dosing');
  await page.getByLabel('Note for the family').fill('Until the lung test');

  await page.keyboard.press('Escape');

  await expect(page.getByLabel('Note for the family')).toHaveValue('Until the lung test');
});

test('paused dosing can be resumed', async ({ page, admin }) => {
  await page.goto(await addPatient(admin, { entries: [pausedAt(at('07T09:00'))] }));

  await press(page, 'Resume dosing');
  await press(page.getByRole('dialog'), 'Resume dosing');

  await expect(logRows(page).first()).toContainText('Dosing resumed');
});

test('a released hold is logged, and its notice goes', async ({ page, admin }) => {
  const entries = [reactionAt(at('07T09:00'), { tier: 'moderate' })];
  await page.goto(await addPatient(admin, { entries }));

  await press(page, 'Release hold');
  await press(page.getByRole('dialog'), 'Release hold');

  await expect(logRows(page).first()).toContainText('Released by the clinic');
  await expect(page.getByText('On hold')).toBeHidden();
});

test('an unlinked patient can no longer be opened', async ({ page, admin }) => {
  const maya = await addPatient(admin);
  await page.goto(maya);
  await press(page, 'Unlink');
  await press(page.getByRole('dialog'), 'Unlink');
  await expect(page.getByText('No patients yet')).toBeVisible();

  await page.goto(maya);

  await expect(page.getByText('This patient isn’t linked to your clinic')).toBeVisible();
});

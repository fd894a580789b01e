import { addPatient, expect, item, press, save, stored, test } from '../harness';

let maya;

test.beforeEach(async ({ page, admin }) => {
  maya = await addPatient(admin);
  await page.goto(`${maya}/rules`);
});

const preview = (page) => page.getByRole('region', { name: 'Preview: Before the dose' });
const answerYes = (page, name) => press(preview(page).getByRole('group', { name }), 'Yes');
const storedRules = async (page) => (await stored(page, maya)).plan.protocol.rules;

test('the preview works a typed reduction out on the patient’s own dose', async ({ page }) => {
  await answerYes(page, 'fever');

  await item(page, 'Rule 1').getByLabel('Reduce by').fill('25');

  await expect(preview(page).getByRole('status')).toContainText('Reduce to 15 mg');
});

test('the preview lets a deferral beat a reduction', async ({ page }) => {
  await answerYes(page, 'fever');
  await answerYes(page, 'vaccination');

  await expect(preview(page).getByRole('status')).toContainText('Defer for 24 hours');
});

test('a new rule is saved with its question, trigger and outcome', async ({ page }) => {
  await press(page, 'Add rule');
  const rule = item(page, 'Rule 6');
  await rule.getByLabel('Question').fill('A loose tooth?');
  await rule.getByLabel('Trigger').selectOption('Dental work');
  await rule.getByLabel('If yes').selectOption('Reduce');
  await rule.getByLabel('Reduce by').fill('30');
  await save(page);

  expect((await storedRules(page)).at(-1)).toMatchObject({
    question: 'A loose tooth?',
    trigger: 'dental',
    outcome: 'reduce',
    reducePercent: 30,
  });
});

test('a removed rule is no longer asked', async ({ page }) => {
  await press(item(page, 'Rule 2'), 'Remove');
  await save(page);

  expect((await storedRules(page)).map(({ id }) => id)).toEqual([
    'illness',
    'dental',
    'exercise',
    'asthma',
  ]);
});

test('a reduction of 100% is refused beside its field', async ({ page }) => {
  const percent = item(page, 'Rule 1').getByLabel('Reduce by');
  await percent.fill('100');

  await press(page, 'Save');

  await expect(percent).toHaveAccessibleDescription(/from 1 to 99/);
});

test('the preview shows the reduced measure', async ({ page }) => {
  await answerYes(page, 'fever');

  await item(page, 'Rule 1').getByLabel('Reduce by').fill('33');

  await expect(preview(page).getByRole('status')).toContainText('1.3 mL of mix B, rounded down');
});

test.describe('a new restart rule', () => {
  test.beforeEach(async ({ page }) => {
    await press(page, 'Add restart rule');
    const rule = item(page, 'Restart rule 1');
    await rule.getByLabel('After at least').fill('2');
    await rule.getByLabel('Share of the dose').fill('50');
    await rule.getByLabel('For').fill('3');
  });

  test('shows in the preview with the patient’s own dose', async ({ page }) => {
    await expect(page.getByRole('region', { name: 'After days with no dose' })).toContainText(
      '2 days. Lower dose 1 of 3: 10 mg (1 mL of mix B)',
    );
  });

  test('is saved with the days that bring a hold', async ({ page }) => {
    await page.getByLabel('Hold dosing after').selectOption('5');
    await save(page);

    expect((await stored(page, maya)).plan.protocol).toMatchObject({
      holdAfterDays: 5,
      restartRules: [{ afterDays: 2, percentOfDose: 50, doseCount: 3 }],
    });
  });
});

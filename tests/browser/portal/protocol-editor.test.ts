import { addTemplate } from '@smidgen/api/src/clinic/templates';
import { ladderOf } from '@smidgen/dev/demo/protocols';
import { addPatient, expect, item, press, save, saveAndConfirm, stored, test } from '../harness';

let maya;

test.beforeEach(async ({ page, admin }) => {
  maya = await addPatient(admin);
  await page.goto(`${maya}/protocol`);
});

const storedSteps = async (page) => (await stored(page, maya)).plan.protocol.steps;

test('a dose in mcg with a decimal comma is stored exactly', async ({ page }) => {
  await item(page, 'Step 11').getByLabel('Dose').fill('0,7');
  await item(page, 'Step 11').getByLabel('Unit').selectOption('mcg');
  await saveAndConfirm(page);

  expect((await storedSteps(page))[10]).toMatchObject({
    id: 'step-11',
    foods: [{ plannedMg: 0.0007 }],
  });
});

test('an ambiguous dose gets the focus and a message', async ({ page }) => {
  const dose = item(page, 'Step 11').getByLabel('Dose');
  await dose.fill('1,000');

  await press(page, 'Save');

  await expect(dose).toHaveAccessibleDescription(/Is that 1 or 1000\?/);
  await expect(dose).toBeFocused();
});

test('a step that is more than double is not saved until it is confirmed', async ({ page }) => {
  await item(page, 'Step 11').getByLabel('Dose').fill('3000');

  await press(page, 'Save');

  await expect(page.getByRole('dialog')).toContainText(
    'Step 11 (3000 mg) is more than double step 10 (240 mg).',
  );
  expect((await storedSteps(page))[10].foods[0].plannedMg).toBe(300);
});

test('a new dose for the current step is confirmed beside the old one', async ({ page }) => {
  await item(page, 'Step 4').getByLabel('Dose').fill('22');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('from 20 mg (Peanut, oral) to 22 mg');

  await save(page, 'Confirm and save');

  expect((await stored(page, maya)).step.foods[0].plannedMg).toBe(22);
});

test('a food that is renamed to another allergen starts the step’s count again', async ({
  page,
}) => {
  await item(page, 'Step 4').getByLabel('Food').fill('Cashew');
  await page.getByLabel('No, a different one').check();
  await saveAndConfirm(page);

  expect((await stored(page, maya)).dayOnStep).toBe(1);
});

test('Save leads to the question about a renamed food', async ({ page }) => {
  await item(page, 'Step 4').getByLabel('Food').fill('Cashew');

  await press(page, 'Save');

  const question = page.getByRole('radiogroup', { name: 'the same allergen as “Peanut”?' });
  await expect(question).toHaveAccessibleDescription('Choose yes or no.');
  await expect(question).toBeInViewport();
});

test('the current step cannot be removed', async ({ page }) => {
  await expect(item(page, 'Step 4').getByRole('button', { name: 'Remove' })).toBeDisabled();
});

test('removing an earlier step leaves the patient on their dose', async ({ page }) => {
  await press(item(page, 'Step 1'), 'Remove');
  await save(page);

  expect((await stored(page, maya)).step).toMatchObject({ number: 3, foods: [{ plannedMg: 20 }] });
});

test('a duplicated step follows its original, with an id of its own', async ({ page }) => {
  await press(item(page, 'Step 4'), 'Duplicate');
  await save(page);

  const [original, duplicate] = (await storedSteps(page)).slice(3);
  expect(duplicate).toEqual({ ...original, id: expect.not.stringMatching(/^step-4$/) });
});

test('a step can be moved two places by keyboard', async ({ page }) => {
  await item(page, 'Step 9').getByRole('button', { name: 'Move down' }).focus();

  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await saveAndConfirm(page);

  expect((await storedSteps(page)).at(-1)).toMatchObject({
    id: 'step-9',
    foods: [{ plannedMg: 200 }],
  });
});

test('an added step is ready for its dose', async ({ page }) => {
  await press(page, 'Add step');

  await expect(item(page, 'Step 12').getByLabel('Dose')).toBeFocused();
  await page.keyboard.type('400');
  await item(page, 'Step 12').getByLabel('Quantity').fill('40');
  await save(page);

  expect((await storedSteps(page)).at(-1)).toMatchObject({
    foods: [{ name: 'Peanut', plannedMg: 400, measure: { quantity: 40, preparation: 'mix B' } }],
  });
});

test('a second food is saved with the measure that the family uses', async ({ page }) => {
  const step = item(page, 'Step 11');
  await press(step, 'Foods');
  await page.getByRole('menuitem', { name: 'Add a food' }).click();
  await expect(step.getByLabel('Food', { exact: true }).nth(1)).toBeFocused();
  await page.keyboard.type('Cashew');
  await step.getByLabel('Dose').nth(1).fill('25');
  await step.getByLabel('Measured in').nth(1).selectOption('pieces');
  await step.getByLabel('Quantity').nth(1).fill('1 1/2');
  await step.getByLabel('Smallest').nth(1).fill('0,5');
  await save(page);

  expect((await storedSteps(page))[10].foods[1]).toMatchObject({
    name: 'Cashew',
    plannedMg: 25,
    measure: { quantity: 1.5, unit: 'piece', smallestQuantity: 0.5 },
  });
});

test('another protocol’s food goes beside the patient’s steps, from the current one on', async ({
  page,
  admin,
}) => {
  await addTemplate(admin, 'protocol', ladderOf('Egg'));
  await press(page, 'Add a protocol’s food');
  await page.getByLabel('Protocol of one food').selectOption('Egg ladder');
  await press(page, 'Add to the steps');
  await saveAndConfirm(page);

  expect((await stored(page, maya)).step.foods).toMatchObject([
    { name: 'Peanut', plannedMg: 20 },
    { name: 'Egg', plannedMg: 3 },
  ]);
});

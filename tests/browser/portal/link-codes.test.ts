import { addTemplate } from '@smidgen/api/src/clinic/templates';
import { SUBLINGUAL_PEANUT } from '@smidgen/dev/demo/protocols';
import { expect, makeLinkCode, press, test } from '../harness';

test('an empty form says what is missing', async ({ page }) => {
  await page.goto('/link-codes/new');

  await press(page, 'Make link code');

  await expect(page.getByLabel('Full name')).toHaveAccessibleDescription('Enter a name.');
  await expect(page.getByLabel('Date of birth')).toHaveAccessibleDescription('Choose a real date.');
});

test('the server’s refusal of a date of birth stands beside that field', async ({ page }) => {
  await page.goto('/link-codes/new');
  await page.getByLabel('Full name').fill('Maya Ellis');
  await page.getByLabel('Date of birth').fill('2029-09-14');

  await press(page, 'Make link code');

  await expect(page.getByLabel('Date of birth')).toHaveAccessibleDescription(/in the future/);
});

test('a code can be made by keyboard alone', async ({ page }) => {
  await page.goto('/link-codes/new');
  await expect(page.getByLabel('Full name')).toBeFocused();

  await page.keyboard.type('Maya Ellis');
  await page.keyboard.press('Tab');
  await page.keyboard.type('09092019');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog', { name: 'Link code for Maya Ellis' })).toContainText(
    'until Thursday, January 14',
  );
});

test('a code for the first step waits for a first dose at the clinic', async ({ page }) => {
  await page.goto('/link-codes/new');
  await page.getByLabel('Full name').fill('Maya Ellis');
  await page.getByLabel('Date of birth').fill('2019-09-14');

  await press(page, 'Make link code');

  await expect(page.getByRole('dialog')).toContainText('Give no dose at home until we say so.');
});

test('a code for a later step does not pause a patient who already doses', async ({ page }) => {
  await page.goto('/link-codes/new');

  await page.getByLabel('Starting step').selectOption({ index: 3 });

  await expect(page.getByLabel('Wait for a first dose')).not.toBeChecked();
});

test('a wait that staff turned on outlasts a correction of the step', async ({ page }) => {
  await page.goto('/link-codes/new');
  await page.getByLabel('Starting step').selectOption({ index: 3 });
  await page.getByLabel('Wait for a first dose').check();

  await page.getByLabel('Starting step').selectOption({ index: 2 });

  await expect(page.getByLabel('Wait for a first dose')).toBeChecked();
});

test('a code starts on the first step of the protocol that is picked', async ({ page, admin }) => {
  await addTemplate(admin, 'protocol', SUBLINGUAL_PEANUT);
  await page.goto('/');
  await press(page, 'New link code');
  await page.getByLabel('Full name').fill('Maya Ellis');
  await page.getByLabel('Date of birth').fill('2019-09-14');

  await page.getByLabel('Protocol').selectOption('Sublingual peanut');
  await press(page, 'Make link code');
  await press(page, 'Done');

  await expect(page.getByRole('row', { name: 'Maya' })).toContainText('Step 1, Peanut 0.1 mcg');
});

test('a code is copied to the clipboard', async ({ page }) => {
  const code = await makeLinkCode(page);

  await press(page, 'Copy');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test('a printed code leaves out the list of other patients', async ({ page }) => {
  const code = await makeLinkCode(page);
  const list = page.getByRole('table', { includeHidden: true });
  await expect(list).toBeVisible();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('dialog').getByText(code)).toBeVisible();
  await expect(list).toBeHidden();
});

test('a code can be revoked', async ({ page }) => {
  await makeLinkCode(page);
  await press(page, 'Done');

  await press(page, 'Revoke');
  await press(page.getByRole('dialog'), 'Revoke');

  await expect(page.getByRole('row', { name: 'Maya Ellis' })).toContainText('Revoked');
});

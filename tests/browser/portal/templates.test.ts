import { expect, item, makeLinkCode, press, save, test } from '../harness';

const STANDARD = 'Standard peanut protocol';

const names = (page) => page.getByRole('rowheader');

test('a duplicated protocol is kept beside its original', async ({ page }) => {
  await page.goto('/protocols');

  await press(page, `Duplicate ${STANDARD}`);
  await page.getByLabel('Name').fill('Slow ladder');
  await save(page);

  await expect(names(page)).toHaveText(['Slow ladder', STANDARD]);
  await expect(page.getByRole('row', { name: 'Slow ladder' })).toContainText('3 mg to 300 mg');
});

test('editing a protocol does not change a link code that was made from it', async ({ page }) => {
  await makeLinkCode(page);
  await page.goto('/protocols');
  await press(page, STANDARD);

  await item(page, 'Step 4').getByLabel('Food').fill('Cashew');
  await page.getByLabel('No, a different one').check();
  await save(page);
  await press(page, 'Link codes');

  await expect(page.getByRole('row', { name: 'Maya' })).toContainText('Peanut 20 mg');
});

test('with its last protocol deleted, a clinic is asked for one before a link code', async ({
  page,
}) => {
  await page.goto('/protocols');
  await press(page, `Delete ${STANDARD}`);
  await press(page, 'Delete');

  await press(page, 'Link codes');
  await press(page, 'New link code');

  await expect(page.getByText('Add a protocol first')).toBeVisible();
});

test('a new action plan starts from the standard one', async ({ page }) => {
  await page.goto('/action-plans');

  await press(page, 'New action plan');
  await page.getByLabel('Name').fill('Toddlers');
  await save(page);

  await expect(page.getByRole('row', { name: 'Toddlers' })).toContainText('Severe 5');
});

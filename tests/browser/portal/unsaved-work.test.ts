import { aMedication, aProtocol } from '@smidgen/dev/samples';
import { addPatient, expect, press, save, saveMeanwhile, stored, test } from '../harness';

let maya;

test.beforeEach(async ({ page, admin }) => {
  maya = await addPatient(admin);
  await page.goto(`${maya}/protocol`);
  await page.getByLabel('Name').fill('Mine');
});

test('a save over a colleague’s is refused, and neither version is lost', async ({ page }) => {
  await saveMeanwhile(page, `${maya}/protocol`, { protocol: aProtocol({ name: 'Theirs' }) });

  await press(page, 'Save');

  await expect(page.getByRole('alert')).toContainText(
    'Someone else changed this after you opened it',
  );
  await expect(page.getByLabel('Name')).toHaveValue('Mine');
  expect((await stored(page, maya)).plan.protocol.name).toBe('Theirs');
});

test('a stale save is refused the second time too', async ({ page }) => {
  await saveMeanwhile(page, `${maya}/protocol`, { protocol: aProtocol({ name: 'Theirs' }) });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  const answer = page.waitForResponse('**/protocol');

  await press(page, 'Save');

  expect((await answer).status()).toBe(409);
});

test('after a stale save, the colleague’s version can be loaded', async ({ page }) => {
  await saveMeanwhile(page, `${maya}/protocol`, { protocol: aProtocol({ name: 'Theirs' }) });
  await press(page, 'Save');

  await press(page, 'Load their version');
  await press(page, 'Discard changes');

  await expect(page.getByLabel('Name')).toHaveValue('Theirs');
});

test('a colleague’s change to another part of the plan costs no typed work', async ({ page }) => {
  await saveMeanwhile(page, `${maya}/medications`, { medications: [aMedication()] });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Save again');

  await save(page);

  const { plan } = await stored(page, maya);
  expect(plan).toMatchObject({ protocol: { name: 'Mine' }, medications: [{ dose: 0.15 }] });
});

test('a save with no connection says so and keeps the work', async ({ page }) => {
  await page.route('**/portal-api/**', (route) => route.abort());

  await press(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Can’t reach the server, try again.');
  await expect(page.getByLabel('Name')).toHaveValue('Mine');
});

test('a save whose answer was lost is not taken for a colleague’s', async ({ page }) => {
  await page.route('**/portal-api/**/protocol', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await press(page, 'Save');

  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await expect(page.getByLabel('Name')).toHaveValue('Mine');
});

test('leaving asks first, and staying keeps the work', async ({ page }) => {
  await press(page, 'Rules');

  await press(page, 'Keep editing');

  await expect(page.getByLabel('Name')).toHaveValue('Mine');
});

test('work that was discarded on leaving is gone', async ({ page }) => {
  await press(page, 'Rules');
  await press(page, 'Discard and leave');
  await expect(page.getByRole('heading', { name: 'Rules', exact: true })).toBeVisible();

  await press(page, 'Protocol');

  await expect(page.getByLabel('Name')).toHaveValue('Peanut ladder');
});

test('reloading the page asks first', async ({ page }) => {
  await page.getByLabel('Name').click();
  const asking = page.waitForEvent('dialog');
  page.once('dialog', (question) => question.accept());

  await page.reload();

  expect((await asking).type()).toBe('beforeunload');
});

test('leaving after a save asks nothing', async ({ page }) => {
  await save(page);

  await press(page, 'Medications');

  await expect(page.getByRole('heading', { name: 'Medications' })).toBeVisible();
});

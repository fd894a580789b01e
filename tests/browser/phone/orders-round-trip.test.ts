import { expect, press, test } from '../harness';
import { onPhone, openPatientHome } from '../harness/phone';

test('after a visit, the phone says not to dose at home, and shows the signed note', async ({
  page,
  phone,
  admin,
}) => {
  await page.goto(await openPatientHome(phone, admin));
  await press(page, 'Record visit');
  await page.getByLabel('Tolerated').check();
  await page.getByLabel('Dosed on step').selectOption('step-5');
  await page.getByLabel('Given at').fill('2027-01-07T10:05');
  await page.getByLabel('Note for the family').fill('Always after a snack');
  await press(page, 'Save visit');
  await expect(page.getByText('Visit recorded')).toBeVisible();

  await phone.page.reload();

  await expect(onPhone(phone, /Given at the clinic at 10:05\sAM. No\sdose at home/)).toBeVisible();
  await expect(onPhone(phone, 'Always after a snack')).toBeVisible();
  await expect(onPhone(phone, 'Dr. Asha Rao')).toBeVisible();
});

test('a lower dose from the portal is what the phone offers to save', async ({
  page,
  phone,
  admin,
}) => {
  await page.goto(await openPatientHome(phone, admin));
  await press(page, 'More');
  await press(page, 'Lower the dose');
  await page.getByLabel('Give', { exact: true }).fill('50');
  await page.getByLabel('For', { exact: true }).fill('2');
  await press(page, 'Lower the dose');
  await expect(page.getByText('Lower dose set')).toBeVisible();

  await phone.page.reload();
  await phone.see('Lower dose 1 of 2');
  await phone.press('Log dose');
  await phone.press('No to all');

  await expect(onPhone(phone, /Save 1\smL for Maya/)).toBeVisible();
});

import { addStaff } from '@smidgen/dev/local-api/seed-clinic';
import { addPatient, expect, press, test } from '../harness';

const row = (page, name) => page.getByRole('row', { name });

test('an invited colleague chooses a password and is signed in', async ({ page, portal }) => {
  await page.goto('/clinic');
  await press(page, 'Invite staff');
  await page.getByLabel('Name').fill('Lena Fox');
  await page.getByLabel('Email').fill('lena@example.com');
  await press(page, 'Send invitation');
  await expect(row(page, 'Lena Fox')).toContainText('Invited');

  const mail = portal.sentMail.find(({ to }) => to === 'lena@example.com');
  await page.goto(mail.text.match(/\/accept-invitation#\S+/)[0]);
  await page.getByLabel('New password').fill('a password of her own');
  await press(page, 'Accept invitation');

  await expect(page.getByRole('banner')).toContainText('Lena Fox');
});

test('an admin can make a colleague an admin', async ({ page, admin }) => {
  await addStaff(admin);
  await page.goto('/clinic');

  await press(page, 'Make admin');
  await press(page.getByRole('dialog'), 'Make admin');

  await expect(row(page, 'Nina Park').getByRole('cell').first()).toHaveText('Admin');
});

test('a removed colleague leaves the list', async ({ page, admin }) => {
  await addStaff(admin);
  await page.goto('/clinic');

  await press(page, 'Remove Nina Park');
  await press(page, 'Remove');

  await expect(page.getByRole('rowheader')).toHaveText([/Dr. Asha Rao/]);
});

test('staff who are not admins are offered no changes', async ({ page, admin, portal }) => {
  const nurse = await addStaff(admin);
  await portal.signIn(page, nurse.staff.email);

  await page.goto('/clinic');

  await expect(row(page, 'Dr. Asha Rao')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(0);
});

test('a new name for the clinic shows at once', async ({ page }) => {
  await page.goto('/clinic');

  await press(page, 'Edit details');
  await page.getByLabel('Name').fill('Lakeside Allergy');
  await press(page, 'Save');

  await expect(page.getByRole('banner')).toContainText('Lakeside Allergy');
});

test('Escape closes a dialog and returns to its button', async ({ page }) => {
  await page.goto('/clinic');
  await press(page, 'Invite staff');
  await expect(page.getByLabel('Name')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Invite staff' })).toBeFocused();
});

test('the audit list says who viewed which patient', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));
  await expect(page.getByRole('heading', { name: 'Maya' })).toBeVisible();

  await press(page, 'Clinic and staff');
  await press(page, 'Audit list');

  await expect(row(page, 'Viewed a patient').getByRole('cell')).toHaveText([
    'Dr. Asha Rao',
    'Viewed a patient',
    'Maya',
  ]);
});

test('a name that the audit list is searched for stays out of the address', async ({ page }) => {
  await page.goto('/clinic/audit');

  await page.getByRole('searchbox').fill('Maya');

  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expect(page).toHaveURL(/\/audit$/);
});

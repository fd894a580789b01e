import { afterRestore } from '@smidgen/api/src/commands/after-restore';
import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { addMinutes } from 'date-fns';
import { addPatient, expect, item, press, save, stored, test } from '../harness';

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

async function signIn(page, email, password) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
}

async function signInAgain(page) {
  await page.getByLabel('Password').fill(SEEDED_PASSWORD);
  await press(page, 'Sign in');
}

test.describe('signed out', () => {
  test.beforeEach(({ page }) => page.context().clearCookies());

  test('signing in opens the page that was asked for', async ({ page, admin }) => {
    await page.goto('/protocols');

    await signIn(page, admin.staff.email.toUpperCase(), SEEDED_PASSWORD);

    await expect(heading(page, 'Protocols')).toBeVisible();
  });

  test('a wrong password is refused, and the email is kept', async ({ page, admin }) => {
    await page.goto('/');

    await signIn(page, admin.staff.email, 'not the password');

    await expect(page.getByRole('alert')).toContainText('password');
    await expect(page.getByLabel('Email')).toHaveValue(admin.staff.email);
  });

  test('a forgotten password is reset with the emailed code', async ({ page, admin, portal }) => {
    const mail = () => portal.sentMail.find(({ to }) => to === admin.staff.email);
    await page.goto('/');
    await press(page, 'Forgot your password?');
    await expect(heading(page, 'Reset your password')).toBeVisible();
    await page.getByLabel('Email').fill(admin.staff.email);
    await press(page, 'Send code');
    await expect.poll(mail).toBeDefined();

    await page.getByLabel('Code').fill(mail().text.match(/\d{4} ?\d{4}/)[0]);
    await page.getByLabel('New password').fill('a brand new password');
    await press(page, 'Save and sign in');

    await expect(heading(page, 'Patients')).toBeVisible();
  });

  test('a new code takes the old one’s error away', async ({ page, admin }) => {
    await page.goto('/reset-password');
    await page.getByLabel('Email').fill(admin.staff.email);
    await press(page, 'I already have a code');
    await page.getByLabel('Code').fill('0000 0000');
    await page.getByLabel('New password').fill('a brand new password');
    await press(page, 'Save and sign in');
    await expect(page.getByText('That code is wrong')).toBeVisible();

    await press(page, 'Send a new code');

    await expect(page.getByText('That code is wrong')).toBeHidden();
  });

  test('an unknown invitation says that it does not work', async ({ page }) => {
    await page.goto('/accept-invitation#unknown');

    await expect(heading(page, 'This invitation didn’t open')).toBeVisible();
  });
});

test('signing out returns to the sign-in page', async ({ page }) => {
  await page.goto('/');

  await press(page, 'Sign out');

  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a screen left for 30 minutes hides its patients', async ({ page, admin }) => {
  await addPatient(admin);
  await page.goto('/');
  await expect(page.getByText('Maya')).toBeVisible();

  await page.clock.fastForward('30:00');

  await expect(heading(page, 'Your session ended')).toBeVisible();
  await expect(page.getByText('Maya')).toBeHidden();
});

test('work typed before a session ended is saved after signing in', async ({
  page,
  admin,
  portal,
}) => {
  const maya = await addPatient(admin);
  await page.goto(`${maya}/protocol`);
  await item(page, 'Step 5').getByLabel('Notes').fill('Give in the clinic');
  portal.clock.moveTo(addMinutes(portal.clock.now(), 31));

  await press(page, 'Save');
  await signInAgain(page);
  await save(page);

  expect((await stored(page, maya)).plan.protocol.steps[4].notes).toBe('Give in the clinic');
});

test('an open dialog keeps its note through an ended session', async ({ page, admin }) => {
  await page.goto(`${await addPatient(admin)}/medications`);
  await press(page, 'More');
  await press(page, 'Pause dosing');
  await page.getByLabel('Note for the family').fill('Until the lung test');

  await page.clock.fastForward('30:00');
  await signInAgain(page);

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Until the lung test');
});

test('after a restore, the admin is asked to check the clinic until they have', async ({
  page,
  admin,
  portal,
}) => {
  const request = page.getByText('Please check your staff and patients');
  await afterRestore(portal.database);
  await page.goto('/');
  await signIn(page, admin.staff.email, SEEDED_PASSWORD);
  await expect(request).toBeVisible();

  await press(page, 'What to check');
  await press(page, 'I have checked all three');

  await expect(request).toBeHidden();
});

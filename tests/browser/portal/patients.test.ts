import { dailyDoses, local, reactionAt } from '@smidgen/dev/samples';
import { addPatient, expect, press, test } from '../harness';

const names = (page) => page.getByRole('table').getByRole('link');
const row = (page, name) => page.getByRole('row', { name });

async function addAvaAndZoe(admin) {
  await addPatient(admin, { patient: { name: 'Ava' } });
  await addPatient(admin, {
    patient: { name: 'Zoë' },
    entries: [reactionAt(local('Thu 09:00'), { tier: 'severe' })],
  });
}

test('a new clinic is told how to get its first patient', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Make a link code and give it to the family.')).toBeVisible();
});

test('a row gives the step, today’s status, the week and the last dose', async ({
  page,
  admin,
}) => {
  await addPatient(admin, { entries: dailyDoses(7, local('Wed 19:04')) });

  await page.goto('/');

  await expect(row(page, 'Maya').getByRole('cell')).toHaveText([
    '',
    '4 · Peanut 20 mg',
    'Due',
    '',
    'Yesterday 7:04 PM',
  ]);
  await expect(row(page, 'Maya').getByRole('img')).toHaveAccessibleName(
    /Wednesday: Taken. Thursday: Due$/,
  );
});

test('a patient who needs a call comes first, with the reason', async ({ page, admin }) => {
  await addAvaAndZoe(admin);

  await page.goto('/');

  await expect(names(page)).toHaveText(['Zoë', 'Ava']);
  await expect(row(page, 'Zoë')).toContainText('Severe reaction · on hold');
});

test('a filter is still on after coming back from a patient', async ({ page, admin }) => {
  await addAvaAndZoe(admin);
  await page.goto('/');
  await press(page, 'Needs review 1');
  await expect(names(page)).toHaveText(['Zoë']);
  await press(page, 'Zoë');
  await expect(page.getByRole('heading', { name: 'Zoë' })).toBeVisible();

  await page.goBack();

  await expect(names(page)).toHaveText(['Zoë']);
});

test('Back keeps the search, which stays out of the address', async ({ page, admin }) => {
  await addAvaAndZoe(admin);
  await page.goto('/');
  await page.getByRole('searchbox').fill('ava');
  await expect(names(page)).toHaveText(['Ava']);
  await press(page, 'Ava');
  await expect(page.getByRole('heading', { name: 'Ava' })).toBeVisible();

  await page.goBack();

  await expect(names(page)).toHaveText(['Ava']);
  await expect(page).toHaveURL(/\/patients$/);
});

test('the fifty-first patient is on the second page', async ({ page, admin }) => {
  const numbers = Array.from({ length: 51 }, (_, index) => 101 + index);
  await Promise.all(
    numbers.map((number) => addPatient(admin, { patient: { name: `Child ${number}` } })),
  );
  await page.goto('/');

  await press(page, 'Next');

  await expect(names(page)).toHaveText(['Child 151']);
});

test('a list that failed to load can be tried again', async ({ page, admin }) => {
  await addPatient(admin);
  await page.route('**/portal-api/patients?*', (route) => route.abort(), { times: 1 });
  await page.goto('/');

  await press(page, 'Try again');

  await expect(names(page)).toHaveText(['Maya']);
});

import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import { aMedication, aProtocol } from '@smidgen/dev/samples';
import {
  addEpinephrine,
  addPatient,
  expect,
  press,
  save,
  saveMeanwhile,
  stored,
  test,
} from '../harness';

async function openMedications(page, admin, medications = [aMedication()]) {
  const maya = await addPatient(admin, { plan: { medications } });
  await page.goto(`${maya}/medications`);
  return maya;
}

test('picking a device adds epinephrine with its dose and route', async ({ page, admin }) => {
  await openMedications(page, admin, []);

  await addEpinephrine(page);

  await expect(page.getByRole('listitem')).toHaveText(/Auto-injector 0.15\smg.*By injection/);
});

test('a liquid needs its strength', async ({ page, admin }) => {
  await openMedications(page, admin);
  await press(page, 'Add medication');
  await page.getByLabel('Name').fill('Cetirizine');
  await page.getByLabel('Dose').fill('5');
  await page.getByLabel('Unit').selectOption('mL');

  await press(page, 'Save medication');

  await expect(page.getByLabel('Strength')).toHaveAccessibleDescription(/Enter the strength/);
});

test('an edited medication keeps its id, so that actions stay tied to it', async ({
  page,
  admin,
}) => {
  const injector = aMedication();
  const maya = await openMedications(page, admin, [injector]);

  await press(page, 'Edit Epinephrine');
  await page.getByLabel('Dose').fill('0,3');
  await save(page, 'Save medication');

  expect((await stored(page, maya)).plan.medications).toMatchObject([
    { id: injector.id, dose: 0.3 },
  ]);
});

test('a half-typed date is refused, not dropped', async ({ page, admin }) => {
  await openMedications(page, admin);
  await press(page, 'Edit Epinephrine');
  await page.getByLabel('Use by').pressSequentially('09');

  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Use by')).toHaveAccessibleDescription('Choose a real date.');
});

test('a removed medication leaves the list', async ({ page, admin }) => {
  await openMedications(page, admin);

  await press(page, 'Remove Epinephrine');
  await save(page, 'Remove');

  await expect(page.getByText('No epinephrine listed')).toBeVisible();
});

test('an injector that a newer one replaces says so', async ({ page, admin }) => {
  await openMedications(page, admin, [aMedication({ dose: 0.1 })]);

  await addEpinephrine(page);

  await expect(page.getByRole('listitem').last()).toHaveText(/0.1\smg.*shows the newer one/);
});

test('a medication that a colleague’s save got ahead of can be saved again', async ({
  page,
  admin,
}) => {
  const maya = await openMedications(page, admin);
  await press(page, 'Edit Epinephrine');
  await page.getByLabel('Dose').fill('0.3');
  await saveMeanwhile(page, `${maya}/protocol`, { protocol: aProtocol({ name: 'Theirs' }) });
  await press(page, 'Save medication');
  await expect(page.getByRole('alert')).toContainText('Someone else changed');

  await save(page, 'Save medication');

  expect((await stored(page, maya)).plan.medications).toMatchObject([{ dose: 0.3 }]);
});

test('a colleague’s new dose is shown before an edit can replace it', async ({ page, admin }) => {
  const injector = aMedication();
  const maya = await openMedications(page, admin, [injector]);
  await press(page, 'Edit Epinephrine');
  await saveMeanwhile(page, `${maya}/medications`, { medications: [{ ...injector, dose: 0.3 }] });

  await press(page, 'Save medication');

  await expect(page.getByRole('status')).toContainText('saved as Epinephrine 0.3 mg');
});

test('0.15 mcg of epinephrine is refused', async ({ page, admin }) => {
  await openMedications(page, admin);
  await press(page, 'Edit Epinephrine');
  await page.getByLabel('Unit').selectOption('mcg');

  await press(page, 'Save medication');

  await expect(page.getByLabel('Dose')).toHaveAccessibleDescription(
    /less than the smallest device/,
  );
});

test('the unit and route follow the kind', async ({ page, admin }) => {
  await openMedications(page, admin, []);
  await press(page, 'Add medication');

  await page.getByLabel('Kind').selectOption('Inhaler');

  await expect(page.getByLabel('Unit')).toHaveValue('puff');
  await expect(page.getByLabel('Route')).toHaveValue('inhaled');
});

test('removing a medication that an action names warns first', async ({ page, admin }) => {
  const [loratadine, cetirizine] = ['Loratadine', 'Cetirizine'].map((name) =>
    aMedication({ name, kind: 'antihistamine', dose: 5, route: 'oral' }),
  );
  const actionPlan = structuredClone(STANDARD_ACTION_PLAN);
  Object.assign(actionPlan.tiers.mild.actions[1], {
    text: 'Give cetirizine',
    medicationId: cetirizine.id,
  });
  const maya = await addPatient(admin, {
    plan: { actionPlan, medications: [loratadine, cetirizine] },
  });
  await page.goto(`${maya}/medications`);

  await press(page, 'Remove Cetirizine');

  await expect(page.getByRole('dialog')).toContainText('“Give cetirizine” will show no dose.');
});

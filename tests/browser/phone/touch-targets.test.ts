import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import { aChart, aClinicPlan, local, takenAt } from '@smidgen/dev/samples';
import { TARGET } from '@smidgen/theme';
import { expect, test } from '../harness';
import { signInFamily } from '../harness/phone';

test.beforeEach(async ({ phone, admin }) => {
  const chart = aChart({ clinicPlan: aClinicPlan(), entries: [takenAt(local('Wed 19:00'))] });
  await signInFamily(phone, await addLinkedFamily(admin, [chart]));
  await phone.press('Maya');
});

test('a calendar day is wide enough for a thumb on the smallest phone', async ({ phone }) => {
  await phone.press('History');
  await phone.press('Calendar');

  const day = await phone.find('January 6');

  expect((await day.boundingBox()).width).toBeGreaterThanOrEqual(TARGET.least);
});

test('a tap on the unit of an amount starts typing in it', async ({ phone }) => {
  await phone.press('Log dose');
  await phone.press('No to all');

  await phone.page.getByText('mL', { exact: true }).click();

  await expect(phone.page.getByLabel('Amount', { exact: true })).toBeFocused();
});

import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import { aChart, aClinicPlan } from '@smidgen/dev/samples';
import { expect, test } from '../harness';
import { onPhone, openPatientHome, signInFamily } from '../harness/phone';

test('Welcome shows its main button without a scroll', async ({ phone }) => {
  await expect(await phone.find('Create account')).toBeInViewport({ ratio: 1 });
});

test('the first reminder can be saved without a scroll', async ({ phone, admin }) => {
  await openPatientHome(phone, admin);

  await phone.press('Reminders');

  await expect(await phone.find('Save reminder')).toBeInViewport({ ratio: 1 });
});

test.describe('at 200% text', () => {
  test.use({ textScale: 2 });

  test('a long name leaves room for the advice on Log dose', async ({ phone, admin }) => {
    const name = 'Maximiliana-Wilhelmina-Alexandrina-Featherstonehaugh-Montagu';
    const chart = aChart({ patient: { name }, clinicPlan: aClinicPlan() });
    await signInFamily(phone, await addLinkedFamily(admin, [chart]));
    await phone.press(name);

    await phone.press('Log dose');
    await phone.press('No to all');

    await expect(onPhone(phone, 'Proceed')).toBeInViewport({ ratio: 1 });
  });
});

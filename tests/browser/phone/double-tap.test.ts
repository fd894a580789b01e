import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import { THEO, aChart, aClinicPlan, aMedication } from '@smidgen/dev/samples';
import { expect, test } from '../harness';
import { onPhone, signInFamily } from '../harness/phone';

const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
];

async function openGuide(phone) {
  await phone.press('Reaction');
  await phone.press('Help Maya');
}

async function centerOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/**
 * Taps a control, and then the same spot or else `secondControl`. The page's clock is held, so the
 * taps are 200 ms apart on any machine.
 */
async function doubleTap(phone, name, secondControl?) {
  const { clock, mouse } = phone.page;
  const control = await phone.find(name);
  await control.scrollIntoViewIfNeeded();
  const spot = await centerOf(control);
  await clock.pauseAt(Date.now() + 30_000);
  await mouse.click(...spot);
  await clock.runFor(200);
  await mouse.click(...(secondControl ? await centerOf(secondControl) : spot));
  await clock.runFor(1000);
  await clock.resume();
}

for (const viewport of PHONE_SIZES) {
  test.describe(`at ${viewport.width} × ${viewport.height}, a double tap`, () => {
    test.beforeEach(async ({ phone, admin }) => {
      const clinicPlan = aClinicPlan({ medications: [aMedication()] });
      const charts = [aChart({ clinicPlan }), aChart({ patient: THEO })];
      await phone.page.setViewportSize(viewport);
      await phone.page.clock.install();
      await phone.page.reload();
      await signInFamily(phone, await addLinkedFamily(admin, charts));
    });

    test('on a severe symptom does not record epinephrine', async ({ phone }) => {
      await openGuide(phone);
      const done = phone.page.getByRole('button', { name: /^Done: Use epinephrine/ });

      await doubleTap(phone, 'Trouble breathing', done);

      await expect(phone.page.getByRole('heading', { name: /^Use epinephrine/ })).toBeVisible();
    });

    test('on Reaction does not choose a person', async ({ phone }) => {
      await doubleTap(phone, 'Reaction');

      await expect(onPhone(phone, 'Who?')).toBeVisible();
    });

    test('on “Show what to do” does not make a mild reaction severe', async ({ phone }) => {
      await openGuide(phone);
      await phone.press('Itchy mouth');

      await doubleTap(phone, 'Show what to do');

      await expect(onPhone(phone, 'Mild reaction')).toBeVisible();
      await expect(onPhone(phone, 'End this reaction?')).toBeHidden();
    });

    test('on “End and save” does not leave without saving', async ({ phone }) => {
      await openGuide(phone);
      await phone.press('Trouble breathing');
      await phone.see('End and save');

      await doubleTap(phone, 'End and save');

      await expect(onPhone(phone, 'End this reaction?')).toBeVisible();
    });

    test('on “No to all” does not save the dose', async ({ phone }) => {
      await phone.press('Maya');
      await phone.press('Log dose');
      await phone.see('No to all');
      const save = phone.page.getByRole('button', { name: /^Save/ });

      await doubleTap(phone, 'No to all', save);

      await expect(save).toBeVisible();
    });
  });
}

import { expect, test } from '../harness';
import { openPatientHome } from '../harness/phone';

const callButton = ({ page }) => page.getByRole('button', { name: /^Call emergency/ });

test.beforeEach(async ({ phone, admin }) => {
  await openPatientHome(phone, admin);
  await phone.press('Reaction');
  await phone.press('Severe or not sure');
  await phone.see('Use epinephrine');
});

test('epinephrine and the call button are both in view on the smallest phone', async ({
  phone,
}) => {
  const epinephrine = phone.page.getByRole('heading', { name: /^Use epinephrine/ });

  await expect(epinephrine).toBeInViewport({ ratio: 1 });
  await expect(callButton(phone)).toBeInViewport({ ratio: 1 });
});

test.describe('at 200% text', () => {
  test.use({ textScale: 2 });

  test('the call button is in view on the smallest phone', async ({ phone }) => {
    await expect(callButton(phone)).toBeInViewport({ ratio: 1 });
  });
});

test('the call button stays in view at the last step', async ({ phone }) => {
  await phone.page.getByText('Go to hospital').scrollIntoViewIfNeeded();

  await expect(callButton(phone)).toBeInViewport({ ratio: 1 });
});

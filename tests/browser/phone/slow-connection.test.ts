import { expect, test } from '../harness';
import { onPhone, openPatientHome } from '../harness/phone';

test.describe('where the server never answers', () => {
  test.beforeEach(async ({ phone, admin }) => {
    await openPatientHome(phone, admin);
    await phone.page.route(/\/sync/, () => {});
    await phone.press('Log dose');
    await phone.press('No to all');
  });

  test('the result comes all the same, and says that it could not check', async ({ phone }) => {
    await expect(onPhone(phone, /Ask whether anyone has given today’s dose/)).toBeVisible();
  });

  test('Save still logs the dose', async ({ phone }) => {
    await phone.press(/^Save/);

    await expect(onPhone(phone, /pending sync/)).toBeVisible();
  });
});

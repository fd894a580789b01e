import { SEEDED_PASSWORD, addAccount } from '@smidgen/dev/local-api/seed';
import { startStaticPreview } from '@smidgen/dev/preview/static-preview';
import { browserPhone } from '@smidgen/dev/screenshots/browser-phone';
import { test } from './fixtures';

const EXPORT_TIMEOUT_MS = 300_000;

/** Adds `phone`: the app's browser preview on the same API, signed in as a family with no patient. */
export const phoneTest = test.extend({
  preview: [
    async ({ browserName: _browserName }, provide) => {
      const preview = await startStaticPreview();
      await provide(preview);
      await preview.close();
    },
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],

  async phone({ browser, preview, portal, admin }, provide) {
    const { account } = await addAccount(admin);
    const clockOffsetMs = portal.clock.now() - Date.now();
    const page = await browser.newPage({
      storageState: preview.storageState({ apiUrl: portal.url, clockOffsetMs }),
    });
    const phone = browserPhone(page);

    await page.goto(preview.url);
    await phone.press('I have an account');
    await phone.type('Email', account.email);
    await phone.type('Password', SEEDED_PASSWORD);
    await phone.press('I understand');
    await phone.press('Sign in');

    await provide(phone);
    await page.close();
  },
});

export async function linkMaya(phone, code) {
  await phone.press('Add patient');
  await phone.type('Name', 'Maya');
  await phone.pickDate('Date of birth', new Date(2019, 8, 14));
  await phone.press('My clinic gave me a code');
  await phone.type('Link code', code);
  await phone.press('Find my clinic');
  await phone.press('Yes, this is our clinic');
  await phone.see('Log dose');
}

export async function setOffline(phone, offline) {
  const panel = phone.page.getByText('Dev panel');
  await panel.click();
  await phone.page.getByRole('checkbox', { name: 'Offline' }).setChecked(offline);
  await panel.click();
}

export const onPhone = (phone, text) => phone.page.getByText(text).filter({ visible: true });

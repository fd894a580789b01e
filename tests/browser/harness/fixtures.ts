import { test as base, expect } from '@playwright/test';
import { addClinic } from '@smidgen/dev/local-api/seed-clinic';
import { startLocalPortal } from '@smidgen/dev/portal/local-portal';
import { startStaticPreview } from '@smidgen/dev/preview/static-preview';
import { browserPhone } from '@smidgen/dev/screenshots/browser-phone';
import { DEFAULT_NOW } from '@smidgen/dev/situation/situation';
import { openPortalTab, openTab, resetPortalTab } from './tabs';

const SMALLEST_PHONE = { width: 320, height: 568 };
// With an empty cache, Metro takes minutes on a small machine.
const EXPORT_TIMEOUT_MS = 900_000;

/** What is slow to start is started once for each worker, by the first test that needs it. */
const withSharedParts = base.extend({
  portal: [
    async ({ browserName: _browserName }, provide) => {
      const portal = await startLocalPortal();
      await provide(portal);
      await portal.close();
    },
    { scope: 'worker' },
  ],

  portalTab: [
    async ({ browser, portal }, provide) => {
      const tab = await openPortalTab(browser, portal);
      await provide(tab);
      await tab.context().close();
    },
    { scope: 'worker' },
  ],

  preview: [
    async ({ browserName: _browserName }, provide) => {
      const preview = await startStaticPreview();
      await provide(preview);
      await preview.close();
    },
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],
});

/** It is 7 January 2027 at 18:30. An uncaught error in the page fails the test. */
export const signedOutTest = withSharedParts.extend({
  async page({ portalTab, portal, viewport }, provide) {
    portal.clock.moveTo(DEFAULT_NOW);
    await resetPortalTab(portalTab, DEFAULT_NOW, viewport);
    const problems = [];
    portalTab.on('pageerror', (error) => problems.push(error.message));

    await provide(portalTab);

    portalTab.removeAllListeners('pageerror');
    expect(problems).toEqual([]);
  },
});

/** The admin of a new clinic is signed in. `phone` is the app's browser preview, on the same API. */
export const test = signedOutTest.extend({
  async admin({ portal }, provide) {
    await provide(await addClinic(portal.services, portal.database));
  },

  async page({ page, portal, admin }, provide) {
    await portal.signIn(page, admin.staff.email);
    await provide(page);
  },

  textScale: [1, { option: true }],

  async phone({ browser, preview, portal, textScale }, provide) {
    const clockOffsetMs = portal.clock.now() - Date.now();
    const storageState = preview.storageState({ apiUrl: portal.url, clockOffsetMs, textScale });
    const tab = await openTab(browser, { storageState, viewport: SMALLEST_PHONE });
    await tab.goto(preview.url);
    await provide(browserPhone(tab));
    await tab.context().close();
  },
});

import { test as base, expect } from '@playwright/test';
import { addClinic } from '@smidgen/dev/local-api/seed-clinic';
import { startLocalPortal } from '@smidgen/dev/portal/local-portal';
import { DEFAULT_NOW } from '@smidgen/dev/situation/situation';

/** An uncaught error, or a breach of the content security policy, fails the test. */
export const portalTest = base.extend({
  portal: [
    async ({ browserName: _browserName }, provide) => {
      const portal = await startLocalPortal();
      await provide(portal);
      await portal.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ portal }, provide) => provide(portal.url),

  async page({ page }, provide) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    await page.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', (event) => {
        throw new Error(`${event.violatedDirective} blocked ${event.blockedURI}`);
      });
    });
    await provide(page);
    page.removeAllListeners('pageerror');
    expect(problems).toEqual([]);
  },
});

/** It is 7 January 2027 at 18:30, and the admin of a new clinic is signed in. */
export const test = portalTest.extend({
  async admin({ portal }, provide) {
    portal.clock.moveTo(DEFAULT_NOW);
    await provide(await addClinic(portal.services, portal.database));
  },

  async page({ page, portal, admin }, provide) {
    await page.clock.install({ time: portal.clock.now() });
    await portal.signIn(page, admin.staff.email);
    await provide(page);
  },
});

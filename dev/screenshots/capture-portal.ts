import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { seedDemo } from '../demo/postgres';
import { buildPortal } from '../portal/build-portal';
import { startLocalPortal } from '../portal/local-portal';
import { PORTAL_SCENES, openPortalScene } from '../portal/scenes';
import type { CaptureSetup } from './capture-scene';

type PortalSetup = Pick<CaptureSetup, 'browser' | 'outFolder' | 'schemes'>;

const VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 768, height: 1024 },
];
const TALLEST_PICTURE = 2000;
const RESIZE_MS = 150;

/** Each picture's name starts with "portal-". */
export async function capturePortal(wanted: RegExp, setup: PortalSetup): Promise<void> {
  const scenes = PORTAL_SCENES.filter(({ name }) => wanted.test(`portal-${name}`));
  if (scenes.length === 0) return;

  await buildPortal();
  const portal = await startLocalPortal();
  try {
    await seedDemo(portal.services, portal.database);
    for (const scene of scenes) {
      console.log(`portal-${scene.name}`);
      const page = await setup.browser.newPage({ reducedMotion: 'reduce' });
      await page.clock.install({ time: portal.clock.now() });
      await openPortalScene(scene, page, portal);
      await captureEachLook(scene.name, page, setup);
      await page.close();
    }
  } finally {
    await portal.close();
  }
}

async function captureEachLook(name: string, page: Page, setup: PortalSetup): Promise<void> {
  const fullPage = (await page.getByRole('dialog').count()) === 0;
  await page.evaluate(() => window.scrollTo(0, 0));
  await page.mouse.move(0, 0);

  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(RESIZE_MS);
    for (const colorScheme of setup.schemes) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: join(setup.outFolder, `portal-${name}-${width}-${colorScheme}.png`),
        fullPage,
        clip: { x: 0, y: 0, width, height: TALLEST_PICTURE },
      });
    }
  }
}

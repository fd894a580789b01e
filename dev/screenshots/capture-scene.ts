import { join } from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { PREVIEW_KEYS } from '../preview/settings';
import type { StaticPreview } from '../preview/static-preview';
import { preparePhone } from '../situation/prepare-phone';
import { startSeededServer } from '../situation/seeded-server';
import { DEFAULT_NOW, type TestServices } from '../situation/situation';
import { createMovableClock } from '../stand-ins/movable-clock';
import { browserPhone } from './browser-phone';
import type { Scene } from './scene';

export interface CaptureSetup {
  browser: Browser;
  preview: StaticPreview;
  outFolder: string;
  viewport: { width: number; height: number };
  textScale: number;
  schemes: readonly ('light' | 'dark')[];
}

// Tall phones have a notch and a home bar, and short ones only a status bar.
const TALL_PHONE_HEIGHT = 780;
const SAFE_AREAS = { tall: { top: 47, bottom: 34 }, short: { top: 20, bottom: 0 } };
const STEP_TIMEOUT_MS = 15_000;
const ANIMATION_MS = 400;

export async function captureScene(scene: Scene, setup: CaptureSetup): Promise<void> {
  const clock = createMovableClock(scene.now ?? DEFAULT_NOW, { frozen: true });
  const server = await startSeededServer(scene, clock.now);
  try {
    const services = await preparePhone(scene, server, {
      clock,
      fetch,
      DateTimePicker: () => null,
    });
    const page = await openPhone(services, server.url, setup);
    await playAndCapture(scene, page, setup).finally(() => page.context().close());
  } finally {
    await server.close();
  }
}

/** A browser page that takes over from the prepared phone. */
async function openPhone(
  services: TestServices,
  apiUrl: string,
  setup: CaptureSetup,
): Promise<Page> {
  const settings = {
    apiUrl,
    showPanel: false,
    clockOffsetMs: services.clock.now().getTime() - Date.now(),
    online: services.network.isOnline(),
    notifications: services.notifier.permission,
    billingFails: services.billing.failing,
    textScale: setup.textScale,
  };
  const stored = (['storage', 'keychain'] as const).flatMap((place) =>
    [...services[place].values].map(([key, value]) => ({ name: PREVIEW_KEYS[place] + key, value })),
  );

  const context = await setup.browser.newContext({
    viewport: setup.viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    colorScheme: setup.schemes[0],
    storageState: setup.preview.storageState(settings, stored),
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const insets = setup.viewport.height >= TALL_PHONE_HEIGHT ? SAFE_AREAS.tall : SAFE_AREAS.short;
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function playAndCapture(scene: Scene, page: Page, setup: CaptureSetup): Promise<void> {
  const capture = (suffix: string): Promise<unknown> =>
    page.screenshot({ path: join(setup.outFolder, `${scene.name}-${suffix}.png`) });
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));

  try {
    await page.goto(setup.preview.url + (scene.path ?? '/'));
    await page.getByRole('button').first().waitFor();
    await scene.steps?.(browserPhone(page));

    for (const colorScheme of setup.schemes) {
      await page.emulateMedia({ colorScheme });
      // The page learns of the change at its next frame, which is late on a busy machine.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.waitForTimeout(ANIMATION_MS);
      await capture(colorScheme);
    }
  } catch (error) {
    problems.push(String(error));
    await capture('failed');
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { z } from 'zod';
import { chromiumLaunchOptions } from '../chromium';
import { startStaticPreview } from '../preview/static-preview';
import { capturePortal } from '../screenshots/capture-portal';
import { captureScene } from '../screenshots/capture-scene';
import { loadScenes, type Scene } from '../screenshots/scene';

const SCHEMES = ['light', 'dark'] as const;

const optionsSchema = z.object({
  only: z.string().default(''),
  out: z.string().default('screenshots'),
  width: z.coerce.number().int().positive().default(390),
  height: z.coerce.number().int().positive().default(844),
  'text-scale': z.coerce.number().positive().default(1),
  scheme: z.enum(SCHEMES).optional(),
});

const flags = Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }] as const);
const options = optionsSchema.parse(parseArgs({ options: Object.fromEntries(flags) }).values);
const wanted = new RegExp(options.only);
const outFolder = resolve(options.out);
const schemes = options.scheme ? [options.scheme] : SCHEMES;

async function capturePhone(browser: Browser, scenes: Scene[]): Promise<void> {
  const preview = await startStaticPreview();
  const setup = {
    browser,
    preview,
    outFolder,
    viewport: { width: options.width, height: options.height },
    textScale: options['text-scale'],
    schemes,
  };

  for (const scene of scenes) {
    try {
      await captureScene(scene, setup);
      console.log(scene.name);
    } catch (error) {
      console.error(`${scene.name} FAILED: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await preview.close();
}

const scenes = (await loadScenes()).filter(({ name }) => wanted.test(name));
const browser = await chromium.launch(chromiumLaunchOptions());
try {
  if (scenes.length > 0) await capturePhone(browser, scenes);
  await capturePortal(wanted, { browser, outFolder, schemes });
  console.log(`The pictures are in ${outFolder}`);
} finally {
  await browser.close();
}

import { readdir } from 'node:fs/promises';
import { z } from 'zod';
import type { Situation } from '../situation/situation';
import type { BrowserPhone } from './browser-phone';

/** One picture of the phone app. Of `prepare`, what it leaves in storage reaches the browser. */
export interface Scene extends Situation {
  name: string;
  steps?: (phone: BrowserPhone) => Promise<void>;
}

export function tapping(...names: (string | RegExp)[]): (phone: BrowserPhone) => Promise<void> {
  return async (phone) => {
    for (const name of names) await phone.press(name);
  };
}

const SCENES_FOLDER = new URL('scenes/', import.meta.url);
const sceneFileSchema = z.object({ scenes: z.array(z.custom<Scene>()) });

export async function loadScenes(): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const file of await readdir(SCENES_FOLDER)) {
    scenes.push(...sceneFileSchema.parse(await import(new URL(file, SCENES_FOLDER).href)).scenes);
  }
  return scenes;
}

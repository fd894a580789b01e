import { readFile, readdir } from 'node:fs/promises';
import { z } from 'zod';

const BUNDLES = new URL('../../apps/mobile/dist/_expo/static/js/', import.meta.url);
const SHIPPED_FOLDERS = /^\/(apps\/mobile|packages|node_modules)\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** The files that `npm run export:phone` put in a bundle, from the root of the repository. */
async function bundledFiles(platform: string): Promise<string[]> {
  const folder = new URL(`${platform}/`, BUNDLES);
  const files: string[] = [];
  for (const name of await readdir(folder)) {
    if (!name.endsWith('.map')) continue;
    const sourceMap: unknown = JSON.parse(await readFile(new URL(name, folder), 'utf8'));
    files.push(...sourceMapSchema.parse(sourceMap).sources);
  }
  // The rest is code that Metro writes itself.
  return files.filter((file) => file.startsWith('/'));
}

for (const platform of ['ios', 'android']) {
  const files = await bundledFiles(platform);
  if (!files.includes('/apps/mobile/index.ts')) {
    throw new Error(`The ${platform} source map does not list the app’s entry point.`);
  }

  const strays = files.filter((file) => !SHIPPED_FOLDERS.test(file));
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds files that must not ship:\n${strays.join('\n')}`);
  }
  console.log(`${platform}: ${files.length} files, all from the app, its packages and libraries.`);
}

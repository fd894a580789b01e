import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/server.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Our own packages are TypeScript, so they go into the bundle.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@smidgen/')),
});

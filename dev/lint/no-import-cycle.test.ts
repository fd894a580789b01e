import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Linter } from 'eslint';
import { expect, onTestFinished, test } from 'vitest';
import { noImportCycle } from './no-import-cycle';

/** Lints a.ts, which imports b.ts, which re-exports c.ts. */
function lintWith(textOfC: string) {
  const folder = mkdtempSync(join(tmpdir(), 'smidgen-lint-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const files = { 'a.ts': "import './b';", 'b.ts': "export * from './c';", 'c.ts': textOfC };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);

  const config = {
    files: ['*.ts'],
    plugins: { test: { rules: { cycle: noImportCycle } } },
    rules: { 'test/cycle': 'error' },
  };
  return new Linter({ cwd: folder }).verify(files['a.ts'], config, join(folder, 'a.ts'));
}

test('a cycle that an import of a type closes is reported, with its files', () => {
  expect(lintWith("import type { A } from './a';")).toMatchObject([
    { message: 'This import leads back here: b.ts → c.ts → a.ts' },
  ]);
});

test('imports that run one way pass', () => {
  expect(lintWith("import { z } from 'zod';")).toEqual([]);
});

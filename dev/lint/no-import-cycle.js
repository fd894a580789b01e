import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import ts from 'typescript';

const SUFFIXES = ['.ts', '.tsx', '/index.ts', '/index.tsx'];

/** By file. An editor keeps ESLint running, so each entry has the time of the file that it read. */
const cache = new Map();

/** The relative imports and re-exports in a file's text. */
function importsIn(file, text) {
  return ts.preProcessFile(text).importedFiles.flatMap(({ fileName, pos }) => {
    if (!fileName.startsWith('.')) return [];
    const base = resolve(dirname(file), fileName);
    const target = SUFFIXES.map((suffix) => resolve(base + suffix)).find(existsSync);
    return target ? [{ target, pos }] : [];
  });
}

function importsOf(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) return [];
  if (cache.get(file)?.mtimeMs !== stats.mtimeMs) {
    const imports = importsIn(file, readFileSync(file, 'utf8'));
    cache.set(file, { mtimeMs: stats.mtimeMs, imports });
  }
  return cache.get(file).imports;
}

/** A chain of imports from one file to another, or null. */
function findChain(from, to, visited) {
  if (from === to) return [to];
  if (visited.has(from)) return null;
  visited.add(from);

  for (const { target } of importsOf(from)) {
    const chain = findChain(target, to, visited);
    if (chain) return [from, ...chain];
  }
  return null;
}

/** Unlike `import/no-cycle`, it also follows imports of types. */
export const noImportCycle = {
  meta: { type: 'problem', messages: { cycle: 'This import leads back here: {{chain}}' } },
  create: (context) => ({
    Program() {
      const { filename, sourceCode } = context;
      const visited = new Set();
      for (const { target, pos } of importsIn(filename, sourceCode.text)) {
        const files = findChain(target, filename, visited);
        if (!files) continue;
        const chain = files.map((file) => relative(dirname(filename), file)).join(' → ');
        context.report({
          loc: sourceCode.getLocFromIndex(pos),
          messageId: 'cycle',
          data: { chain },
        });
      }
    },
  }),
};

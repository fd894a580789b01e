import { readFile } from 'node:fs/promises';
import { createEmptyDatabase, type ScratchDatabase } from '@smidgen/dev/local-api/postgres';

export function readSample(fileName: string): Promise<string> {
  return readFile(new URL(`../../sync/released/${fileName}`, import.meta.url), 'utf8');
}

/** A database as a release left it, not yet migrated. */
export async function restoreSample(fileName: string): Promise<ScratchDatabase> {
  const scratch = await createEmptyDatabase();
  // The dump changes its connection's settings, so that connection is not reused.
  const client = await scratch.database.$client.connect();
  await client.query(await readSample(fileName));
  client.release(true);
  return scratch;
}

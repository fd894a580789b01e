import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** Its message is fit for the screen. */
export class WriteError extends Error {}

function failToWrite(cause: unknown): never {
  throw new WriteError(
    'Couldn’t save on this phone. Its storage may be full: free some space, then try again.',
    { cause },
  );
}

/**
 * Versioned values by name. A name is also its storage key until that key fails to read. The key
 * is then left as it is, and the name goes on in a new copy: `name+`, then `name++`.
 */
export class Disk {
  private readonly storage: KeyValueStorage;
  /** Oldest copy first. */
  private readonly keysByName = new Map<string, string[]>();
  private readonly unreadable = new Set<string>();

  private constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  static async open(storage: KeyValueStorage): Promise<Disk> {
    const disk = new Disk(storage);
    for (const key of await storage.keys()) {
      const name = key.replace(/\++$/, '');
      const copies = disk.keysByName.get(name);
      disk.keysByName.set(name, copies ? [...copies, key].sort() : [key]);
    }
    return disk;
  }

  names(prefix: string): string[] {
    return [...this.keysByName.keys()].filter((name) => name.startsWith(prefix));
  }

  unreadableKeys(prefix: string): string[] {
    return [...this.unreadable].filter((key) => key.startsWith(prefix));
  }

  /** Every copy that can be read, oldest first. A key that failed once may read again later. */
  async readCopies<Data>(name: string, schema: z.ZodType<Data>): Promise<Data[]> {
    const copies: Data[] = [];
    for (const key of this.keysOf(name)) {
      try {
        const text = await this.storage.read(key);
        if (text === null) continue;
        copies.push(schema.parse(envelopeSchema.parse(JSON.parse(text)).data));
        this.unreadable.delete(key);
      } catch {
        this.unreadable.add(key);
      }
    }
    return copies;
  }

  async read<Data>(name: string, schema: z.ZodType<Data>): Promise<Data | null> {
    return (await this.readCopies(name, schema)).at(-1) ?? null;
  }

  /** Read a name before writing it, since only a read finds out that its key must be left alone. */
  async write(name: string, data: unknown): Promise<void> {
    const keys = this.keysOf(name);
    const newest = keys.at(-1) ?? name;
    const key = this.unreadable.has(newest) ? `${newest}+` : newest;
    const text = JSON.stringify({ version: FORMAT_VERSION, data });
    await this.storage.write(key, text).catch(failToWrite);
    if (!keys.includes(key)) this.keysByName.set(name, [...keys, key]);
  }

  /** Removes every copy, the unreadable ones too. */
  async remove(names: string[]): Promise<void> {
    const keys = names.flatMap((name) => this.keysOf(name));
    if (keys.length === 0) return;
    await this.storage.remove(keys).catch(failToWrite);
    for (const name of names) this.keysByName.delete(name);
    for (const key of keys) this.unreadable.delete(key);
  }

  private keysOf(name: string): string[] {
    return this.keysByName.get(name) ?? [];
  }
}

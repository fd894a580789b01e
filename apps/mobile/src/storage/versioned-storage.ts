import { RECORD_FORMAT } from '@smidgen/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/device/storage';
import type { ErrorReporter } from '../services/error-reporter';

/** `version` is the `RECORD_FORMAT` of the app that wrote the value. */
const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/** Reads data of the current version or an earlier one. It throws if it can't. */
type Parse<Data> = (data: unknown, version: number) => Data;

/** Its message can be shown to the user. */
export class WriteError extends Error {}

const WRITE_FAILED =
  'Couldn’t save on this phone. Its storage may be full: free some space, then try again.';

/**
 * Versioned values by name. A name is also its storage key until that key fails to read. The key
 * is then left as it is, and later writes go to a new key: `name+`, then `name++`.
 */
export class VersionedStorage {
  private readonly storage: KeyValueStorage;
  private readonly errors: ErrorReporter;
  /** Oldest copy first. */
  private readonly keysByName = new Map<string, string[]>();
  private readonly unreadable = new Set<string>();
  /** The unreadable keys that a later version of the app wrote. */
  private readonly laterVersion = new Set<string>();

  private constructor(storage: KeyValueStorage, errors: ErrorReporter) {
    this.storage = storage;
    this.errors = errors;
  }

  static async open(storage: KeyValueStorage, errors: ErrorReporter): Promise<VersionedStorage> {
    const opened = new VersionedStorage(storage, errors);
    for (const key of await storage.keys()) {
      const name = key.replace(/\++$/, '');
      const copies = opened.keysByName.get(name);
      opened.keysByName.set(name, copies ? [...copies, key].sort() : [key]);
    }
    return opened;
  }

  names(prefix: string): string[] {
    return [...this.keysByName.keys()].filter((name) => name.startsWith(prefix));
  }

  /** What comes between the prefix and the next slash in the stored names, such as each patient's id. */
  folders(prefix: string): string[] {
    const folderOf = (name: string): string =>
      name.slice(prefix.length, name.indexOf('/', prefix.length));
    return [...new Set(this.names(prefix).map(folderOf))];
  }

  unreadableKeys(prefix: string): string[] {
    return [...this.unreadable].filter((key) => key.startsWith(prefix));
  }

  hasLaterVersion(prefix: string): boolean {
    return this.unreadableKeys(prefix).some((key) => this.laterVersion.has(key));
  }

  /** Every copy that can be read, oldest first. A key that failed once may read again later. */
  async readCopies<Data>(name: string, parse: Parse<Data>): Promise<Data[]> {
    const copies: Data[] = [];
    for (const key of this.keysOf(name)) {
      try {
        const text = await this.storage.read(key);
        if (text === null) continue;
        const { version, data } = this.parseEnvelope(key, text);
        copies.push(parse(data, version));
        this.unreadable.delete(key);
      } catch (error) {
        this.errors.report('storage-read', error);
        this.unreadable.add(key);
      }
    }
    return copies;
  }

  async read<Data>(name: string, schema: z.ZodType<Data>): Promise<Data | null> {
    return (await this.readCopies(name, (data) => schema.parse(data))).at(-1) ?? null;
  }

  /** Read a name before writing it, since only a read finds out that its key must be left alone. */
  async write(name: string, data: unknown): Promise<void> {
    const keys = this.keysOf(name);
    const newest = keys.at(-1) ?? name;
    const key = this.unreadable.has(newest) ? `${newest}+` : newest;
    const text = JSON.stringify({ version: RECORD_FORMAT, data });
    // A write that reports a failure may still reach the disk, so `remove` must know of its key.
    if (!keys.includes(key)) this.keysByName.set(name, [...keys, key]);
    await this.storage.write(key, text).catch((cause) => this.throwAsWriteError(cause));
  }

  /** Removes every copy, the unreadable ones too. */
  async remove(names: string[]): Promise<void> {
    const keys = names.flatMap((name) => this.keysOf(name));
    if (keys.length === 0) return;
    await this.storage.remove(keys).catch((cause) => this.throwAsWriteError(cause));
    for (const name of names) this.keysByName.delete(name);
    for (const key of keys) this.unreadable.delete(key);
  }

  private parseEnvelope(key: string, text: string): z.infer<typeof envelopeSchema> {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version <= RECORD_FORMAT) return envelope;
    this.laterVersion.add(key);
    throw new Error('A later version of the app wrote this value.');
  }

  private throwAsWriteError(cause: unknown): never {
    this.errors.report('storage-write', cause);
    throw new WriteError(WRITE_FAILED, { cause });
  }

  private keysOf(name: string): string[] {
    return this.keysByName.get(name) ?? [];
  }
}

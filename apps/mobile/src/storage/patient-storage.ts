import { recordKey, type RecordContent, type SyncRecord } from '@smidgen/core';
import { z } from 'zod';
import type { VersionedStorage } from './versioned-storage';
import { carryOverFrom, carryOverJson, parseCarryOver, type CarryOver } from './carry-over';
import { bucketNameOf, isEarlierYear } from './names';
import { parseBucket, toStoredJson, type Bucket, type StoredRecord } from './stored-record';

interface Journal {
  records: StoredRecord[];
  bucketNames: string[];
}

// The stored field `pageNames` lists bucket names.
const journalSchema = z.object({ records: z.unknown(), pageNames: z.array(z.string()) });

function parseJournal(data: unknown, version: number): Journal | null {
  if (data === null) return null;
  const { records, pageNames } = journalSchema.parse(data);
  return { records: parseBucket(records, version), bucketNames: pageNames };
}

/** Sorts after every year. */
const LAST_YEAR = '9999';

/** One patient's records, a bucket to a storage key. Buckets are read when they are first needed. */
export class PatientStorage {
  /** Rises with each save, so that a reader can tell whether to look again. */
  saveCount = 0;
  /** The one that is stored. Null until `readCarryOver` has stored another. */
  carryOver: CarryOver | null = null;

  private readonly storage: VersionedStorage;
  private readonly prefix: string;
  private readonly bucketsPrefix: string;
  private readonly journalName: string;
  private readonly carryOverName: string;
  private readonly unloadedBuckets: Set<string>;
  private readonly recordsByKey = new Map<string, StoredRecord>();
  private readonly unsyncedByKey = new Map<string, StoredRecord>();
  private readonly conflictedByKey = new Map<string, StoredRecord>();
  private loadedBuckets: ReadonlyMap<string, Bucket> = new Map();
  /** The names of all buckets, loaded or not, latest month first. */
  private names: string[];
  private unflushedBuckets: string[] = [];

  constructor(storage: VersionedStorage, prefix: string) {
    this.storage = storage;
    this.prefix = prefix;
    this.bucketsPrefix = `${prefix}records/`;
    this.journalName = `${prefix}journal`;
    this.carryOverName = `${prefix}carry-over`;
    const stored = storage.names(this.bucketsPrefix);
    this.names = latestFirst(stored.map((name) => name.slice(this.bucketsPrefix.length)));
    this.unloadedBuckets = new Set(this.names);
  }

  /** Takes up what the last run left: its carry-over, and any half-done save to several buckets. */
  async recover(): Promise<void> {
    const carryOvers = await this.storage.readCopies(this.carryOverName, parseCarryOver);
    this.carryOver = carryOvers.at(-1) ?? null;

    const journal = (await this.storage.readCopies(this.journalName, parseJournal)).at(-1);
    if (!journal) return;
    await this.read(journal.bucketNames);
    this.cache(this.latestVersions(journal.records));
    this.unflushedBuckets = journal.bucketNames;
  }

  /** The buckets loaded so far. It is a new map after each change. */
  get buckets(): ReadonlyMap<string, Bucket> {
    return this.loadedBuckets;
  }

  /** Latest month first, loaded or not. */
  bucketNames(prefix: string): string[] {
    return this.names.filter((name) => name.startsWith(prefix));
  }

  unloadedBucketNames(): string[] {
    return this.names.filter((name) => this.unloadedBuckets.has(name));
  }

  /** The storage keys of this bucket that failed to read. */
  unreadableKeys(bucketName: string): string[] {
    return this.storage.unreadableKeys(this.bucketsPrefix + bucketName);
  }

  get isFullyLoaded(): boolean {
    return this.unloadedBuckets.size === 0;
  }

  /** The version of this record that the phone holds, among all that is read so far. */
  find(record: RecordContent): StoredRecord | undefined {
    const key = recordKey(record);
    return this.recordsByKey.get(key) ?? this.carryOver?.records.get(key);
  }

  unsynced(): StoredRecord[] {
    return [...this.unsyncedByKey.values()];
  }

  conflicted(): StoredRecord[] {
    return [...this.conflictedByKey.values()];
  }

  async read(names: string[]): Promise<Bucket[]> {
    const unloaded = [...new Set(names)].filter((name) => this.unloadedBuckets.has(name));
    const copies = await Promise.all(
      unloaded.map((name) => this.storage.readCopies(this.bucketsPrefix + name, parseBucket)),
    );
    for (const name of unloaded) this.unloadedBuckets.delete(name);
    if (copies.length > 0) this.cache(this.latestVersions(copies.flat(2)));
    // Each run works it out once from the buckets, since an update may have changed the rules.
    if (copies.length > 0 && this.isFullyLoaded) this.carryOver = null;
    return names
      .map((name) => this.loadedBuckets.get(name))
      .filter((bucket) => bucket !== undefined);
  }

  /** What the years before that one carry over to it. They are read only if that is not stored. */
  async readCarryOver(year: string): Promise<Bucket> {
    if (this.carryOver?.year === year) return this.carryOver.records;

    const earlierYears = await this.read(this.names.filter((name) => isEarlierYear(name, year)));
    const carryOver = carryOverFrom(earlierYears, year);
    // An unreadable key may have a hold in it, and may read again at the next start.
    const isComplete = this.storage.unreadableKeys(this.prefix).length === 0;
    if (earlierYears.length > 0 && isComplete) {
      // If this fails, the next start is only slower.
      await this.saveCarryOver(carryOver).catch(() => null);
    }
    return carryOver.records;
  }

  /** Stores all of the records or none, whenever the app is killed. */
  async save(records: StoredRecord[]): Promise<void> {
    await this.flushJournal();
    const earlierVersions = records.flatMap(({ record }) => this.find(record) ?? []);
    await this.read([...records, ...earlierVersions].map(({ record }) => bucketNameOf(record)));

    const buckets = this.bucketsWith(records);
    const bucketNames = [...buckets.keys()];
    await this.removeCarryOverOf(bucketNames);
    if (buckets.size > 1) {
      await this.storage.write(this.journalName, {
        records: records.map(toStoredJson),
        pageNames: bucketNames,
      });
      this.unflushedBuckets = bucketNames;
    } else {
      for (const [name, bucket] of buckets) await this.writeBucket(name, bucket);
    }
    this.cache(records);
    this.saveCount += 1;

    // The journal has them safe. If this fails, the next save tries again and reports it.
    await this.flushJournal().catch(() => null);
  }

  /** Removes records from the loaded buckets, with one write for each bucket. */
  async removeWhere(isUnwanted: (record: SyncRecord) => boolean): Promise<void> {
    await this.flushJournal();
    for (const [name, bucket] of this.loadedBuckets) {
      const kept = new Map([...bucket].filter(([, { record }]) => !isUnwanted(record)));
      if (kept.size === bucket.size) continue;

      await this.removeCarryOverOf([name]);
      await this.writeBucket(name, kept);
      this.loadedBuckets = new Map(this.loadedBuckets).set(name, kept);
      for (const key of bucket.keys()) {
        if (kept.has(key)) continue;
        this.recordsByKey.delete(key);
        this.unsyncedByKey.delete(key);
      }
      this.saveCount += 1;
    }
  }

  private async saveCarryOver(carryOver: CarryOver): Promise<void> {
    this.carryOver = null;
    await this.storage.write(this.carryOverName, carryOverJson(carryOver));
    this.carryOver = carryOver;
  }

  /** Call it before these buckets change, so that no kill leaves an outdated carry-over behind. */
  private async removeCarryOverOf(bucketNames: string[]): Promise<void> {
    // With none in memory, one of any year may still be stored.
    const year = this.carryOver?.year ?? LAST_YEAR;
    if (!bucketNames.some((name) => isEarlierYear(name, year))) return;
    await this.storage.remove([this.carryOverName]);
    this.carryOver = null;
  }

  private async flushJournal(): Promise<void> {
    if (this.unflushedBuckets.length === 0) return;
    for (const name of this.unflushedBuckets) {
      await this.writeBucket(name, this.loadedBuckets.get(name) ?? new Map());
    }
    await this.storage.write(this.journalName, null);
    this.unflushedBuckets = [];
  }

  private writeBucket(name: string, bucket: Bucket): Promise<void> {
    return this.storage.write(this.bucketsPrefix + name, [...bucket.values()].map(toStoredJson));
  }

  /** A record is on disk twice when a key that could not be read has become readable again. */
  private latestVersions(records: StoredRecord[]): StoredRecord[] {
    const latest = new Map<string, StoredRecord>();
    for (const stored of records) {
      const key = recordKey(stored.record);
      const other = latest.get(key) ?? this.recordsByKey.get(key);
      if (!other || other.record.revision <= stored.record.revision) latest.set(key, stored);
    }
    return [...latest.values()];
  }

  /** The buckets that these records change. An entry whose month was edited leaves its old bucket. */
  private bucketsWith(records: StoredRecord[]): Map<string, Bucket> {
    const drafts = new Map<string, Map<string, StoredRecord>>();
    const draftFor = (record: SyncRecord): Map<string, StoredRecord> => {
      const name = bucketNameOf(record);
      const draft = drafts.get(name) ?? new Map(this.loadedBuckets.get(name));
      drafts.set(name, draft);
      return draft;
    };

    for (const stored of records) {
      const key = recordKey(stored.record);
      const earlier = this.recordsByKey.get(key);
      const draft = draftFor(stored.record);
      if (earlier && draftFor(earlier.record) !== draft) draftFor(earlier.record).delete(key);
      draft.set(key, stored);
    }
    return drafts;
  }

  private cache(records: StoredRecord[]): void {
    const buckets = new Map(this.loadedBuckets);
    for (const [name, bucket] of this.bucketsWith(records)) {
      buckets.set(name, bucket);
      if (!this.names.includes(name)) this.names = latestFirst([...this.names, name]);
    }
    this.loadedBuckets = buckets;

    for (const stored of records) {
      const key = recordKey(stored.record);
      this.recordsByKey.set(key, stored);
      if (stored.syncState === 'synced') this.unsyncedByKey.delete(key);
      else this.unsyncedByKey.set(key, stored);
      if (stored.conflicts?.length) this.conflictedByKey.set(key, stored);
      else this.conflictedByKey.delete(key);
    }
  }
}

function latestFirst(names: string[]): string[] {
  return names.sort().reverse();
}

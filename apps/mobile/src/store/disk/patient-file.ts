import type { Change, SyncRecord } from '@smidgen/core';
import { z } from 'zod';
import type { Disk } from './disk';
import { pageNameOf } from './names';
import { recordKey, storedRecordSchema, type Page, type StoredRecord } from './stored-record';

const pageSchema = z.array(storedRecordSchema);

const journalSchema = z.object({ records: pageSchema, pageNames: z.array(z.string()) }).nullable();

/** One patient's records, a page to a storage key. Pages are read when they are first needed. */
export class PatientFile {
  /** Rises with each save, so that a reader can tell whether to look again. */
  saveCount = 0;

  private readonly disk: Disk;
  private readonly pagesPrefix: string;
  private readonly journalName: string;
  private readonly unreadPages: Set<string>;
  private readonly recordsByKey = new Map<string, StoredRecord>();
  private readonly unsyncedByKey = new Map<string, StoredRecord>();
  private readPages: ReadonlyMap<string, Page> = new Map();
  /** Of all pages, read or not, with the latest month first. */
  private names: string[];
  private pagesBehindJournal: string[] = [];

  constructor(disk: Disk, prefix: string) {
    this.disk = disk;
    this.pagesPrefix = `${prefix}records/`;
    this.journalName = `${prefix}journal`;
    const stored = disk.names(this.pagesPrefix);
    this.names = latestFirst(stored.map((name) => name.slice(this.pagesPrefix.length)));
    this.unreadPages = new Set(this.names);
  }

  /** Takes up a save to several pages that the last run left half done. */
  async recover(): Promise<void> {
    const journal = await this.disk.read(this.journalName, journalSchema);
    if (!journal) return;
    await this.read(journal.pageNames);
    this.remember(this.latestVersions(journal.records));
    this.pagesBehindJournal = journal.pageNames;
  }

  /** The pages read so far. It is a new map after each change. */
  get pages(): ReadonlyMap<string, Page> {
    return this.readPages;
  }

  /** Latest month first, read or not. */
  pageNames(prefix: string): string[] {
    return this.names.filter((name) => name.startsWith(prefix));
  }

  unreadPageNames(): string[] {
    return this.names.filter((name) => this.unreadPages.has(name));
  }

  /** The storage keys of this page that failed to read. */
  unreadableKeys(pageName: string): string[] {
    return this.disk.unreadableKeys(this.pagesPrefix + pageName);
  }

  get isFullyRead(): boolean {
    return this.unreadPages.size === 0;
  }

  /** The version of this record that the phone holds, among the pages read so far. */
  find(record: Change | SyncRecord): StoredRecord | undefined {
    return this.recordsByKey.get(recordKey(record));
  }

  unsynced(): StoredRecord[] {
    return [...this.unsyncedByKey.values()];
  }

  async read(names: string[]): Promise<Page[]> {
    const unread = [...new Set(names)].filter((name) => this.unreadPages.has(name));
    const copies = await Promise.all(
      unread.map((name) => this.disk.readCopies(this.pagesPrefix + name, pageSchema)),
    );
    for (const name of unread) this.unreadPages.delete(name);
    if (copies.length > 0) this.remember(this.latestVersions(copies.flat(2)));
    return names.map((name) => this.readPages.get(name)).filter((page) => page !== undefined);
  }

  /** Stores all of the records or none, whenever the app is killed. */
  async save(records: StoredRecord[]): Promise<void> {
    await this.catchUpWithJournal();
    await this.read(records.map(({ record }) => pageNameOf(record)));

    const pages = this.pagesWith(records);
    if (pages.size > 1) {
      const pageNames = [...pages.keys()];
      await this.disk.write(this.journalName, { records, pageNames });
      this.pagesBehindJournal = pageNames;
    } else {
      for (const [name, page] of pages) await this.writePage(name, page);
    }
    this.remember(records);
    this.saveCount += 1;

    // The journal has them safe. If this fails, the next save tries again and reports it.
    await this.catchUpWithJournal().catch(() => null);
  }

  private async catchUpWithJournal(): Promise<void> {
    if (this.pagesBehindJournal.length === 0) return;
    for (const name of this.pagesBehindJournal) {
      await this.writePage(name, this.readPages.get(name) ?? new Map());
    }
    await this.disk.write(this.journalName, null);
    this.pagesBehindJournal = [];
  }

  private writePage(name: string, page: Page): Promise<void> {
    return this.disk.write(this.pagesPrefix + name, [...page.values()]);
  }

  /** A record is on disk twice when a key that could not be read has become readable again. */
  private latestVersions(records: StoredRecord[]): StoredRecord[] {
    const latest = new Map<string, StoredRecord>();
    for (const stored of records) {
      const key = recordKey(stored.record);
      const rival = latest.get(key) ?? this.recordsByKey.get(key);
      if (!rival || rival.record.revision <= stored.record.revision) latest.set(key, stored);
    }
    return [...latest.values()];
  }

  /** The pages that these records change. An entry whose month was edited leaves its old page. */
  private pagesWith(records: StoredRecord[]): Map<string, Page> {
    const drafts = new Map<string, Map<string, StoredRecord>>();
    const draftFor = (record: SyncRecord): Map<string, StoredRecord> => {
      const name = pageNameOf(record);
      const draft = drafts.get(name) ?? new Map(this.readPages.get(name));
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

  private remember(records: StoredRecord[]): void {
    const pages = new Map(this.readPages);
    for (const [name, page] of this.pagesWith(records)) {
      pages.set(name, page);
      if (!this.names.includes(name)) this.names = latestFirst([...this.names, name]);
    }
    this.readPages = pages;

    for (const stored of records) {
      const key = recordKey(stored.record);
      this.recordsByKey.set(key, stored);
      if (stored.syncState === 'synced') this.unsyncedByKey.delete(key);
      else this.unsyncedByKey.set(key, stored);
    }
  }
}

function latestFirst(names: string[]): string[] {
  return names.sort().reverse();
}

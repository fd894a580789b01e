import {
  knownSubscriptionSchema,
  patientIdOf,
  type KnownSubscription,
  type SyncRecord,
} from '@smidgen/core';
import type { Disk } from './disk';
import { accountPrefix, pageNameOf, patientPrefix, patientsPrefix } from './names';
import { PatientFile } from './patient-file';
import type { StoredRecord } from './stored-record';
import {
  NOTHING_PULLED,
  deletionsSchema,
  patientLocalSchema,
  pullProgressSchema,
  type Deletions,
  type PatientLocal,
  type PullProgress,
} from './stored-values';

/** All that this phone holds of one account. Change it only from inside the write queue. */
export class AccountFolder {
  readonly files = new Map<string, PatientFile>();
  progress: PullProgress = NOTHING_PULLED;
  deletions: Deletions = {};
  subscription: KnownSubscription | null = null;

  private readonly disk: Disk;
  private readonly accountId: string;

  private constructor(disk: Disk, accountId: string) {
    this.disk = disk;
    this.accountId = accountId;
  }

  static async open(disk: Disk, accountId: string): Promise<AccountFolder> {
    const folder = new AccountFolder(disk, accountId);
    const [progress, deletions, subscription] = await Promise.all([
      disk.read(folder.nameOf('pull'), pullProgressSchema),
      disk.read(folder.nameOf('deletions'), deletionsSchema),
      disk.read(folder.nameOf('subscription'), knownSubscriptionSchema),
    ]);
    folder.progress = progress ?? NOTHING_PULLED;
    folder.deletions = deletions ?? {};
    folder.subscription = subscription;

    const patientIds = folder.storedPatientIds().filter((id) => !folder.isDeleted(id));
    await Promise.all(patientIds.map((id) => folder.fileOf(id).recover()));
    await folder.eraseDeletedPatients();
    return folder;
  }

  /** Starts an empty file for a patient who has none. */
  fileOf(patientId: string): PatientFile {
    const file = this.files.get(patientId) ?? new PatientFile(this.disk, this.prefixOf(patientId));
    this.files.set(patientId, file);
    return file;
  }

  find(record: SyncRecord): StoredRecord | undefined {
    return this.files.get(patientIdOf(record))?.find(record);
  }

  isDeleted(patientId: string): boolean {
    return patientId in this.deletions;
  }

  pendingDeletions(): string[] {
    return Object.keys(this.deletions).filter((id) => this.deletions[id] === 'pending');
  }

  unsynced(): StoredRecord[] {
    return [...this.files.values()].flatMap((file) => file.unsynced());
  }

  unreadableKeys(): string[] {
    return this.disk.unreadableKeys(accountPrefix(this.accountId));
  }

  /** Whether a key has failed to read since the pull last began from nothing. */
  needsRefetch(): boolean {
    return this.unreadableKeys().some((key) => !this.progress.refetchedKeys.includes(key));
  }

  /** Saves records that do not depend on each other, with one write for each page. */
  async saveEach(records: StoredRecord[]): Promise<void> {
    const groups = new Map<string, { patientId: string; records: StoredRecord[] }>();
    for (const stored of records) {
      const patientId = patientIdOf(stored.record);
      const name = `${patientId}/${pageNameOf(stored.record)}`;
      const group = groups.get(name) ?? { patientId, records: [] };
      group.records.push(stored);
      groups.set(name, group);
    }
    for (const group of groups.values()) await this.fileOf(group.patientId).save(group.records);
  }

  async saveProgress(change: Partial<PullProgress>): Promise<void> {
    const progress = { ...this.progress, ...change };
    await this.disk.write(this.nameOf('pull'), progress);
    this.progress = progress;
  }

  async saveSubscription(subscription: KnownSubscription): Promise<void> {
    this.subscription = subscription;
    // Billing's answer holds on a full disk too, and the next answer is stored in its place.
    await this.disk.write(this.nameOf('subscription'), subscription).catch(() => null);
  }

  readLocal(patientId: string): Promise<PatientLocal | null> {
    return this.disk.read(`${this.prefixOf(patientId)}local`, patientLocalSchema);
  }

  saveLocal(patientId: string, local: PatientLocal): Promise<void> {
    return this.disk.write(`${this.prefixOf(patientId)}local`, local);
  }

  /** The marker goes first, so that a kill can never leave a part of the patient showing. */
  async markDeleted(patientId: string, syncState: Deletions[string]): Promise<void> {
    if (this.deletions[patientId] === syncState) return;
    const deletions = { ...this.deletions, [patientId]: syncState };
    await this.disk.write(this.nameOf('deletions'), deletions);
    this.deletions = deletions;
    this.files.delete(patientId);
    await this.eraseDeletedPatients();
  }

  private async eraseDeletedPatients(): Promise<void> {
    const names = Object.keys(this.deletions).flatMap((id) => this.disk.names(this.prefixOf(id)));
    // Their markers hide whatever is left, and the next start tries again.
    await this.disk.remove(names).catch(() => null);
  }

  private storedPatientIds(): string[] {
    const prefix = patientsPrefix(this.accountId);
    const idIn = (name: string): string =>
      name.slice(prefix.length, name.indexOf('/', prefix.length));
    return [...new Set(this.disk.names(prefix).map(idIn))];
  }

  private nameOf(value: 'pull' | 'deletions' | 'subscription'): string {
    return accountPrefix(this.accountId) + value;
  }

  private prefixOf(patientId: string): string {
    return patientPrefix(this.accountId, patientId);
  }
}

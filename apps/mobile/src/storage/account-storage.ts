import {
  groupBy,
  knownSubscriptionSchema,
  patientIdOf,
  type KnownSubscription,
  type SyncRecord,
} from '@smidgen/core';
import { z } from 'zod';
import type { VersionedStorage } from './versioned-storage';
import { accountPrefix, bucketNameOf, patientPrefix, patientsPrefix } from './names';
import { PatientStorage } from './patient-storage';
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
export class AccountStorage {
  readonly patients = new Map<string, PatientStorage>();
  progress: PullProgress = NOTHING_PULLED;
  deletions: Deletions = {};
  subscription: KnownSubscription | null = null;
  /** Who uses this phone. Null until they are asked, and empty if they would rather not say. */
  phoneName: string | null = null;

  private readonly storage: VersionedStorage;
  private readonly accountId: string;

  private constructor(storage: VersionedStorage, accountId: string) {
    this.storage = storage;
    this.accountId = accountId;
  }

  static async open(storage: VersionedStorage, accountId: string): Promise<AccountStorage> {
    const account = new AccountStorage(storage, accountId);
    const [progress, deletions, subscription, phoneName] = await Promise.all([
      storage.read(account.nameOf('pull'), pullProgressSchema),
      storage.read(account.nameOf('deletions'), deletionsSchema),
      storage.read(account.nameOf('subscription'), knownSubscriptionSchema),
      storage.read(account.nameOf('phone-name'), z.string()),
    ]);
    account.progress = progress ?? NOTHING_PULLED;
    account.deletions = deletions ?? {};
    account.subscription = subscription;
    account.phoneName = phoneName;

    const patientIds = storage
      .folders(patientsPrefix(accountId))
      .filter((id) => !account.isDeleted(id));
    await Promise.all(patientIds.map((id) => account.forPatient(id).recover()));
    await account.eraseDeletedPatients();
    return account;
  }

  /** The cursor goes first, so that whatever a kill leaves behind is never taken for the whole log. */
  static async erase(storage: VersionedStorage, accountId: string): Promise<void> {
    await storage.remove([new AccountStorage(storage, accountId).nameOf('pull')]);
    await storage.remove(storage.names(accountPrefix(accountId)));
  }

  /** Creates empty storage for a patient who has none. */
  forPatient(patientId: string): PatientStorage {
    const patient =
      this.patients.get(patientId) ?? new PatientStorage(this.storage, this.prefixOf(patientId));
    this.patients.set(patientId, patient);
    return patient;
  }

  find(record: SyncRecord): StoredRecord | undefined {
    return this.patients.get(patientIdOf(record))?.find(record);
  }

  isDeleted(patientId: string): boolean {
    return patientId in this.deletions;
  }

  pendingDeletions(): string[] {
    return Object.keys(this.deletions).filter((id) => this.deletions[id] === 'pending');
  }

  unsynced(): StoredRecord[] {
    return [...this.patients.values()].flatMap((patient) => patient.unsynced());
  }

  conflicted(): StoredRecord[] {
    return [...this.patients.values()].flatMap((patient) => patient.conflicted());
  }

  unreadableKeys(): string[] {
    return this.storage.unreadableKeys(accountPrefix(this.accountId));
  }

  /** Whether a key has failed to read since the pull last restarted from the beginning. */
  needsRefetch(): boolean {
    return this.unreadableKeys().some((key) => !this.progress.refetchedKeys.includes(key));
  }

  /** Whether the server or this phone holds data that only a later version of the app can read. */
  needsUpdate(): boolean {
    return this.progress.needsUpdate || this.storage.hasLaterVersion(accountPrefix(this.accountId));
  }

  /** Call it before the cursor moves past what could not be read. */
  markNeedsUpdate(): Promise<void> {
    const { cursor, rereadFrom } = this.progress;
    return this.saveProgress({ needsUpdate: true, rereadFrom: rereadFrom ?? { cursor } });
  }

  /** Saves records that do not depend on each other, with one write for each bucket. */
  async saveEach(records: StoredRecord[]): Promise<void> {
    for (const [patientId, ofPatient] of groupBy(records, ({ record }) => patientIdOf(record))) {
      const buckets = groupBy(ofPatient, ({ record }) => bucketNameOf(record));
      for (const ofBucket of buckets.values()) await this.forPatient(patientId).save(ofBucket);
    }
  }

  async saveProgress(change: Partial<PullProgress>): Promise<void> {
    const progress = { ...this.progress, ...change };
    await this.storage.write(this.nameOf('pull'), progress);
    this.progress = progress;
  }

  async saveSubscription(subscription: KnownSubscription): Promise<void> {
    this.subscription = subscription;
    // On a full disk the value still applies in memory, and the next refresh writes it again.
    await this.storage.write(this.nameOf('subscription'), subscription).catch(() => null);
  }

  async savePhoneName(name: string): Promise<void> {
    await this.storage.write(this.nameOf('phone-name'), name);
    this.phoneName = name;
  }

  readLocal(patientId: string): Promise<PatientLocal | null> {
    return this.storage.read(`${this.prefixOf(patientId)}local`, patientLocalSchema);
  }

  saveLocal(patientId: string, local: PatientLocal): Promise<void> {
    return this.storage.write(`${this.prefixOf(patientId)}local`, local);
  }

  /** Marks before it erases, so that an app killed in between never shows a half-erased patient. */
  async markDeleted(patientId: string, syncState: Deletions[string]): Promise<void> {
    if (this.deletions[patientId] === syncState) return;
    const deletions = { ...this.deletions, [patientId]: syncState };
    await this.storage.write(this.nameOf('deletions'), deletions);
    this.deletions = deletions;
    this.patients.delete(patientId);
    await this.eraseDeletedPatients();
  }

  private async eraseDeletedPatients(): Promise<void> {
    const names = Object.keys(this.deletions).flatMap((id) =>
      this.storage.names(this.prefixOf(id)),
    );
    // Their markers hide whatever is left, and the next start tries again.
    await this.storage.remove(names).catch(() => null);
  }

  private nameOf(value: 'pull' | 'deletions' | 'subscription' | 'phone-name'): string {
    return accountPrefix(this.accountId) + value;
  }

  private prefixOf(patientId: string): string {
    return patientPrefix(this.accountId, patientId);
  }
}

import { accessAt, dayOf, isEqual, type Day, type PatientChart } from '@smidgen/core';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountApi, ApiClient } from '../services/api/client';
import { signedOutError } from '../services/api/error';
import type { RecoveryState, PatientState, RootState, SyncStatus } from './root-state';
import type { AccountStorage } from '../storage/account-storage';
import type { PatientStorage } from '../storage/patient-storage';
import { EMPTY_PATIENT_LOCAL } from '../storage/stored-values';
import type { SyncServices, SyncSession } from '../sync/sync-session';
import { createQueue, type Queue } from './queue';
import { readChart, type ChartConditions } from './read-chart';

/** What a session needs of the store. */
export interface SessionContext {
  services: SyncServices & { api: ApiClient };
  state: StoreApi<RootState>;
  /** Every use of storage runs here, one at a time. A task that awaits a later one deadlocks. */
  writeQueue: Queue;
  /** The current sign-in. */
  session: Session | null;
}

/**
 * One sign-in, with its account's data and routes. Its writes are rejected once it ends, so
 * nothing of one account reaches the next.
 */
export class Session implements SyncSession {
  readonly accountId: string;
  readonly storage: AccountStorage;
  readonly server: AccountApi;
  readonly syncQueue = createQueue();

  private readonly context: SessionContext;
  private readonly charts = new WeakMap<
    PatientStorage,
    { inputs: object; today: Day; chart: PatientChart | null }
  >();

  constructor(context: SessionContext, accountId: string, storage: AccountStorage) {
    this.context = context;
    this.accountId = accountId;
    this.storage = storage;
    this.server = context.services.api.account();
  }

  get isCurrent(): boolean {
    return this.context.session === this;
  }

  get recovery(): RecoveryState {
    const { storage } = this;
    if (storage.unreadableKeys().length === 0) return 'none';
    return storage.needsRefetch() || !storage.progress.completedAt ? 'refetching' : 'refetched';
  }

  /** Runs a task in the write queue, then shows the screens whatever it stored. */
  write<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.context.writeQueue(async () => {
      if (!this.isCurrent) throw signedOutError();
      try {
        return await task();
      } finally {
        await this.publish();
      }
    });
  }

  /** The patient's chart as of now. Call it from inside the write queue. */
  async chartOf(patientId: string, now: Date): Promise<PatientChart | null> {
    const { patients, progress, subscription } = this.storage;
    const patientStorage = patients.get(patientId);
    if (!patientStorage || progress.arrivingPatientIds.includes(patientId)) return null;

    const { unlockedSince, lockedSince } = accessAt(subscription, now);
    const local = this.context.state.getState().locals[patientId] ?? EMPTY_PATIENT_LOCAL;
    const today = dayOf(now);
    const conditions: ChartConditions = {
      today,
      unlockedSince,
      lockedSince,
      reactionDraft: local.openReaction,
      safetyCheck: local.safetyCheck,
      needsUpdate: this.storage.needsUpdate(),
      hasOtherPhones: progress.hasOtherPhones,
      isRestoring: patientId in (progress.ordersBeforeRestore ?? {}),
      restoreChanges: progress.restoreChanges[patientId] ?? [],
      restoreHoldEndedAt: progress.restoreHoldEnds[patientId] ?? null,
      ordersReceivedAt: progress.ordersReceivedAt[patientId] ?? null,
      refetchedKeys: progress.completedAt ? progress.refetchedKeys : [],
    };
    const { saveCount, isFullyLoaded } = patientStorage;
    const inputs = { ...conditions, saveCount, isFullyLoaded };
    const last = this.charts.get(patientStorage);
    if (last && isEqual(last.inputs, inputs)) return last.chart;

    const read = await readChart(patientStorage, conditions);
    // Keep the same object if nothing changed: a new one redraws screens and reschedules alerts.
    const chart = last?.today === today && isEqual(last.chart, read) ? last.chart : read;
    this.charts.set(patientStorage, { inputs, today, chart });
    return chart;
  }

  setSyncStatus(change: Partial<SyncStatus>): void {
    if (!this.isCurrent) return;
    this.context.state.setState(({ sync }) => ({ sync: { ...sync, ...change } }));
  }

  /** Tells `keepUpToDate` that a sync is due. */
  requestSync(): void {
    this.context.state.setState(({ syncRequestCount }) => ({
      syncRequestCount: syncRequestCount + 1,
    }));
  }

  private async publish(): Promise<void> {
    const now = this.context.services.clock.now();
    const known = this.storage.subscription;
    const patients = await this.patientStates(now);
    this.context.state.setState(({ sync }) => ({
      patients,
      subscription: known?.subscription ?? null,
      access: accessAt(known, now),
      sync: { ...sync, ...this.storedSyncStatus() },
    }));
  }

  private async patientStates(now: Date): Promise<PatientState[]> {
    const patients: PatientState[] = [];
    for (const [patientId, patientStorage] of this.storage.patients) {
      const chart = await this.chartOf(patientId, now);
      if (chart)
        patients.push({
          chart,
          buckets: patientStorage.buckets,
          carryOver: patientStorage.carryOver,
          loading: !patientStorage.isFullyLoaded,
        });
    }
    return patients.sort((a, b) => (listOrder(a) < listOrder(b) ? -1 : 1));
  }

  private storedSyncStatus(): Partial<SyncStatus> {
    const { completedAt, arrivingPatientIds, hasOtherPhones } = this.storage.progress;
    const pendingDeletionCount = this.storage.pendingDeletions().length;
    const unsynced = this.storage.unsynced();
    const needsAttention = unsynced.filter(({ syncState }) => syncState === 'needs_attention');
    return {
      downloading: completedAt === null || arrivingPatientIds.length > 0,
      lastSyncedAt: completedAt,
      pendingCount: unsynced.length - needsAttention.length + pendingDeletionCount,
      pendingDeletionCount,
      needsAttention,
      conflicted: this.storage.conflicted(),
      phoneName: this.storage.phoneName,
      hasOtherPhones,
      recovery: this.recovery,
      needsUpdate: this.storage.needsUpdate(),
    };
  }
}

function listOrder({ chart: { patient } }: PatientState): string {
  return patient.createdAt + patient.id;
}

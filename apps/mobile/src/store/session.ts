import { accessAt, dayOf, type Chart } from '@smidgen/core';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccountApi } from '../services/api-client';
import { signedOutError } from '../services/api-error';
import type { Damage, PatientState, SyncStatus } from './app-state';
import type { AccountFolder } from './disk/account-folder';
import type { PatientFile } from './disk/patient-file';
import { createQueue } from './queue';
import { readChart } from './read-chart';
import type { StoreContext } from './store-context';

/**
 * One sign-in, with its account's data and routes. Work that outlives it is turned away, so
 * nothing of one account reaches the next.
 */
export class Session {
  readonly accountId: string;
  readonly folder: AccountFolder;
  readonly server: AccountApi;
  readonly syncQueue = createQueue();

  private readonly context: StoreContext;
  private readonly charts = new WeakMap<PatientFile, { inputs: object; chart: Chart | null }>();

  constructor(context: StoreContext, accountId: string, folder: AccountFolder) {
    this.context = context;
    this.accountId = accountId;
    this.folder = folder;
    this.server = context.services.api.account();
  }

  get isCurrent(): boolean {
    return this.context.session === this;
  }

  get damage(): Damage {
    const { folder } = this;
    if (folder.unreadableKeys().length === 0) return 'none';
    return folder.needsRefetch() || !folder.progress.completedAt ? 'refetching' : 'refetched';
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
  async chartOf(patientId: string, now: Date): Promise<Chart | null> {
    const { files, progress, subscription } = this.folder;
    const file = files.get(patientId);
    if (!file || progress.arrivingPatientIds.includes(patientId)) return null;

    const today = dayOf(now);
    const { unlockedSince } = accessAt(subscription, now);
    const openReaction = this.context.state.getState().locals[patientId]?.openReaction ?? null;
    const restoredKeys = progress.completedAt ? progress.refetchedKeys : [];
    const inputs = [file.saveCount, today, unlockedSince, openReaction?.id, ...restoredKeys];
    const last = this.charts.get(file);
    if (last && shallow(last.inputs, inputs)) return last.chart;

    const chart = await readChart(file, { today, unlockedSince, openReaction, restoredKeys });
    this.charts.set(file, { inputs, chart });
    return chart;
  }

  showSyncStatus(change: Partial<SyncStatus>): void {
    if (!this.isCurrent) return;
    this.context.state.setState(({ sync }) => ({ sync: { ...sync, ...change } }));
  }

  /** Lets whoever schedules syncs know that one is due. */
  announceChange(): void {
    this.context.state.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  }

  private async publish(): Promise<void> {
    const now = this.context.services.clock.now();
    const known = this.folder.subscription;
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
    for (const [patientId, file] of this.folder.files) {
      const chart = await this.chartOf(patientId, now);
      if (chart) patients.push({ chart, pages: file.pages, loading: !file.isFullyRead });
    }
    return patients.sort((a, b) => (listOrder(a) < listOrder(b) ? -1 : 1));
  }

  private storedSyncStatus(): Partial<SyncStatus> {
    const { completedAt, arrivingPatientIds } = this.folder.progress;
    const unsynced = this.folder.unsynced();
    const needsAttention = unsynced.filter(({ syncState }) => syncState === 'needs_attention');
    return {
      downloading: completedAt === null || arrivingPatientIds.length > 0,
      lastSyncedAt: completedAt,
      pendingCount: unsynced.length - needsAttention.length + this.folder.pendingDeletions().length,
      needsAttention,
      damage: this.damage,
    };
  }
}

function listOrder({ chart: { patient } }: PatientState): string {
  return patient.createdAt + patient.id;
}

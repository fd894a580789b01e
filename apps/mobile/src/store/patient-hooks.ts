import {
  byTime,
  recordKey,
  type Change,
  type PatientChart,
  type Entry,
  type Instant,
  type MonthlyLog,
} from '@smidgen/core';
import { createContext, use, useMemo } from 'react';
import { patientIn, type PatientState } from './root-state';
import { monthlyLogOf } from '../storage/monthly-log';
import { bucketNameOf } from '../storage/names';
import { entriesOf, type StoredRecord } from '../storage/stored-record';
import { EMPTY_PATIENT_LOCAL, type PatientLocal } from '../storage/stored-values';
import { useRootState } from './hooks';

const ChartContext = createContext<PatientChart | null>(null);

/** The patient layout hands the route's chart to every screen below it. */
export const ChartProvider = ChartContext.Provider;

export function useChart(): PatientChart {
  const chart = use(ChartContext);
  if (!chart) throw new Error('This screen must be below the patient layout.');
  return chart;
}

export function usePatientChart(patientId: string): PatientChart | undefined {
  return useRootState((state) => patientIn(state, patientId)?.chart);
}

export function usePatientLocal(patientId: string): PatientLocal {
  return useRootState((state) => state.locals[patientId] ?? EMPTY_PATIENT_LOCAL);
}

interface LogStatus {
  /** Older months are still being read. */
  loading: boolean;
  /** Something stored could not be read, and it has not been fetched again yet. */
  unreadable: boolean;
}

export function useLogStatus(): LogStatus {
  const patientId = useChart().patient.id;
  const loading = useRootState((state) => patientIn(state, patientId)?.loading ?? false);
  const unreadable = useRootState((state) => state.sync.recovery === 'refetching');
  return { loading, unreadable };
}

function useBuckets(): PatientState['buckets'] | undefined {
  const patientId = useChart().patient.id;
  return useRootState((state) => patientIn(state, patientId)?.buckets);
}

export interface History extends LogStatus {
  /** Oldest first, removed ones included. */
  entries: Entry[];
  serverTimeOf: (entry: Entry) => Instant | null;
}

/** The whole log of the route's patient. */
export function useHistory(): History {
  const buckets = useBuckets();
  const entries = useMemo(() => entriesOf(buckets?.values() ?? []).sort(byTime), [buckets]);
  return { ...useLogStatus(), entries, serverTimeOf: (entry) => syncOf(entry, buckets).serverTime };
}

/** The same log, for a screen that reads only some months of it. */
export function useMonthlyLog(): MonthlyLog {
  const chart = useChart();
  const buckets = useBuckets();
  const carryOver = useRootState((state) => patientIn(state, chart.patient.id)?.carryOver ?? null);
  const { loading } = useLogStatus();
  return useMemo(
    () => monthlyLogOf(chart, { buckets: buckets ?? new Map(), carryOver, loading }),
    [chart, buckets, carryOver, loading],
  );
}

export type EntrySync = Pick<StoredRecord, 'syncState' | 'serverTime' | 'refusal'>;

const NOT_STORED: EntrySync = { syncState: 'pending', serverTime: null, refusal: null };

function syncOf(entry: Entry, buckets: PatientState['buckets'] | undefined): EntrySync {
  const change: Change = { type: 'entry', data: entry };
  return buckets?.get(bucketNameOf(change))?.get(recordKey(change)) ?? NOT_STORED;
}

/** With `attached`, such as its notes, it is the state of the one that is furthest from synced. */
export function useEntrySync(entry: Entry, attached: Entry[] = []): EntrySync {
  return useRootState((state) => {
    const buckets = patientIn(state, entry.patientId)?.buckets;
    const states = [entry, ...attached].map((it) => syncOf(it, buckets));
    return (
      states.find(({ syncState }) => syncState === 'needs_attention') ??
      states.find(({ syncState }) => syncState === 'pending') ??
      syncOf(entry, buckets)
    );
  });
}

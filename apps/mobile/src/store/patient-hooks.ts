import { byTime, type Change, type Chart, type Entry, type Instant } from '@smidgen/core';
import { createContext, use, useMemo } from 'react';
import type { AppState, PatientState } from './app-state';
import { pageNameOf } from './disk/names';
import { entriesOf, recordKey, type StoredRecord } from './disk/stored-record';
import { EMPTY_PATIENT_LOCAL, type PatientLocal } from './disk/stored-values';
import { useAppState } from './hooks';

const ChartContext = createContext<Chart | null>(null);

/** The patient layout hands the route's chart to every screen below it. */
export const ChartProvider = ChartContext.Provider;

export function useChart(): Chart {
  const chart = use(ChartContext);
  if (!chart) throw new Error('This screen must be below the patient layout.');
  return chart;
}

function patientIn(state: AppState, patientId: string): PatientState | undefined {
  return state.patients.find(({ chart }) => chart.patient.id === patientId);
}

export function usePatientChart(patientId: string): Chart | undefined {
  return useAppState((state) => patientIn(state, patientId)?.chart);
}

export function usePatientLocal(patientId: string): PatientLocal {
  return useAppState((state) => state.locals[patientId] ?? EMPTY_PATIENT_LOCAL);
}

export interface History {
  /** Oldest first, removed ones included. */
  entries: Entry[];
  /** Older months are still being read. */
  loading: boolean;
  /** Something stored could not be read, and the server has not yet made up for it. */
  unreadable: boolean;
  serverTimeOf: (entry: Entry) => Instant | null;
}

/** The whole log of the route's patient. */
export function useHistory(): History {
  const patientId = useChart().patient.id;
  const pages = useAppState((state) => patientIn(state, patientId)?.pages);
  const loading = useAppState((state) => patientIn(state, patientId)?.loading ?? false);
  const unreadable = useAppState((state) => state.sync.damage === 'refetching');
  const entries = useMemo(() => entriesOf(pages?.values() ?? []).sort(byTime), [pages]);
  return { entries, loading, unreadable, serverTimeOf: (entry) => syncOf(entry, pages).serverTime };
}

export type EntrySync = Omit<StoredRecord, 'record'>;

const NOT_STORED: EntrySync = { syncState: 'pending', serverTime: null, refusal: null };

function syncOf(entry: Entry, pages: PatientState['pages'] | undefined): EntrySync {
  const change: Change = { type: 'entry', data: entry };
  return pages?.get(pageNameOf(change))?.get(recordKey(change)) ?? NOT_STORED;
}

export function useEntrySync(entry: Entry): EntrySync {
  return useAppState((state) => syncOf(entry, patientIn(state, entry.patientId)?.pages));
}

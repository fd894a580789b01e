import { randomUUID } from 'node:crypto';
import {
  newEntryBase,
  serverEntryTime,
  type PatientChart,
  type ClinicChart,
  type ClinicPlan,
  type Entry,
  type EntryBase,
  type Patient,
  SERVER_ENTRY_KINDS,
} from '@smidgen/core';
import type { AccountLinks } from '../../db/repositories';

/** It has no reminders and no lock. Those decide which days are Missed, which a phone records. */
export function serverChart(
  patient: Patient,
  clinicPlan: ClinicPlan,
  entries: Entry[],
): ClinicChart {
  return {
    patient,
    clinicPlan,
    entries,
    standardPlan: null,
    ownMedications: [],
    reminders: [],
    lockedSince: null,
    unlockedSince: patient.createdAt,
  };
}

/** With only the entries that the server writes. Null for a patient who was never linked. */
export async function findLinkChart(
  account: AccountLinks,
  patientId: string,
): Promise<ClinicChart | null> {
  const records = (await account.find([patientId])).records.map(({ record }) => record);
  const patient = records.find((record) => record.type === 'patient');
  const plan = records.find((record) => record.type === 'clinicPlan');
  if (!patient || !plan) return null;

  const entries = await account.listEntries(patientId, [...SERVER_ENTRY_KINDS]);
  return serverChart(patient.data, plan.data, entries);
}

export function serverEntryBase(
  { patient, entries }: Pick<PatientChart, 'patient' | 'entries'>,
  author: Entry['author'],
  now: Date,
): EntryBase {
  const time = serverEntryTime(entries, now);
  return { ...newEntryBase(patient.id, { now: time, newId: randomUUID }), author };
}

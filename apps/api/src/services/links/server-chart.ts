import { randomUUID } from 'node:crypto';
import {
  inZoneOf,
  newEntryBase,
  type Chart,
  type ClinicPlan,
  type Entry,
  type EntryBase,
  type Patient,
  SERVER_ENTRY_KINDS,
} from '@smidgen/core';
import type { AccountLinks } from '../../repositories';

export type ClinicChart = Chart & { clinicPlan: ClinicPlan };

/** Reminders and the subscription only decide which days the phone records as Missed. */
export function chartWithoutPlan(patient: Patient, entries: Entry[]): Chart {
  return {
    patient,
    clinicPlan: null,
    entries,
    standardPlan: null,
    ownMedications: [],
    reminders: [],
    unlockedSince: patient.createdAt,
    reactionOpen: false,
    logUnreadable: false,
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
  return { ...chartWithoutPlan(patient.data, entries), clinicPlan: plan.data };
}

/**
 * Dated after every entry that the server wrote before. The order of a pause and a resume decides
 * whether a child doses, so it must not rest on two API processes having the same clock.
 */
export function serverEntryBase(
  { patient, entries }: Pick<Chart, 'patient' | 'entries'>,
  author: Entry['author'],
  now: Date,
): EntryBase {
  const previous = entries.findLast(({ kind }) => SERVER_ENTRY_KINDS.includes(kind));
  const earliest = previous ? Date.parse(previous.deviceTime) + 1 : 0;
  const time = inZoneOf(new Date(Math.max(now.getTime(), earliest)), now);
  return { ...newEntryBase(patient.id, { now: time, newId: randomUUID }), author };
}

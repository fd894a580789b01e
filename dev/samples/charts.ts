import {
  ALWAYS_LOADED_KINDS,
  activeTreatment,
  byTime,
  completeCheck,
  instantOf,
  monthOf,
  type MonthlyLog,
  type PatientChart,
  type OwnMedication,
  type Patient,
  type PhoneState,
  type Reminder,
  type SyncRecord,
} from '@smidgen/core';
import { LONG_AGO, MAYA_ID, THEO_ID, aStandardPlan, sampleId } from './plans';

export const THEO: Partial<Patient> = {
  id: THEO_ID,
  name: 'Theo',
  birthDate: '2022-03-02',
  weightKg: 17,
};

export function aReminder(timeOfDay: string, facts: Partial<Reminder> = {}): Reminder {
  const base = { id: sampleId(), patientId: MAYA_ID, removedAt: null };
  return { ...base, timeOfDay, enabled: true, activeFrom: LONG_AGO, ...facts };
}

/** A 0.15 mg epinephrine injector. */
export function aMedication(facts: Partial<OwnMedication> = {}): OwnMedication {
  return {
    id: sampleId(),
    patientId: MAYA_ID,
    kind: 'epinephrine',
    name: 'Epinephrine',
    dose: 0.15,
    unit: 'mg',
    route: 'injection',
    strength: '',
    expiresOn: null,
    createdAt: LONG_AGO,
    removedAt: null,
    ...facts,
  };
}

export function aPhoneState(facts: Partial<PhoneState> = {}): PhoneState {
  return {
    reactionDraft: null,
    logUnreadable: false,
    needsUpdate: false,
    hasOtherPhones: false,
    restoreChanges: [],
    restoreHoldEndedAt: null,
    ordersReceivedAt: null,
    safetyCheck: null,
    ...facts,
  };
}

export type ChartFacts = Partial<Omit<PatientChart, 'patient' | 'phone'>> & {
  phone?: Partial<PhoneState>;
  patient?: Partial<Patient>;
  /** The default is the time of the first entry, or with none, the start of 7 January 2027. */
  addedAt?: Date;
};

/** Maya on 20 mg: in standard mode, unless a clinic's plan is given. */
export function aChart({ addedAt, ...facts }: ChartFacts = {}): PatientChart {
  const entries = [...(facts.entries ?? [])].sort(byTime);
  const patient: Patient = {
    id: MAYA_ID,
    name: 'Maya',
    birthDate: '2019-09-14',
    weightKg: 23,
    allergist: null,
    createdAt: instantOf(addedAt ?? new Date(entries[0]?.deviceTime ?? '2027-01-07T00:00')),
    ...facts.patient,
  };
  const own = <Item>(item: Item): Item => ({ ...item, patientId: patient.id });
  const { clinicPlan = null, standardPlan = clinicPlan ? null : aStandardPlan() } = facts;

  return {
    unlockedSince: LONG_AGO,
    lockedSince: null,
    ...facts,
    phone: aPhoneState(facts.phone),
    patient,
    standardPlan: standardPlan && own(standardPlan),
    clinicPlan: clinicPlan && own(clinicPlan),
    ownMedications: (facts.ownMedications ?? []).map(own),
    reminders: (facts.reminders ?? []).map(own),
    entries: entries.map(own),
  };
}

/** The chart once its phone has taken the safety check, with "yes" to the rules that are named. */
export function withCheck(chart: PatientChart, time: Date, ...yesRuleIds: string[]): PatientChart {
  const rules = activeTreatment(chart)?.protocol.rules ?? [];
  const answers = new Map(rules.map(({ id }) => [id, yesRuleIds.includes(id)]));
  const safetyCheck = completeCheck(chart, answers, { now: time, newId: sampleId });
  return { ...chart, phone: aPhoneState({ ...chart.phone, safetyCheck }) };
}

/** The chart as the records that sync carries, each at its first revision. */
export function recordsOf(chart: PatientChart): SyncRecord[] {
  const revision = 1;
  const records: SyncRecord[] = [{ type: 'patient', revision, data: chart.patient }];
  if (chart.standardPlan)
    records.push({ type: 'standardPlan', revision, data: chart.standardPlan });
  if (chart.clinicPlan) records.push({ type: 'clinicPlan', revision, data: chart.clinicPlan });
  for (const data of chart.ownMedications) records.push({ type: 'medication', revision, data });
  for (const data of chart.reminders) records.push({ type: 'reminder', revision, data });
  for (const data of chart.entries) records.push({ type: 'entry', revision, data });
  return records;
}

/** The chart's log, kept by month as a phone keeps it. */
export function byMonth({ entries, ...chart }: PatientChart): MonthlyLog {
  const monthly = entries.filter(({ kind }) => !ALWAYS_LOADED_KINDS.includes(kind));
  return {
    chart: { ...chart, entries: [] },
    alwaysLoaded: () => entries.filter(({ kind }) => ALWAYS_LOADED_KINDS.includes(kind)),
    months: [...new Set(monthly.map(({ day }) => monthOf(day)))],
    entriesIn: (month) => monthly.filter(({ day }) => monthOf(day) === month),
    findEntry: (id) => entries.find((entry) => entry.id === id),
  };
}

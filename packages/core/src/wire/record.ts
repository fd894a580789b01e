import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import {
  SERVER_ENTRY_KINDS,
  clinicPlanSchema,
  entrySchema,
  ownMedicationSchema,
  patientSchema,
  reminderSchema,
  standardPlanSchema,
  type Change,
  type ClinicPlan,
  type Instant,
} from '../model';

/** Deep equality that ignores the order of keys. */
export { isEqual };

const revision = z.int().nonnegative();

export const REVISIONS_PER_PART = 10;

/**
 * For each part of a record that was edited, the latest revisions that changed it, oldest first.
 * So each change names the version that it began from.
 */
const editsSchema = z.record(
  z.string().regex(/^[\w/-]{1,120}$/),
  z.array(revision).min(1).max(REVISIONS_PER_PART),
);
export type Edits = z.infer<typeof editsSchema>;

/** A version with no `edits` was written whole, by the server or by release 1.0. */
const version = { revision, edits: editsSchema.optional() };

/** What a phone owns and pushes. */
export const ownRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('patient'), ...version, data: patientSchema }),
  z.object({ type: z.literal('standardPlan'), ...version, data: standardPlanSchema }),
  z.object({ type: z.literal('medication'), ...version, data: ownMedicationSchema }),
  z.object({ type: z.literal('reminder'), ...version, data: reminderSchema }),
  z.object({ type: z.literal('entry'), ...version, data: entrySchema }),
]);
export type OwnRecord = z.infer<typeof ownRecordSchema>;

export const syncRecordSchema = z.discriminatedUnion('type', [
  ...ownRecordSchema.options,
  z.object({ type: z.literal('clinicPlan'), ...version, data: clinicPlanSchema }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordType = SyncRecord['type'];

/** A record as the server holds it. `serverTime` is when its first version arrived. */
export interface ServerRecord {
  record: SyncRecord;
  serverTime: Instant;
}

/** A record with or without its revision. */
export type RecordContent = Change | { type: 'clinicPlan'; data: ClinicPlan };

export function patientIdOf(record: RecordContent): string {
  return record.type === 'patient' ? record.data.id : record.data.patientId;
}

/** Unique within its type and account. A patient has one plan of each type, under their own id. */
export function recordIdOf(record: RecordContent): string {
  return 'id' in record.data ? record.data.id : record.data.patientId;
}

/** Unique within an account. */
export function recordKey(record: RecordContent): string {
  return `${record.type}/${recordIdOf(record)}`;
}

/** The `recordKey` of the entry with this id. */
export function entryKey(entryId: string): string {
  return `entry/${entryId}`;
}

/** The key of the patient whom the record is about. */
export function patientKey(record: RecordContent): string {
  return `patient/${patientIdOf(record)}`;
}

/** Only the server writes such a record. A phone that pushes one is refused. */
export function isServerOwned(record: RecordContent): boolean {
  if (record.type !== 'entry') return record.type === 'clinicPlan';

  const entry = record.data;
  if (entry.kind === 'clearance' && entry.basis === 'clinic_release') return true;
  return entry.author === 'clinic' || SERVER_ENTRY_KINDS.includes(entry.kind);
}

export function isRemoved({ data }: RecordContent): boolean {
  return 'removedAt' in data && data.removedAt !== null;
}

const encoder = new TextEncoder();

/** The size of a value in a request or an answer, before compression. */
export function jsonBytes(value: unknown): number {
  return encoder.encode(JSON.stringify(value)).length;
}

/** Compares the data of two versions, whatever their revisions. */
export function hasSameContent(a: RecordContent, b: RecordContent): boolean {
  return isEqual(a.data, b.data);
}

/**
 * The higher revision wins. It follows the clock, so that the later of two phones' edits wins,
 * and it always passes the revision that was edited, so that a wrong clock loses no edit.
 */
export function nextRevision(previous: number | undefined, now: Date): number {
  return Math.max((previous ?? 0) + 1, now.getTime());
}

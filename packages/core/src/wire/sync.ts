import { z } from 'zod';
import {
  LIMITS,
  clinicPlanSchema,
  entrySchema,
  instantSchema,
  ownMedicationSchema,
  patientSchema,
  reminderSchema,
  standardPlanSchema,
} from '../model';

const revision = z.int().nonnegative();

/** What a phone owns and pushes. */
export const ownRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('patient'), revision, data: patientSchema }),
  z.object({ type: z.literal('standardPlan'), revision, data: standardPlanSchema }),
  z.object({ type: z.literal('medication'), revision, data: ownMedicationSchema }),
  z.object({ type: z.literal('reminder'), revision, data: reminderSchema }),
  z.object({ type: z.literal('entry'), revision, data: entrySchema }),
]);
export type OwnRecord = z.infer<typeof ownRecordSchema>;

export const syncRecordSchema = z.discriminatedUnion('type', [
  ...ownRecordSchema.options,
  z.object({ type: z.literal('clinicPlan'), revision, data: clinicPlanSchema }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordType = SyncRecord['type'];

/** A record as the server holds it. `serverTime` is when its first version arrived. */
export const serverRecordSchema = z.object({ record: syncRecordSchema, serverTime: instantSchema });
export type ServerRecord = z.infer<typeof serverRecordSchema>;

export function patientIdOf(record: SyncRecord): string {
  return record.type === 'patient' ? record.data.id : record.data.patientId;
}

/** Unique within its type and account. A patient has one plan of each type, under their own id. */
export function recordIdOf(record: SyncRecord): string {
  return 'id' in record.data ? record.data.id : record.data.patientId;
}

/**
 * The higher revision wins. It follows the clock, so that the later of two phones' edits wins,
 * and it always passes the revision that was edited, so that a wrong clock loses no edit.
 */
export function nextRevision(previous: number | undefined, now: Date): number {
  return Math.max((previous ?? 0) + 1, now.getTime());
}

/** Records are checked one by one later, so that one refusal holds nothing else up. */
export const pushRequestSchema = z.object({
  records: z
    .array(z.unknown(), 'Send a list of records.')
    .max(LIMITS.recordsPerPush, `Send at most ${LIMITS.recordsPerPush} records at a time.`),
});

const pushResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('stored'), serverTime: instantSchema }),
  /** The server holds another version, which the phone takes in place of its own. */
  z.object({ outcome: z.literal('superseded'), current: serverRecordSchema }),
  z.object({ outcome: z.literal('patient_deleted') }),
  z.object({ outcome: z.literal('refused'), message: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** One result a record, in the order of the request. */
export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** The answer to `GET /sync?since=&timeZone=`. */
export const pullResponseSchema = z.object({
  records: z.array(serverRecordSchema),
  deletedPatientIds: z.array(z.uuid()),
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * The server could not honour the cursor, as after a restore from backup, and began again.
   * It may have lost records that it once acknowledged, so the phone sends its own again.
   */
  restarted: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

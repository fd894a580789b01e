import { z } from 'zod';
import { LIMITS, instantSchema } from '../model';

const FORMAT_MESSAGE = 'The format must be a whole number from 1.';

/** The sender's `RECORD_FORMAT`. Release 1.0 names none. */
const formatSchema = z.int(FORMAT_MESSAGE).positive(FORMAT_MESSAGE).default(1);

/** A `ServerRecord`. The phone parses each later, so that one it can't read loses no others. */
const unparsedRecordSchema = z.object({ record: z.unknown(), serverTime: instantSchema });
export type UnparsedRecord = z.infer<typeof unparsedRecordSchema>;

/** The part of an answer that carries records. */
export const recordListSchema = z.object({
  format: formatSchema,
  records: z.array(unparsedRecordSchema),
});
export type RecordList = z.infer<typeof recordListSchema>;

/** Records are checked one by one later, so that one refusal holds nothing else up. */
export const pushRequestSchema = z.object({
  format: formatSchema,
  records: z
    .array(z.unknown(), 'Send a list of records.')
    .max(LIMITS.recordsPerPush, `Send at most ${LIMITS.recordsPerPush} records at a time.`),
});

const pushResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('stored'), serverTime: instantSchema }),
  /** Merged with what the server held, it says something else. The phone takes that version. */
  z.object({ outcome: z.literal('superseded'), current: unparsedRecordSchema }),
  z.object({ outcome: z.literal('patient_deleted') }),
  z.object({ outcome: z.literal('refused'), message: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** One result a record, in the order of the request. */
export const pushResponseSchema = z.object({
  format: formatSchema,
  results: z.array(pushResultSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** The answer to `GET /sync`. */
export const pullResponseSchema = recordListSchema.extend({
  deletedPatientIds: z.array(z.uuid()),
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * The server could not honour the cursor, as after a restore from backup, and began again.
   * It may have lost records that it once acknowledged, so the phone sends its own again.
   */
  restarted: z.boolean(),
  serverTime: instantSchema.nullable().default(null),
  /** What the server calls this phone. Empty until it has been told. */
  phoneName: z.string().default(''),
  /** When another phone last used the account. Null where no other is in use. */
  otherPhoneUsedAt: instantSchema.nullable().default(null),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

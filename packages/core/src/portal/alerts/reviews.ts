import { z } from 'zod';
import { newStaffNoteSchema } from '../staff-notes';

const REVIEWABLE_KINDS = [
  'reaction',
  'missed',
  'double_dose',
  'excess_dose',
  'against_advice',
  'crossed_order',
  'late_vomiting',
  'frequent_symptoms',
  'deferred',
  'hold_lifted',
] as const;
export type ReviewableKind = (typeof REVIEWABLE_KINDS)[number];

/**
 * For each kind of alert, the account's sync counter up to which staff have reviewed it. A new
 * entry, an edit and a late sync all get a higher counter, and so bring the alert back.
 */
export type ReviewMarks = Partial<Record<ReviewableKind, number>>;

export function reviewKey(kind: ReviewableKind, counter: number): string {
  return `${kind}:${counter}`;
}

const KEY_MESSAGE = 'That item can’t be marked reviewed.';

const reviewKeySchema = z
  .string(KEY_MESSAGE)
  .transform((key) => key.split(':'))
  .pipe(
    z.tuple(
      [
        z.enum(REVIEWABLE_KINDS, KEY_MESSAGE),
        z
          .string(KEY_MESSAGE)
          .regex(/^\d{1,15}$/, KEY_MESSAGE)
          .transform(Number),
      ],
      KEY_MESSAGE,
    ),
  );
export type Review = z.infer<typeof reviewKeySchema>;

export const markReviewedSchema = z.object({
  reviewKeys: z
    .array(reviewKeySchema, 'Choose at least one item.')
    .min(1, 'Choose at least one item.')
    .max(REVIEWABLE_KINDS.length, 'Send each item once.'),
  staffNote: newStaffNoteSchema.nullable().default(null),
});

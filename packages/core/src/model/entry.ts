import { z } from 'zod';
import { TIER_LEVELS } from './action-plan';
import {
  amountMgSchema,
  daySchema,
  idSchema,
  instantSchema,
  noteSchema,
  requiredText,
  wholeNumber,
} from './fields';
import { LIMITS } from './limits';
import { MEDICATION_KINDS } from './medication';
import { DOSE_ROUTES, dosingRuleSchema, stepSchema } from './protocol';

const entryBase = z.object({
  id: idSchema,
  patientId: z.uuid(),
  author: z.enum(['family', 'clinic']),
  /** When it happened, with the day and the offset of the place where it happened. */
  deviceTime: instantSchema,
  day: daySchema,
  utcOffsetMinutes: wholeNumber(-840, 840),
  /** When the entry was made, which starts the 24 hours for editing. */
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  removedAt: instantSchema.nullable(),
  note: noteSchema,
});
export type EntryBase = z.infer<typeof entryBase>;

/** A copy of the step, so that a later change of protocol never rewrites the past. */
const stepCopySchema = z.object({
  /** Null on the standard protocol's maintenance step. */
  number: wholeNumber(0, LIMITS.stepsPerProtocol).nullable(),
  food: stepSchema.shape.food,
  plannedMg: amountMgSchema,
  route: z.enum(DOSE_ROUTES),
});
export type StepCopy = z.infer<typeof stepCopySchema>;

/** The rules whose questions were answered "yes". */
const reasonsSchema = z.array(dosingRuleSchema).max(LIMITS.rulesPerProtocol);

const DOSE_FLAGS = [
  'unchecked',
  'up_dose',
  'above_advised',
  'told_to_defer',
  'during_pause',
  'during_hold',
  'too_soon',
] as const;
export type DoseFlag = (typeof DOSE_FLAGS)[number];

const doseSchema = entryBase.extend({
  kind: z.literal('dose'),
  status: z.enum(['taken', 'reduced']),
  step: stepCopySchema,
  /** The planned amount, or less where the safety check reduced it. */
  advisedMg: amountMgSchema,
  takenMg: amountMgSchema,
  reasons: reasonsSchema,
  flags: z.array(z.enum(DOSE_FLAGS)).max(DOSE_FLAGS.length),
});

const deferralSchema = entryBase.extend({
  kind: z.literal('deferral'),
  step: stepCopySchema,
  deferHours: wholeNumber(1, LIMITS.maxDeferHours),
  reasons: reasonsSchema,
});

/** Its `deviceTime` is the deadline, which can fall after its `day`. */
const missedSchema = entryBase.extend({ kind: z.literal('missed'), step: stepCopySchema });

/** A dose given against the app's advice. It is a flagged, timed note, and not the day's dose. */
const extraDoseSchema = entryBase.extend({
  kind: z.literal('extra_dose'),
  circumstance: z.enum(['second_dose', 'during_deferral']),
});

/** Why a reaction holds dosing, from least to most serious. */
export const HOLD_CAUSES = ['moderate', 'severe', 'epinephrine'] as const;
export type HoldCause = (typeof HOLD_CAUSES)[number];

export const REACTION_OUTCOMES = ['settled', 'called_clinic', 'urgent_care', 'hospital'] as const;
export type ReactionOutcome = (typeof REACTION_OUTCOMES)[number];

export const actionDoneSchema = z.object({
  actionId: idSchema,
  /** A medicine or the call in the past tense, as "Gave epinephrine 0.15 mg". Else the plan's words. */
  text: requiredText(LIMITS.noteCharacters, 'Say what was done.'),
  medicationKind: z.enum(MEDICATION_KINDS).nullable(),
  doneAt: instantSchema,
});
export type ActionDone = z.infer<typeof actionDoneSchema>;

/** Its `deviceTime` is when the reaction started. */
const reactionSchema = entryBase.extend({
  kind: z.literal('reaction'),
  doseEventId: idSchema.nullable(),
  symptoms: z.array(idSchema).max(100),
  tier: z.enum(TIER_LEVELS),
  actionsDone: z.array(actionDoneSchema).max(100),
  outcome: z.enum(REACTION_OUTCOMES).nullable(),
  /** The most serious cause that any version had. Editing or deleting never lowers it. */
  holdCause: z.enum(HOLD_CAUSES).nullable(),
});

const clearanceSchema = entryBase.extend({
  kind: z.literal('clearance'),
  basis: z.enum(['clinic_release', 'allergist_cleared', 'kept_dosing']),
  /** The holds that its author could see. One that syncs late is not among them. */
  holdKeys: z.array(z.string().regex(/^[\w:-]{1,100}$/)).max(1000),
});

const stepChangeSchema = entryBase.extend({
  kind: z.literal('step_change'),
  from: stepCopySchema,
  to: stepCopySchema,
});

const clinicName = requiredText(LIMITS.sentenceCharacters, 'Enter the clinic’s name.');

export const entrySchema = z.discriminatedUnion('kind', [
  doseSchema,
  deferralSchema,
  missedSchema,
  extraDoseSchema,
  reactionSchema,
  clearanceSchema,
  stepChangeSchema,
  entryBase.extend({ kind: z.literal('acknowledgement') }),
  entryBase.extend({ kind: z.literal('added_note'), entryId: idSchema }),
  entryBase.extend({ kind: z.literal('pause') }),
  entryBase.extend({ kind: z.literal('resume') }),
  entryBase.extend({ kind: z.literal('link'), clinicName }),
  entryBase.extend({ kind: z.literal('unlink'), clinicName, wasPaused: z.boolean() }),
]);
export type Entry = z.infer<typeof entrySchema>;
export type EntryKind = Entry['kind'];
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

export type Dose = EntryOf<'dose'>;
export type Deferral = EntryOf<'deferral'>;
export type Missed = EntryOf<'missed'>;
export type Reaction = EntryOf<'reaction'>;
export type Clearance = EntryOf<'clearance'>;

/** Only the server writes these. A phone that pushes one is refused. */
export const SERVER_ENTRY_KINDS: readonly EntryKind[] = ['pause', 'resume', 'link', 'unlink'];

/** Oldest first. */
export function byTime(a: Entry, b: Entry): number {
  if (a.deviceTime === b.deviceTime) return 0;
  return a.deviceTime < b.deviceTime ? -1 : 1;
}

import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { TIER_LEVELS } from './action-plan';
import {
  daySchema,
  idSchema,
  instantSchema,
  noteSchema,
  optionalText,
  requiredText,
  timeOfDaySchema,
  wholeNumber,
  type Instant,
} from './fields';
import { dosedFoodsSchema, foodList, stepFoodSchema } from './food';
import { LIMITS } from './limits';
import { MEDICATION_KINDS } from './medication';
import { clinicPlanSchema, standardPlanSchema } from './plan';
import { dosingRuleSchema, lowerDoseStageSchema, protocolSchema } from './protocol';

const entryBase = z.object({
  id: idSchema,
  patientId: z.uuid(),
  author: z.enum(['family', 'clinic']),
  /** Who used the phone that made it, or which staff member did. Null where that is not known. */
  authorName: requiredText(LIMITS.nameCharacters, 'Enter a name.').nullable().default(null),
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

/** Null on the standard protocol's maintenance step. */
const stepNumberSchema = wholeNumber(0, LIMITS.stepsPerProtocol).nullable();

/** A copy of the step, so that a later change of protocol never rewrites the past. */
const stepCopySchema = z.object({
  number: stepNumberSchema,
  foods: foodList(stepFoodSchema),
});
export type StepCopy = z.infer<typeof stepCopySchema>;

/** The rules whose questions were answered "yes". */
const reasonsSchema = z.array(dosingRuleSchema).max(LIMITS.rulesPerProtocol);

/** What the phone that logged a dose knew to be unusual about it. */
const DOSE_FLAGS = [
  'unchecked',
  'up_dose',
  'above_advised',
  'told_to_defer',
  'during_pause',
  'during_hold',
  'too_soon',
  'logged_late',
  'clock_ahead',
] as const;
export type DoseFlag = (typeof DOSE_FLAGS)[number];

/** As in "Lower dose 1 of 2". */
const lowerDoseProgressSchema = z.object({
  percentOfDose: lowerDoseStageSchema.shape.percentOfDose,
  doseNumber: z.int().positive(),
  doseCount: z.int().positive(),
});
export type LowerDoseProgress = z.infer<typeof lowerDoseProgressSchema>;

const doseSchema = entryBase.extend({
  kind: z.literal('dose'),
  /** It is `partial` where one of several foods was left out or given in part. */
  status: z.enum(['taken', 'reduced', 'partial']),
  stepNumber: stepNumberSchema,
  foods: dosedFoodsSchema,
  /** The family can record a dose given at the clinic too. */
  place: z.enum(['home', 'clinic']),
  /** The IANA zone of the phone that logged it, which is taken to be the patient's. */
  timeZone: optionalText(LIMITS.nameCharacters).nullable().default(null),
  /** How many questions its safety check had. Null where that is not known. */
  questionCount: wholeNumber(0, LIMITS.rulesPerProtocol).nullable().default(null),
  reasons: reasonsSchema,
  /** Set where an order or a restart rule lowered it. */
  lowerDose: lowerDoseProgressSchema.nullable().default(null),
  flags: z.array(z.enum(DOSE_FLAGS)).max(DOSE_FLAGS.length),
  /** Its time before the app moved it back, for as long as that time may yet be the true one. */
  originalTime: instantSchema.nullable().default(null),
  /** Set along with `removedAt`, where that other entry records the same dose. */
  duplicateOf: idSchema.nullable().default(null),
});

const DOSE_OUTCOMES = [
  'fine',
  'ate_quarter',
  'ate_half',
  'ate_most',
  'ate_unknown_part',
  'spat_out',
] as const;
export type DoseOutcome = (typeof DOSE_OUTCOMES)[number];

/** The answer to "How did it go?". Symptoms are recorded as a reaction. */
const doseOutcomeSchema = entryBase.extend({
  kind: z.literal('dose_outcome'),
  doseId: idSchema,
  outcome: z.enum(DOSE_OUTCOMES),
});

export const SKIP_REASONS = ['too_late', 'travel', 'refused', 'ran_out', 'other'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

function hasAllowedLength(deferral: { deviceTime: Instant; endsAt: Instant }): boolean {
  const hours =
    (Date.parse(deferral.endsAt) - Date.parse(deferral.deviceTime)) / millisecondsInHour;
  return hours > 0 && hours <= LIMITS.maxDeferHours;
}

const deferralSchema = entryBase
  .extend({
    kind: z.literal('deferral'),
    step: stepCopySchema,
    endsAt: instantSchema,
    reasons: reasonsSchema,
    /** Set where the family chose to skip the day. */
    skipReason: z.enum(SKIP_REASONS).nullable().default(null),
  })
  .refine(hasAllowedLength, {
    path: ['endsAt'],
    error: `A deferral ends after it begins, and within ${LIMITS.maxDeferHours} hours.`,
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
  /** Null for a step that gives no listed medicine. */
  medicationId: idSchema.nullable().default(null),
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
  /** The hold that it had ended with, where it was then opened again. */
  minimumHoldCause: z.enum(HOLD_CAUSES).nullable().default(null),
  /** It is still going on until then, which each touch puts off. Null once someone has ended it. */
  openUntil: instantSchema.nullable().default(null),
  /** When the emergency call button first opened the dialer. */
  dialerOpenedAt: instantSchema.nullable().default(null),
  /** Set along with `removedAt`, where all that it held was moved to that entry of the same reaction. */
  duplicateOf: idSchema.nullable().default(null),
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
  /** The standard plan that undoing it brings back. Null where it can't be undone. */
  previousPlan: standardPlanSchema.nullable().default(null),
});

/** An order for a temporary lower dose. It replaces any earlier one, so no stages cancels that. */
const lowerDoseSchema = entryBase.extend({
  kind: z.literal('lower_dose'),
  stages: z.array(lowerDoseStageSchema).max(LIMITS.lowerDoseStages),
});

const pauseSchema = entryBase.extend({
  kind: z.literal('pause'),
  /** The first day on which it no longer applies. Null while it waits for a resume. */
  resumesOn: daySchema.nullable().default(null),
});

export const VISIT_OUTCOMES = ['tolerated', 'reacted', 'not_dosed'] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

const planBeforeVisitSchema = clinicPlanSchema
  .pick({ version: true, stepId: true, stepSince: true, foodAddedOn: true })
  .extend({
    /** Null unless the visit rewrote them, by keeping, adding or dropping a food. */
    steps: protocolSchema.shape.steps.nullable(),
  });
export type PlanBeforeVisit = z.infer<typeof planBeforeVisitSchema>;

/** A visit, as staff recorded it. The dose given there, and any change of step, are entries of their own. */
const visitSchema = entryBase.extend({
  kind: z.literal('visit'),
  outcome: z.enum(VISIT_OUTCOMES),
  doseId: idSchema.nullable(),
  watchedMinutes: wholeNumber(0, 720).nullable(),
  /** What undoing it brings back. Null where it left the plan as it was. */
  previousPlan: planBeforeVisitSchema.nullable().default(null),
});

/** As the clock reads at the clinic. */
export const appointmentSchema = z.object({
  day: daySchema,
  timeOfDay: timeOfDaySchema.nullable(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** Sets the next visit, or with null says that none is planned. The latest one applies. */
const nextVisitSchema = entryBase.extend({
  kind: z.literal('next_visit'),
  appointment: appointmentSchema.nullable(),
});

const clinicName = requiredText(LIMITS.sentenceCharacters, 'Enter the clinic’s name.');

export const entrySchema = z.discriminatedUnion('kind', [
  doseSchema,
  doseOutcomeSchema,
  deferralSchema,
  missedSchema,
  extraDoseSchema,
  reactionSchema,
  clearanceSchema,
  stepChangeSchema,
  lowerDoseSchema,
  visitSchema,
  nextVisitSchema,
  // The family's word that the visit planned for its day did not happen.
  entryBase.extend({ kind: z.literal('visit_cancelled') }),
  entryBase.extend({ kind: z.literal('acknowledgement') }),
  entryBase.extend({ kind: z.literal('added_note'), entryId: idSchema }),
  pauseSchema,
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
export const SERVER_ENTRY_KINDS: readonly EntryKind[] = [
  'pause',
  'resume',
  'visit',
  'link',
  'unlink',
];

/** A dose that nobody has deleted. */
export function isLoggedDose(entry: Entry): entry is Dose {
  return entry.kind === 'dose' && entry.removedAt === null;
}

/** Oldest first. */
export function byTime(a: Entry, b: Entry): number {
  if (a.deviceTime === b.deviceTime) return 0;
  return a.deviceTime < b.deviceTime ? -1 : 1;
}

import { z } from 'zod';
import {
  LIMITS,
  VISIT_OUTCOMES,
  amountMgSchema,
  appointmentSchema,
  daySchema,
  idSchema,
  instantSchema,
  lowerDoseStageSchema,
  noteSchema,
  plannedFoodSchema,
  wholeNumber,
} from '../../model';
import { versionedSchema } from '../templates';

/** The note goes into the log, and the family reads it on Today. */
const clinicNoteSchema = z.object({ note: noteSchema.default('') });

const foodIdsSchema = z.array(idSchema).max(LIMITS.foodsPerStep).default([]);

/** One food's amounts, step after step. */
const foodLadderSchema = z
  .array(plannedFoodSchema)
  .min(1, 'Give the first amount of the new food.')
  .max(LIMITS.stepsPerProtocol)
  .refine((ladder) => new Set(ladder.map(({ id }) => id)).size <= 1, 'A ladder is of one food.');

/** A step of the patient's protocol, and the foods that don't follow it. */
const stepChoiceSchema = z.object({
  stepId: idSchema,
  keptFoodIds: foodIdsSchema,
  droppedFoodIds: foodIdsSchema,
  addedLadders: z.array(foodLadderSchema).max(LIMITS.foodsPerStep).default([]),
});
export type StepChoice = z.infer<typeof stepChoiceSchema>;

/** One amount for each food, in the step's order. A step of one food needs no list. */
const confirmedMgSchema = z.union(
  [z.array(amountMgSchema).max(LIMITS.foodsPerStep), amountMgSchema.transform((mg) => [mg])],
  'Give the amount of each food in mg.',
);

/** `fromMg` and `toMg` are the doses that the staff member confirmed. */
const confirmedStepSchema = versionedSchema.extend({
  ...stepChoiceSchema.shape,
  fromMg: confirmedMgSchema,
  toMg: confirmedMgSchema,
  /** Otherwise a lower dose that is in force goes on, as a share of the new step. */
  endsLowerDose: z.boolean().default(false),
});
export type ConfirmedStep = z.infer<typeof confirmedStepSchema>;

export const changeStepSchema = confirmedStepSchema.extend(clinicNoteSchema.shape);
export type ClinicStepChange = z.infer<typeof changeStepSchema>;

export const watchedMinutesSchema = wholeNumber(0, 720);

export const recordVisitSchema = clinicNoteSchema
  .extend({
    outcome: z.enum(VISIT_OUTCOMES, 'Choose how it went.'),
    /** When the dose was given or, with none, when the patient was seen. */
    at: instantSchema,
    dose: confirmedStepSchema
      .extend({ watchedMinutes: watchedMinutesSchema })
      .nullable()
      .default(null),
    nextVisit: appointmentSchema.nullable(),
  })
  .refine(({ outcome, dose }) => (outcome === 'not_dosed') === (dose === null), {
    path: ['dose'],
    error: 'Give the dose, unless the patient was not dosed.',
  });
export type VisitRecord = z.infer<typeof recordVisitSchema>;

export const undoVisitSchema = z.object({ visitId: idSchema });
export type VisitUndo = z.infer<typeof undoVisitSchema>;

export const planVisitSchema = z.object({ nextVisit: appointmentSchema.nullable() });
export type VisitPlan = z.infer<typeof planVisitSchema>;

const stagesSchema = z
  .array(lowerDoseStageSchema, 'Give the stages of the lower dose.')
  .max(LIMITS.lowerDoseStages, `A lower dose has at most ${LIMITS.lowerDoseStages} stages.`);

/** With no stages, it ends the lower dose in force. */
export const lowerDoseOrderSchema = clinicNoteSchema.extend({ stages: stagesSchema });
export type ClinicLowerDose = z.infer<typeof lowerDoseOrderSchema>;

export const pauseOrderSchema = clinicNoteSchema.extend({
  resumesOn: daySchema.nullable().default(null),
  /** The pause in force, where this one changes its end. */
  replacesId: idSchema.nullable().default(null),
});
export type PauseOrder = z.infer<typeof pauseOrderSchema>;

/** With no stages, a lower dose that is in force stays. */
export const resumeOrderSchema = clinicNoteSchema.extend({ stages: stagesSchema.default([]) });
export type ResumeOrder = z.infer<typeof resumeOrderSchema>;

/** `holdKeys` are those of the hold that was on screen. A hold for days with no dose has none. */
export const releaseHoldSchema = resumeOrderSchema.extend({
  holdKeys: z.array(z.string().max(100), 'Say which hold to release.').max(1000),
});
export type HoldRelease = z.infer<typeof releaseHoldSchema>;

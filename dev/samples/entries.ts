import {
  doseStatus,
  instantOf,
  newEntryBase,
  quantityMeasureOf,
  reducedAmount,
  type ActionDone,
  type Appointment,
  type Deferral,
  type Dose,
  type DosedFood,
  type DoseOutcome,
  type EntryBase,
  type EntryOf,
  type LowerDoseStage,
  type Missed,
  type Reaction,
  type SkipReason,
  type StepCopy,
  type StepFood,
} from '@smidgen/core';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { aStepCopy } from './foods';
import { ILLNESS_DEFERS, ILLNESS_HALVES, MAYA_ID, sampleId } from './plans';

// Each entry is Maya's and takes its day and offset from the date's own zone.
// `aChart` hands entries over to the chart's patient.

const STEP_FOUR = aStepCopy();

export function entryBaseAt(now: Date, author: EntryBase['author'] = 'family'): EntryBase {
  return { ...newEntryBase(MAYA_ID, { now, newId: sampleId }), author };
}

/** One amount for every food, or amounts by food id. A food that is not named keeps its default. */
type AmountsMg = number | Record<string, number>;

interface DoseFacts extends Partial<Dose> {
  step?: StepCopy;
  /** The default is the planned amount. */
  advisedMg?: AmountsMg;
  /** The default is the advised amount. */
  takenMg?: AmountsMg;
}

function dosedFood(food: StepFood, advised?: AmountsMg, taken?: AmountsMg): DosedFood {
  const amountIn = (amounts?: AmountsMg): number | undefined =>
    typeof amounts === 'object' ? amounts[food.id] : amounts;
  const advisedMg = amountIn(advised) ?? food.plannedMg;
  const takenMg = amountIn(taken) ?? advisedMg;
  const measure = quantityMeasureOf(food);
  const takenQuantity =
    measure && Number(((measure.quantity * takenMg) / food.plannedMg).toFixed(2));
  return { ...food, advisedMg, takenMg, takenQuantity };
}

/** The full 20 mg of step 4, at home. Its status follows from the amounts. */
export function takenAt(time: Date, doseFacts: DoseFacts = {}): Dose {
  const { step = STEP_FOUR, advisedMg, takenMg, ...facts } = doseFacts;
  const foods = step.foods.map((food) => dosedFood(food, advisedMg, takenMg));
  return {
    ...entryBaseAt(time),
    kind: 'dose',
    status: doseStatus(foods),
    stepNumber: step.number,
    foods,
    place: 'home',
    timeZone: null,
    questionCount: null,
    reasons: [],
    lowerDose: null,
    flags: [],
    originalTime: null,
    duplicateOf: null,
    ...facts,
  };
}

/** Halved for illness, and given as advised. */
export function reducedAt(time: Date, facts: DoseFacts = {}): Dose {
  const halves = (facts.step ?? STEP_FOUR).foods.map((food) =>
    reducedAmount(food, ILLNESS_HALVES.reducePercent),
  );
  const advisedMg = Object.fromEntries(halves.map(({ food, mg }) => [food.id, mg]));
  return takenAt(time, { advisedMg, reasons: [ILLNESS_HALVES], ...facts });
}

/** One dose a day at the same time of day, ending with the one at `last`. */
export function dailyDoses(days: number, last: Date, facts: DoseFacts = {}): Dose[] {
  return Array.from({ length: days }, (_, index) =>
    takenAt(subDays(last, days - 1 - index), facts),
  );
}

export function extraDoseAt(
  time: Date,
  circumstance: EntryOf<'extra_dose'>['circumstance'] = 'second_dose',
): EntryOf<'extra_dose'> {
  return { ...entryBaseAt(time), kind: 'extra_dose', circumstance };
}

export function deferredAt(time: Date, deferHours = 24, facts: Partial<Deferral> = {}): Deferral {
  return {
    ...entryBaseAt(time),
    kind: 'deferral',
    step: STEP_FOUR,
    endsAt: instantOf(addHours(time, deferHours)),
    reasons: [{ ...ILLNESS_DEFERS, deferHours }],
    skipReason: null,
    ...facts,
  };
}

/** A deferral until midnight. */
export function skippedAt(time: Date, skipReason: SkipReason = 'travel'): Deferral {
  const endsAt = instantOf(startOfDay(addDays(time, 1)));
  return { ...deferredAt(time), endsAt, reasons: [], skipReason };
}

export function missedAt(deadline: Date, facts: Partial<Missed> = {}): Missed {
  return { ...entryBaseAt(deadline), kind: 'missed', step: STEP_FOUR, ...facts };
}

export function reactionAt(time: Date, facts: Partial<Reaction> = {}): Reaction {
  const tier = facts.tier ?? 'mild';
  return {
    ...entryBaseAt(time),
    kind: 'reaction',
    doseEventId: null,
    symptoms: [],
    tier,
    actionsDone: [],
    outcome: 'settled',
    holdCause: tier === 'mild' ? null : tier,
    minimumHoldCause: null,
    openUntil: null,
    dialerOpenedAt: null,
    duplicateOf: null,
    ...facts,
  };
}

export function pausedAt(time: Date, note = ''): EntryOf<'pause'> {
  return { ...entryBaseAt(time, 'clinic'), kind: 'pause', resumesOn: null, note };
}

export function resumedAt(time: Date): EntryOf<'resume'> {
  return { ...entryBaseAt(time, 'clinic'), kind: 'resume' };
}

/** An antihistamine, given in a reaction. */
export function actionDoneAt(time: Date, facts: Partial<ActionDone> = {}): ActionDone {
  return {
    actionId: 'antihistamine',
    text: 'Gave Cetirizine 5 mg',
    medicationKind: 'antihistamine',
    medicationId: null,
    doneAt: instantOf(time),
    ...facts,
  };
}

export function doseOutcomeAt(
  time: Date,
  dose: Dose,
  outcome: DoseOutcome = 'fine',
): EntryOf<'dose_outcome'> {
  return { ...entryBaseAt(time), kind: 'dose_outcome', doseId: dose.id, outcome };
}

/** By the clinic, from 20 mg to 40. */
export function stepChangedAt(
  time: Date,
  facts: Partial<EntryOf<'step_change'>> = {},
): EntryOf<'step_change'> {
  const steps = { from: STEP_FOUR, to: aStepCopy(5, { plannedMg: 40 }), previousPlan: null };
  return { ...entryBaseAt(time, 'clinic'), kind: 'step_change', ...steps, ...facts };
}

/** By the clinic: 50% for 2 doses. */
export function lowerDoseAt(
  time: Date,
  stages: LowerDoseStage[] = [{ percentOfDose: 50, doseCount: 2 }],
): EntryOf<'lower_dose'> {
  return { ...entryBaseAt(time, 'clinic'), kind: 'lower_dose', stages };
}

export function visitAt(time: Date, facts: Partial<EntryOf<'visit'>> = {}): EntryOf<'visit'> {
  const base = entryBaseAt(time, 'clinic');
  return {
    ...base,
    kind: 'visit',
    outcome: 'tolerated',
    doseId: null,
    watchedMinutes: 60,
    previousPlan: null,
    ...facts,
  };
}

/** By the clinic. */
export function nextVisitSetAt(time: Date, appointment: Appointment | null): EntryOf<'next_visit'> {
  return { ...entryBaseAt(time, 'clinic'), kind: 'next_visit', appointment };
}

export function visitCancelledAt(time: Date): EntryOf<'visit_cancelled'> {
  return { ...entryBaseAt(time), kind: 'visit_cancelled' };
}

export function clearedAt(
  time: Date,
  basis: EntryOf<'clearance'>['basis'],
  holdKeys: string[] = [],
): EntryOf<'clearance'> {
  return { ...entryBaseAt(time), kind: 'clearance', basis, holdKeys };
}

export function acknowledgedAt(time: Date): EntryOf<'acknowledgement'> {
  return { ...entryBaseAt(time), kind: 'acknowledgement' };
}

export function noteAddedAt(time: Date, { id }: { id: string }, note = ''): EntryOf<'added_note'> {
  return { ...entryBaseAt(time), kind: 'added_note', entryId: id, note };
}

export function linkedAt(time: Date, clinicName = 'Riverside Allergy'): EntryOf<'link'> {
  return { ...entryBaseAt(time), kind: 'link', clinicName };
}

export function unlinkedAt(time: Date, facts: Partial<EntryOf<'unlink'>> = {}): EntryOf<'unlink'> {
  return { ...linkedAt(time), kind: 'unlink', wasPaused: false, ...facts };
}

export function removed<Kind extends EntryBase>(entry: Kind): Kind {
  return { ...entry, removedAt: entry.createdAt };
}

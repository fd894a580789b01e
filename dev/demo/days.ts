import {
  guideSteps,
  holdCauseOf,
  dayOf,
  STANDARD_ACTION_PLAN,
  STANDARD_PROTOCOL,
  stepDoneAt,
  timeOnDay,
  type Entry,
  type Medication,
  type Reaction,
  type StepCopy,
} from '@smidgen/core';
import { addMinutes, max, startOfDay, subMinutes } from 'date-fns';
import {
  acknowledgedAt,
  deferredAt,
  doseOutcomeAt,
  lowerDoseAt,
  missedAt,
  pausedAt,
  reactionAt,
  reducedAt,
  takenAt,
} from '../samples';

interface DemoDay {
  patientId: string;
  /** When the family usually doses. */
  time: Date;
  step: StepCopy;
  medications: Medication[];
}

/** What is logged on one day. */
export type DayScript = (day: DemoDay) => Entry[];

export const nothingLogged: DayScript = () => [];

export function taken(note = ''): DayScript {
  return ({ time, step }) => [takenAt(time, { step, note })];
}

export const wentFine: DayScript = ({ time, step }) => {
  const dose = takenAt(time, { step });
  return [dose, doseOutcomeAt(addMinutes(time, 66), dose)];
};

export function leftOut(foodId: string): DayScript {
  return ({ time, step }) => [takenAt(time, { step, takenMg: { [foodId]: 0 } })];
}

export const reducedForIllness: DayScript = ({ time, step }) => [reducedAt(time, { step })];

export const tooMuch: DayScript = ({ time, step }) => {
  const note = 'Used the larger scoop by mistake. No symptoms.';
  const takenMg = Object.fromEntries(step.foods.map(({ id, plannedMg }) => [id, plannedMg * 2]));
  return [takenAt(time, { step, takenMg, flags: ['above_advised'], note })];
};

export const takenOnTwoPhones: DayScript = ({ time, step }) => {
  const earlier = max([subMinutes(time, 40), startOfDay(time)]);
  return [takenAt(earlier, { step }), takenAt(time, { step })];
};

export const deferredForVaccination: DayScript = ({ time, step }) => {
  const reasons = STANDARD_PROTOCOL.rules.filter(({ trigger }) => trigger === 'vaccination');
  return [deferredAt(subMinutes(time, 60), 24, { step, reasons })];
};

export const missed: DayScript = ({ patientId, time, step }) => {
  const day = dayOf(time);
  return [missedAt(timeOnDay(day, '23:00', time), { id: `missed-${patientId}-${day}`, step })];
};

export const acknowledged: DayScript = ({ time }) => [acknowledgedAt(time)];

export function paused(note: string): DayScript {
  return ({ time }) => [pausedAt(time, note)];
}

/** The clinic orders half the dose for the next two doses. */
export function lowerDoseOrdered(note: string): DayScript {
  return ({ time }) => [{ ...lowerDoseAt(time, [{ percentOfDose: 50, doseCount: 2 }]), note }];
}

/** A dose, then a reaction in which the family follows the guide's first steps. */
export function reacted(facts: Pick<Reaction, 'tier' | 'symptoms' | 'outcome'>): DayScript {
  return ({ time, step, medications }) => {
    const dose = takenAt(time, { step });
    const startedAt = addMinutes(time, 22);
    const actionsDone = guideSteps(STANDARD_ACTION_PLAN, facts.tier, medications)
      .slice(0, 2)
      .map((guideStep, index) => stepDoneAt(guideStep, addMinutes(startedAt, index + 1)));
    const holdCause = holdCauseOf({ tier: facts.tier, actionsDone });
    return [
      dose,
      reactionAt(startedAt, { ...facts, doseEventId: dose.id, actionsDone, holdCause }),
    ];
  };
}

export const itchyMouth = reacted({ tier: 'mild', symptoms: ['itchy_mouth'], outcome: 'settled' });

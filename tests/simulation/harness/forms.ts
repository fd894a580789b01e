import {
  STANDARD_STEPS,
  TIER_LEVELS,
  acknowledgeMissedDays,
  actionPlanInForce,
  addNote,
  canEdit,
  clearHold,
  completeCheck,
  confirmDoseDay,
  activeTreatment,
  dayOf,
  doseGate,
  editDose,
  editNote,
  editReaction,
  logDose,
  lowerSteps,
  pickStandardStep,
  recordDeferral,
  recordExtraDose,
  recordGivenDose,
  recordPastReaction,
  recordStepDown,
  recordUpDose,
  removeEntry,
  removeReminder,
  resultInForce,
  saveReminder,
  upDoseStatus,
  type PatientChart,
  type Decision,
  type DoseInput,
  type RuleContext,
  type PastReaction,
  type ActiveTreatment,
  type StepFood,
} from '@smidgen/core';
import { aPhoneState, anAmount } from '@smidgen/dev/samples';
import { subMinutes } from 'date-fns/subMinutes';
import type { Random } from './random';

/**
 * Fills in one of the app's forms at random, and hands it to the rule that the screen would.
 * `shown` is the chart that the form was opened on.
 */
export type Form = (
  chart: PatientChart,
  context: RuleContext,
  random: Random,
  shown: PatientChart,
) => Decision;

/** Far enough back that an edit can move an entry to another day, month or year. */
function aRecentTime(now: Date, random: Random): Date {
  return subMinutes(now, random.pick([0, 5, 90, 20 * 60]));
}

function aDose(foods: StepFood[], now: Date, random: Random): DoseInput {
  const givenAt = aRecentTime(now, random);
  const amounts = foods.map((food) => anAmount(random.integer(1, 40), food));
  return { amounts, givenAt, note: random.note(), isConfirmed: true };
}

function aReaction(chart: PatientChart, now: Date, random: Random): PastReaction {
  const tier = actionPlanInForce(chart).plan.tiers[random.pick(TIER_LEVELS)];
  return {
    startedAt: aRecentTime(now, random),
    symptoms: [random.pick(tier.symptoms)],
    actionsDone: [],
    outcome: 'settled',
    note: random.note(),
  };
}

function checkAndDose(
  chart: PatientChart,
  treatment: ActiveTreatment,
  context: RuleContext,
  random: Random,
): Decision {
  const answers = new Map(treatment.protocol.rules.map(({ id }) => [id, random.chance(0.05)]));
  const safetyCheck = completeCheck(chart, answers, context);
  const checked = { ...chart, phone: aPhoneState({ ...chart.phone, safetyCheck }) };
  if (resultInForce(checked, context.now)?.kind === 'defer')
    return recordDeferral(checked, context);
  return logDose(checked, aDose(treatment.step.foods, context.now, random), context);
}

/** Logs today's dose, or does what the app offers in its place. */
export const dose: Form = (chart, context, random) => {
  const { now } = context;
  const gate = doseGate(chart, now);
  const note = random.note();
  switch (gate.kind) {
    case 'open':
      return checkAndDose(chart, gate.treatment, context, random);
    case 'dose_in_doubt':
      return confirmDoseDay(
        chart,
        random.pick([gate.doubt.originalDay, gate.doubt.dose.day]),
        context,
      );
    case 'already_taken':
      return recordExtraDose(chart, { givenAt: now, note }, context);
    case 'on_hold': {
      const holdKeys = gate.hold.keys;
      return clearHold(chart, { basis: 'allergist_cleared', holdKeys, note }, context);
    }
    case 'contact_allergist':
      return acknowledgeMissedDays(chart, context);
    case 'no_plan':
      return step(chart, context, random);
    default:
      return givenDose(chart, context, random);
  }
};

const givenDose: Form = (chart, context, random) => {
  const foods = activeTreatment(chart)?.step.foods ?? [];
  return recordGivenDose(chart, aDose(foods, context.now, random), context);
};

export const reaction: Form = (chart, context, random) =>
  recordPastReaction(chart, aReaction(chart, context.now, random), context);

/** Edits or deletes the latest entry that allows it, so both phones often pick the same one. */
export const correction: Form = (chart, context, random) => {
  const { now } = context;
  const entry = chart.entries.findLast((it) => canEdit(it, now));
  if (!entry) return random.pick([givenDose, reaction])(chart, context, random);

  const entryId = entry.id;
  if (random.chance(0.1)) return removeEntry(chart, entryId, context);
  if (random.chance(0.1)) return addNote(chart, { entryId, note: random.note() }, context);
  if (entry.kind === 'dose')
    return editDose(chart, { ...aDose(entry.foods, now, random), entryId }, context);
  if (entry.kind === 'reaction') {
    return editReaction(chart, { ...aReaction(chart, now, random), entryId }, context);
  }
  return editNote(chart, { entryId, note: random.note() }, context);
};

export const step: Form = (chart, context, random) => {
  const { now } = context;
  const treatment = activeTreatment(chart);
  if (!treatment) {
    const pick = { stepId: random.pick(STANDARD_STEPS).id, stepSince: dayOf(now) };
    return pickStandardStep(chart, pick, context);
  }

  const note = random.note();
  const upDose = upDoseStatus(chart, treatment, now);
  if (upDose.kind === 'ready') {
    return recordUpDose(chart, { toStepId: upDose.next.id, givenAt: now, note }, context);
  }
  return recordStepDown(chart, { toStepId: lowerSteps(treatment).at(-1)?.id, note }, context);
};

export const reminder: Form = (chart, context, random) => {
  const id = random.pick(chart.reminders)?.id;
  if (id && random.chance(0.3)) return removeReminder(chart, id, context);
  const timeOfDay = `${random.integer(10, 23)}:${random.integer(10, 59)}`;
  return saveReminder(chart, { id, timeOfDay, enabled: true }, context);
};

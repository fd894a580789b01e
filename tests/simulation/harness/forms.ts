import {
  EPINEPHRINE_DEVICES,
  STANDARD_STEPS,
  TIER_LEVELS,
  acknowledgeMissedDays,
  actionPlanInForce,
  addMedication,
  addNote,
  canEdit,
  clearHold,
  completeCheck,
  currentPlan,
  dayOf,
  deviceMedication,
  doseGate,
  editDose,
  editMedication,
  editNote,
  editPatient,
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
  removeMedication,
  removeReminder,
  resultInForce,
  saveReminder,
  upDoseStatus,
  type Chart,
  type Decision,
  type DoseInput,
  type Moment,
  type PastReaction,
  type Plan,
} from '@smidgen/core';
import { subMinutes } from 'date-fns/subMinutes';
import type { Random } from './random';

/** Fills in one of the app's forms at random, and hands it to the rule that the screen would. */
export type Form = (chart: Chart, moment: Moment, random: Random) => Decision;

/** No two are alike, so each version of an entry can be told from every other. */
function aNote(random: Random): string {
  return `Note ${random.serial()}`;
}

/** Far enough back that an edit can move an entry to another day, month or year. */
function aRecentTime(now: Date, random: Random): Date {
  return subMinutes(now, random.pick([0, 5, 90, 20 * 60]));
}

function aDose(now: Date, random: Random): DoseInput {
  const givenAt = aRecentTime(now, random);
  return { takenMg: random.integer(1, 40), givenAt, note: aNote(random), confirmedAbove: true };
}

function aReaction(chart: Chart, now: Date, random: Random): PastReaction {
  const tier = actionPlanInForce(chart).plan.tiers[random.pick(TIER_LEVELS)];
  return {
    startedAt: aRecentTime(now, random),
    symptoms: [random.pick(tier.symptoms)],
    actionsDone: [],
    outcome: 'settled',
    note: aNote(random),
  };
}

function checkAndDose(chart: Chart, plan: Plan, moment: Moment, random: Random): Decision {
  const answers = new Map(plan.protocol.rules.map(({ id }) => [id, random.chance(0.05)]));
  const check = completeCheck(chart, answers, moment.now);
  if (resultInForce(check, chart, moment.now)?.kind === 'defer') {
    return recordDeferral(chart, check, moment);
  }
  return logDose(chart, { ...aDose(moment.now, random), check }, moment);
}

/** Logs today's dose, or does what the app offers in its place. */
export const dose: Form = (chart, moment, random) => {
  const { now } = moment;
  const gate = doseGate(chart, now);
  const note = aNote(random);
  switch (gate.kind) {
    case 'open':
      return checkAndDose(chart, gate.plan, moment, random);
    case 'already_taken':
      return recordExtraDose(chart, { givenAt: now, note }, moment);
    case 'on_hold': {
      const holdKeys = gate.hold.keys;
      return clearHold(chart, { basis: 'allergist_cleared', holdKeys, note }, moment);
    }
    case 'contact_allergist':
      return acknowledgeMissedDays(chart, moment);
    case 'no_plan':
      return step(chart, moment, random);
    default:
      return givenDose(chart, moment, random);
  }
};

const givenDose: Form = (chart, moment, random) =>
  recordGivenDose(chart, { ...aDose(moment.now, random), check: null }, moment);

export const reaction: Form = (chart, moment, random) =>
  recordPastReaction(chart, aReaction(chart, moment.now, random), moment);

/** Edits or deletes the latest entry that allows it, so both phones often pick the same one. */
export const correction: Form = (chart, moment, random) => {
  const { now } = moment;
  const entry = chart.entries.findLast((it) => canEdit(it, now));
  if (!entry) return random.pick([givenDose, reaction])(chart, moment, random);

  const entryId = entry.id;
  if (random.chance(0.1)) return removeEntry(chart, entryId, moment);
  if (random.chance(0.1)) return addNote(chart, { entryId, note: aNote(random) }, moment);
  if (entry.kind === 'dose') return editDose(chart, { ...aDose(now, random), entryId }, moment);
  if (entry.kind === 'reaction') {
    return editReaction(chart, { ...aReaction(chart, now, random), entryId }, moment);
  }
  return editNote(chart, { entryId, note: aNote(random) }, moment);
};

export const step: Form = (chart, moment, random) => {
  const { now } = moment;
  const plan = currentPlan(chart);
  if (!plan) {
    const pick = { stepId: random.pick(STANDARD_STEPS).id, stepSince: dayOf(now) };
    return pickStandardStep(chart, pick, moment);
  }

  const note = aNote(random);
  const upDose = upDoseStatus(chart, plan, now);
  if (upDose.kind === 'ready') {
    return recordUpDose(chart, { toStepId: upDose.next.id, givenAt: now, note }, moment);
  }
  return recordStepDown(chart, { toStepId: lowerSteps(plan).at(-1)?.id, note }, moment);
};

export const medication: Form = (chart, moment, random) => {
  const own = random.pick(chart.ownMedications);
  if (!own) return addMedication(chart, deviceMedication(random.pick(EPINEPHRINE_DEVICES)), moment);
  if (random.chance(0.3)) return removeMedication(chart, own.id, moment);
  return editMedication(chart, { ...own, name: `Injector ${random.serial()}` });
};

export const reminder: Form = (chart, moment, random) => {
  const id = random.pick(chart.reminders)?.id;
  if (id && random.chance(0.3)) return removeReminder(chart, id, moment);
  const timeOfDay = `${random.integer(10, 23)}:${random.integer(10, 59)}`;
  return saveReminder(chart, { id, timeOfDay, enabled: true }, moment);
};

export const details: Form = (chart, _moment, random) => {
  const { name, birthDate, weightKg } = chart.patient;
  return editPatient(chart, { name, birthDate, weightKg: weightKg + random.integer(1, 2) });
};

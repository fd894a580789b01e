import { addMinutes } from 'date-fns/addMinutes';
import { endOfMinute } from 'date-fns/endOfMinute';
import { isAfter } from 'date-fns/isAfter';
import { min } from 'date-fns/min';
import { plannedAmounts } from '../../amounts';
import { activePause } from '../../dosing';
import type {
  Appointment,
  ClinicPlan,
  Day,
  Dose,
  Entry,
  EntryOf,
  PlanBeforeVisit,
  RuleContext,
  StepCopy,
} from '../../model';
import { dayOf, daysBetween, inZoneOf } from '../../time';
import { isEqual } from '../../wire';
import type { ClinicChart } from '../linked-chart';
import {
  clinicEntryBase,
  entryChanges,
  INVALID_ORDER,
  refuseOrder,
  saveOrder,
  type OrderDecision,
  type OrderRefusal,
} from './order';
import type { VisitPlan, VisitRecord } from './order-schemas';
import {
  currentStepOf,
  lowerDoseEnd,
  planChanges,
  planOnStep,
  planWithChoice,
} from './plan-changes';

const RECORD_WITHIN_DAYS = 14;

/** The clock of the clinic's computer may run a little ahead of the server's. */
const CLOCK_LEEWAY_MINUTES = 5;

const PAST_APPOINTMENT = refuseOrder(
  INVALID_ORDER,
  'The next visit can’t be on a day that has passed.',
  'nextVisit',
);

export function planVisit(
  chart: ClinicChart,
  { nextVisit: appointment }: VisitPlan,
  context: RuleContext,
): OrderDecision {
  if (appointment && appointment.day < dayOf(context.now)) return PAST_APPOINTMENT;
  return saveOrder({ ...clinicEntryBase(chart, context), kind: 'next_visit', appointment });
}

/** The appointment that was set last, unless it was an earlier clinic's or had passed by the link. */
export function lastAppointment(
  { entries, clinicPlan }: ClinicChart,
  now: Date,
): Appointment | null {
  const last = entries
    .filter(({ kind }) => kind === 'next_visit' || kind === 'unlink')
    .findLast(({ removedAt }) => removedAt === null);
  if (last?.kind !== 'next_visit' || !last.appointment) return null;

  const linkDay = dayOf(inZoneOf(clinicPlan.linkedAt, now));
  return last.appointment.day >= linkDay ? last.appointment : null;
}

/** Recording an earlier day's visit does not cancel the one that is planned for today. */
function changedNextVisit(
  chart: ClinicChart,
  visitDay: Day,
  chosen: Appointment | null,
  context: RuleContext,
): EntryOf<'next_visit'>[] {
  const planned = lastAppointment(chart, context.now);
  const isStillToRecord = planned?.day === dayOf(context.now) && planned.day > visitDay;
  const appointment = chosen ?? (isStillToRecord ? planned : null);
  if (isEqual(appointment, planned)) return [];
  return [{ ...clinicEntryBase(chart, context), kind: 'next_visit', appointment }];
}

/** A patient who was sent home without a dose can come back that day for one. */
function isAlreadyRecorded({ entries }: ClinicChart, day: Day, { dose }: VisitRecord): boolean {
  return entries
    .filter((entry) => entry.kind === 'visit')
    .filter((visit) => visit.day === day && visit.removedAt === null)
    .some(({ doseId }) => doseId !== null || dose === null);
}

function visitRefusal(chart: ClinicChart, visit: VisitRecord, now: Date): OrderRefusal | null {
  const time = inZoneOf(visit.at, now);
  const [day, today] = [dayOf(time), dayOf(now)];

  if (time > addMinutes(now, CLOCK_LEEWAY_MINUTES)) {
    return refuseOrder(INVALID_ORDER, 'That time is still to come.', 'at');
  }
  if (daysBetween(day, today) > RECORD_WITHIN_DAYS) {
    return refuseOrder(INVALID_ORDER, `Choose a day in the last ${RECORD_WITHIN_DAYS} days.`, 'at');
  }
  if (isAlreadyRecorded(chart, day, visit)) {
    return refuseOrder('visit_recorded', 'A visit is already recorded for that day.', 'at');
  }
  if (visit.nextVisit?.day === day) {
    return refuseOrder(INVALID_ORDER, 'Choose a day after this visit.', 'nextVisit');
  }
  return visit.nextVisit && visit.nextVisit.day < today ? PAST_APPOINTMENT : null;
}

function officeDose(chart: ClinicChart, step: StepCopy, time: Date, context: RuleContext): Dose {
  return {
    ...clinicEntryBase(chart, context, time),
    kind: 'dose',
    status: 'taken',
    stepNumber: step.number,
    foods: plannedAmounts(step).map(({ food, mg, quantity }) => ({
      ...food,
      advisedMg: mg,
      takenMg: mg,
      takenQuantity: quantity,
    })),
    place: 'clinic',
    timeZone: null,
    questionCount: null,
    reasons: [],
    lowerDose: null,
    flags: [],
    originalTime: null,
    duplicateOf: null,
  };
}

/** Whether staff set the step after that time, so that a visit at that time is no longer the last word. */
export function wasStepSetAfter({ entries }: ClinicChart, time: Date): boolean {
  // The step changes that came with a visit, or with its undoing, are dated when they were saved.
  const visitSaves = entries
    .filter((entry) => entry.kind === 'visit')
    .flatMap(({ createdAt, removedAt }) => [createdAt, removedAt]);

  function setsStep(entry: Entry): boolean {
    if (entry.kind === 'visit') return entry.outcome === 'tolerated';
    return entry.kind === 'step_change' && !visitSaves.includes(entry.createdAt);
  }

  return entries
    .filter(({ author, removedAt }) => author === 'clinic' && removedAt === null)
    .some((entry) => isAfter(entry.deviceTime, endOfMinute(time)) && setsStep(entry));
}

/** Of the pause that a link begins with, where its code waits for a first dose at the clinic. */
export function firstDosePauseId(linkId: string): string {
  return `first-dose-${linkId}`;
}

function endOfFirstDosePause(chart: ClinicChart, visitDay: Day, context: RuleContext): Entry[] {
  const { linkId, protocol } = chart.clinicPlan;
  if (activePause(chart, context.now)?.id !== firstDosePauseId(linkId)) return [];
  // A resume would also clear the hold that the empty days since a late record call for.
  if (daysBetween(visitDay, dayOf(context.now)) > protocol.holdAfterDays) return [];
  return [{ ...clinicEntryBase(chart, context), kind: 'resume' }];
}

function planBeforeVisit(before: ClinicPlan, after: ClinicPlan): PlanBeforeVisit | null {
  if (isEqual(before, after)) return null;
  const { version, stepId, stepSince, foodAddedOn, protocol } = before;
  const steps = isEqual(protocol.steps, after.protocol.steps) ? null : protocol.steps;
  return { version, stepId, stepSince, foodAddedOn, steps };
}

/** The old step, less the foods that staff dropped, unless that would leave none. */
function planAfterReaction(
  plan: ClinicPlan,
  droppedFoodIds: string[],
  context: RuleContext,
): ClinicPlan {
  const choice = { stepId: plan.stepId, droppedFoodIds, keptFoodIds: [], addedLadders: [] };
  const decision = planWithChoice(plan, choice, context);
  return decision.ok ? decision.plan : plan;
}

/**
 * The dose given there is that day's dose. Only one that was tolerated moves the step, and a visit
 * that is recorded late never overrules a step that was set since.
 */
export function recordVisit(
  chart: ClinicChart,
  record: VisitRecord,
  context: RuleContext,
): OrderDecision {
  const refusal = visitRefusal(chart, record, context.now);
  if (refusal) return refusal;

  const { outcome, note } = record;
  const time = min([record.at, context.now]);
  const visit = { ...clinicEntryBase(chart, context, time), kind: 'visit', outcome, note } as const;
  const nextVisit = changedNextVisit(chart, visit.day, record.nextVisit, context);
  if (!record.dose) {
    const withNoDose = { ...visit, doseId: null, watchedMinutes: null, previousPlan: null };
    return saveOrder(withNoDose, ...nextVisit);
  }

  const tried = planOnStep(chart.clinicPlan, record.dose, context);
  if (!tried.ok) return tried;

  const dose = officeDose(chart, currentStepOf(tried.plan), time, context);
  const isTolerated = outcome === 'tolerated';
  const isOverruled = wasStepSetAfter(chart, time);
  const planByVisit = isTolerated
    ? tried.plan
    : planAfterReaction(chart.clinicPlan, record.dose.droppedFoodIds, context);
  const plan = isOverruled ? chart.clinicPlan : planByVisit;
  const withDose = {
    ...visit,
    doseId: dose.id,
    watchedMinutes: record.dose.watchedMinutes,
    previousPlan: planBeforeVisit(chart.clinicPlan, plan),
  };
  const changes = [
    ...entryChanges([dose, withDose, ...nextVisit]),
    ...planChanges(chart, plan, { since: visit.day, note: '' }, context),
    ...lowerDoseEnd(chart, record.dose, context),
    ...entryChanges(
      isTolerated && !isOverruled ? endOfFirstDosePause(chart, visit.day, context) : [],
    ),
  ];
  return { ok: true, changes };
}

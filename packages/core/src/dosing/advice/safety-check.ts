import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type {
  PatientChart,
  Day,
  Deferral,
  DosingRule,
  RuleContext,
  SafetyCheck,
} from '../../model';
import { dayOf, inZoneOf, instantOf } from '../../time';
import { doseGate, type DoseGate } from '../blocks/dose-blocks';
import { activeTreatment, type ActiveTreatment } from '../treatment/active-treatment';
import { unseenPlan, type SeenPlan } from '../treatment/plan-change';
import { safetyResult, type PassedCheck, type SafetyResult } from './safety-result';

const CHECK_VALID_MINUTES = 30;

export const CHECK_EXPIRED = 'The safety check is out of date. Please take it again.';

/** By rule id. A question that has no answer is not a "no". */
export type SafetyAnswers = ReadonlyMap<string, boolean>;

/** Differs whenever the step or the questions do. */
export function planKey(treatment: ActiveTreatment): string {
  const { id, foods } = treatment.step;
  const rules = treatment.protocol.rules.map((rule) => [
    rule.id,
    rule.question,
    rule.outcome,
    rule.outcome === 'defer' ? rule.deferHours : rule.reducePercent,
  ]);
  return JSON.stringify([id, foods, rules]);
}

/** The deferrals from that day on, deleted ones included. */
function deferralsFrom({ entries }: PatientChart, firstDay: Day): Deferral[] {
  return entries.filter((entry) => entry.kind === 'deferral').filter(({ day }) => day >= firstDay);
}

function isRecent(check: SafetyCheck, now: Date): boolean {
  return now < addMinutes(check.checkedAt, CHECK_VALID_MINUTES);
}

/** This phone's check, from when it was taken to the end of that day, and for 30 minutes at least. */
function checkOfTheDay(chart: PatientChart, time: Date): SafetyCheck | null {
  const check = chart.phone?.safetyCheck;
  // A time that is rounded down to its minute must not come before the check.
  if (!check || time < addMinutes(check.checkedAt, -1)) return null;
  return check.day === dayOf(time) || isRecent(check, time) ? check : null;
}

/** The deferral that this phone's check has saved, even if it has ended or was deleted. */
export function savedDeferral({ entries, phone }: PatientChart): Deferral | undefined {
  return entries
    .filter((entry) => entry.kind === 'deferral')
    .find(({ id }) => id === phone?.safetyCheck?.deferralId);
}

/** That deferral, while changing the answers can still change it or take it back. */
export function changeableDeferral(chart: PatientChart, now: Date): Deferral | null {
  const saved = savedDeferral(chart);
  const isRunning = saved?.removedAt === null && saved.endsAt > instantOf(now);
  return isRunning && checkOfTheDay(chart, now) ? saved : null;
}

/** For the check's own screens, which the deferral that they saved must not block. */
export function withoutChangeableDeferral(chart: PatientChart, now: Date): PatientChart {
  const deferral = changeableDeferral(chart, now);
  return { ...chart, entries: chart.entries.filter((entry) => entry !== deferral) };
}

/** Open if only that deferral blocks the dose. Otherwise it gives the reason by the whole log. */
export function checkGate(chart: PatientChart, now: Date): DoseGate {
  const gate = doseGate(withoutChangeableDeferral(chart, now), now);
  return gate.kind === 'open' ? gate : doseGate(chart, now);
}

export function matchesAnswers({ reasons }: Deferral, { yesRuleIds }: SafetyCheck): boolean {
  return reasons.length === yesRuleIds.length && reasons.every(({ id }) => yesRuleIds.includes(id));
}

/** The answers so far. A "yes" counts from the moment it is given. */
export function unfinishedCheck(
  chart: PatientChart,
  answers: SafetyAnswers,
  { now, newId }: RuleContext,
): SafetyCheck | null {
  const treatment = activeTreatment(chart);
  if (!treatment) return null;

  const reasons = treatment.protocol.rules.filter(({ id }) => answers.get(id));
  const newDeferralId = reasons.some(({ outcome }) => outcome === 'defer') ? newId() : null;
  return {
    checkedAt: instantOf(now),
    day: dayOf(now),
    planKey: planKey(treatment),
    knownDeferralIds: deferralsFrom(chart, dayOf(now)).map(({ id }) => id),
    yesRuleIds: reasons.map(({ id }) => id),
    deferralId: changeableDeferral(chart, now)?.id ?? newDeferralId,
    isComplete: false,
  };
}

/** Null while any question has no answer. */
export function completeCheck(
  chart: PatientChart,
  answers: SafetyAnswers,
  context: RuleContext,
): SafetyCheck | null {
  const check = unfinishedCheck(chart, answers, context);
  const isComplete = activeTreatment(chart)?.protocol.rules.every(({ id }) => answers.has(id));
  return check && isComplete ? { ...check, isComplete } : null;
}

/**
 * The rules whose "yes" this phone remembers today. One that defers is forgotten when its wait
 * ends, or its deferral is deleted or accepted. From then on only the entry holds the wait.
 */
export function rememberedReasons(chart: PatientChart, now: Date): DosingRule[] {
  const check = checkOfTheDay(chart, now);
  const rules = activeTreatment(chart)?.protocol.rules;
  if (!check || !rules) return [];

  const hasEnded = savedDeferral(chart) && !changeableDeferral(chart, now);
  const isSettled = check.deferralId === null || hasEnded;
  return rules.filter((rule) => {
    if (!check.yesRuleIds.includes(rule.id)) return false;
    if (rule.outcome === 'reduce') return true;
    return !isSettled && now < addHours(check.checkedAt, rule.deferHours);
  });
}

/** A "no" lasts 30 minutes. Midnight, a new plan, a new deferral or a lapsed "yes" ends it sooner. */
export function isCheckCurrent(chart: PatientChart, now: Date): boolean {
  const check = checkOfTheDay(chart, now);
  const treatment = activeTreatment(chart);
  if (!check?.isComplete || !treatment || check.planKey !== planKey(treatment)) return false;
  if (check.day !== dayOf(now) || !isRecent(check, now)) return false;
  if (rememberedReasons(chart, now).length < check.yesRuleIds.length) return false;
  return deferralsFrom(chart, check.day).every(({ id }) => check.knownDeferralIds.includes(id));
}

/** The result of the answers that are still valid. Null if none is. */
export function resultInForce(chart: PatientChart, now: Date): SafetyResult | null {
  const check = checkOfTheDay(chart, now);
  const foods = activeTreatment(chart)?.step.foods;
  if (!check || !foods) return null;

  // Giving the same answers again does not start the wait again.
  const saved = changeableDeferral(chart, now);
  if (saved && matchesAnswers(saved, check)) {
    return safetyResult(saved.reasons, foods, inZoneOf(saved.deviceTime, now));
  }

  const reasons = rememberedReasons(chart, now);
  if (reasons.length === 0 && !isCheckCurrent(chart, now)) return null;
  return safetyResult(reasons, foods, inZoneOf(check.checkedAt, now));
}

export function answersInForce(chart: PatientChart, now: Date): SafetyAnswers {
  const reasons = rememberedReasons(chart, now);
  const rules = activeTreatment(chart)?.protocol.rules ?? [];
  const answered = isCheckCurrent(chart, now) ? rules : reasons;
  return new Map(answered.map((rule) => [rule.id, reasons.includes(rule)]));
}

/** How far the check has got. A change of plan is announced first, and then the questions come. */
export type CheckStage =
  { kind: 'plan_changed'; change: SeenPlan } | { kind: 'questions' } | SafetyResult;

export function checkStage(chart: PatientChart, seenPlan: SeenPlan | null, now: Date): CheckStage {
  const change = unseenPlan(chart, seenPlan);
  if (change) return { kind: 'plan_changed', change };

  const result = resultInForce(chart, now);
  if (result?.kind === 'defer') return result;
  return result && isCheckCurrent(chart, now) ? result : { kind: 'questions' };
}

export function hasPassed(stage: CheckStage): stage is PassedCheck {
  return stage.kind === 'proceed' || stage.kind === 'reduce';
}

import { activeTreatment, isLowerStep, latestStepChange, withoutUndoneSteps } from '../dosing';
import type { Entry, PatientChart, StepCopy } from '../model';
import { dayOf, inZoneOf } from '../time';

export interface NewStep {
  from: StepCopy;
  to: StepCopy;
  /** It is the plan's last step, on which the patient stays. */
  isMaintenance: boolean;
}

function isSetback(entry: Entry): boolean {
  if (entry.kind === 'visit') return entry.outcome === 'reacted';
  if (entry.kind === 'dose') return entry.reasons.length > 0;
  return entry.kind === 'reaction' || entry.kind === 'deferral';
}

/** The step up that was made or recorded today. A reaction or an illness since is no time to cheer. */
export function newStepToday(chart: PatientChart, now: Date): NewStep | null {
  const treatment = activeTreatment(chart);
  const change = latestStepChange({ ...chart, entries: withoutUndoneSteps(chart.entries) });
  if (!treatment || change?.to.number !== treatment.step.number) return null;

  const { from, to } = change;
  const isFromToday = [change.day, dayOf(inZoneOf(change.createdAt, now))].includes(dayOf(now));
  const isFurtherOn = (to.number ?? Infinity) > (from.number ?? Infinity);
  const hadSetback = chart.entries.some(
    (entry) => entry.day >= change.day && entry.removedAt === null && isSetback(entry),
  );
  if (!isFromToday || !isFurtherOn || isLowerStep(to, from) || hadSetback) return null;

  return { from, to, isMaintenance: treatment.step === treatment.steps.at(-1) };
}

import { addMinutes } from 'date-fns/addMinutes';
import { differenceInDays } from 'date-fns/differenceInDays';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import type { DecimalMark } from '../../amounts';
import { SECOND_DOSE_MINUTES, STANDARD_ACTION_PLAN } from '../../clinical';
import type { ActionDone, Medication, TierLevel } from '../../model';
import { instantOf } from '../../time';
import { epinephrineDoses } from '../guide/current-reaction';
import { SECOND_DOSE_ID, guideSteps, type GuideStep } from '../guide/guide-steps';
import { otherMedicineSteps } from '../guide/other-medicines';
import { actionOf, isSameMedicine, type ReactionAction } from '../guide/reaction-action';

/** What can be ticked for a reaction that is over: what its record holds, then the usual ones. */
export function treatmentChoices(
  medications: Medication[],
  recorded: ActionDone[],
  decimalMark: DecimalMark,
): ReactionAction[] {
  const stepsOf = (tier: TierLevel): GuideStep[] =>
    guideSteps(STANDARD_ACTION_PLAN, tier, medications, decimalMark);
  const planned = [...stepsOf('mild'), ...stepsOf('severe')];
  const isRecorded = (step: GuideStep): boolean =>
    recorded.some((done) => done.actionId === step.id || isSameMedicine(step, done));

  const usual = [
    ...planned.filter(({ medicationKind }) => medicationKind !== null),
    ...otherMedicineSteps(planned, medications, decimalMark),
    ...planned.filter(({ role }) => role === 'emergency_call'),
  ];
  return [...recorded.map(actionOf), ...usual.filter((step) => !isRecorded(step))];
}

/** The treatments in a form, some of which have only the time that the form gave them. */
interface TreatmentTimes {
  actionsDone: ActionDone[];
  /** The actions whose time someone chose, or the guide recorded. */
  timedIds: string[];
  startedAt: Date;
}

/** A treatment that nobody timed is at the start, or if it is the second dose, after the first. */
export function withDefaultTimes(
  { actionsDone, timedIds, startedAt }: TreatmentTimes,
  now: Date,
): ActionDone[] {
  const isTimed = ({ actionId }: ActionDone): boolean => timedIds.includes(actionId);
  const firstDoseAt = epinephrineDoses(actionsDone).find(isTimed)?.doneAt ?? startedAt;
  const secondDoseAt = min([addMinutes(firstDoseAt, SECOND_DOSE_MINUTES), now]);

  return actionsDone.map((done) => {
    if (isTimed(done)) return done;
    return {
      ...done,
      doneAt: instantOf(done.actionId === SECOND_DOSE_ID ? secondDoseAt : startedAt),
    };
  });
}

/** When the start moves back by days, each treatment goes with it and keeps its time of day. */
export function withinDayOfStart(actionsDone: ActionDone[], startedAt: Date): ActionDone[] {
  return actionsDone.map((done) => {
    const daysLater = Math.max(0, differenceInDays(done.doneAt, startedAt));
    return { ...done, doneAt: instantOf(subDays(done.doneAt, daysLater)) };
  });
}

import {
  DEFAULT_HOLD_AFTER_DAYS,
  type ClinicPlan,
  type Entry,
  type Instant,
  type PatientChart,
} from '../../model';
import { instantOf } from '../../time';
import { earlierStep } from '../treatment/step-changes';
import { activeHold, holdAfterDays } from './holds';

/** Each number of days that used to bring a hold, oldest first. A link or an unlink changes it too. */
function pastHoldLimits({ clinicPlan }: PatientChart): ClinicPlan['earlierHoldLimits'] {
  if (!clinicPlan) return [];
  const { linkedAt, earlierHoldLimits, protocol, unlinkedAt } = clinicPlan;
  const beforeLink = { days: DEFAULT_HOLD_AFTER_DAYS, until: linkedAt };
  const beforeUnlink = unlinkedAt ? [{ days: protocol.holdAfterDays, until: unlinkedAt }] : [];
  return [beforeLink, ...earlierHoldLimits, ...beforeUnlink];
}

export function holdAfterDaysAt(chart: PatientChart, time: Date): number {
  const instant = instantOf(time);
  return pastHoldLimits(chart).find(({ until }) => instant <= until)?.days ?? holdAfterDays(chart);
}

/** Staff can record a dose days after they gave it, and until then it ends no hold. */
function tookEffectAt(entry: Entry): Instant {
  return entry.kind === 'dose' && entry.author === 'clinic' ? entry.createdAt : entry.deviceTime;
}

/** The plan with the foods of that time, since the clinic may have dropped the one behind a hold. */
function planWithFoodsAt({ clinicPlan, entries }: PatientChart, time: Date): ClinicPlan | null {
  const foods = earlierStep(entries, time)?.foods;
  if (!clinicPlan || !foods) return clinicPlan;
  const steps = clinicPlan.protocol.steps.map((step) => ({ ...step, foods }));
  return { ...clinicPlan, protocol: { ...clinicPlan.protocol, steps } };
}

/** By the log and the protocol as they stood at that time. */
export function wasOnHoldAt(chart: PatientChart, time: Date): boolean {
  const instant = instantOf(time);
  const entries = chart.entries.filter((entry) => tookEffectAt(entry) <= instant);
  const chartThen = { ...chart, entries, clinicPlan: planWithFoodsAt(chart, time) };
  return activeHold(chartThen, time, holdAfterDaysAt(chart, time)) !== null;
}

/** When a hold may have ended with no clearance: at a new limit, a new step or a dose by staff. */
export function possibleHoldEnds(chart: PatientChart): Instant[] {
  const byStaff = chart.entries.filter(
    ({ author, kind }) => author === 'clinic' && (kind === 'step_change' || kind === 'dose'),
  );
  return [...pastHoldLimits(chart).map(({ until }) => until), ...byStaff.map(tookEffectAt)];
}

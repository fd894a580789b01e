import { DEFAULT_HOLD_AFTER_DAYS, type ClinicPlan, type PatientChart } from '../../model';
import { instantOf } from '../../time';
import { chartAsOf } from '../log';
import { activeHold, holdAfterDays } from './holds';

/** Each number of days that used to bring a hold, oldest first. A link or an unlink changes it too. */
export function pastHoldLimits({ clinicPlan }: PatientChart): ClinicPlan['earlierHoldLimits'] {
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

/** By the log and the protocol as they stood at that time. */
export function wasOnHoldAt(chart: PatientChart, time: Date): boolean {
  return activeHold(chartAsOf(chart, time), time, holdAfterDaysAt(chart, time)) !== null;
}

import { startOfMinute } from 'date-fns/startOfMinute';
import type { PatientChart } from '../../model';
import { dayOf, timeOnDay } from '../../time';
import { doseBlocks } from '../blocks/dose-blocks';
import type { Hold } from '../blocks/holds';
import { isLateForDose, isSmallHours, startOfNextDay, usualTimeOfDay } from './time-of-day';

/** What a deferral or a skipped day will mean for the next dose. */
export interface AfterWait {
  until: Date;
  /** The usual dose time on the wait's last day, where the wait outlasts it. */
  outlastedDoseTime: Date | null;
  /** It ends so late in the evening that a dose would keep the patient up. */
  endsLate: boolean;
  /** When the days with no dose will bring a hold: by the wait's end, or unless its last day is dosed. */
  hold: 'by_its_end' | 'unless_dosed_that_day' | null;
  /** The foods that bring that hold by having been left out while others were given. */
  leftOutFoods: string[];
}

function holdAt(chart: PatientChart, time: Date): Hold | undefined {
  return doseBlocks(chart, time).find((block) => block.kind === 'on_hold')?.hold;
}

function comingHold(
  chart: PatientChart,
  until: Date,
  now: Date,
): Pick<AfterWait, 'hold' | 'leftOutFoods'> {
  const nextDayHold = holdAt(chart, startOfNextDay(until));
  if (!nextDayHold || holdAt(chart, now)) return { hold: null, leftOutFoods: [] };
  const hold = holdAt(chart, until) ? 'by_its_end' : 'unless_dosed_that_day';
  return { hold, leftOutFoods: nextDayHold.foods };
}

/** `until` is in the zone of `now`. */
export function afterWait(chart: PatientChart, until: Date, now: Date): AfterWait {
  const usualTime = usualTimeOfDay(chart, now);
  const doseTime = usualTime === null ? null : timeOnDay(dayOf(until), usualTime, now);
  const isOutlasted = doseTime !== null && now < doseTime && doseTime < startOfMinute(until);
  return {
    until,
    outlastedDoseTime: isOutlasted ? doseTime : null,
    endsLate: isLateForDose(until) && !isSmallHours(until),
    ...comingHold(chart, until, now),
  };
}

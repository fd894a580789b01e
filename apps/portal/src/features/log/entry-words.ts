import {
  formatMinutes,
  fromMg,
  unitFor,
  type Day,
  type Entry,
  type PatientLogRow,
} from '@smidgen/core';
import { differenceInMinutes, differenceInMonths, parseISO } from 'date-fns';
import { formats } from '../../formats';

function dayText(day: Day): string {
  const isRecent = Math.abs(differenceInMonths(new Date(), parseISO(day))) < 6;
  const date = isRecent ? formats.shortDate(day) : formats.date(day);
  return `${formats.shortWeekday(day)} ${date}`.replaceAll(' ', '\u00a0');
}

/** A Missed entry's time is its deadline, which says nothing about the patient. */
export function whenText({ kind, day, deviceTime, utcOffsetMinutes }: Entry): string {
  if (kind === 'missed') return dayText(day);
  return `${dayText(day)}, ${formats.timeAt(deviceTime, utcOffsetMinutes)}`;
}

/** 10 / 20 mg, or 50 mcg / 0.1 mg where the units differ. */
export function amountsText(entry: Entry): string {
  if (entry.kind !== 'dose') return '';
  const { takenMg, step } = entry;
  const unit = unitFor(step.plannedMg);
  const taken =
    unitFor(takenMg) === unit ? formats.number(fromMg(takenMg, unit)) : formats.amount(takenMg);
  return `${taken} / ${formats.amount(step.plannedMg)}`;
}

export function onsetText({ entry, dose }: Pick<PatientLogRow, 'entry' | 'dose'>): string {
  if (!dose) return '';
  const minutes = differenceInMinutes(entry.deviceTime, dose.deviceTime);
  if (minutes < 0) return '';
  return `Began ${formatMinutes(minutes)} after a dose of ${formats.amount(dose.takenMg)}`;
}

import {
  fromMg,
  shortTime,
  unitFor,
  type Entry,
  type EntryRow,
  type FoodAmount,
} from '@smidgen/core';
import { differenceInHours } from 'date-fns';
import { formats } from '../../formats';
import { dayText } from '../../patient-time';

type Dated = Pick<Entry, 'day' | 'deviceTime' | 'utcOffsetMinutes'>;

export function dayAndTimeText({ day, deviceTime, utcOffsetMinutes }: Dated): string {
  return `${dayText(day)}, ${formats.timeAt(deviceTime, utcOffsetMinutes)}`;
}

/** A Missed entry's time is its deadline, which says nothing about the patient. */
export function whenText(entry: Entry): string {
  return entry.kind === 'missed' ? dayText(entry.day) : dayAndTimeText(entry);
}

/** Peanut 10 / 20 mg, or Peanut 50 mcg / 0.1 mg where the units differ. */
export function takenOfPlanned({ food, mg }: FoodAmount): string {
  const unit = unitFor(food.plannedMg);
  const sharesUnit = mg === 0 || unitFor(mg) === unit;
  const taken = sharesUnit ? formats.number(fromMg(mg, unit)) : formats.amount(mg);
  return `${food.name} ${taken}\u00a0/\u00a0${formats.amount(food.plannedMg)}`;
}

/** When a family's entry reached the server, if that was in the last day or an hour or more late. */
export function receivedText({ entry, serverTime }: EntryRow): string {
  const isNew = differenceInHours(new Date(), serverTime) < 24;
  const wasLate = differenceInHours(serverTime, entry.createdAt) >= 1;
  if (entry.author === 'clinic' || !(isNew || wasLate)) return '';
  return `synced ${shortTime(serverTime, entry, formats)}`;
}

import { STANDARD_STEPS, stepCopy, type Entry, type StepCopy } from '@smidgen/core';
import { addHours, subDays, subHours, subMinutes } from 'date-fns';
import { deferredAt, missedAt, reducedAt, takenAt } from './entries';
import { mildReactionTo } from './reactions';

const DAYS_ON_A_STEP = 18;

/** A lifelike log from step 1 up the ladder, with the odd sick day, lapse and mild reaction. */
export function treatmentLog(days: number, lastDose: Date): Entry[] {
  const ladder = STANDARD_STEPS.slice(1).map(stepCopy);

  return Array.from({ length: days }).flatMap((_, index) => {
    const step = ladder[Math.min(Math.floor(index / DAYS_ON_A_STEP), ladder.length - 1)];
    const daysAgo = days - 1 - index;
    const time = subMinutes(subDays(lastDose, daysAgo), (daysAgo * 6) % 25);
    return step ? entriesOfDay(daysAgo, time, step) : [];
  });
}

function entriesOfDay(daysAgo: number, time: Date, step: StepCopy): Entry[] {
  if (daysAgo % 41 === 3) return [deferredAt(subHours(time, 1), 24, { step })];
  if (daysAgo % 67 === 12) return [missedAt(addHours(time, 4), { step })];
  if (daysAgo % 149 === 5) return [reducedAt(time, { step })];

  const dose = takenAt(time, { step, note: daysAgo % 9 === 2 ? 'With apple sauce' : '' });
  return daysAgo % 113 === 1 || daysAgo === 29 ? [dose, mildReactionTo(dose)] : [dose];
}

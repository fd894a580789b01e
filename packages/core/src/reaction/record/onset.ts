import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { intakeAmounts, type Intake } from '../../dosing';
import type { Reaction } from '../../model';
import { countOf, formatMinutes, type Formats } from '../../time';

/** As "22 minutes after 20 mg". `intake` is the last allergen eaten before the reaction. */
export function onsetText(
  reaction: Pick<Reaction, 'deviceTime'>,
  intake: Intake,
  formats: Formats,
): string {
  const minutes = differenceInMinutes(reaction.deviceTime, intake.deviceTime);
  const onset = `${delayText(minutes)} after ${intakeText(intake, formats)}`;
  // A later dose may have been given and not logged, as while logging is locked.
  return minutes < minutesInDay ? onset : `${onset}, the last dose logged`;
}

function intakeText(intake: Intake, formats: Formats): string {
  const amounts = intakeAmounts(intake);
  if (amounts.length === 0) return 'an extra dose';
  return `${intake.isUnfinished ? 'part of ' : ''}${formats.dose(amounts)}`;
}

function delayText(minutes: number): string {
  const hours = Math.round(minutes / 60);
  if (minutes < 1) return 'under a minute';
  if (minutes < 180) return formatMinutes(minutes);
  return hours < 48 ? countOf(hours, 'hour') : countOf(Math.round(hours / 24), 'day');
}

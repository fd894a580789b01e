import {
  RECENT_DAYS,
  byTime,
  isReactionOpen,
  shiftDay,
  type Chart,
  type Day,
  type Entry,
  type Instant,
  type OpenReaction,
} from '@smidgen/core';
import { LOG_PAGES, MEDICATIONS_PAGE, PLAN_PAGE, STANDING_PAGES } from './disk/names';
import type { PatientFile } from './disk/patient-file';
import { entriesOf } from './disk/stored-record';

interface ChartConditions {
  today: Day;
  unlockedSince: Instant | null;
  openReaction: OpenReaction | null;
  /** The unreadable keys whose records the server has since sent again. */
  restoredKeys: string[];
}

/** Reads all that the rules need today and no more. Null if the file lacks the patient. */
export async function readChart(
  file: PatientFile,
  { today, unlockedSince, openReaction, restoredKeys }: ChartConditions,
): Promise<Chart | null> {
  const pages = await file.read([PLAN_PAGE, MEDICATIONS_PAGE]);
  const records = pages.flatMap((page) => [...page.values()]).map(({ record }) => record);
  const patient = records.find((record) => record.type === 'patient')?.data;
  if (!patient) return null;

  const standing = await file.read(file.pageNames(STANDING_PAGES));
  const recent = await readRecentEntries(file, today);
  const entries = [...entriesOf(standing), ...recent].sort(byTime);
  return {
    patient,
    standardPlan: records.find((record) => record.type === 'standardPlan')?.data ?? null,
    clinicPlan: records.find((record) => record.type === 'clinicPlan')?.data ?? null,
    ownMedications: withoutRemoved(records.filter((record) => record.type === 'medication')),
    reminders: withoutRemoved(records.filter((record) => record.type === 'reminder')),
    entries,
    unlockedSince,
    reactionOpen: isReactionOpen(openReaction, entries),
    logUnreadable: pagesThatCanBlock(file, today)
      .flatMap((name) => file.unreadableKeys(name))
      .some((key) => !restoredKeys.includes(key)),
  };
}

/** Where a hold, a pause, a running deferral or today's dose could be. */
function pagesThatCanBlock(file: PatientFile, today: Day): string[] {
  const firstRecentPage = LOG_PAGES + shiftDay(today, -RECENT_DAYS).slice(0, 7);
  const recentPages = file.pageNames(LOG_PAGES).filter((name) => name >= firstRecentPage);
  return [...file.pageNames(STANDING_PAGES), ...recentPages];
}

/** Goes back month by month to a dose from before the recent days, however long ago that was. */
async function readRecentEntries(file: PatientFile, today: Day): Promise<Entry[]> {
  const firstRecentDay = shiftDay(today, -RECENT_DAYS);
  const isEarlierDose = (entry: Entry): boolean =>
    entry.kind === 'dose' && entry.removedAt === null && entry.day < firstRecentDay;

  const recent: Entry[] = [];
  for (const name of file.pageNames(LOG_PAGES)) {
    const month = entriesOf(await file.read([name]));
    recent.unshift(...month);
    if (month.some(isEarlierDose)) break;
  }
  return recent;
}

function withoutRemoved<Data extends { removedAt: Instant | null }>(
  records: { data: Data }[],
): Data[] {
  return records.map(({ data }) => data).filter(({ removedAt }) => removedAt === null);
}

import {
  byTime,
  countedDoses,
  monthOf,
  outdatedCutoff,
  RECENT_DAYS,
  RECENT_DOSES,
  shiftDay,
  withoutOutdatedEntries,
  type Day,
  type Entry,
  type Instant,
  type PatientChart,
  type PhoneState,
} from '@smidgen/core';
import {
  LOG_BUCKETS,
  MEDICATIONS_BUCKET,
  PLAN_BUCKET,
  ALWAYS_LOADED_BUCKETS,
  isEarlierYear,
} from '../storage/names';
import type { PatientStorage } from '../storage/patient-storage';
import { entriesOf } from '../storage/stored-record';

export interface ChartConditions extends Omit<PhoneState, 'logUnreadable'> {
  today: Day;
  unlockedSince: Instant | null;
  lockedSince: Instant | null;
  /** The server was restored from a backup, and the phone has yet to learn what it lost. */
  isRestoring: boolean;
  /** The unreadable keys whose records the server has since sent again. */
  refetchedKeys: string[];
}

/** Reads all that the rules need today and no more. Null if the patient's own record is missing. */
export async function readChart(
  patientStorage: PatientStorage,
  { today, unlockedSince, lockedSince, isRestoring, refetchedKeys, ...phone }: ChartConditions,
): Promise<PatientChart | null> {
  const buckets = await patientStorage.read([PLAN_BUCKET, MEDICATIONS_BUCKET]);
  const records = buckets.flatMap((bucket) => [...bucket.values()]).map(({ record }) => record);
  const patient = records.find((record) => record.type === 'patient')?.data;
  if (!patient) return null;

  const firstRecentDay = shiftDay(today, -RECENT_DAYS);
  const recent = await readRecentEntries(patientStorage, firstRecentDay);
  const cutoff = outdatedCutoff(recent, firstRecentDay);
  const alwaysLoaded = await readAlwaysLoaded(patientStorage, cutoff, phone.reactionDraft?.id);
  const entries = [...alwaysLoaded, ...recent].sort(byTime);
  const chart: PatientChart = {
    patient,
    standardPlan: records.find((record) => record.type === 'standardPlan')?.data ?? null,
    clinicPlan: records.find((record) => record.type === 'clinicPlan')?.data ?? null,
    ownMedications: records
      .filter((record) => record.type === 'medication')
      .map(({ data }) => data)
      .filter(({ removedAt }) => removedAt === null),
    reminders: records.filter((record) => record.type === 'reminder').map(({ data }) => data),
    entries,
    unlockedSince,
    lockedSince,
    phone: {
      ...phone,
      logUnreadable:
        isRestoring ||
        bucketsThatCanBlock(patientStorage, firstRecentDay)
          .flatMap((name) => patientStorage.unreadableKeys(name))
          .some((key) => !refetchedKeys.includes(key)),
    },
  };
  return withoutOutdatedEntries(chart, firstRecentDay);
}

/** The years from the cutoff on, and what the earlier ones carry over. */
async function readAlwaysLoaded(
  patientStorage: PatientStorage,
  cutoff: Day,
  draftId: string | undefined,
): Promise<Entry[]> {
  const year = cutoff.slice(0, 4);
  const names = patientStorage.bucketNames(ALWAYS_LOADED_BUCKETS);
  const laterYears = await patientStorage.read(names.filter((name) => !isEarlierYear(name, year)));
  const entries = entriesOf([...laterYears, await patientStorage.readCarryOver(year)]);

  // A wrong clock can put a draft's entry in any year, and without it the draft is logged again.
  const lacksDraft = draftId !== undefined && !entries.some(({ id }) => id === draftId);
  return lacksDraft ? entriesOf(await patientStorage.read(names)) : entries;
}

/** Where a hold, a pause, a running deferral or today's dose could be. */
function bucketsThatCanBlock(patientStorage: PatientStorage, firstRecentDay: Day): string[] {
  const firstRecentBucket = LOG_BUCKETS + monthOf(firstRecentDay);
  const recentBuckets = patientStorage
    .bucketNames(LOG_BUCKETS)
    .filter((name) => name >= firstRecentBucket);
  return [...patientStorage.bucketNames(ALWAYS_LOADED_BUCKETS), ...recentBuckets];
}

/**
 * Goes back month by month until it has `RECENT_DOSES` doses from before the recent days. With
 * fewer, a lower dose that ended long ago would seem to apply to a recent one.
 */
async function readRecentEntries(
  patientStorage: PatientStorage,
  firstRecentDay: Day,
): Promise<Entry[]> {
  const recent: Entry[] = [];
  for (const name of patientStorage.bucketNames(LOG_BUCKETS)) {
    const month = entriesOf(await patientStorage.read([name]));
    recent.unshift(...month);
    const doses = countedDoses(recent);
    if (doses.filter(({ day }) => day < firstRecentDay).length >= RECENT_DOSES) break;
  }
  return recent.sort(byTime);
}

import { TZDate } from '@date-fns/tz';
import {
  ALWAYS_LOADED_KINDS,
  RECENT_DAYS,
  RECENT_DOSES,
  isOnLastStep,
  type LinkDetails,
  type LinkedChart,
} from '@smidgen/core';
import { min, subDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { logEntries } from '../../db/schema';
import { parseEntry } from '../../db/stored-json';
import { lockedSince, unlockedSince } from '../../family/account/subscriptions';
import { serverChart } from '../../family/links/server-chart';
import { patientTimeZone, type Link } from './find-links';

/** A linked patient, with the part of the log that the rules need at `now`. */
export interface CurrentChart extends LinkedChart {
  link: Link & LinkDetails;
  /** In the patient's zone. */
  now: Date;
}

type StoredEntry = Pick<typeof logEntries.$inferSelect, 'id' | 'counter' | 'format' | 'data'>;

/** A step change is the order that later doses are judged by, however old it is. */
const KINDS_OF_ANY_AGE = [...ALWAYS_LOADED_KINDS, 'step_change'];

/** The extra day covers the start of the first day in any zone. */
function startOfRecentDays(now: Date): Date {
  return subDays(now, RECENT_DAYS + 1);
}

/** Readiness counts the whole step, except the last one, which can go on for years. */
function firstTimeNeeded({ plan }: Link, now: Date): Date {
  const stepBegan = isOnLastStep(plan) ? now : subDays(plan.stepSince, 1);
  return min([stepBegan, startOfRecentDays(now)]);
}

/**
 * The entries that a patient's row is computed from, oldest first, by link id. They begin
 * `RECENT_DOSES` doses before the recent days, which `doseFlags` needs to flag those days' doses.
 * Only doses at home are counted, since one at the clinic may have been recorded twice.
 */
export async function findRecentEntries(
  database: Queryable,
  links: Link[],
  now: Date,
): Promise<Map<string, StoredEntry[]>> {
  const linkIds = sql.param(links.map(({ id }) => id));
  const firstTimes = sql.param(links.map((link) => firstTimeNeeded(link, now)));
  const ofPatient = sql`patient_id = link.patient_id and account_id = link.account_id`;

  const { rows } = await database.execute<{ id: string; entries: StoredEntry[] | null }>(sql`
    select link.id, (
      select json_agg(
        json_build_object('id', id, 'counter', counter, 'format', format, 'data', data)
        order by device_time, counter
      )
      from log_entries
      where ${ofPatient} and (
        kind = any(${sql.param(KINDS_OF_ANY_AGE)})
        or device_time >= least(first_time, coalesce(first_dose.time, '-infinity'))
      )
    ) as entries
    from unnest(${linkIds}::uuid[], ${firstTimes}::timestamptz[]) as needed (link_id, first_time)
    join clinic_links as link on link.id = needed.link_id
    left join lateral (
      select device_time as time from log_entries
      where ${ofPatient} and kind = 'dose' and removed_at is null
        and data ->> 'place' is distinct from 'clinic'
        and device_time < ${startOfRecentDays(now)}
      order by device_time desc
      offset ${RECENT_DOSES - 1} limit 1
    ) as first_dose on true`);
  return new Map(rows.map(({ id, entries }) => [id, entries ?? []]));
}

export function currentChart(
  link: Link,
  entriesByLink: Map<string, StoredEntry[]>,
  now: Date,
): CurrentChart {
  const rows = entriesByLink.get(link.id) ?? [];
  const subscription = link.subscription ?? undefined;
  const entries = rows.map(parseEntry);
  const timeZone = patientTimeZone(link, entries, now);
  return {
    link: { ...link, timeZone },
    chart: {
      ...serverChart(link.patient, link.plan, entries),
      lockedSince: lockedSince(subscription, now),
      unlockedSince: unlockedSince(subscription, now),
    },
    counters: new Map(rows.map(({ id, counter }) => [id, counter])),
    now: new TZDate(now, timeZone),
  };
}

export async function readCurrentChart(
  database: Queryable,
  link: Link,
  now: Date,
): Promise<CurrentChart> {
  return currentChart(link, await findRecentEntries(database, [link], now), now);
}

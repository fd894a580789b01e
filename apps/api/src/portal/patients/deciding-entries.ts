import { byTime, RECENT_DAYS, type Entry, type EntryKind } from '@smidgen/core';
import { subDays } from 'date-fns';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { LinkSummary } from './find-links';

// These queries decide nothing. They only leave out entries that core's rules would pass over.

export interface DecidingEntries {
  /** Oldest first. */
  entries: Entry[];
  /** The sync counter of each entry, by its id. */
  counters: Map<string, number>;
}

interface EntryRow {
  counter: number;
  data: Entry;
}

/** A patient's needs can be told from far fewer entries than their week. */
type Purpose = 'needs' | 'week';

const ofPatient = sql`patient_id = link.patient_id and account_id = link.account_id`;

function recentEntries(recentFrom: Date): SQL {
  return sql`select counter, data from log_entries where ${ofPatient} and device_time >= ${recentFrom}`;
}

/** Leaves out each routine dose that is alone on its day and that a later one has followed. */
function notableRecentEntries(recentFrom: Date, now: Date): SQL {
  const isPastRoutine = sql`is_routine and device_time <= ${now}`;
  return sql`
    select counter, data from (
      select counter, data, is_routine
        and count(*) over (partition by day) = 1
        and day < max(day) filter (where ${isPastRoutine}) over ()
        and device_time < max(device_time) filter (where ${isPastRoutine}) over () as is_left_out
      from log_entries where ${ofPatient} and device_time >= ${recentFrom}
    ) as recent
    where is_left_out is not true`;
}

function lastOfEachKind(kinds: EntryKind[], recentFrom: Date): SQL {
  return sql`
    select latest.*
    from unnest(${sql.param(kinds)}::text[]) as wanted (kind),
      lateral (
        select counter, data, kind, device_time from log_entries
        where ${ofPatient} and kind = wanted.kind
          and device_time < ${recentFrom} and removed_at is null
        order by device_time desc
        limit 1
      ) as latest`;
}

/** Either can answer for a Missed entry that is just recent enough to be read. */
function lastDoseAndDeferral(recentFrom: Date): SQL {
  return sql`select counter, data from (${lastOfEachKind(['dose', 'deferral'], recentFrom)}) as answers`;
}

/** What the days with no dose are counted from, where no routine dose of late has taken its place. */
function lastRestarts(recentFrom: Date, now: Date): SQL {
  const restarts = lastOfEachKind(['clearance', 'resume'], recentFrom);
  return sql`
    select counter, data from (${restarts}) as restarts
    where not exists (
      select from log_entries
      where ${ofPatient} and is_routine and device_time between ${recentFrom} and ${now}
    )`;
}

function unendedPause(recentFrom: Date): SQL {
  const changes = lastOfEachKind(['pause', 'resume', 'unlink'], recentFrom);
  return sql`
    select counter, data from (${changes} order by device_time desc limit 1) as last_change
    where kind = 'pause'`;
}

function unclearedHolds(recentFrom: Date): SQL {
  return sql`
    select counter, data from log_entries
    where ${ofPatient} and hold_key is not null and device_time < ${recentFrom}
      and hold_key <> all (array(
        select jsonb_array_elements_text(data -> 'holdKeys') from log_entries
        where ${ofPatient} and kind = 'clearance'
          and device_time < ${recentFrom} and removed_at is null
      ))`;
}

/** One query serves any number of patients, and passes over their settled years. */
export async function findDecidingEntries(
  database: Queryable,
  links: LinkSummary[],
  purpose: Purpose,
  now: Date,
): Promise<(link: LinkSummary) => DecidingEntries> {
  const recentFrom = subDays(now, RECENT_DAYS);
  const recent =
    purpose === 'week' ? recentEntries(recentFrom) : notableRecentEntries(recentFrom, now);

  const { rows } = await database.execute<{ id: string; entries: EntryRow[] | null }>(sql`
    select id, (
      select json_agg(entry) from (
        ${recent}
        union all ${lastDoseAndDeferral(recentFrom)}
        union all ${lastRestarts(recentFrom, now)}
        union all ${unendedPause(recentFrom)}
        union all ${unclearedHolds(recentFrom)}
      ) as entry
    ) as entries
    from clinic_links as link
    where id = any(${sql.param(links.map(({ id }) => id))})`);
  const rowsByLink = new Map(rows.map(({ id, entries }) => [id, entries]));

  return (link) => {
    const found = rowsByLink.get(link.id) ?? [];
    return {
      entries: found.map(({ data }) => data).sort(byTime),
      counters: new Map(found.map(({ data, counter }) => [data.id, counter])),
    };
  };
}

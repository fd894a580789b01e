import { TZDate } from '@date-fns/tz';
import { byTime, RECENT_DAYS, type Entry, type EntryKind } from '@smidgen/core';
import { subDays } from 'date-fns';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { startsAHold } from '../../db/schema';
import { clinicChart, type ClinicChart } from '../../services/links/server-chart';
import type { Link } from './find-links';

/** A linked patient, with as much of the log as decides where they stand now. */
export interface CurrentChart {
  link: Link;
  chart: ClinicChart;
  /** The sync counter of each entry, by its id. */
  counters: Map<string, number>;
  /** In the patient's zone. */
  now: Date;
}

type EntryRow = { linkId: string; counter: number; data: Entry };

const ofPatient = sql`patient_id = link.patient_id and account_id = link.account_id`;

function recentEntries(recentFrom: Date): SQL {
  return sql`select counter, data from log_entries where ${ofPatient} and device_time >= ${recentFrom}`;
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

/** What the days with no dose are counted from. */
function lastRestarts(recentFrom: Date): SQL {
  const restarts = lastOfEachKind(['dose', 'clearance', 'resume'], recentFrom);
  return sql`select counter, data from (${restarts}) as restarts`;
}

function unendedPause(recentFrom: Date): SQL {
  const changes = lastOfEachKind(['pause', 'resume', 'unlink'], recentFrom);
  return sql`
    select counter, data from (${changes} order by device_time desc limit 1) as last_change
    where kind = 'pause'`;
}

/** A hold's key is put together as in core's `holdsIn`. */
function unclearedHolds(recentFrom: Date): SQL {
  return sql`
    select counter, data from log_entries
    where ${ofPatient} and ${startsAHold} and device_time < ${recentFrom}
      and id || ':' || coalesce(data ->> 'holdCause', 'unlinked_while_paused') <> all (array(
        select jsonb_array_elements_text(data -> 'holdKeys') from log_entries
        where ${ofPatient} and kind = 'clearance'
          and device_time < ${recentFrom} and removed_at is null
      ))`;
}

/** One query for any number of patients. It reads about as much after ten years as after one. */
async function findEntryRows(database: Queryable, links: Link[], now: Date): Promise<EntryRow[]> {
  const recentFrom = subDays(now, RECENT_DAYS);
  const { rows } = await database.execute<EntryRow>(sql`
    select link.id as "linkId", entry.counter::float8, entry.data
    from clinic_links as link,
      lateral (
        ${recentEntries(recentFrom)}
        union all ${lastRestarts(recentFrom)}
        union all ${unendedPause(recentFrom)}
        union all ${unclearedHolds(recentFrom)}
      ) as entry
    where link.id = any(${sql.param(links.map(({ id }) => id))})`);
  return rows;
}

function currentChart(link: Link, rows: EntryRow[], now: Date): CurrentChart {
  return {
    link,
    chart: clinicChart(link.patient, link.plan, rows.map(({ data }) => data).sort(byTime)),
    counters: new Map(rows.map(({ data, counter }) => [data.id, counter])),
    now: new TZDate(now, link.timeZone),
  };
}

export async function readCurrentChart(
  database: Queryable,
  link: Link,
  now: Date,
): Promise<CurrentChart> {
  return currentChart(link, await findEntryRows(database, [link], now), now);
}

export async function readCurrentCharts(
  database: Queryable,
  links: Link[],
  now: Date,
): Promise<CurrentChart[]> {
  const rowsByLink = new Map<string, EntryRow[]>(links.map(({ id }) => [id, []]));
  for (const row of await findEntryRows(database, links, now))
    rowsByLink.get(row.linkId)?.push(row);
  return links.map((link) => currentChart(link, rowsByLink.get(link.id) ?? [], now));
}

import { TZDate } from '@date-fns/tz';
import type { Queryable } from '../../db/database';
import { chartWithoutPlan, type ClinicChart } from '../../services/links/server-chart';
import { findDecidingEntries, type DecidingEntries } from './deciding-entries';
import type { Link } from './find-links';

/** A linked patient, with as much of the log as decides where they stand now. */
export interface CurrentChart {
  link: Link;
  chart: ClinicChart;
  counters: DecidingEntries['counters'];
  /** In the patient's zone. */
  now: Date;
}

function currentChart(link: Link, { entries, counters }: DecidingEntries, now: Date): CurrentChart {
  const chart = { ...chartWithoutPlan(link.patient, entries), clinicPlan: link.plan };
  return { link, chart, counters, now: new TZDate(now, link.timeZone) };
}

export async function readCurrentChart(
  database: Queryable,
  link: Link,
  now: Date,
): Promise<CurrentChart> {
  const entriesOf = await findDecidingEntries(database, [link], 'week', now);
  return currentChart(link, entriesOf(link), now);
}

export async function readCurrentCharts(
  database: Queryable,
  links: Link[],
  now: Date,
): Promise<CurrentChart[]> {
  const entriesOf = await findDecidingEntries(database, links, 'week', now);
  return links.map((link) => currentChart(link, entriesOf(link), now));
}

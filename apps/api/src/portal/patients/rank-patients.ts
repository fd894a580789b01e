import { setImmediate } from 'node:timers/promises';
import { TZDate } from '@date-fns/tz';
import { byUrgency, type Need } from '@smidgen/core';
import type { Queryable } from '../../db/database';
import { chartWithoutPlan } from '../../services/links/server-chart';
import { assessPatient } from './assess-patient';
import { findDecidingEntries } from './deciding-entries';
import type { LinkSummary } from './find-links';

const PATIENTS_PER_TURN = 100;

interface RankedPatient {
  link: LinkSummary;
  needs: Need[];
}

const collator = new Intl.Collator('en');

/** The id keeps two patients of one name in the same order from page to page. */
function byUrgencyThenName(a: RankedPatient, b: RankedPatient): number {
  return (
    byUrgency(a.needs, b.needs) ||
    collator.compare(a.link.name, b.link.name) ||
    collator.compare(a.link.id, b.link.id)
  );
}

/** Those whom the clinic should call come first. */
export async function rankPatients(
  database: Queryable,
  links: LinkSummary[],
  now: Date,
): Promise<RankedPatient[]> {
  const entriesOf = await findDecidingEntries(database, links, 'needs', now);
  // A TZDate is slow to make, and a clinic's patients share a few zones.
  const nowByZone = new Map<string, Date>();

  const patients = [];
  for (const link of links) {
    const localNow = nowByZone.get(link.timeZone) ?? new TZDate(now, link.timeZone);
    nowByZone.set(link.timeZone, localNow);

    const { entries, counters } = entriesOf(link);
    const chart = chartWithoutPlan(link.patient, entries);
    patients.push({ link, needs: assessPatient({ link, chart, counters, now: localNow }).needs });

    // Lets other requests in, so that a large clinic does not hold up families' syncs.
    if (patients.length % PATIENTS_PER_TURN === 0) await setImmediate();
  }
  return patients.sort(byUrgencyThenName);
}

import {
  patientNeeds,
  patientStanding,
  type Chart,
  type Need,
  type PatientStanding,
} from '@smidgen/core';
import type { DecidingEntries } from './deciding-entries';
import type { LinkSummary } from './find-links';

interface PatientFacts {
  link: LinkSummary;
  chart: Chart;
  counters: DecidingEntries['counters'];
  /** In the patient's zone. */
  now: Date;
}

export interface Assessment {
  standing: PatientStanding;
  needs: Need[];
}

export function assessPatient({ link, chart, counters, now }: PatientFacts): Assessment {
  const { lastHeardAt, stepCompleteOn, reviewMarks, unreviewedReactions } = link;
  const { entries } = chart;
  const standing = patientStanding(chart, lastHeardAt, now);
  const facts = { standing, stepCompleteOn, entries, counters, reviewMarks, unreviewedReactions };
  return { standing, needs: patientNeeds(facts, now) };
}

import {
  linkedPlan,
  RECENT_DOSES,
  type Day,
  type Dose,
  type Entry,
  type PatientChart,
  type Protocol,
  type RestartRule,
} from '../../model';
import { dayOf, daysBetween } from '../../time';
import { visitDoseIds } from '../intake';
import { doseOn, entriesInForce, isLogIncomplete, unfinishedDoseIds } from '../log';
import { gapBefore } from '../blocks/gaps';
import { coursesAfterDose, newCourse, type Course } from './courses';

/** Of the restart rules that apply after so many days, the one for the longest break. */
export function restartRuleAfter(
  { restartRules }: Pick<Protocol, 'restartRules'>,
  daysWithoutDose: number,
): RestartRule | null {
  const reached = restartRules
    .filter(({ afterDays }) => afterDays <= daysWithoutDose)
    .sort((a, b) => a.afterDays - b.afterDays);
  return reached.at(-1) ?? null;
}

/** What a restart rule calls for after the break, if any, that ends on that day. */
function restartOn(day: Day, chart: PatientChart, now: Date): Course[] {
  const protocol = linkedPlan(chart)?.protocol;
  // Unreadable doses would look like days without one.
  if (!protocol || isLogIncomplete(chart)) return [];

  const { days, foods } = gapBefore(chart, day, now);
  const rule = restartRuleAfter(protocol, days);
  return rule ? [newCourse({ kind: 'restart', daysWithoutDose: days, foods }, [rule])] : [];
}

/** Spares most doses the search for a break. */
function mayEndBreak(dose: Dose, previous: Dose | undefined): boolean {
  if (!previous) return true;
  const days = daysBetween(previous.day, dose.day);
  return days > 1 || (days === 1 && previous.foods.some(({ takenMg }) => takenMg === 0));
}

interface Restarts {
  /** By the id of a dose, those that applied to it. */
  atDose: Map<string, Course[]>;
  /** Those that run after the last dose, the latest first. */
  running: Course[];
}

/** Follows the restart rules through the doses. One that was tolerated at a visit ends a restart. */
function followRestarts(doses: Dose[], chart: PatientChart, entries: Entry[], now: Date): Restarts {
  const toleratedIds = visitDoseIds(entries, 'tolerated');
  const unfinishedIds = unfinishedDoseIds(chart.entries);
  const atDose = new Map<string, Course[]>();
  let running: Course[] = [];

  for (const [index, dose] of doses.entries()) {
    const begun = mayEndBreak(dose, doses[index - 1]) ? restartOn(dose.day, chart, now) : [];
    const courses = [...begun, ...running];
    atDose.set(dose.id, courses);
    running = toleratedIds.includes(dose.id) ? [] : coursesAfterDose(courses, dose, unfinishedIds);
  }
  return { atDose, running };
}

function mayHaveLackedRules({ deviceTime }: Dose, chart: PatientChart): boolean {
  const changedAt = linkedPlan(chart)?.restartRulesChangedAt;
  return changedAt ? deviceTime > changedAt : false;
}

/**
 * The latest first. A dose at home that was advised in full shows that no restart ran by then, so a
 * new rule never reaches back to a break that the patient is already over.
 */
export function runningRestarts(chart: PatientChart, entries: Entry[], now: Date): Course[] {
  const doses = entries.filter((entry) => entry.kind === 'dose').slice(-RECENT_DOSES);
  const lastFullIndex = doses.findLastIndex(
    (dose) => dose.place === 'home' && dose.lowerDose === null && !mayHaveLackedRules(dose, chart),
  );
  const { running } = followRestarts(doses.slice(lastFullIndex + 1), chart, entries, now);

  const today = dayOf(now);
  return doseOn(entries, today) ? running : [...restartOn(today, chart, now), ...running];
}

/** By dose id, what changed rules called for in the next `RECENT_DOSES` doses, whatever the phone knew. */
export function restartsSinceRulesChanged(chart: PatientChart, now: Date): Restarts['atDose'] {
  if (!linkedPlan(chart)?.restartRulesChangedAt) return new Map();

  const entries = entriesInForce(chart.entries, now);
  // The chart may begin anywhere in the log, so its first dose only seems to follow a break.
  const [, ...doses] = entries.filter((entry) => entry.kind === 'dose');
  const since = doses.filter((dose) => mayHaveLackedRules(dose, chart)).slice(0, RECENT_DOSES);
  return followRestarts(since, chart, entries, now).atDose;
}

import { subMonths } from 'date-fns/subMonths';
import { fromMg, unitFor, type DoseUnit, type FoodAmount } from '../amounts';
import { firstDayOfLog, intakeAmounts, intakesIn } from '../dosing';
import type { Day, Entry, Instant, PatientChart, StepFood } from '../model';
import { dayOf, daysBetween, shiftDay } from '../time';
import { groupBy } from '../group-by';
import { isAnyReaction, worstLevel, type AnyReaction, type ReactionLevel } from './reaction-levels';

export const GRAPH_RANGES = ['month', 'quarter', 'all'] as const;
export type GraphRange = (typeof GRAPH_RANGES)[number];

export const GRAPH_RANGE_LABELS: Record<GraphRange, string> = {
  month: '1 month',
  quarter: '3 months',
  all: 'All time',
};

/** Both days are included. One left out sets no limit. */
export interface GraphPeriod {
  from?: Day;
  to?: Day;
}

export interface GraphPoint {
  day: Day;
  /** Days since the graph's first day. */
  x: number;
  /** In the graph's unit. */
  amount: number;
  /** False for a reaction on a day with no dose. It stands at the height of the dose before. */
  isDose: boolean;
  /** Whether the line runs to it from the point before. It breaks at a day with no dose. */
  isJoined: boolean;
  /** The worst reaction after this dose on its day. */
  reaction: ReactionLevel | null;
}

export interface DoseGraph {
  food: Pick<StepFood, 'id' | 'name'>;
  unit: DoseUnit;
  firstDay: Day;
  lastDay: Day;
  spanDays: number;
  /** A round top for the axis, whose half is round too. */
  top: number;
  /** Oldest first. Of a run of equal doses only the ends and the reactions are kept. */
  points: GraphPoint[];
  doseCount: number;
  reactionCount: number;
}

interface FoodDose extends FoodAmount {
  day: Day;
  time: Instant;
}

type MgPoint = Omit<GraphPoint, 'x' | 'amount'> & { mg: number };

/** What the marks and the breaks in the line mean. */
export const GRAPH_LEGEND = {
  mild: 'Mild reaction',
  serious: 'Moderate, severe or in-clinic reaction',
  gaps: 'Gaps are days with no dose logged',
};

/** A week, so that a first dose does not fill the graph. */
const LEAST_SPAN_DAYS = 6;
const ROUND_TOPS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];

export function graphPeriod(range: GraphRange, now: Date): GraphPeriod {
  return range === 'all' ? {} : { from: dayOf(subMonths(now, range === 'month' ? 1 : 3)) };
}

/** A line of dose over time for each food that was given in the period. */
export function doseGraphs(chart: PatientChart, now: Date, period: GraphPeriod): DoseGraph[] {
  const today = dayOf(now);
  // After a flight west, the latest dose can be dated tomorrow. A later one had a wrong clock.
  const believable = { from: firstDayOfLog(chart, now), to: shiftDay(today, 1) };
  const isDrawn = (entry: Entry): boolean =>
    !entry.removedAt && isInPeriod(entry.day, period) && isInPeriod(entry.day, believable);

  const reactions = chart.entries.filter(isAnyReaction).filter(isDrawn);
  const doses = intakesIn(chart.entries)
    .filter(isDrawn)
    .flatMap((intake) =>
      intakeAmounts(intake).map((it) => ({ ...it, day: intake.day, time: intake.deviceTime })),
    )
    .filter(({ mg }) => mg > 0);

  // The graph runs to today, so that days with no dose show at its end too.
  const endDay = period.to && period.to < today ? period.to : today;
  const dosedDays = new Set(doses.map(({ day }) => day));

  return [...groupBy(doses, ({ food }) => food.id).values()].flatMap((foodDoses) => {
    // A reaction on a day of other foods alone is not marked against this one.
    const foodDays = new Set(foodDoses.map(({ day }) => day));
    const marked = reactions.filter(({ day }) => foodDays.has(day) || !dosedDays.has(day));
    return graphOf(foodDoses, marked, endDay) ?? [];
  });
}

export function isInPeriod(day: Day, { from = day, to = day }: GraphPeriod): boolean {
  return from <= day && day <= to;
}

function graphOf(doses: FoodDose[], reactions: AnyReaction[], endDay: Day): DoseGraph | null {
  const unscaled = pointsInMg(doses, reactions).filter(isNeededPoint);
  const firstDay = unscaled[0]?.day;
  const food = doses.at(-1)?.food;
  if (!firstDay || !food) return null;

  const highestMg = Math.max(...unscaled.map(({ mg }) => mg));
  const unit = unitFor(highestMg);
  const points = unscaled.map(({ mg, ...point }) => ({
    ...point,
    x: daysBetween(firstDay, point.day),
    amount: fromMg(mg, unit),
  }));
  const spanDays = Math.max(points.at(-1)?.x ?? 0, daysBetween(firstDay, endDay), LEAST_SPAN_DAYS);
  return {
    food: { id: food.id, name: food.name },
    unit,
    firstDay,
    lastDay: shiftDay(firstDay, spanDays),
    spanDays,
    top: roundTop(fromMg(highestMg, unit)),
    points,
    doseCount: doses.length,
    reactionCount: reactions.length,
  };
}

function pointsInMg(doses: FoodDose[], reactions: AnyReaction[]): MgPoint[] {
  const dosesByDay = groupBy(doses, ({ day }) => day);
  const reactionsByDay = groupBy(reactions, ({ day }) => day);
  const days = [...new Set([...dosesByDay.keys(), ...reactionsByDay.keys()])].sort();

  const points: MgPoint[] = [];
  for (const day of days) {
    const daysDoses = dosesByDay.get(day) ?? [];
    const daysReactions = reactionsByDay.get(day) ?? [];
    const doseOf = ({ deviceTime }: AnyReaction): FoodDose | undefined =>
      daysDoses.findLast(({ time }) => time <= deviceTime) ?? daysDoses[0];

    for (const [index, dose] of daysDoses.entries()) {
      const isJoined = index > 0 || dosesByDay.has(shiftDay(day, -1));
      const reaction = worstLevel(daysReactions.filter((it) => doseOf(it) === dose));
      points.push({ day, mg: dose.mg, isDose: true, isJoined, reaction });
    }
    if (daysDoses.length === 0) {
      const mg = (points.at(-1) ?? doses[0])?.mg ?? 0;
      points.push({ day, mg, isDose: false, isJoined: false, reaction: worstLevel(daysReactions) });
    }
  }
  return points;
}

function isNeededPoint(
  { mg, reaction, isJoined }: MgPoint,
  index: number,
  points: MgPoint[],
): boolean {
  const next = points[index + 1];
  const isInsideRun = isJoined && next?.isJoined && next.mg === mg && points[index - 1]?.mg === mg;
  return reaction !== null || !isInsideRun;
}

/** A dose with no dose on either side makes no line, so it is drawn as a dot. */
export function isLoneDose(
  { isDose, isJoined }: GraphPoint,
  index: number,
  points: GraphPoint[],
): boolean {
  return isDose && !isJoined && !points[index + 1]?.isJoined;
}

function roundTop(highest: number): number {
  const exponent = Math.floor(Math.log10(highest));
  // Read from text, since multiplying would leave float error in the axis labels.
  const tops = ROUND_TOPS.map((top) => Number(`${top}e${exponent}`));
  return tops.find((top) => top >= highest) ?? highest;
}

import { subMonths } from 'date-fns/subMonths';
import { fromMg, unitFor, type DoseUnit } from '../amounts';
import type { Day, Entry, TierLevel } from '../model';
import { highestTier } from '../reaction';
import { countOf, dayOf, daysBetween, shiftDay, type Formats } from '../time';
import { byDayAndTime } from './log-items';

export const CHART_RANGES = ['month', 'quarter', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const CHART_RANGE_LABELS: Record<ChartRange, string> = {
  month: '1 month',
  quarter: '3 months',
  all: 'All time',
};

/** Both days are included. One left out sets no limit. */
export interface ChartPeriod {
  from?: Day;
  to?: Day;
}

export interface ChartPoint {
  day: Day;
  /** Days since the chart's first day. */
  x: number;
  /** In the chart's unit. */
  amount: number;
  /** The worst reaction of the day. On a day with no dose it stands at the dose before it. */
  reaction: TierLevel | null;
}

export interface DoseChart {
  unit: DoseUnit;
  firstDay: Day;
  lastDay: Day;
  spanDays: number;
  /** A round top for the axis, whose half is round too. */
  top: number;
  /** Oldest first. Of a run of equal doses only the ends and the reactions are kept. */
  points: ChartPoint[];
  doseCount: number;
  reactionCount: number;
}

interface Level {
  day: Day;
  mg: number;
  reaction: TierLevel | null;
}

/** A week, so that a first dose does not fill the chart. */
const LEAST_SPAN_DAYS = 6;
const ROUND_TOPS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];

export function chartPeriod(range: ChartRange, now: Date): ChartPeriod {
  // After a flight west, the latest dose can be dated tomorrow. A later one had a wrong clock.
  const to = shiftDay(dayOf(now), 1);
  if (range === 'all') return { to };
  return { from: dayOf(subMonths(now, range === 'month' ? 1 : 3)), to };
}

/** The line of dose over time. Null where the period holds no dose. */
export function doseChart(entries: Entry[], { from, to }: ChartPeriod): DoseChart | null {
  const inPeriod = entries
    .filter(({ day, removedAt }) => !removedAt && day >= (from ?? day) && day <= (to ?? day))
    .sort(byDayAndTime);
  const levels = levelsOf(inPeriod).filter(shapesTheLine);
  const first = levels[0];
  const last = levels.at(-1);
  if (!first || !last) return null;

  const spanDays = Math.max(daysBetween(first.day, last.day), LEAST_SPAN_DAYS);
  const highestMg = Math.max(...levels.map(({ mg }) => mg));
  const unit = unitFor(highestMg);
  return {
    unit,
    firstDay: first.day,
    lastDay: shiftDay(first.day, spanDays),
    spanDays,
    top: roundTop(fromMg(highestMg, unit)),
    points: levels.map(({ day, mg, reaction }) => ({
      day,
      x: daysBetween(first.day, day),
      amount: fromMg(mg, unit),
      reaction,
    })),
    doseCount: inPeriod.filter(({ kind }) => kind === 'dose').length,
    reactionCount: inPeriod.filter(({ kind }) => kind === 'reaction').length,
  };
}

function levelsOf(entries: Entry[]): Level[] {
  const firstDose = entries.find((entry) => entry.kind === 'dose');
  if (!firstDose) return [];

  const levels: Level[] = [];
  for (const entry of entries) {
    if (entry.kind === 'dose') levels.push({ day: entry.day, mg: entry.takenMg, reaction: null });
    if (entry.kind !== 'reaction') continue;

    const previous = levels.at(-1);
    if (previous?.day === entry.day) {
      previous.reaction = highestTier(entry.tier, previous.reaction ?? entry.tier);
    } else {
      levels.push({ day: entry.day, mg: previous?.mg ?? firstDose.takenMg, reaction: entry.tier });
    }
  }
  return levels;
}

function shapesTheLine({ mg, reaction }: Level, index: number, levels: Level[]): boolean {
  return reaction !== null || levels[index - 1]?.mg !== mg || levels[index + 1]?.mg !== mg;
}

function roundTop(highest: number): number {
  const exponent = Math.floor(Math.log10(highest));
  // Read from text, since multiplying would leave float error in the axis labels.
  const tops = ROUND_TOPS.map((top) => Number(`${top}e${exponent}`));
  return tops.find((top) => top >= highest) ?? highest;
}

/** The chart in words, for those who can't see it. */
export function describeDoseChart(chart: DoseChart, formats: Formats): string {
  const amount = (value: number): string => `${formats.number(value)} ${chart.unit}`;
  const amounts = chart.points.map((point) => point.amount);
  const lowest = Math.min(...amounts);
  const highest = Math.max(...amounts);
  const latest = amounts.at(-1) ?? highest;

  const doses = countOf(chart.doseCount, 'dose');
  const sizes =
    lowest === highest
      ? `of ${amount(latest)}`
      : `from ${amount(lowest)} to ${amount(highest)}, most recently ${amount(latest)}`;
  const reactions = countOf(chart.reactionCount, 'reaction');
  return `Dose chart since ${formats.date(chart.firstDay)}: ${doses} ${sizes}. ${reactions}.`;
}

import { countOf, type Formats } from '../../time';
import type { DoseGraph } from '../dose-graph';

/** The graph in words, for those who can't see it. */
export function describeDoseGraph(graph: DoseGraph, formats: Formats): string {
  const amount = (value: number): string => `${formats.number(value)} ${graph.unit}`;
  const amounts = graph.points.filter(({ isDose }) => isDose).map((point) => point.amount);
  const lowest = Math.min(...amounts);
  const highest = Math.max(...amounts);
  const latest = amounts.at(-1) ?? highest;

  const doses = countOf(graph.doseCount, 'dose');
  const sizes =
    lowest === highest
      ? `of ${amount(latest)}`
      : `from ${amount(lowest)} to ${amount(highest)}, most recently ${amount(latest)}`;
  const reactions = countOf(graph.reactionCount, 'reaction');
  return `Dose chart since ${formats.date(graph.firstDay)}: ${doses} ${sizes}. ${reactions}.`;
}

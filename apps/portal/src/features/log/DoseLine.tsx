import {
  describeDoseGraph,
  isLoneDose,
  reactionLevelText,
  shiftDay,
  type DoseGraph,
  type GraphPoint,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { CartesianGrid, Line, LineChart, ReferenceDot, Tooltip, XAxis, YAxis } from 'recharts';
import { formats } from '../../formats';
import styles from './DoseLine.module.css';
import { ReactionMark } from './ReactionMark';

const AXIS = { axisLine: false, tickLine: false, tick: { fill: 'var(--quiet)' } };
const DAYS_IN_YEAR = 365;

export function DoseLine({ graph }: { graph: DoseGraph }): ReactElement {
  const { points, firstDay, spanDays, top } = graph;
  const formatDay = spanDays > DAYS_IN_YEAR ? formats.month : formats.shortDate;
  const reactions = points.filter(({ reaction }) => reaction !== null);

  return (
    <div className={styles.chart} role="img" aria-label={describeDoseGraph(graph, formats)}>
      <LineChart
        responsive
        width="100%"
        height="100%"
        data={points.flatMap(linePoints)}
        margin={{ top: 10, right: 10, bottom: 0, left: 0 }}
        accessibilityLayer={false}
      >
        <CartesianGrid vertical={false} stroke="var(--hairline)" />
        <XAxis
          {...AXIS}
          dataKey="x"
          type="number"
          height={30}
          tickMargin={10}
          domain={[0, spanDays]}
          ticks={[0, Math.round(spanDays / 2), spanDays]}
          interval="preserveStartEnd"
          tickFormatter={(x: number) => formatDay(shiftDay(firstDay, x))}
        />
        <YAxis
          {...AXIS}
          width="auto"
          interval={0}
          domain={[0, top]}
          ticks={[0, top / 2, top]}
          tickFormatter={formats.number}
        />
        <Line
          dataKey="amount"
          stroke="var(--action)"
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
          dot={false}
          isAnimationActive={false}
        />
        {points.filter(isLoneDose).map(({ x, amount }) => (
          <ReferenceDot key={x} x={x} y={amount} r={2.5} fill="var(--action)" stroke="none" />
        ))}
        {reactions.map(({ x, amount, reaction }, index) => (
          <ReferenceDot
            key={index}
            x={x}
            y={amount}
            shape={({ cx, cy }: { cx?: number; cy?: number }) => (
              <ReactionMark isMild={reaction === 'mild'} x={cx} y={cy} />
            )}
          />
        ))}
        <Tooltip
          cursor={{ stroke: 'var(--outline)' }}
          isAnimationActive={false}
          content={({ label }) => typeof label === 'number' && <DayWords graph={graph} x={label} />}
        />
      </LineChart>
    </div>
  );
}

/** The library breaks a line at a point that has no amount. */
function linePoints({
  x,
  amount,
  isDose,
  isJoined,
}: GraphPoint): { x: number; amount: number | null }[] {
  if (!isDose) return [{ x, amount: null }];
  const dayBefore = isJoined || x === 0 ? [] : [{ x: x - 1, amount: null }];
  return [...dayBefore, { x, amount }];
}

function DayWords({ graph, x }: { graph: DoseGraph; x: number }): ReactElement {
  const points = graph.points.filter((point) => point.x === x);
  const doses = points
    .filter(({ isDose }) => isDose)
    .map(({ amount }) => `${formats.number(amount)}\u00a0${graph.unit}`);
  const reactions = points.flatMap(({ reaction }) => (reaction ? reactionLevelText(reaction) : []));

  return (
    <p className={styles.tooltip}>
      {formats.date(shiftDay(graph.firstDay, x))}:{' '}
      <strong>{[doses.join(', then ') || 'No dose logged', ...reactions].join('. ')}</strong>
    </p>
  );
}

import { TIER_LABELS, describeDoseChart, shiftDay, type DoseChart } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Area, AreaChart, CartesianGrid, ReferenceDot, Tooltip, XAxis, YAxis } from 'recharts';
import { formats } from '../../formats';
import styles from './DoseLine.module.css';

const AXIS = { axisLine: false, tickLine: false, tick: { fill: 'var(--quiet)' } };
const DOT = { r: 5, stroke: 'var(--card)', strokeWidth: 2 };
const DAYS_IN_YEAR = 365;

export function DoseLine({ chart }: { chart: DoseChart }): ReactElement {
  const { points, firstDay, spanDays, top } = chart;
  const formatDay = spanDays > DAYS_IN_YEAR ? formats.month : formats.shortDate;
  const reactions = points.filter(({ reaction }) => reaction !== null);
  const latest = points.at(-1);

  return (
    <div className={styles.chart} role="img" aria-label={describeDoseChart(chart, formats)}>
      <AreaChart
        responsive
        width="100%"
        height="100%"
        data={points}
        margin={{ top: 8, right: 8, bottom: 0, left: 0 }}
        accessibilityLayer={false}
      >
        <CartesianGrid vertical={false} stroke="var(--hairline)" />
        <XAxis
          {...AXIS}
          dataKey="x"
          type="number"
          height={26}
          tickMargin={6}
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
        <Area
          dataKey="amount"
          stroke="var(--action)"
          strokeWidth={2.5}
          strokeLinejoin="round"
          fill="var(--action)"
          fillOpacity={0.12}
          isAnimationActive={false}
        />
        {latest && <ReferenceDot {...DOT} x={latest.x} y={latest.amount} fill="var(--action)" />}
        {reactions.map(({ x, amount }, index) => (
          <ReferenceDot key={index} {...DOT} x={x} y={amount} fill="var(--emergency)" />
        ))}
        <Tooltip
          cursor={{ stroke: 'var(--outline)' }}
          isAnimationActive={false}
          content={({ label }) => <DayWords chart={chart} x={Number(label)} />}
        />
      </AreaChart>
    </div>
  );
}

/** A reaction's point can stand on a day with no dose, so it names no amount. */
function DayWords({ chart, x }: { chart: DoseChart; x: number }): ReactElement {
  return (
    <div className={styles.tooltip}>
      {chart.points
        .filter((point) => point.x === x)
        .map(({ day, amount, reaction }, index) => (
          <p key={index}>
            {formats.date(day)}:{' '}
            <strong>
              {reaction
                ? `${TIER_LABELS[reaction]} reaction`
                : `${formats.number(amount)} ${chart.unit}`}
            </strong>
          </p>
        ))}
    </div>
  );
}

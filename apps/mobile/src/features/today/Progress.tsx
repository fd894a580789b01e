import {
  countOf,
  dayOf,
  dayOnStep,
  nextDose,
  weekStatuses,
  type Formats,
  type NextDose,
  type Plan,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Card, Text, WeekStrip } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useChart } from '../../store';
import { Tile, Tiles } from './Tiles';
import { useStreak } from './use-streak';

interface FactProps {
  value: string;
  label: string;
}

function nextDoseFact(next: NextDose, formats: Formats, now: Date): FactProps {
  const label = 'Next dose';
  switch (next.kind) {
    case 'at': {
      const day = dayOf(next.time);
      const value = formats.time(next.time);
      return { value, label: day === dayOf(now) ? label : `${label} ${formats.shortWeekday(day)}` };
    }
    case 'today':
      return { value: 'Today', label };
    case 'tomorrow':
      return { value: 'Tomorrow', label };
    case 'on_hold':
      return { value: 'On hold', label };
  }
}

/** The next dose, the streak, the days on this step, and the past week. */
export function Progress({ plan, now }: { plan: Plan | null; now: Date }): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const streak = useStreak();

  return (
    <>
      <Tiles>
        <Fact {...nextDoseFact(nextDose(chart, now), formats, now)} />
        <Fact value={streak === null ? '…' : countOf(streak, 'day')} label="Streak" />
        {plan && <Fact value={`Day ${dayOnStep(plan, now)}`} label="On this step" />}
      </Tiles>
      <Card>
        <WeekStrip days={weekStatuses(chart, now)} />
      </Card>
    </>
  );
}

function Fact({ value, label }: FactProps): ReactElement {
  return (
    <Tile>
      <Text variant="cardTitle" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="hint" color="quiet" align="center">
        {label}
      </Text>
    </Tile>
  );
}

import {
  countOf,
  currentStreak,
  dayOf,
  dayOnStep,
  nextDose,
  weekStatuses,
  type ActiveTreatment,
  type Formats,
  type NextDose,
} from '@smidgen/core';
import { useMemo, type ReactElement } from 'react';
import { WeekCard } from '../../components';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';
import { useChart, useLogStatus, useMonthlyLog } from '../../store';

interface WeekFigure {
  value: string;
  label: string;
}

function nextDoseFigure(next: NextDose, formats: Formats, now: Date): WeekFigure {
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
    case 'on_day':
      return { value: formats.shortDate(next.day), label };
    case 'at_visit':
      return { value: 'At visit', label };
    case 'on_hold':
      return { value: 'On hold', label };
  }
}

/** The next dose, the streak, the days on this step, and the past week. */
export function Week({
  treatment,
  now,
}: {
  treatment: ActiveTreatment | null;
  now: Date;
}): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const streak = useStreak();
  const figures = [
    nextDoseFigure(nextDose(chart, now), formats, now),
    { value: streak === null ? '…' : countOf(streak, 'day'), label: 'Streak' },
  ];
  if (treatment) figures.push({ value: `Day ${dayOnStep(treatment, now)}`, label: 'On this step' });

  return <WeekCard days={weekStatuses(chart, now)} figures={figures} />;
}

/** Null while older months are being read. */
function useStreak(): number | null {
  const log = useMonthlyLog();
  const { loading } = useLogStatus();
  const { clock } = useServices();

  // The store makes a new chart for each new day and each Missed entry.
  return useMemo(() => (loading ? null : currentStreak(log, clock.now())), [log, loading, clock]);
}

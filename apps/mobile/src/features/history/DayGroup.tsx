import { dayOf, daysBetween, type Day, type Formats, type LogItem } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Group } from '../../components';
import { useFormats } from '../../services/use-formats';
import { EntryRow } from './EntryRow';

export interface LogDay {
  day: Day;
  items: LogItem[];
}

export function groupByDay(items: LogItem[]): LogDay[] {
  const days: LogDay[] = [];
  for (const item of items) {
    const last = days.at(-1);
    if (last?.day === item.entry.day) last.items.push(item);
    else days.push({ day: item.entry.day, items: [item] });
  }
  return days;
}

export function DayGroup({ day, items, now }: LogDay & { now: Date }): ReactElement {
  const formats = useFormats();
  return (
    <Group label={dayHeading(day, now, formats)}>
      {items.map((item) => (
        <EntryRow key={item.entry.id} item={item} />
      ))}
    </Group>
  );
}

function dayHeading(day: Day, now: Date, formats: Formats): string {
  const isNear = Math.abs(daysBetween(day, dayOf(now))) <= 1;
  return isNear ? formats.relativeDay(day, now) : `${formats.weekday(day)} · ${formats.date(day)}`;
}

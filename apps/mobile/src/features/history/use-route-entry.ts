import { doseOn, monthOf, type Entry } from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';
import { useMonthlyLog } from '../../store';

/** The entry that the route names, whether or not History lists it. */
export function useRouteEntry(): Entry | undefined {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const log = useMonthlyLog();
  const entry = log.findEntry(entryId);
  if (entry?.kind !== 'missed') return entry;
  // Once its day has a dose, a Missed entry gives way to it.
  return doseOn(log.entriesIn(monthOf(entry.day)), entry.day) ?? entry;
}

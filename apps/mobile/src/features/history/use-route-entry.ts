import { doseOn, type Entry } from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';

/** The entry that the route names, whether or not History lists it. */
export function useRouteEntry(entries: Entry[]): Entry | undefined {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entry = entries.findLast(({ id }) => id === entryId);
  // Once its day has a dose, a Missed entry gives way to it.
  return entry?.kind === 'missed' ? (doseOn(entries, entry.day) ?? entry) : entry;
}

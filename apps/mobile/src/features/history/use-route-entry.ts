import type { Entry } from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';

/** The entry that the route names, whether or not History lists it. */
export function useRouteEntry(entries: Entry[]): Entry | undefined {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return entries.findLast(({ id }) => id === entryId);
}

import { logItems, type Entry, type LogItem } from '@smidgen/core';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';
import { useNow } from '../../services/use-now';

/** Ten years of log are worked through once a minute, and not at each render. */
export function useLogItems(entries: Entry[]): LogItem[] {
  const minute = startOfMinute(useNow()).getTime();
  return useMemo(() => logItems(entries, new Date(minute), 'family'), [entries, minute]);
}

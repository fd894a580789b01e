import { endOfMinute } from 'date-fns/endOfMinute';
import { useMemo } from 'react';
import { useNow } from '../../services/use-now';

/**
 * One date for all the renders of a minute, so that the log is not read again at each. It is the
 * minute's end, so that an entry saved a moment ago is never in the future.
 */
export function useMinute(): Date {
  const minute = endOfMinute(useNow()).getTime();
  return useMemo(() => new Date(minute), [minute]);
}

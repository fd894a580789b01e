import { streak } from '@smidgen/core';
import { useMemo } from 'react';
import { useServices } from '../../services/context';
import { useChart, useHistory } from '../../store';

/** Null while older months are being read. It reads the whole log, so only when that changes. */
export function useStreak(): number | null {
  const chart = useChart();
  const { clock } = useServices();
  const { entries, loading } = useHistory();

  // The store makes a new chart for each new day and each Missed entry.
  return useMemo(
    () => (loading ? null : streak({ ...chart, entries }, clock.now())),
    [chart, entries, loading, clock],
  );
}

import { activeTreatment, instantOf, type Instant, type PatientChart } from '@smidgen/core';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { PULL_EVERY_MS, succeedsInTime } from '../../hooks/sync-timing';
import { useServices } from '../../services/context';
import { useActions, useSyncStatus } from '../../store';

/** Whether this phone has what other phones and the clinic have saved. */
export interface FreshLog {
  status: 'checking' | 'checked' | 'not_checked';
  lastCheckedAt: Instant | null;
  /** Pulls again, and waits 2 seconds at most. */
  check: () => Promise<void>;
}

/** Whether anyone else could have logged a dose or changed the plan. */
export function isLogShared(chart: PatientChart): boolean {
  return chart.phone?.hasOtherPhones === true || activeTreatment(chart)?.mode === 'clinic';
}

interface Attempt {
  startedAt: Instant;
  ok: boolean;
}

function statusAfter(attempt: Attempt | null, lastSyncedAt: Instant | null): FreshLog['status'] {
  if (!attempt) return 'checking';
  const finishedLate = lastSyncedAt !== null && lastSyncedAt > attempt.startedAt;
  return attempt.ok || finishedLate ? 'checked' : 'not_checked';
}

/** Pulls at once, and then every 15 seconds for as long as the caller is mounted. */
export function useKeepLogFresh(): FreshLog {
  const { clock } = useServices();
  const { pullNow } = useActions();
  const { lastSyncedAt } = useSyncStatus();
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  const check = useCallback(() => {
    const startedAt = instantOf(clock.now());
    return succeedsInTime(pullNow()).then((ok) => setAttempt({ startedAt, ok }));
  }, [clock, pullNow]);

  useEffect(() => void check(), [check]);

  useEffect(() => {
    const timer = setInterval(() => {
      const startedAt = instantOf(clock.now());
      void pullNow().then(({ ok }) => setAttempt({ startedAt, ok }));
    }, PULL_EVERY_MS);
    return () => clearInterval(timer);
  }, [clock, pullNow]);

  return { status: statusAfter(attempt, lastSyncedAt), lastCheckedAt: lastSyncedAt, check };
}

export const FreshLogContext = createContext<FreshLog | null>(null);

export function useFreshLog(): FreshLog {
  const freshLog = use(FreshLogContext);
  if (!freshLog) throw new Error('useFreshLog works only inside DoseLayout.');
  return freshLog;
}

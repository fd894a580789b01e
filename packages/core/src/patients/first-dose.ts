import { activeTreatment } from '../dosing';
import type { EntryKind, PatientChart } from '../model';
import { dayOf } from '../time';

const TELLS_HOW_A_STEP_BEGAN: EntryKind[] = ['dose', 'visit', 'step_change'];

/** A step that was linked or picked today may have begun with a dose at the clinic that nobody logged. */
export function mayHaveBegunAtClinic(chart: PatientChart, now: Date): boolean {
  const today = dayOf(now);
  if (activeTreatment(chart)?.stepSince !== today) return false;
  return !chart.entries.some(
    ({ kind, day, removedAt }) =>
      day === today && !removedAt && TELLS_HOW_A_STEP_BEGAN.includes(kind),
  );
}

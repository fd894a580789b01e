import {
  activeTreatment,
  doseConcern,
  doseOn,
  doubleDoseDays,
  todayStatus,
  visibleBlocks,
  type ActiveTreatment,
  type BlockKind,
  type DoseBlock,
  type DoseConcern,
} from '../dosing';
import type { Day, Dose, PatientChart } from '../model';
import { dayOf, shiftDay } from '../time';

/** The one main thing on Today, and the line on the patient's card in the list. */
export type TodayLead =
  | { kind: 'due'; treatment: ActiveTreatment }
  | { kind: 'dosed'; treatment: ActiveTreatment; dose: Dose }
  /** `doubledDay` is set where the worry may be no more than one dose logged twice. */
  | { kind: 'dose_concern'; concern: DoseConcern; doubledDay: Day | null }
  | { kind: 'blocked'; block: DoseBlock };

/** These only put off the next dose, so a dose that is logged still comes first on Today. */
const YIELD_TO_A_DOSE: BlockKind[] = [
  'locked',
  'already_taken',
  'contact_allergist',
  'deferred',
  'too_soon',
  'visit_today',
];

/** Today or yesterday, if it has two entries of a dose. */
export function recentDoubledDay(chart: PatientChart, now: Date): Day | null {
  const doubled = doubleDoseDays(chart.entries);
  return [dayOf(now), shiftDay(dayOf(now), -1)].find((day) => doubled.has(day)) ?? null;
}

export function todayLead(chart: PatientChart, now: Date): TodayLead {
  const concern = todayStatus(chart, now) === 'call_allergist' && doseConcern(chart, now);
  if (concern) {
    const doubledDay = concern === 'too_soon' ? recentDoubledDay(chart, now) : null;
    return { kind: 'dose_concern', concern, doubledDay };
  }

  const dose = doseOn(chart.entries, dayOf(now));
  const treatment = activeTreatment(chart);
  const blocks = visibleBlocks(chart, now).filter(
    ({ kind }) => !dose || !YIELD_TO_A_DOSE.includes(kind),
  );
  const block = blocks.find(({ kind }) => kind !== 'locked') ?? blocks[0];
  if (block || !treatment) return { kind: 'blocked', block: block ?? { kind: 'locked' } };

  return dose ? { kind: 'dosed', treatment, dose } : { kind: 'due', treatment };
}

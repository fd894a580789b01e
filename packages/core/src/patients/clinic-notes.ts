import { linkedPlan, RECENT_DOSES, type Day, type EntryKind, type PatientChart } from '../model';
import { dayAtOffset } from '../time';

/** A pause is left out: its note shows with the pause, for as long as that lasts. */
const KINDS_WITH_A_NOTE: EntryKind[] = [
  'step_change',
  'visit',
  'next_visit',
  'resume',
  'clearance',
  'lower_dose',
];

interface SignedNote {
  /** Of every entry that carries it: one order can make several, such as a release and a lower dose. */
  entryIds: string[];
  /** Nina Park, Riverside Allergy */
  signature: string;
  /** When it was written, which for a visit can be days after it. */
  day: Day;
  text: string;
}

/**
 * The linked clinic's notes that this phone has not acknowledged, newest first. One that
 * `RECENT_DOSES` doses have followed is left to History, so a new phone shows no stale orders.
 */
export function unreadClinicNotes(chart: PatientChart, readEntryIds: string[]): SignedNote[] {
  const clinicPlan = linkedPlan(chart);
  if (!clinicPlan) return [];
  const kept = chart.entries.filter(({ removedAt }) => removedAt === null);
  const oldestRecentDose = kept.filter(({ kind }) => kind === 'dose').at(-RECENT_DOSES);
  const unread = kept
    .filter(({ author, kind }) => author === 'clinic' && KINDS_WITH_A_NOTE.includes(kind))
    .filter(({ id, note }) => note !== '' && !readEntryIds.includes(id))
    .filter(({ createdAt }) => createdAt >= clinicPlan.linkedAt)
    .filter(({ deviceTime }) => !oldestRecentDose || deviceTime > oldestRecentDose.deviceTime)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

  const notes: SignedNote[] = [];
  for (const { id, authorName, createdAt, utcOffsetMinutes, note: text } of unread) {
    const day = dayAtOffset(createdAt, utcOffsetMinutes);
    const same = notes.find((note) => note.day === day && note.text === text);
    const signature = [authorName, clinicPlan.clinic.name].filter(Boolean).join(', ');
    if (same) same.entryIds.push(id);
    else notes.push({ entryIds: [id], signature, day, text });
  }
  return notes;
}

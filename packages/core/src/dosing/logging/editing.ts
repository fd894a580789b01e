import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { advisedAmounts } from '../../amounts';
import {
  refuse,
  saveEntries,
  type PatientChart,
  type Decision,
  type Dose,
  type DoseFlag,
  type Entry,
  type EntryKind,
  type RuleContext,
  type Refusal,
} from '../../model';
import { dayAtOffset, inZoneOf, instantOf } from '../../time';
import { newEntryBase } from '../log';
import { checkAmounts, type DoseInput } from './dose-input';
import { checkDoseTime, earliestDoseTime, timeRefusal } from './dose-time';
import { doubleEntriesOn, detachedDuplicates } from './one-dose';
import { saveEditedUpDose, stepChangeOf } from '../treatment/up-dose-entry';

const EDIT_HOURS = 24;
const CLOCK_AHEAD_EDIT_DAYS = 7;
const EDITABLE_KINDS: EntryKind[] = ['dose', 'deferral', 'extra_dose', 'reaction', 'added_note'];
const TIME_DEPENDENT_FLAGS: DoseFlag[] = ['during_hold', 'logged_late', 'clock_ahead'];

export const EDITING_CLOSED = `This entry was deleted, or is over ${EDIT_HOURS} hours old. You can still add a note to an old entry.`;

export function editableUntil(entry: Entry): Date {
  return addHours(entry.createdAt, EDIT_HOURS);
}

export function canEdit(entry: Entry, now: Date): boolean {
  const isOwn = entry.author === 'family' && EDITABLE_KINDS.includes(entry.kind);
  return isOwn && entry.removedAt === null && now < editableUntil(entry);
}

export function editableEntry(chart: PatientChart, entryId: string, now: Date): Entry | undefined {
  return chart.entries.find((entry) => entry.id === entryId && canEdit(entry, now));
}

/** The limit that applied when the dose was entered. After a wrong clock, it is a week ago. */
export function earliestEditedTime(chart: PatientChart, dose: Dose, now: Date): Date {
  const wasClockAhead = dose.flags.includes('clock_ahead') || dose.createdAt > instantOf(now);
  if (wasClockAhead) return subDays(now, CLOCK_AHEAD_EDIT_DAYS);
  return earliestDoseTime(chart, inZoneOf(dose.createdAt, now));
}

/** Moves a dose within the zone where it was given, so that travel does not change its day. */
function moveDose(
  chart: PatientChart,
  dose: Dose,
  givenAt: Date,
  now: Date,
): { ok: true; dose: Dose } | Refusal {
  const deviceTime = instantOf(givenAt);
  if (deviceTime === dose.deviceTime) return { ok: true, dose };

  const badTime = timeRefusal(givenAt, now, earliestEditedTime(chart, dose, now));
  if (badTime) return badTime;

  const day = dayAtOffset(givenAt, dose.utcOffsetMinutes);
  const moved = { ...dose, deviceTime, day, originalTime: null, editedAt: instantOf(now) };
  const others = chart.entries.filter(({ id }) => id !== dose.id);
  const timing = checkDoseTime({ ...chart, entries: others }, moved, now);
  if (!timing.ok) return timing;

  const kept = dose.flags.filter((flag) => !TIME_DEPENDENT_FLAGS.includes(flag));
  return { ok: true, dose: { ...moved, flags: [...kept, ...timing.flags] } };
}

export function editDose(
  chart: PatientChart,
  input: DoseInput & { entryId: string },
  { now }: RuleContext,
): Decision {
  const dose = editableEntry(chart, input.entryId, now);
  if (dose?.kind !== 'dose') return refuse(EDITING_CLOSED);

  const moved = moveDose(chart, dose, input.givenAt, now);
  if (!moved.ok) return moved;

  const given = checkAmounts(input, { amounts: advisedAmounts(dose), place: dose.place });
  if (!given.ok) return given;

  const otherFlags: DoseFlag[] = moved.dose.flags.filter((flag) => flag !== 'above_advised');
  const edited: Dose = {
    ...moved.dose,
    foods: given.foods,
    status: given.status,
    flags: [...otherFlags, ...given.flags],
    note: input.note,
    editedAt: instantOf(now),
  };
  return dose.flags.includes('up_dose')
    ? saveEditedUpDose(chart, dose, edited)
    : saveEntries(edited);
}

export interface NoteInput {
  entryId: string;
  note: string;
}

export function editNote(
  chart: PatientChart,
  { entryId, note }: NoteInput,
  { now }: RuleContext,
): Decision {
  const entry = editableEntry(chart, entryId, now);
  if (!entry) return refuse(EDITING_CLOSED);
  return saveEntries({ ...entry, note, editedAt: instantOf(now) });
}

/** The entry stays in the log, marked as removed, so that the clinic sees what it said. */
export function removeEntry(chart: PatientChart, entryId: string, { now }: RuleContext): Decision {
  const entry = editableEntry(chart, entryId, now);
  if (!entry) return refuse(EDITING_CLOSED);

  const removed = { ...entry, removedAt: instantOf(now) };
  if (entry.kind !== 'dose') return saveEntries(removed);

  // If each phone deleted a different one, the day would be left with no dose.
  if (doubleEntriesOn(chart.entries, entry.day)) {
    return refuse('That day has two entries. If only one dose was given, tap “It was one dose”.');
  }
  if (stepChangeOf(chart, entry)) return refuse('To delete an up-dose, undo it on the Plan tab.');
  return saveEntries(...detachedDuplicates(chart.entries, entry), removed);
}

export function addNote(
  chart: PatientChart,
  { entryId, note }: NoteInput,
  context: RuleContext,
): Decision {
  if (note.trim() === '') return refuse('Write a note first.', 'note');
  const base = newEntryBase(chart.patient.id, context);
  return saveEntries({ ...base, kind: 'added_note', entryId, note });
}

import { addHours } from 'date-fns/addHours';
import {
  refuse,
  saveEntries,
  type Chart,
  type Decision,
  type Dose,
  type DoseFlag,
  type Entry,
  type EntryKind,
  type Moment,
  type Refusal,
} from '../model';
import { dayAtOffset, instantOf } from '../time';
import { judgeAmount, type DoseInput } from './dose-input';
import { judgeDoseTime, timeRefusal } from './dose-time';
import { newEntryBase } from './log';

const EDIT_HOURS = 24;
const EDITABLE_KINDS: EntryKind[] = ['dose', 'deferral', 'extra_dose', 'reaction', 'added_note'];
const TIMING_FLAGS: DoseFlag[] = ['during_pause', 'during_hold', 'too_soon'];

export const EDITING_CLOSED = `An entry can be changed for ${EDIT_HOURS} hours. You can still add a note.`;

export function editableUntil(entry: Entry): Date {
  return addHours(entry.createdAt, EDIT_HOURS);
}

export function canEdit(entry: Entry, now: Date): boolean {
  const isOwn = entry.author === 'family' && EDITABLE_KINDS.includes(entry.kind);
  return isOwn && entry.removedAt === null && now < editableUntil(entry);
}

export function editableEntry(chart: Chart, entryId: string, now: Date): Entry | undefined {
  return chart.entries.find((entry) => entry.id === entryId && canEdit(entry, now));
}

/** Moves a dose within the zone where it was given, so that travel does not change its day. */
function moveDose(
  chart: Chart,
  dose: Dose,
  givenAt: Date,
  now: Date,
): { ok: true; dose: Dose } | Refusal {
  const deviceTime = instantOf(givenAt);
  if (deviceTime === dose.deviceTime) return { ok: true, dose };

  const badTime = timeRefusal(givenAt, now, new Date(dose.createdAt));
  if (badTime) return badTime;

  const day = dayAtOffset(givenAt, dose.utcOffsetMinutes);
  const others = chart.entries.filter(({ id }) => id !== dose.id);
  const timing = judgeDoseTime({ ...chart, entries: others }, { givenAt, day }, now);
  if (!timing.ok) return timing;

  const kept = dose.flags.filter((flag) => !TIMING_FLAGS.includes(flag));
  return { ok: true, dose: { ...dose, deviceTime, day, flags: [...kept, ...timing.flags] } };
}

export function editDose(
  chart: Chart,
  input: DoseInput & { entryId: string },
  { now }: Moment,
): Decision {
  const dose = editableEntry(chart, input.entryId, now);
  if (dose?.kind !== 'dose') return refuse(EDITING_CLOSED);

  const moved = moveDose(chart, dose, input.givenAt, now);
  if (!moved.ok) return moved;

  const amount = judgeAmount(input, dose.step.plannedMg, dose.advisedMg);
  if (!amount.ok) return amount;

  const otherFlags: DoseFlag[] = moved.dose.flags.filter((flag) => flag !== 'above_advised');
  return saveEntries({
    ...moved.dose,
    takenMg: input.takenMg,
    status: amount.status,
    flags: [...otherFlags, ...amount.flags],
    note: input.note,
    editedAt: instantOf(now),
  });
}

export interface NoteInput {
  entryId: string;
  note: string;
}

export function editNote(chart: Chart, { entryId, note }: NoteInput, { now }: Moment): Decision {
  const entry = editableEntry(chart, entryId, now);
  if (!entry) return refuse(EDITING_CLOSED);
  return saveEntries({ ...entry, note, editedAt: instantOf(now) });
}

/** The entry stays in the log, marked as removed, so that the clinic sees what it said. */
export function removeEntry(chart: Chart, entryId: string, { now }: Moment): Decision {
  const entry = editableEntry(chart, entryId, now);
  if (!entry) return refuse(EDITING_CLOSED);
  return saveEntries({ ...entry, removedAt: instantOf(now) });
}

export function addNote(chart: Chart, { entryId, note }: NoteInput, moment: Moment): Decision {
  if (note.trim() === '') return refuse('Write a note first.', 'note');
  const base = newEntryBase(chart.patient.id, moment);
  return saveEntries({ ...base, kind: 'added_note', entryId, note });
}

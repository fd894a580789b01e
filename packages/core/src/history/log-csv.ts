import Papa from 'papaparse';
import type { Entry, Instant, Patient, StepCopy } from '../model';
import { createFormats, wallClock, type Formats } from '../time';
import { describeEntry } from './describe-entry';
import { entryFlags } from './entry-flags';
import type { LogItem } from './log-items';

export interface LogCsvInput {
  patient: Pick<Patient, 'name' | 'birthDate'>;
  items: LogItem[];
  /** Null for an entry that has not reached the server. */
  serverTimeOf: (entry: Entry) => Instant | null;
}

const COLUMNS = [
  'Patient',
  'Date of birth',
  'Day',
  'Time',
  'Entry',
  'Step',
  'Food',
  'Planned mg',
  'Taken mg',
  'Details',
  'Steps done',
  'Flags',
  'Note',
  'Added notes',
  'Recorded by',
  'Edited at',
  'Removed at',
  'Server time',
] as const;
type CsvRow = Record<(typeof COLUMNS)[number], string | number | null>;

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's own pattern lets a formula through when it has a second line. */
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** One row an entry. The file is the same whoever exports it, so it follows no locale. */
export function logCsv(input: LogCsvInput): string {
  const formats = createFormats({ locale: 'en-US', decimalMark: '.' });
  const data = input.items.map((item) => csvRow(item, input, formats));
  // Quoted text stays in one cell also where a spreadsheet splits at semicolons.
  const options = { escapeFormulae: STARTS_LIKE_FORMULA, quotes: true };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: [...COLUMNS], data }, options);
}

function csvRow(item: LogItem, { patient, serverTimeOf }: LogCsvInput, formats: Formats): CsvRow {
  const { entry, addedNotes } = item;
  const { label, details } = describeEntry(entry, formats);
  const step = stepOf(entry);
  const actionsDone = entry.kind === 'reaction' ? entry.actionsDone : [];
  const time = (instant: Instant | null): string | null =>
    instant && withOffset(instant, entry.utcOffsetMinutes);

  return {
    Patient: patient.name,
    'Date of birth': patient.birthDate,
    Day: entry.day,
    Time: time(entry.deviceTime),
    // Someone who counts the "Taken" rows must not count a removed dose.
    Entry: entry.removedAt ? `Removed (${label})` : label,
    Step: step && (step.number ?? 'Maintenance'),
    Food: step && step.food,
    'Planned mg': step && step.plannedMg,
    'Taken mg': entry.kind === 'dose' ? entry.takenMg : null,
    Details: details.join('. '),
    'Steps done': actionsDone.map(({ doneAt, text }) => `${time(doneAt)} ${text}`).join('\n'),
    Flags: entryFlags(item)
      .map((flag) => flag.label)
      .join('. '),
    Note: entry.note,
    'Added notes': addedNotes.map(({ createdAt, note }) => `${time(createdAt)} ${note}`).join('\n'),
    'Recorded by': entry.author === 'clinic' ? 'Clinic' : 'Family',
    'Edited at': time(entry.editedAt),
    'Removed at': time(entry.removedAt),
    'Server time': time(serverTimeOf(entry)),
  };
}

function stepOf(entry: Entry): StepCopy | null {
  if (entry.kind === 'step_change') return entry.to;
  return 'step' in entry ? entry.step : null;
}

/** As 2027-01-07T19:04:00-05:00. */
function withOffset(instant: Instant, utcOffsetMinutes: number): string {
  const local = wallClock(instant, utcOffsetMinutes).toISOString().slice(0, 19);
  const distance = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(distance / 60)).padStart(2, '0');
  const minutes = String(distance % 60).padStart(2, '0');
  return `${local}${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

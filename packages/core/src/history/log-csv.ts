import Papa from 'papaparse';
import { MEASURE_UNIT_LABELS, plannedAmount, quantityMeasureOf } from '../amounts';
import { stepOfEntry } from '../dosing';
import type { Entry, Instant, Patient } from '../model';
import { createFormats, wallClock, type Formats } from '../time';
import { stepsDone } from './words/describe-entry';
import { describeItem, givenAmounts, howItWent, notedEntries } from './words/describe-item';
import { entryFlags } from './words/entry-flags';
import { authorOf, sourceOf } from './words/entry-words';
import type { LogItem } from './log-items';

interface LogCsvInput {
  patient: Pick<Patient, 'name' | 'birthDate'>;
  items: LogItem[];
  /** Null for an entry that has not reached the server. */
  serverTimeOf: (entry: Entry) => Instant | null;
}

/** Spreadsheets rely on this order, so a new column goes at the end. */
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
  'Planned measure',
  'Taken measure',
  'Taken quantity',
  'Unit',
  'How it went',
  'Source',
] as const;
type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's own pattern lets a formula through when it has a second line. */
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

// Quoted text stays in one cell also where a spreadsheet splits at semicolons.
const OPTIONS = { escapeFormulae: STARTS_LIKE_FORMULA, quotes: true };

/** For a file that is the same whoever exports it. */
export function createExportFormats(): Formats {
  return createFormats({ locale: 'en-US', decimalMark: '.' });
}

export function logCsv(input: LogCsvInput): string {
  return logCsvHeader() + logCsvRows(input, createExportFormats());
}

export function logCsvHeader(): string {
  return BYTE_ORDER_MARK + Papa.unparse([[...COLUMNS]], OPTIONS);
}

/** A row for each food of an entry, or just one where it names none. Each begins a new line. */
export function logCsvRows(input: LogCsvInput, formats: Formats): string {
  function linesOf(item: LogItem): string {
    const shared = entryCells(item, input, formats);
    const rows = foodCells(item, formats).map((food) =>
      COLUMNS.map((column) => food[column] ?? shared[column]),
    );
    return `\r\n${Papa.unparse(rows, OPTIONS)}`;
  }
  return input.items.map(linesOf).join('');
}

function entryCells(
  item: LogItem,
  { patient, serverTimeOf }: LogCsvInput,
  formats: Formats,
): CsvRow {
  const { entry, addedNotes } = item;
  const { label, details } = describeItem(item, formats);
  const step = stepOfEntry(entry);
  const actionsDone = entry.kind === 'reaction' ? stepsDone(entry) : [];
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
    Details: details.join('. '),
    'Steps done': actionsDone.map(({ doneAt, text }) => `${time(doneAt)} ${text}`).join('\n'),
    Flags: entryFlags(item)
      .map((flag) => flag.label)
      .join('. '),
    Note: notedEntries(item)
      .map(({ note }) => note)
      .join('\n'),
    'Added notes': addedNotes
      .map(
        ({ createdAt, authorName, note }) =>
          `${time(createdAt)} ${authorName ? `${authorName}: ` : ''}${note}`,
      )
      .join('\n'),
    'Recorded by': authorOf(entry),
    'Edited at': time(entry.editedAt),
    'Removed at': time(entry.removedAt),
    'Server time': time(serverTimeOf(entry)),
    'How it went': howItWent(item),
    Source: sourceOf(entry),
  };
}

function foodCells(item: LogItem, formats: Formats): CsvRow[] {
  const step = stepOfEntry(item.entry);
  if (!step) return [{}];

  const given = givenAmounts(item);
  return step.foods.map((food) => {
    const taken = given.find((amount) => amount.food.id === food.id);
    const unit = quantityMeasureOf(food)?.unit;
    return {
      Food: food.name,
      'Planned mg': food.plannedMg,
      'Taken mg': taken?.mg,
      'Planned measure': formats.measure(plannedAmount(food)),
      'Taken measure': taken && formats.measure(taken),
      'Taken quantity': taken?.quantity,
      Unit: unit && MEASURE_UNIT_LABELS[unit],
    };
  });
}

/** As 2027-01-07T19:04:00-05:00. */
function withOffset(instant: Instant, utcOffsetMinutes: number): string {
  const local = wallClock(instant, utcOffsetMinutes).toISOString().slice(0, 19);
  const distance = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(distance / 60)).padStart(2, '0');
  const minutes = String(distance % 60).padStart(2, '0');
  return `${local}${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

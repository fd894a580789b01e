import type { EntryKind, Medication } from '../../model';
import {
  MEDICATION_KIND_LABELS,
  MEDICATION_ROUTE_LABELS,
  medicationDoseText,
  onsetText,
} from '../../reaction';
import { joinFacts } from '../../text';
import type { Formats } from '../../time';
import { describeEntry } from '../words/describe-entry';
import { describeItem, givenAmounts, howItWent, wasAllEaten } from '../words/describe-item';
import { entryFlags } from '../words/entry-flags';
import { fullTime } from '../words/entry-times';
import { matchesFilter } from '../log-filter';
import type { LogItem } from '../log-items';
import { html } from './html';
import type { List, Row } from './lists';

const MOST_REACTIONS = 4;
const MOST_EXCEPTIONS = 5;
const MOST_VISITS = 2;
const MOST_MEDICATIONS = 5;

// Text that names foods wraps in full. A line of it holds about this many characters, or more.
const ITEM_LINE_CHARACTERS = 75;
const ONSET_LINE_CHARACTERS = 33;

const EXCEPTION_KINDS: EntryKind[] = [
  'deferral',
  'missed',
  'extra_dose',
  'pause',
  'resume',
  'lower_dose',
];

export function reactionsList(items: LogItem[], formats: Formats): List {
  const reactions = byImportance(items.filter((item) => matchesFilter(item, 'reactions')));
  return {
    title: 'Reactions and their treatment',
    rows: reactions.slice(0, MOST_REACTIONS).map((item) => reactionRow(item, formats)),
    itemCount: reactions.length,
  };
}

function reactionRow(item: LogItem, formats: Formats): Row {
  const { entry } = item;
  const { label, tone } = describeItem(item, formats);
  const [symptoms, onset, treatment] = reactionCells(item, formats);
  const warnings = warningsOf(item).map((warning) => html`<br />${warning}`);
  const markup = html`<tr>
    <td class="reaction">
      <span class="quiet">${fullTime(entry.deviceTime, entry, formats)}</span><br />
      <b class="${tone}">${label}</b>${warnings}
    </td>
    <td><p class="three-lines">${symptoms}</p></td>
    <td><p class="whole">${onset}</p></td>
    <td><p class="three-lines">${treatment}</p></td>
  </tr>`;
  const onsetLines = Math.ceil(onset.length / ONSET_LINE_CHARACTERS);
  return { markup, lineCount: Math.max(3, 2 + warnings.length, onsetLines) };
}

/** What was seen, what it followed, and what was done. */
function reactionCells(item: LogItem, formats: Formats): [string, string, string] {
  const { entry, intake } = item;
  if (entry.kind !== 'reaction') {
    const visit = describeItem(item, formats).details.join('. ');
    return [visit, `After ${formats.dose(givenAmounts(item))}`, 'See the clinic’s own record'];
  }

  const [symptoms = '', ...treatment] = describeEntry(entry, formats).details;
  const onset = intake ? `Began ${onsetText(entry, intake, formats)}` : '';
  return [symptoms, onset, treatment.join('. ') || 'No treatment recorded'];
}

export function exceptionsList(items: LogItem[], formats: Formats): List {
  const exceptions = items.filter(isException);
  return {
    title: 'Latest deferrals, missed days and changed doses',
    rows: exceptions.slice(0, MOST_EXCEPTIONS).map((item) => itemRow(item, formats)),
    itemCount: exceptions.length,
  };
}

export function visitsList(items: LogItem[], formats: Formats): List {
  const visits = items.filter(isVisitOrStepChange);
  return {
    title: 'Latest visits and changes of step',
    rows: visits.slice(0, MOST_VISITS).map((item) => itemRow(item, formats)),
    itemCount: visits.length,
  };
}

function itemRow(item: LogItem, formats: Formats): Row {
  const { title, tone, summary } = describeItem(item, formats);
  const text = joinFacts(...warningsOf(item), howItWent(item), ...summary);
  const markup = html`<tr>
    <td class="first">${formats.date(item.entry.day)}</td>
    <td class="second"><b class="${tone}">${title}</b></td>
    <td><p class="whole">${text}</p></td>
  </tr>`;
  return { markup, lineCount: Math.max(1, Math.ceil(text.length / ITEM_LINE_CHARACTERS)) };
}

export function medicationsList(title: string, medications: Medication[], formats: Formats): List {
  const isEpinephrine = ({ kind }: Medication): boolean => kind === 'epinephrine';
  const ordered = [
    ...medications.filter(isEpinephrine),
    ...medications.filter((it) => !isEpinephrine(it)),
  ];
  return {
    title,
    rows: ordered.slice(0, MOST_MEDICATIONS).map((it) => medicationRow(it, formats)),
    itemCount: ordered.length,
  };
}

function medicationRow(medication: Medication, formats: Formats): Row {
  const { name, kind, route, strength, expiresOn } = medication;
  const kindLabel = MEDICATION_KIND_LABELS[kind];
  const title = name === kindLabel ? name : `${kindLabel}: ${name}`;
  const details = [
    MEDICATION_ROUTE_LABELS[route],
    strength && `Strength ${strength}`,
    expiresOn && `Use by ${formats.date(expiresOn)}`,
  ];
  const markup = html`<tr>
    <td class="medicine">${title}</td>
    <td>
      <b>${medicationDoseText(medication, formats.decimalMark)}</b> · ${joinFacts(...details)}
    </td>
  </tr>`;
  return { markup, lineCount: 1 };
}

/** The latest serious one leads, so that mild reactions never crowd it out. */
function byImportance(reactions: LogItem[]): LogItem[] {
  const latest = reactions.slice(0, MOST_REACTIONS - 1);
  const serious = reactions.filter(({ entry }) => entry.kind === 'reaction' && entry.holdCause);
  return [...new Set([...serious.slice(0, 1), ...latest, ...serious, ...reactions])];
}

function warningsOf(item: LogItem): string[] {
  return entryFlags(item)
    .filter(({ tone }) => tone !== 'tint')
    .map(({ label }) => label);
}

function isException(item: LogItem): boolean {
  const { entry } = item;
  if (entry.kind !== 'dose') return EXCEPTION_KINDS.includes(entry.kind);
  return entry.status !== 'taken' || !wasAllEaten(item) || warningsOf(item).length > 0;
}

function isVisitOrStepChange({ entry, related }: LogItem): boolean {
  return [entry, ...related].some(({ kind }) => kind === 'visit' || kind === 'step_change');
}

import {
  authorOf,
  dayOf,
  daysBetween,
  entryTime,
  howItWent,
  inZoneOf,
  isTitledBySymptom,
  joinFacts,
  shortTime,
  TIER_LABELS,
  type Entry,
  type Formats,
  type LogItem,
} from '@smidgen/core';
import type { EntrySync } from '../../../store';
import { SYNC_LABELS } from '../../sync-status/sync-words';

interface RowContext {
  sync: EntrySync;
  hasOtherPhones: boolean;
  now: Date;
  formats: Formats;
}

/** When, who and how it went, as "Yesterday 7:04 PM · Dad · Fine". */
export function rowSubtitle(item: LogItem, context: RowContext): string {
  const { entry } = item;
  const parts = [
    whenText(entry, context),
    whoText(entry, context),
    entry.kind === 'reaction' && isTitledBySymptom(entry)
      ? TIER_LABELS[entry.tier]
      : howItWent(item),
    syncText(entry, context),
  ];
  return joinFacts(...parts);
}

function whenText(entry: Entry, { now, formats }: RowContext): string {
  const { kind, day } = entry;
  const daysAgo = daysBetween(day, dayOf(now));
  const isThisWeek = daysAgo >= 0 && daysAgo < 7;
  const date = isThisWeek
    ? formats.relativeDay(day, now)
    : `${formats.shortWeekday(day)} ${formats.shortDate(day)}`;
  // A Missed entry's time is its deadline, which says nothing about the patient.
  if (kind === 'missed') return date;
  return `${date}${isThisWeek ? '' : ','} ${entryTime(entry, formats)}`;
}

/** With one phone, "Family" would say nothing. */
function whoText(entry: Entry, { hasOtherPhones }: RowContext): string {
  const author = authorOf(entry);
  return author === 'Family' && !hasOtherPhones ? '' : author;
}

function syncText(entry: Entry, { sync, now, formats }: RowContext): string {
  const { syncState, serverTime } = sync;
  if (syncState === 'pending') return SYNC_LABELS.pending;
  // A refusal has a line of its own, and the clinic's entries come from the server.
  if (syncState === 'needs_attention' || entry.author === 'clinic' || !serverTime) return '';

  const wasMadeToday = dayOf(inZoneOf(entry.createdAt, now)) === dayOf(now);
  return wasMadeToday ? `${SYNC_LABELS.synced}\u00a0${shortTime(serverTime, entry, formats)}` : '';
}

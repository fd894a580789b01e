import {
  deferralEnd,
  describeStep,
  fullTime,
  instantOf,
  type Entry,
  type Formats,
  type Instant,
} from '@smidgen/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { EntrySync } from '../../store';
import { SYNC_LABELS } from '../sync-status/sync-words';

export interface Fact {
  label: string;
  value: string;
}

export function planFacts(entry: Entry, formats: Formats): Fact[] {
  if (!('step' in entry)) return [];

  const facts = [{ label: 'Planned', value: describeStep(entry.step, formats) }];
  if (entry.kind === 'dose' && entry.advisedMg !== entry.step.plannedMg) {
    facts.push({ label: 'Advised', value: formats.amount(entry.advisedMg) });
  }
  if (entry.kind === 'deferral') {
    facts.push({ label: 'Until', value: fullTime(instantOf(deferralEnd(entry)), entry, formats) });
  }
  return facts;
}

export function recordFacts(entry: Entry, sync: EntrySync, formats: Formats): Fact[] {
  const time = (instant: Instant): string => fullTime(instant, entry, formats);
  const wasEnteredLater = differenceInMinutes(entry.createdAt, entry.deviceTime) > 0;

  const facts = [{ label: timeLabel(entry), value: time(entry.deviceTime) }];
  if (wasEnteredLater) facts.push({ label: 'Entered', value: time(entry.createdAt) });
  if (entry.editedAt) facts.push({ label: 'Last edit', value: time(entry.editedAt) });
  return [
    ...facts,
    { label: 'Server time', value: sync.serverTime ? time(sync.serverTime) : 'Not received yet' },
    { label: 'Status', value: SYNC_LABELS[sync.syncState] },
  ];
}

function timeLabel(entry: Entry): string {
  if (entry.kind === 'missed') return 'Marked missed';
  return entry.author === 'clinic' ? 'Made by the clinic' : 'Device time';
}

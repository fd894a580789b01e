import { aChart, takenAt, THEO } from '@smidgen/dev/samples';
import { START } from './api';
import { record } from './phone';

export const EVENING = new Date('2027-02-28T19:00:00Z');

export const maya = record('patient', aChart({ addedAt: new Date(START) }).patient);
export const theo = record('patient', { ...maya.data, ...THEO });

/** A new dose of Maya's. */
export function aDose(facts = {}) {
  return record('entry', takenAt(EVENING, facts));
}

export function edited(original, facts: object, revision = original.revision + 1) {
  return record(original.type, { ...original.data, ...facts }, revision);
}

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

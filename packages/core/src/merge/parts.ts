import type { RecordContent, RecordType } from '../wire';

// Two phones' edits are merged part by part. A part is a field, a group of fields that only make
// sense together, or one item of a list that is united.

type Fields = Record<string, unknown>;

/** By name, such as `note`, `amount` or `symptoms/wheeze`. */
export type Parts = Map<string, Fields>;

/** The part that each grouped field belongs to. */
const FIELD_GROUPS: Record<RecordType, Partial<Record<string, string>>> = {
  patient: {},
  standardPlan: { stepId: 'step', stepSince: 'step', pickedAt: 'step', followsLinkId: 'step' },
  clinicPlan: {},
  medication: { kind: 'dose', dose: 'dose', unit: 'dose', route: 'dose', strength: 'dose' },
  reminder: {},
  entry: {
    deviceTime: 'time',
    day: 'time',
    utcOffsetMinutes: 'time',
    endsAt: 'time',
    foods: 'amount',
    status: 'amount',
    duplicateOf: 'removedAt',
  },
};

interface ListItem {
  id: string;
  value: unknown;
}

/** The lists whose items are parts of their own, by field. */
function unitedLists(record: RecordContent): Partial<Record<string, ListItem[]>> {
  if (record.type !== 'entry') return {};
  const entry = record.data;
  if (entry.kind === 'dose') return { flags: entry.flags.map((id) => ({ id, value: id })) };
  if (entry.kind !== 'reaction') return {};
  return {
    symptoms: entry.symptoms.map((id) => ({ id, value: id })),
    actionsDone: entry.actionsDone.map((done) => ({ id: done.actionId, value: done })),
  };
}

export function partsOf(record: RecordContent): Parts {
  const lists = unitedLists(record);
  const parts: Parts = new Map();

  for (const [field, value] of Object.entries<unknown>(record.data)) {
    const name = FIELD_GROUPS[record.type][field] ?? field;
    const items = lists[field];
    parts.set(name, { ...parts.get(name), [field]: items ? [] : value });

    for (const { id } of items ?? []) {
      const withId = items?.filter((item) => item.id === id).map((item) => item.value);
      parts.set(`${field}/${id}`, { [field]: withId });
    }
  }
  return parts;
}

function isList(value: unknown): value is unknown[] {
  return Array.isArray(value);
}

/** Puts a record's data together again. */
export function joinParts(parts: Parts): Fields {
  const data: Fields = {};
  for (const part of parts.values()) {
    for (const [field, value] of Object.entries(part)) {
      const earlier = data[field];
      data[field] = isList(earlier) && isList(value) ? [...earlier, ...value] : value;
    }
  }
  return data;
}

/** In the order in which they first appear. */
export function partNames(...versions: Parts[]): string[] {
  return [...new Set(versions.flatMap((parts) => [...parts.keys()]))];
}

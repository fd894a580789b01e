import { addHours } from 'date-fns/addHours';
import { DEFAULT_FOOD_ID } from './food';

/**
 * The shape of records, in phone storage, in PostgreSQL and on the wire. Raise it only when an
 * older phone would misread a record. A new field with a default needs no new format.
 */
export const RECORD_FORMAT = 2;

// Format 1 has one food in the fields of each step and dose, and a deferral's length in hours.
// These functions only move values. Whatever is wrong with one is left for the schema to name.

type Fields = Record<string, unknown>;

function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Converts a `{ type, data }` record of that format to the current one. Parse the result. */
export function upgradeRecord(record: unknown, format: number): unknown {
  if (format >= RECORD_FORMAT || !hasFields(record) || !hasFields(record.data)) return record;

  const { type, data } = record;
  if (type === 'entry') return { ...record, data: upgradeEntry(data) };
  if (type !== 'clinicPlan') return record;
  return { ...record, data: { ...data, protocol: upgradeProtocol(data.protocol, format) } };
}

/** The same for a protocol that is stored on its own, in a template or a link code. */
export function upgradeProtocol(protocol: unknown, format: number): unknown {
  if (format >= RECORD_FORMAT || !hasFields(protocol) || !Array.isArray(protocol.steps)) {
    return protocol;
  }
  return { ...protocol, steps: protocol.steps.map(upgradeStep) };
}

function upgradeStep(step: unknown): unknown {
  if (!hasFields(step) || step.foods) return step;
  const { food, doseMg, route, measure, ...rest } = step;
  const onlyFood = { id: DEFAULT_FOOD_ID, name: food, plannedMg: doseMg, route };
  return { ...rest, foods: [{ ...onlyFood, measure: upgradeMeasure(measure) }] };
}

function upgradeMeasure(text: unknown): unknown {
  const isEmpty = typeof text === 'string' && text.trim() === '';
  return isEmpty ? null : { kind: 'text', text };
}

function upgradeEntry(entry: Fields): Fields {
  switch (entry.kind) {
    case 'dose':
      return upgradeDose(entry);
    case 'deferral':
      return upgradeDeferral(entry);
    case 'missed':
      return { ...entry, step: upgradeStepCopy(entry.step) };
    case 'step_change':
      return { ...entry, from: upgradeStepCopy(entry.from), to: upgradeStepCopy(entry.to) };
    default:
      return entry;
  }
}

function foodOfStepCopy({ food, plannedMg, route }: Fields): Fields {
  return { id: DEFAULT_FOOD_ID, name: food, plannedMg, route, measure: null };
}

function upgradeStepCopy(step: unknown): unknown {
  if (!hasFields(step) || step.foods) return step;
  return { number: step.number, foods: [foodOfStepCopy(step)] };
}

function upgradeDose(dose: Fields): Fields {
  const { step, advisedMg, takenMg, ...rest } = dose;
  if (!hasFields(step)) return dose;

  const isUpDose = Array.isArray(dose.flags) && dose.flags.includes('up_dose');
  return {
    ...rest,
    stepNumber: step.number,
    foods: [{ ...foodOfStepCopy(step), advisedMg, takenMg, takenQuantity: null }],
    place: isUpDose ? 'clinic' : 'home',
  };
}

function upgradeDeferral({ deferHours, step, ...rest }: Fields): Fields {
  const deferral = { ...rest, step: upgradeStepCopy(step) };
  if (typeof rest.deviceTime !== 'string' || typeof deferHours !== 'number') return deferral;
  // For an impossible time `toJSON` gives null, where `toISOString` would throw.
  return { ...deferral, endsAt: addHours(rest.deviceTime, deferHours).toJSON() };
}

import type { ColorScheme } from './colors';

export type PatientColor = Record<ColorScheme, { text: string; fill: string }>;

/** None is green, amber or red, which mean a status. Reordering them recolours every patient. */
export const PATIENT_COLORS = [
  // Lilac
  { light: { text: '#6B4A8A', fill: '#EFE7F6' }, dark: { text: '#D5BDEE', fill: '#35264A' } },
  // Aqua
  { light: { text: '#0A5A70', fill: '#CDEEF7' }, dark: { text: '#9FE3F5', fill: '#0C4252' } },
  // Violet
  { light: { text: '#3F2F96', fill: '#CEC6F8' }, dark: { text: '#E2DDFF', fill: '#4A3C9C' } },
  // Slate
  { light: { text: '#414C59', fill: '#DFE3E8' }, dark: { text: '#D9DFE7', fill: '#3A434E' } },
  // Orchid
  { light: { text: '#862870', fill: '#F8D7F0' }, dark: { text: '#F7BDE9', fill: '#57204C' } },
  // Cornflower
  { light: { text: '#17478F', fill: '#BFD9FC' }, dark: { text: '#CFE2FF', fill: '#1C4580' } },
] as const satisfies PatientColor[];

/** The colour that a hash of the id points to or, if that is taken, the next free one. */
export function patientColor(id: string, taken: PatientColor[] = []): PatientColor {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const start = hash % PATIENT_COLORS.length;
  const candidates = [...PATIENT_COLORS.slice(start), ...PATIENT_COLORS.slice(0, start)];
  return candidates.find((color) => !taken.includes(color)) ?? PATIENT_COLORS[0];
}

interface AddedPatient {
  id: string;
  createdAt: string;
}

/**
 * The colours of an account's patients, by id. They choose in the order that they were added, so
 * every phone agrees and a new sibling changes nobody's colour. The seventh starts a new round.
 */
export function familyColors(patients: readonly AddedPatient[]): Map<string, PatientColor> {
  const colors = new Map<string, PatientColor>();
  let taken: PatientColor[] = [];

  for (const { id } of [...patients].sort(byTimeAdded)) {
    if (taken.length === PATIENT_COLORS.length) taken = [];
    const color = patientColor(id, taken);
    taken.push(color);
    colors.set(id, color);
  }
  return colors;
}

function byTimeAdded(first: AddedPatient, second: AddedPatient): number {
  const difference = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  if (difference !== 0) return difference;
  return first.id < second.id ? -1 : 1;
}

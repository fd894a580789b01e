import type { Patient } from './patient';

type Named = Pick<Patient, 'id' | 'name' | 'birthDate' | 'createdAt'>;

/** Without case, accents, spaces or curled apostrophes, which differ from one keyboard to the next. */
export function plainSpelling(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

const wordsOf = ({ name }: Named): string[] => name.trim().split(/\s+/);
const firstWords = (patient: Named, count: number): string =>
  wordsOf(patient).slice(0, count).join(' ');
const birthYear = ({ birthDate }: Named): string => birthDate.slice(0, 4);
const addedOrder = ({ createdAt, id }: Named): string => createdAt + id;

/**
 * The fewest words of a name that distinguish the patient from the account's others: "Maya", or
 * "Ana Sofia" beside "Ana Lucia". Patients with the same whole name get a year or a number.
 */
export function shortName(patient: Named, patients: Named[]): string {
  let alike = patients.filter(({ id }) => id !== patient.id);
  for (let count = 1; count <= wordsOf(patient).length; count += 1) {
    const name = firstWords(patient, count);
    alike = alike.filter((it) => plainSpelling(firstWords(it, count)) === plainSpelling(name));
    if (alike.length === 0) return name;
  }

  const namesakes = alike.filter(({ name }) => plainSpelling(name) === plainSpelling(patient.name));
  if (namesakes.length === 0) return patient.name;
  if (namesakes.every((other) => birthYear(other) !== birthYear(patient))) {
    return `${patient.name} (${birthYear(patient)})`;
  }
  const addedBefore = namesakes.filter((other) => addedOrder(other) < addedOrder(patient));
  return `${patient.name} (${addedBefore.length + 1})`;
}

import { z } from 'zod';
import { formatNumber, type DecimalMark } from '../amounts';
import { daySchema, patientSchema, plainSpelling, type Day, type Patient } from '../model';
import { isSameName } from '../portal/names';
import { parseWeight, weightFromKg, WEIGHT_UNITS, type WeightUnit } from './weight';

/** As typed. A field that is not filled in is empty text. */
export interface PatientFormValues {
  name: string;
  birthDate: string;
  weight: { text: string; unit: WeightUnit };
}

export type PatientDetails = Pick<Patient, 'name' | 'birthDate' | 'weightKg'>;

export function patientFormSchema(
  today: Day,
  decimalMark: DecimalMark,
): z.ZodType<PatientDetails, PatientFormValues> {
  const weightSchema = z
    .object({ text: z.string().trim(), unit: z.enum(WEIGHT_UNITS) })
    .transform(({ text, unit }, context) => {
      if (text === '') return null;
      const weightKg = parseWeight(text, unit, decimalMark);
      if (weightKg.ok) return weightKg.value;
      context.addIssue({ code: 'custom', path: ['text'], message: weightKg.message });
      return z.NEVER;
    });

  return z
    .object({
      name: z
        .string()
        .overwrite((name) => name.replace(/\s+/g, ' '))
        .pipe(patientSchema.shape.name),
      birthDate: z
        .string()
        .min(1, 'Choose the date of birth.')
        .pipe(daySchema.refine((day) => day <= today, 'A date of birth can’t be in the future.')),
      weight: weightSchema,
    })
    .transform(({ name, birthDate, weight }) => ({ name, birthDate, weightKg: weight }));
}

export function patientFormValues(
  { name, birthDate, weightKg }: PatientDetails,
  unit: WeightUnit,
  decimalMark: DecimalMark,
): PatientFormValues {
  const text = weightKg === null ? '' : formatNumber(weightFromKg(weightKg, unit), decimalMark);
  return { name, birthDate, weight: { text, unit } };
}

/** The patient on the account who has this name and date of birth, if there is one. */
export function findSamePatient(
  { name, birthDate }: Pick<Patient, 'name' | 'birthDate'>,
  patients: Patient[],
): Patient | undefined {
  return patients.find((other) => other.birthDate === birthDate && isSameName(other.name, name));
}

interface TypedName {
  typedName: string;
}

/** A patient is deleted only once one of their names is typed: the short one or the whole. */
export function deletePatientFormSchema(names: string[]): z.ZodType<TypedName, TypedName> {
  const accepted = names.map(plainSpelling);
  return z.object({
    typedName: z
      .string()
      .refine((typed) => accepted.includes(plainSpelling(typed)), 'That doesn’t match the name.'),
  });
}

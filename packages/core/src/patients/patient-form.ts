import { z } from 'zod';
import { formatNumber, parseAmount, type DecimalMark } from '../amounts';
import { daySchema, firstName, patientSchema, type Day, type Patient } from '../model';

/** As typed. A field that is not filled in is empty text. */
export interface PatientFormValues {
  name: string;
  birthDate: string;
  weightKg: string;
}

export type PatientDetails = Pick<Patient, 'name' | 'birthDate' | 'weightKg'>;

export function patientFormSchema(
  today: Day,
  decimalMark: DecimalMark,
): z.ZodType<PatientDetails, PatientFormValues> {
  return z.object({
    name: z
      .string()
      .overwrite((name) => name.replace(/\s+/g, ' '))
      .pipe(patientSchema.shape.name),
    birthDate: z
      .string()
      .min(1, 'Choose the date of birth.')
      .pipe(daySchema.refine((day) => day <= today, 'A date of birth can’t be in the future.')),
    weightKg: z
      .string()
      .trim()
      .transform((text, context) => {
        if (text === '') return null;
        const weight = parseAmount(text, { unit: 'kg', decimalMark });
        if (weight.ok) return weight.value;
        context.addIssue(weight.message);
        return z.NEVER;
      })
      .pipe(patientSchema.shape.weightKg),
  });
}

export function patientFormValues(patient: Patient, decimalMark: DecimalMark): PatientFormValues {
  const { name, birthDate, weightKg } = patient;
  return {
    name,
    birthDate,
    weightKg: weightKg === null ? '' : formatNumber(weightKg, decimalMark),
  };
}

/** Without case, accents or curled apostrophes, which differ from one keyboard to the next. */
function plainSpelling(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

interface TypedName {
  typedName: string;
}

/** A patient is deleted only once their first or whole name is typed. */
export function deletePatientFormSchema({ name }: Patient): z.ZodType<TypedName, TypedName> {
  const accepted = [name, firstName(name)].map(plainSpelling);
  return z.object({
    typedName: z
      .string()
      .refine((typed) => accepted.includes(plainSpelling(typed)), 'That doesn’t match the name.'),
  });
}

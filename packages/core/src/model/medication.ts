import { z } from 'zod';
import { daySchema, idSchema, instantSchema, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';

export const MEDICATION_KINDS = ['epinephrine', 'antihistamine', 'inhaler', 'other'] as const;
export const MEDICATION_UNITS = ['mg', 'mcg', 'mL', 'puff', 'tablet', 'drop'] as const;
export const MEDICATION_ROUTES = ['injection', 'nasal', 'oral', 'inhaled', 'skin'] as const;

export type MedicationKind = (typeof MEDICATION_KINDS)[number];
export type MedicationUnit = (typeof MEDICATION_UNITS)[number];
export type MedicationRoute = (typeof MEDICATION_ROUTES)[number];

/** A medicine as it was prescribed. A clinic's stand in its plan for the patient. */
export const medicationSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDICATION_KINDS),
  name: requiredText(LIMITS.nameCharacters, 'Enter the medicine’s name.'),
  dose: z.number().positive('The dose must be more than zero.').max(10_000, 'That is too large.'),
  unit: z.enum(MEDICATION_UNITS),
  route: z.enum(MEDICATION_ROUTES),
  /** A liquid's strength from its label, such as "5 mg/5 mL". Empty for the rest. */
  strength: optionalText(LIMITS.nameCharacters),
  expiresOn: daySchema.nullable(),
});
export type Medication = z.infer<typeof medicationSchema>;

/** A medicine that the family added. */
export const ownMedicationSchema = medicationSchema.extend({
  patientId: z.uuid(),
  createdAt: instantSchema,
  removedAt: instantSchema.nullable(),
});
export type OwnMedication = z.infer<typeof ownMedicationSchema>;

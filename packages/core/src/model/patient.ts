import { z } from 'zod';
import { daySchema, idSchema, instantSchema, requiredText } from './fields';
import { LIMITS } from './limits';

const WEIGHT_MESSAGE = 'Enter a weight from 2 to 300 kg.';

export const patientSchema = z.object({
  id: z.uuid(),
  name: requiredText(LIMITS.nameCharacters, 'Enter a name.'),
  birthDate: daySchema,
  weightKg: z.number().min(2, WEIGHT_MESSAGE).max(300, WEIGHT_MESSAGE).nullable(),
  createdAt: instantSchema,
});
export type Patient = z.infer<typeof patientSchema>;

export const reminderSchema = z.object({
  id: idSchema,
  patientId: z.uuid(),
  timeOfDay: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time of day.'),
  enabled: z.boolean(),
  /** When it was last made, moved or switched on. It never falls due before this. */
  activeFrom: instantSchema,
  removedAt: instantSchema.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export function firstName(name: string): string {
  return name.trim().replace(/\s.*/s, '');
}

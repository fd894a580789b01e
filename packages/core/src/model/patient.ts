import { z } from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  optionalText,
  requiredText,
  timeOfDaySchema,
} from './fields';
import { LIMITS } from './limits';

const WEIGHT_MESSAGE = 'Enter a weight from 2 to 300 kg.';

export const allergistSchema = z.object({
  name: optionalText(LIMITS.nameCharacters),
  phone: optionalText(LIMITS.nameCharacters),
});
export type Allergist = z.infer<typeof allergistSchema>;

export const patientSchema = z.object({
  id: z.uuid(),
  name: requiredText(LIMITS.nameCharacters, 'Enter a name.'),
  birthDate: daySchema,
  weightKg: z.number().min(2, WEIGHT_MESSAGE).max(300, WEIGHT_MESSAGE).nullable(),
  /** Whom to call while no clinic is linked. */
  allergist: allergistSchema.nullable().default(null),
  createdAt: instantSchema,
});
export type Patient = z.infer<typeof patientSchema>;

export const reminderSchema = z.object({
  id: idSchema,
  patientId: z.uuid(),
  timeOfDay: timeOfDaySchema,
  enabled: z.boolean(),
  /** When it was last made, moved, or switched on or off. */
  activeFrom: instantSchema,
  removedAt: instantSchema.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export function firstName(name: string): string {
  return name.trim().replace(/\s.*/s, '');
}

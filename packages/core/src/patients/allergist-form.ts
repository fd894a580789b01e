import { z } from 'zod';
import { setNextVisit } from '../dosing';
import {
  allergistSchema,
  daySchema,
  saveEntries,
  timeOfDaySchema,
  type Allergist,
  type Appointment,
  type Change,
  type Day,
  type Decision,
  type PatientChart,
  type RuleContext,
} from '../model';
import { phoneSchema } from '../portal/clinic';
import { DAY_HAS_PASSED } from '../time';

interface AllergistFormValues {
  allergist: Allergist;
  appointment: { day: Day | null; timeOfDay: string | null };
}

interface AllergistDetails {
  allergist: Allergist | null;
  appointment: Appointment | null;
}

const optionalPhoneSchema = z
  .string()
  .trim()
  .transform((phone) => phone || undefined)
  .pipe(phoneSchema.default(''));

export function allergistFormSchema(today: Day): z.ZodType<AllergistDetails, AllergistFormValues> {
  return z.object({
    allergist: allergistSchema
      .extend({ phone: optionalPhoneSchema })
      .transform((allergist) => (allergist.name || allergist.phone ? allergist : null)),
    appointment: z
      .object({
        day: daySchema.refine((day) => day >= today, DAY_HAS_PASSED).nullable(),
        timeOfDay: timeOfDaySchema.nullable(),
      })
      .transform(({ day, timeOfDay }) => (day === null ? null : { day, timeOfDay })),
  });
}

/** Pass only what was changed, so that another phone's change to the rest is kept. */
export function saveAllergistDetails(
  chart: PatientChart,
  { allergist, appointment }: Partial<AllergistDetails>,
  context: RuleContext,
): Decision {
  const visit =
    appointment === undefined ? saveEntries() : setNextVisit(chart, appointment, context);
  if (!visit.ok || allergist === undefined) return visit;

  const patient: Change = { type: 'patient', data: { ...chart.patient, allergist } };
  return { ok: true, changes: [patient, ...visit.changes] };
}

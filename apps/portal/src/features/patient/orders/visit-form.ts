import {
  VISIT_OUTCOMES,
  dayOf,
  daySchema,
  doseOn,
  instantOf,
  noteSchema,
  timeOfDaySchema,
  timeOnDay,
  watchedMinutesSchema,
  type Appointment,
  type ClinicPlan,
  type LinkedPatient,
  type PatientAlert,
  type VisitRecord,
} from '@smidgen/core';
import { format, parseISO, startOfDay, max, subMinutes } from 'date-fns';
import { z } from 'zod';
import { typedWholeNumber } from '../../../forms/typed-numbers';
import { confirmedStep, stepFormSchema, stepValues, type StepValues } from './step-form';

const nextVisitFields = z.object({
  nextVisit: daySchema.nullable(),
  nextVisitTime: timeOfDaySchema.nullable(),
});
export type NextVisitValues = z.infer<typeof nextVisitFields>;

const hasDayForItsTime = ({ nextVisit, nextVisitTime }: NextVisitValues): boolean =>
  nextVisit !== null || nextVisitTime === null;
const NO_DAY = { path: ['nextVisit'], error: 'Choose the day too.' };

function appointmentOf({ nextVisit, nextVisitTime }: NextVisitValues): Appointment | null {
  return nextVisit === null ? null : { day: nextVisit, timeOfDay: nextVisitTime };
}

export function nextVisitValues(appointment: Appointment | null): NextVisitValues {
  return { nextVisit: appointment?.day ?? null, nextVisitTime: appointment?.timeOfDay ?? null };
}

export const nextVisitFormSchema = nextVisitFields
  .refine(hasDayForItsTime, NO_DAY)
  .transform((values) => ({ nextVisit: appointmentOf(values) }));

const visitFields = z.object({
  ...nextVisitFields.shape,
  ...stepFormSchema.shape,
  outcome: z.string().nullable().pipe(z.enum(VISIT_OUTCOMES, 'Choose how it went.')),
  at: z.iso.datetime({ local: true, error: 'Enter the day and the time.' }),
  watchedMinutes: typedWholeNumber('minutes').pipe(watchedMinutesSchema),
  note: noteSchema,
});
export type VisitValues = z.input<typeof visitFields>;

/** With no dose the field is hidden, so what was left in it must not stop the save. */
function withoutUnusedWatch(values: VisitValues): VisitValues {
  return values.outcome === 'not_dosed' ? { ...values, watchedMinutes: '0' } : values;
}

export function visitFormSchema(plan: ClinicPlan): z.ZodType<VisitRecord, VisitValues> {
  return z
    .custom<VisitValues>()
    .transform(withoutUnusedWatch)
    .pipe(visitFields.refine(hasDayForItsTime, NO_DAY))
    .transform(({ outcome, at, watchedMinutes, note, ...values }) => ({
      outcome,
      at: instantOf(parseISO(at)),
      dose: outcome === 'not_dosed' ? null : { ...confirmedStep(plan, values), watchedMinutes },
      nextVisit: appointmentOf(values),
      note,
    }));
}

const SETBACKS: PatientAlert['kind'][] = ['hold', 'paused', 'lower_dose'];

/** The step above, if the current one is going well. A single dose on it may be this visit's own. */
function likelyStep({ plan, readiness, alerts }: LinkedPatient): StepValues {
  const { steps } = plan.protocol;
  const next = steps[steps.findIndex(({ id }) => id === plan.stepId) + 1];
  const isGoingWell =
    readiness.fullDoses > 1 && !alerts.some(({ kind }) => SETBACKS.includes(kind));
  return stepValues(plan, next && isGoingWell ? next.id : plan.stepId);
}

/**
 * The time that the family logged, or today's appointment, or the start of a watch that ends now.
 * Null while an earlier visit is still to be recorded, since this could be that one or a new one.
 */
function likelyDoseTime({ chart, alerts, nextVisit, plan }: LinkedPatient, now: Date): Date | null {
  const dose = doseOn(chart.entries, dayOf(now));
  if (dose?.place === 'clinic') return new Date(dose.deviceTime);
  if (alerts.some(({ kind }) => kind === 'visit_passed')) return null;

  const { day, timeOfDay } = nextVisit ?? {};
  const appointed = day === dayOf(now) && timeOfDay ? timeOnDay(day, timeOfDay, now) : null;
  if (appointed && appointed < now) return appointed;
  return max([subMinutes(now, plan.protocol.watchMinutes), startOfDay(now)]);
}

/** The outcome is never chosen for the nurse. */
export function visitValues(patient: LinkedPatient, now: Date): VisitValues {
  const { nextVisit, plan } = patient;
  const time = likelyDoseTime(patient, now);
  return {
    outcome: null,
    ...likelyStep(patient),
    at: time ? format(time, "yyyy-MM-dd'T'HH:mm") : '',
    watchedMinutes: String(plan.protocol.watchMinutes),
    ...nextVisitValues(nextVisit && nextVisit.day > dayOf(now) ? nextVisit : null),
    note: '',
  };
}

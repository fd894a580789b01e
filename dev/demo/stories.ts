import {
  dayOf,
  instantOf,
  MIN_HOURS_BETWEEN_DOSES,
  numberedSteps,
  shiftDay,
  STANDARD_STEPS,
  stepCopy,
  timeOnDay,
  type Chart,
  type ClinicContact,
  type Entry,
  type Medication,
  type NumberedStep,
  type Patient,
  type Protocol,
  type Day,
} from '@smidgen/core';
import { addMinutes, min, subHours } from 'date-fns';
import {
  aChart,
  aClinicPlan,
  aMedication,
  aReminder,
  aStandardPlan,
  entryBaseAt,
  sampleId,
} from '../samples';
import { taken, type DayScript } from './days';
import { prescriptions } from './medications';

/** One patient's last two months. */
export interface Story extends Pick<Patient, 'name' | 'birthDate' | 'weightKg'> {
  epinephrineMg: number;
  stepNumber: number;
  dayOnStep: number;
  doseTime: string;
  /** By days before today. Each day that is left out has one ordinary dose. */
  days: Record<number, DayScript>;
}

export interface ClinicStory extends Story {
  protocol: Protocol;
}

const HISTORY_DAYS = 63;
const DAYS_PER_STEP = 18;

function stepOn(story: Story, steps: NumberedStep[], daysAgo: number): NumberedStep | undefined {
  const stepsBack = Math.max(0, Math.ceil((daysAgo + 1 - story.dayOnStep) / DAYS_PER_STEP));
  return steps.find(({ number }) => number === story.stepNumber - stepsBack && number > 0);
}

function timeAgo(daysAgo: number, timeOfDay: string, now: Date): Date {
  return min([timeOnDay(shiftDay(dayOf(now), -daysAgo), timeOfDay, now), now]);
}

/** Yesterday's dose is early enough that today's can be logged now, whatever the hour. */
function doseTimeOn(story: Story, daysAgo: number, now: Date): Date {
  const minutesLate = (daysAgo * 7) % 19;
  const latest = daysAgo === 0 ? now : subHours(now, MIN_HOURS_BETWEEN_DOSES + 1);
  return min([addMinutes(timeAgo(daysAgo, story.doseTime, now), minutesLate), latest]);
}

interface Telling {
  chart: Chart;
  medications: Medication[];
  place: { stepId: string; stepSince: Day };
  startedAt: Date;
}

function tell(
  story: Story,
  steps: NumberedStep[],
  stepsSetBy: Entry['author'],
  now: Date,
): Telling {
  const { name, birthDate, weightKg } = story;
  const patientId = sampleId();
  const medications = prescriptions(story.epinephrineMg, now);
  const entries: Entry[] = [];
  let startedAt = now;

  for (let daysAgo = 0; daysAgo < HISTORY_DAYS; daysAgo += 1) {
    const [current, previous] = [stepOn(story, steps, daysAgo), stepOn(story, steps, daysAgo + 1)];
    if (!current) break;
    const step = stepCopy(current);
    const time = doseTimeOn(story, daysAgo, now);
    startedAt = subHours(time, 1);

    if (previous && previous !== current) {
      const base = entryBaseAt(startedAt, stepsSetBy);
      entries.push({ ...base, kind: 'step_change', from: stepCopy(previous), to: step });
    }
    const script = story.days[daysAgo] ?? taken();
    entries.push(...script({ patientId, time, step, medications }));
  }

  // A reminder that starts now sets no deadline in the past, so today is never Missed already.
  const reminders = [aReminder(story.doseTime, { activeFrom: instantOf(now) })];
  const patient = { id: patientId, name, birthDate, weightKg };
  const stepId = stepOn(story, steps, 0)?.id;
  if (!stepId) throw new Error(`${name}’s protocol has no step ${story.stepNumber}.`);

  return {
    chart: aChart({ patient, addedAt: startedAt, entries, reminders }),
    medications,
    place: { stepId, stepSince: shiftDay(dayOf(now), 1 - story.dayOnStep) },
    startedAt,
  };
}

export function standardChart(story: Story, now: Date): Chart {
  const { chart, medications, place } = tell(story, STANDARD_STEPS, 'family', now);
  const ownMedications = medications.map((medication) => aMedication(medication));
  return aChart({ ...chart, standardPlan: aStandardPlan(place), ownMedications });
}

export function linkedChart(story: ClinicStory, clinic: ClinicContact, now: Date): Chart {
  const { protocol } = story;
  const steps = numberedSteps(protocol);
  const { chart, medications, place, startedAt } = tell(story, steps, 'clinic', now);

  const link: Entry = { ...entryBaseAt(startedAt), kind: 'link', clinicName: clinic.name };
  const clinicPlan = aClinicPlan({
    ...place,
    clinic,
    protocol,
    medications,
    linkedAt: link.deviceTime,
  });
  return aChart({ ...chart, standardPlan: null, clinicPlan, entries: [link, ...chart.entries] });
}

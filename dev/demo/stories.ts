import {
  dayOf,
  instantOf,
  MIN_HOURS_BETWEEN_DOSES,
  numberedSteps,
  shiftDay,
  STANDARD_STEPS,
  stepCopy,
  timeOnDay,
  type PatientChart,
  type ClinicContact,
  type Entry,
  type Medication,
  type NumberedStep,
  type Patient,
  type Protocol,
  type Day,
  type StepCopy,
} from '@smidgen/core';
import { addMinutes, min, subHours } from 'date-fns';
import {
  aChart,
  aClinicPlan,
  aMedication,
  aReminder,
  aStandardPlan,
  linkedAt,
  nextVisitSetAt,
  sampleId,
  stepChangedAt,
  takenAt,
  visitAt,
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
  /** Left out, the next visit is near the end of the step. */
  daysToVisit?: number;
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

function upDoseVisit(time: Date, from: StepCopy, to: StepCopy): Entry[] {
  const dose = takenAt(time, { step: to, author: 'clinic', place: 'clinic' });
  return [stepChangedAt(time, { from, to }), dose, visitAt(time, { doseId: dose.id })];
}

/** Two parents share the log, and Dad has every third day. */
function signed(entry: Entry): Entry {
  if (entry.kind === 'missed') return entry;
  if (entry.author === 'clinic') return { ...entry, authorName: 'Dr. Asha Rao' };
  return { ...entry, authorName: new Date(entry.day).getUTCDate() % 3 === 0 ? 'Dad' : 'Mom' };
}

interface StoryChart {
  chart: PatientChart;
  medications: Medication[];
  place: { stepId: string; stepSince: Day };
  startedAt: Date;
}

function buildChart(
  story: Story,
  steps: NumberedStep[],
  stepsSetBy: Entry['author'],
  now: Date,
): StoryChart {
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

    const script = story.days[daysAgo];
    const atHome = (script ?? taken())({ patientId, time, step, medications });
    if (!previous || previous === current) {
      entries.push(...atHome);
    } else if (stepsSetBy === 'clinic' && !script) {
      entries.push(...upDoseVisit(timeAgo(daysAgo, '10:05', now), stepCopy(previous), step));
    } else {
      const change = { author: stepsSetBy, from: stepCopy(previous), to: step };
      entries.push(stepChangedAt(startedAt, change), ...atHome);
    }
  }

  // A reminder that starts now sets no deadline in the past, so today is never Missed already.
  const reminders = [aReminder(story.doseTime, { activeFrom: instantOf(now) })];
  const patient = { id: patientId, name, birthDate, weightKg };
  const stepId = stepOn(story, steps, 0)?.id;
  if (!stepId) throw new Error(`${name}’s protocol has no step ${story.stepNumber}.`);

  return {
    chart: aChart({ patient, addedAt: startedAt, entries: entries.map(signed), reminders }),
    medications,
    place: { stepId, stepSince: shiftDay(dayOf(now), 1 - story.dayOnStep) },
    startedAt,
  };
}

export function standardChart(story: Story, now: Date): PatientChart {
  const { chart, medications, place } = buildChart(story, STANDARD_STEPS, 'family', now);
  const ownMedications = medications.map((medication) => aMedication(medication));
  return aChart({ ...chart, standardPlan: aStandardPlan(place), ownMedications });
}

export function linkedChart(story: ClinicStory, clinic: ClinicContact, now: Date): PatientChart {
  const { protocol } = story;
  const steps = numberedSteps(protocol);
  const { chart, medications, place, startedAt } = buildChart(story, steps, 'clinic', now);

  const link = linkedAt(startedAt, clinic.name);
  const clinicPlan = aClinicPlan({
    ...place,
    clinic,
    protocol,
    medications,
    linkedAt: link.deviceTime,
  });
  const daysToVisit = story.daysToVisit ?? Math.max(2, DAYS_PER_STEP - story.dayOnStep - 3);
  const appointment = { day: shiftDay(dayOf(now), daysToVisit), timeOfDay: '10:00' };
  const booking = signed(nextVisitSetAt(timeAgo(story.dayOnStep - 1, '10:05', now), appointment));
  const entries = [link, ...chart.entries, booking];
  return aChart({ ...chart, standardPlan: null, clinicPlan, entries });
}

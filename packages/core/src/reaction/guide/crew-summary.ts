import { differenceInMonths } from 'date-fns/differenceInMonths';
import { type FoodAmount } from '../../amounts';
import {
  activeTreatment,
  intakeAmounts,
  latestDose,
  recentIntakes,
  unfinishedDoseIds,
  type Intake,
} from '../../dosing';
import type { OpenReaction, Patient, PatientChart } from '../../model';
import { weightText } from '../../patients/weight';
import { listText } from '../../text';
import { countOf, timeOnDay, type Formats } from '../../time';
import { inOrderDone } from './current-reaction';
import { symptomLines } from './open-reaction';
import { medicineLines, recentMedicines } from './recent-medicines';

interface SummarySection {
  label: string;
  lines: string[];
}

/** What an ambulance crew asks for. With no patient, it holds the reaction alone. */
export function crewSummary(
  chart: PatientChart | null,
  open: OpenReaction,
  formats: Formats,
  now: Date,
): SummarySection[] {
  const earlier = recentMedicines(chart?.entries ?? [], now, open.id);
  const given = medicineLines(inOrderDone([...earlier, ...open.actionsDone]), formats, now);
  const since = `Since ${formats.when(open.startedAt, now)}`;
  const reaction = [
    { label: 'Symptoms', lines: [...symptomLines(open), since] },
    { label: 'Medicine given', lines: given.length > 0 ? given : ['None marked as given'] },
  ];
  if (!chart) return reaction;

  const foods = treatedFoodsText(chart);
  const allergy = foods ? [`In treatment for allergy to ${foods}`] : [];
  return [
    { label: 'Patient', lines: [...patientLines(chart.patient, formats, now), ...allergy] },
    { label: 'Last immunotherapy dose logged', lines: doseLines(chart, formats, now) },
    ...reaction,
  ];
}

/** Every food of the protocol, also one that a later step brings in. Empty with no plan. */
export function treatedFoodsText(chart: PatientChart): string {
  const treatment = activeTreatment(chart);
  if (!treatment) return '';

  // One food can be named differently from step to step, so the present step's name is used.
  const foods = [treatment.step, ...treatment.protocol.steps].flatMap((step) => step.foods);
  const distinct = foods.filter((food) => food === foods.find(({ id }) => id === food.id));
  return listText([...new Set(distinct.map(({ name }) => name))]);
}

function patientLines(
  { name, birthDate, weightKg }: Patient,
  formats: Formats,
  now: Date,
): string[] {
  const months = differenceInMonths(now, timeOnDay(birthDate, '00:00', now));
  const age = months < 24 ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year');
  const weight =
    weightKg === null ? 'weight not recorded' : weightText(weightKg, formats.decimalMark);
  return [name, `${age} old, ${weight}`];
}

const EXTRA_LABELS: Record<Intake['kind'], string> = {
  dose: 'Another dose',
  extra_dose: 'An extra dose',
  step_change: 'An up-dose',
};

function extraLine(intake: Intake, formats: Formats, now: Date): string {
  const amounts = intakeAmounts(intake);
  const amount = amounts.length > 0 ? ` of ${formats.dose(amounts)}` : '';
  return `${EXTRA_LABELS[intake.kind]}${amount}, ${formats.when(intake.deviceTime, now)}`;
}

function foodLine({ food, mg }: FoodAmount, formats: Formats): string {
  return `${food.name}, ${mg > 0 ? `${formats.amount(mg)} of protein` : 'left out'}`;
}

function doseLines(chart: PatientChart, formats: Formats, now: Date): string[] {
  const dose = latestDose(chart.entries, now);
  const extras = recentIntakes(chart, now)
    .filter(({ id, day }) => !dose || (id !== dose.id && day >= dose.day))
    .map((intake) => extraLine(intake, formats, now));
  if (!dose) return extras.length > 0 ? extras : ['None logged'];

  return [
    ...intakeAmounts(dose).map((amount) => foodLine(amount, formats)),
    `Given ${formats.ago(dose.deviceTime, now)}, ${formats.when(dose.deviceTime, now)}`,
    ...(unfinishedDoseIds(chart.entries).has(dose.id) ? ['Not all of it was eaten'] : []),
    ...extras,
  ];
}

import { plannedAmounts, takenAmounts, type FoodAmount } from '../../amounts';
import { lowerDoseLabel, ruleLabel, STATUS_LABELS } from '../../dosing';
import type { Dose, DosingRule, LowerDoseProgress } from '../../model';
import { countOf, type Formats } from '../../time';
import type { EntryWords } from './entry-words';

export function describeDose(dose: Dose, formats: Formats, wasAllEaten = true): EntryWords {
  const amounts = takenAmounts(dose);
  const shortfalls = shortfallsOf(dose);
  const details = [
    ...shortfalls,
    ...(dose.lowerDose ? [describeLowerDose(dose.lowerDose)] : []),
    ...dose.reasons.map(describeReason),
  ];
  if (dose.place === 'clinic') return { ...describeClinicDose(amounts, formats), details };

  const summary = [
    shortfalls.join(', '),
    ...measureLines(amounts, formats),
    reducedFromText(dose, formats),
  ];
  return {
    title: doseTitle(dose, formats, wasAllEaten ? 'taken' : 'given'),
    label: STATUS_LABELS[dose.status],
    tone: wasAllEaten ? 'good' : 'caution',
    summary: summary.filter(Boolean),
    details,
  };
}

export function describeClinicDose(amounts: FoodAmount[], formats: Formats): EntryWords {
  return {
    title: `${headline(amounts, formats)} at the clinic`,
    label: 'Clinic dose',
    tone: 'clinic',
    summary: measureLines(amounts, formats).filter(Boolean),
    details: [],
  };
}

export function describeReason(rule: DosingRule): string {
  return rule.outcome === 'defer'
    ? `${ruleLabel(rule)}: wait ${countOf(rule.deferHours, 'hour')}`
    : `${ruleLabel(rule)}: reduce ${rule.reducePercent}%`;
}

function describeLowerDose(lowerDose: LowerDoseProgress): string {
  return `${lowerDoseLabel(lowerDose)}: ${lowerDose.percentOfDose}%`;
}

function doseTitle(dose: Dose, formats: Formats, verb: string): string {
  if (dose.status === 'partial') return STATUS_LABELS.partial;
  const given = headline(takenAmounts(dose), formats);
  return dose.status === 'reduced' && dose.foods.length > 1
    ? `${given}, reduced`
    : `${given} ${verb}`;
}

/** "20 mg", or "3 foods". */
function headline(amounts: FoodAmount[], formats: Formats): string {
  return amounts.length > 1 ? countOf(amounts.length, 'food') : formats.dose(amounts);
}

/** What the headline leaves out: "2 mL of mix B", or "Peanut 240 mg (3 pieces)" for each food. */
function measureLines(amounts: FoodAmount[], formats: Formats): string[] {
  function bothFigures(amount: FoodAmount): string {
    const measure = amount.quantity === null ? formats.measure(amount) : formats.quantity(amount);
    return formats.foods([amount]) + (measure && ` (${measure})`);
  }
  const given = amounts.filter(({ mg }) => mg > 0);
  return given.map(amounts.length > 1 ? bothFigures : formats.measure);
}

function reducedFromText(dose: Dose, formats: Formats): string {
  if (dose.status !== 'reduced' || dose.foods.length > 1) return '';
  return `Reduced from ${formats.dose(plannedAmounts(dose))}`;
}

/** Which foods made it "Partly given". */
function shortfallsOf({ status, foods }: Dose): string[] {
  if (status !== 'partial') return [];
  return foods
    .filter(({ takenMg, advisedMg }) => takenMg < advisedMg)
    .map(({ name, takenMg }) => `${name} ${takenMg === 0 ? 'left out' : 'given in part'}`);
}

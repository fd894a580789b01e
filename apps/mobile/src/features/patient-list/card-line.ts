import {
  BLOCK_TITLES,
  currentDoseAdvice,
  entryTime,
  nextDose,
  takenAmounts,
  todayLead,
  type DoseBlock,
  type FoodAmount,
  type Formats,
  type PatientChart,
  type StepFood,
} from '@smidgen/core';
import { CONCERN_TITLES, briefFoods, givenBy } from '../today/lead/dose-words';

interface CardLine {
  text: string;
  /** Empty where no dose may be given. */
  foods: StepFood[];
}

const foodsOf = (amounts: FoodAmount[]): StepFood[] => amounts.map(({ food }) => food);

function blockText(block: DoseBlock, formats: Formats, now: Date): string {
  if (block.kind === 'deferred' && block.endsInHold) return BLOCK_TITLES.on_hold;
  if ('until' in block) return `No dose until ${formats.when(block.until, now)}`;
  return BLOCK_TITLES[block.kind];
}

/** What leads the patient's Today, in one line. */
export function cardLine(chart: PatientChart, formats: Formats, now: Date): CardLine {
  const lead = todayLead(chart, now);

  switch (lead.kind) {
    case 'due': {
      const { amounts, reduction } = currentDoseAdvice(chart, lead.treatment, now);
      const next = nextDose(chart, now);
      const time = next.kind === 'at' ? ` at ${formats.time(next.time)}` : '';
      const lowered = reduction ? 'Lower dose: ' : '';
      return { text: lowered + briefFoods(amounts, formats) + time, foods: foodsOf(amounts) };
    }
    case 'dosed': {
      const given = takenAmounts(lead.dose).filter(({ mg }) => mg > 0);
      const facts = [briefFoods(given, formats), entryTime(lead.dose, formats), givenBy(lead.dose)];
      return { text: facts.filter(Boolean).join(', '), foods: foodsOf(given) };
    }
    case 'dose_concern':
      return { text: CONCERN_TITLES[lead.concern], foods: [] };
    case 'blocked':
      return { text: blockText(lead.block, formats, now), foods: [] };
  }
}

import type { Step } from '@smidgen/core';
import { doseText, formats } from '../../formats';

export function isMoreThanDouble(fromMg: number, toMg: number): boolean {
  return toMg > 2 * fromMg;
}

interface Rise {
  number: number;
  fromMg: number;
  toMg: number;
}

function steepRises(steps: Step[]): Rise[] {
  return steps
    .map(({ doseMg }, index) => ({
      number: index + 1,
      fromMg: steps[index - 1]?.doseMg ?? doseMg,
      toMg: doseMg,
    }))
    .filter(({ fromMg, toMg }) => isMoreThanDouble(fromMg, toMg));
}

/** A rise that is already saved was confirmed then. Asking again would teach staff to click past. */
function newSteepRises(saved: Step[], edited: Step[]): string[] {
  const confirmed = steepRises(saved);
  return steepRises(edited)
    .filter((rise) => !confirmed.some((it) => it.fromMg === rise.fromMg && it.toMg === rise.toMg))
    .map(
      ({ number, fromMg, toMg }) =>
        `Step ${number} (${formats.amount(toMg)}) is more than double step ${number - 1} (${formats.amount(fromMg)}).`,
    );
}

function changeOfDailyDose(saved: Step[], edited: Step[], currentStepId?: string): string[] {
  const before = saved.find(({ id }) => id === currentStepId);
  const after = edited.find(({ id }) => id === currentStepId);
  if (!before || !after || doseText(before) === doseText(after)) return [];
  return [`The patient’s daily dose changes from ${doseText(before)} to ${doseText(after)}.`];
}

/** Families go by the household measure, so a new dose under an old measure would not be given. */
function leftOverMeasures(saved: Step[], edited: Step[]): string[] {
  return edited.flatMap(({ doseMg, measure }, index) => {
    const alike = [...saved, ...edited.slice(0, index)].filter((step) => step.measure === measure);
    const [other] = alike;
    if (!measure || !other || alike.some((step) => step.doseMg === doseMg)) return [];
    return `Step ${index + 1} is ${formats.amount(doseMg)}, but “${measure}” was the measure for ${formats.amount(other.doseMg)}.`;
  });
}

/** What staff must confirm before edited steps are saved. */
export function protocolConcerns(saved: Step[], edited: Step[], currentStepId?: string): string[] {
  return [
    ...changeOfDailyDose(saved, edited, currentStepId),
    ...newSteepRises(saved, edited),
    ...leftOverMeasures(saved, edited),
  ];
}

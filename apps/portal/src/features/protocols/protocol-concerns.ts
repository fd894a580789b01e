import type { Step } from '@smidgen/core';
import { doseText, formats } from '../../formats';

export function isMoreThanDouble(fromMg: number, toMg: number): boolean {
  return toMg > 2 * fromMg;
}

interface Jump {
  number: number;
  fromMg: number;
  toMg: number;
}

/** A fall counts too: it is the only sign of a first step that was left in mg in place of mcg. */
function jumpsIn(steps: Step[]): Jump[] {
  return steps
    .map(({ doseMg }, index) => ({
      number: index + 1,
      fromMg: steps[index - 1]?.doseMg ?? doseMg,
      toMg: doseMg,
    }))
    .filter(({ fromMg, toMg }) => toMg < fromMg || isMoreThanDouble(fromMg, toMg));
}

function describeJump({ number, fromMg, toMg }: Jump): string {
  const comparison = toMg < fromMg ? 'lower than' : 'more than double';
  return `Step ${number} (${formats.amount(toMg)}) is ${comparison} step ${number - 1} (${formats.amount(fromMg)}).`;
}

/** A jump that is already saved was confirmed then. Asking again would teach staff to click past. */
function newJumps(saved: Step[], edited: Step[]): string[] {
  const confirmed = jumpsIn(saved);
  return jumpsIn(edited)
    .filter((jump) => !confirmed.some((it) => it.fromMg === jump.fromMg && it.toMg === jump.toMg))
    .map(describeJump);
}

function changesToCurrentStep(saved: Step[], edited: Step[], currentStepId?: string): string[] {
  const before = saved.find(({ id }) => id === currentStepId);
  const after = edited.find(({ id }) => id === currentStepId);
  if (!before || !after) return [];

  const changes = [];
  if (doseText(after) !== doseText(before)) {
    changes.push(
      `The patient’s daily dose changes from ${doseText(before)} to ${doseText(after)}.`,
    );
  }
  if (after.measure && after.measure !== before.measure) {
    changes.push(`The family will measure ${formats.amount(after.doseMg)} as “${after.measure}”.`);
  }
  return changes;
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
    ...changesToCurrentStep(saved, edited, currentStepId),
    ...newJumps(saved, edited),
    ...leftOverMeasures(saved, edited),
  ];
}

import { plannedAmount, type Step, type StepFood } from '@smidgen/core';
import { doseText, formats } from '../../formats';
import { foodsIn } from './ladders';
import { oddRatios } from './steps/odd-ratios';

export function isMoreThanDouble(fromMg: number, toMg: number): boolean {
  return toMg > 2 * fromMg;
}

function measureText(food: StepFood): string {
  return formats.measure(plannedAmount(food));
}

interface Jump {
  number: number;
  /** Empty where the step has one food. */
  foodName: string;
  fromMg: number;
  toMg: number;
}

/** A fall counts too: it is the only sign of a first step that was left in mg in place of mcg. */
function jumpsIn(steps: Step[]): Jump[] {
  return steps
    .flatMap(({ foods }, index) =>
      foods.map(({ id, name, plannedMg }) => ({
        number: index + 1,
        foodName: foods.length > 1 ? name : '',
        fromMg: steps[index - 1]?.foods.find((food) => food.id === id)?.plannedMg ?? plannedMg,
        toMg: plannedMg,
      })),
    )
    .filter(({ fromMg, toMg }) => toMg < fromMg || isMoreThanDouble(fromMg, toMg));
}

function describeJump({ number, foodName, fromMg, toMg }: Jump): string {
  const comparison = toMg < fromMg ? 'lower than' : 'more than double';
  const dose = `${foodName} ${formats.amount(toMg)}`.trim();
  return `Step ${number} (${dose}) is ${comparison} step ${number - 1} (${formats.amount(fromMg)}).`;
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
  for (const food of after.foods) {
    if (!before.foods.some(({ id }) => id === food.id)) {
      changes.push(
        `The family will start ${food.name} at home. To give the first dose at the clinic, add it in Record visit.`,
      );
    }
    const measure = measureText(food);
    if (measure && !before.foods.some((it) => it.id === food.id && measureText(it) === measure)) {
      changes.push(`The family will measure ${formats.amount(food.plannedMg)} as “${measure}”.`);
    }
  }
  return changes;
}

/** Families go by the household measure, so a new dose under an old measure would not be given. */
function leftOverMeasures(saved: Step[], edited: Step[]): string[] {
  return edited.flatMap((step, index) => {
    const earlierFoods = foodsIn([...saved, ...edited.slice(0, index)]);
    return step.foods.flatMap((food) => {
      const measure = measureText(food);
      const alike = earlierFoods.filter((it) => it.id === food.id && measureText(it) === measure);
      const [other] = alike;
      if (!measure || !other || alike.some((it) => it.plannedMg === food.plannedMg)) return [];
      return `Step ${index + 1} is ${formats.amount(food.plannedMg)}, but “${measure}” was the measure for ${formats.amount(other.plannedMg)}.`;
    });
  });
}

/** What staff must confirm before edited steps are saved. */
export function protocolConcerns(saved: Step[], edited: Step[], currentStepId?: string): string[] {
  return [
    ...changesToCurrentStep(saved, edited, currentStepId),
    ...newJumps(saved, edited),
    ...leftOverMeasures(saved, edited),
    ...oddRatios(saved, edited),
  ];
}

import type { ClinicPlan, Step, StepFood } from '../../model';
import type { StepChoice } from './order-schemas';

/** One food's amount on each step, or undefined where the step goes without it. */
type Ladder = (StepFood | undefined)[];

function ladderOf(steps: Step[], foodId: string): Ladder {
  return steps.map(({ foods }) => foods.find(({ id }) => id === foodId));
}

function repeated(food: StepFood | undefined, length: number): Ladder {
  return Array.from({ length }, () => food);
}

/** The present amount reaches to the new step, and the next amounts follow it with none skipped. */
function keptLadder(ladder: Ladder, fromIndex: number, toIndex: number): Ladder {
  return [
    ...ladder.slice(0, Math.min(fromIndex, toIndex)),
    ...repeated(ladder[fromIndex], toIndex - fromIndex),
    ...ladder.slice(fromIndex),
  ];
}

/**
 * The patient's own steps once staff have kept, dropped or added foods from the chosen step on.
 * A food that reaches its last amount stays there, and steps are added for one that is behind.
 */
export function stepsWithChoice(
  plan: Pick<ClinicPlan, 'protocol' | 'stepId'>,
  { stepId, keptFoodIds, droppedFoodIds, addedLadders }: StepChoice,
  newId: () => string,
): Step[] {
  const { steps } = plan.protocol;
  const fromIndex = steps.findIndex(({ id }) => id === plan.stepId);
  const toIndex = steps.findIndex(({ id }) => id === stepId);
  const lastStep = steps.at(-1);
  const hasFoodChanges = [keptFoodIds, droppedFoodIds, addedLadders].some((it) => it.length > 0);
  if (!hasFoodChanges || !lastStep || toIndex < 0) return steps;

  const foodIds = new Set(steps.flatMap(({ foods }) => foods.map(({ id }) => id)));
  const ladders = new Map([...foodIds].map((id) => [id, ladderOf(steps, id)]));
  const beforeNewStep = (foodId: string): Ladder => ladderOf(steps, foodId).slice(0, toIndex);

  for (const id of keptFoodIds)
    ladders.set(id, keptLadder(ladderOf(steps, id), fromIndex, toIndex));
  for (const id of droppedFoodIds) ladders.set(id, [...beforeNewStep(id), undefined]);
  for (const [first, ...later] of addedLadders) {
    if (first) ladders.set(first.id, [...beforeNewStep(first.id), first, ...later]);
  }

  const allLadders = [...ladders.values()];
  const length = Math.max(steps.length, ...allLadders.map((ladder) => ladder.length));
  return Array.from({ length }, (_, index) => ({
    ...(steps[index] ?? { ...lastStep, id: newId() }),
    foods: allLadders.flatMap((ladder) => ladder[Math.min(index, ladder.length - 1)] ?? []),
  })).filter(({ foods }) => foods.length > 0);
}

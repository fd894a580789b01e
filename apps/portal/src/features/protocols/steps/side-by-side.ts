import {
  LIMITS,
  TOO_MANY,
  foldName,
  stepsWithChoice,
  type Protocol,
  type Step,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import { foodsIn } from '../ladders';

interface Placement {
  /** A protocol of one food. */
  added: Protocol;
  /** The step of that protocol at which the food starts. */
  fromStepId: string;
  /** The step that gets its first amount. */
  besideStepId: string;
}

type SideBySide = { ok: true; steps: Step[] } | { ok: false; message: string };

/** Puts another protocol's food beside these steps. With no steps yet, it gives the first food. */
export function sideBySide(
  steps: Step[],
  { added, fromStepId, besideStepId }: Placement,
): SideBySide {
  const foodId = nanoid();
  const addedSteps = added.steps
    .slice(added.steps.findIndex(({ id }) => id === fromStepId))
    .map((step) => ({
      ...step,
      id: nanoid(),
      foods: step.foods.map((food) => ({ ...food, id: foodId })),
    }));
  if (steps.length === 0) return { ok: true, steps: addedSteps };

  const ladder = foodsIn(addedSteps);
  const start = steps.findIndex(({ id }) => id === besideStepId);
  const presentNames = foodsIn(steps.slice(start)).map(({ name }) => foldName(name));
  const repeated = ladder.find(({ name }) => presentNames.includes(foldName(name)));
  if (repeated) return { ok: false, message: `These steps already have ${repeated.name}.` };

  const combined = stepsWithChoice(
    { protocol: { ...added, steps }, stepId: besideStepId },
    { stepId: besideStepId, keptFoodIds: [], droppedFoodIds: [], addedLadders: [ladder] },
    nanoid,
  );
  if (combined.some(({ foods }) => foods.length > LIMITS.foodsPerStep)) {
    return { ok: false, message: TOO_MANY.foods };
  }
  return {
    ok: true,
    steps: combined.map((step, index) => withTermsOf(step, addedSteps[index - start])),
  };
}

/** A shared step keeps the longer interval, and both notes. */
function withTermsOf(step: Step, other: Step | undefined): Step {
  if (!other) return step;
  const notes = [...new Set([step.notes, other.notes])].filter(Boolean).join('\n');
  return { ...step, minDays: Math.max(step.minDays, other.minDays), notes };
}

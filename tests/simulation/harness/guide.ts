import {
  TIER_LEVELS,
  actionPlanInForce,
  addSymptom,
  endReaction,
  guideSteps,
  logReaction,
  markStepDone,
  openReactionOf,
  reachSteps,
  startReaction,
  touchReaction,
  undoStep,
} from '@smidgen/core';
import type { Form } from './forms';

/** One touch of the Reaction Guide, in whichever reaction is open on either phone. */
export const guide: Form = (chart, context, random) => {
  const { now } = context;
  const { plan } = actionPlanInForce(chart);
  const open = touchReaction(openReactionOf(chart, now) ?? startReaction(context), now);

  const done = random.pick(open.actionsDone);
  if (done && random.chance(0.25)) {
    const note = random.note();
    return endReaction(chart, { open, outcome: 'settled', note }, context);
  }
  if (done && random.chance(0.3)) return logReaction(chart, undoStep(open, done.actionId), context);

  const symptom = random.pick(plan.tiers[random.pick(TIER_LEVELS)].symptoms);
  const graded = reachSteps(addSymptom(open, symptom, plan), plan);
  const step = random.pick(guideSteps(plan, graded.tierReached, chart.ownMedications));
  return logReaction(chart, markStepDone(graded, step, now), context);
};

import {
  STANDARD_ACTION_PLAN,
  currentReaction,
  guideSteps,
  markStepDone,
  openReactionOf,
  touchReaction,
  undoStep,
} from '@smidgen/core';
import { MAYA_ID, reactionDraftAt } from '@smidgen/dev/samples';
import { addSeconds } from 'date-fns';
import { aFamilyWithTwoPhones, syncInTurn } from '.';

export const [EPINEPHRINE, CALL, LAY_FLAT, SECOND_DOSE] = guideSteps(
  STANDARD_ACTION_PLAN,
  'severe',
  [],
);
export const SEVERE = { symptoms: ['wheeze'], tierReached: 'severe' };

export const timeOn = (phone) => phone.services.clock.now();
export const openOn = (phone) => openReactionOf(phone.chart, timeOn(phone));
export const idsOf = ({ actionsDone }) => actionsDone.map(({ actionId }) => actionId);

/** One tap in the Reaction Guide, a second after the last. */
export function touch(phone, change = (open, _now) => open) {
  const now = addSeconds(timeOn(phone), 1);
  phone.services.clock.moveTo(now);
  const shown = currentReaction(phone.chart.phone.reactionDraft, phone.chart.entries, now);
  const open = change(
    shown ?? reactionDraftAt(now, { ...SEVERE, id: phone.services.newId() }),
    now,
  );
  return phone.actions.changeReaction(MAYA_ID, touchReaction(open, now));
}

export const tick = (phone, step) => touch(phone, (open, now) => markStepDone(open, step, now));
export const undo = (phone, step) => touch(phone, (open) => undoStep(open, step.id));
export const discard = (phone) => phone.actions.discardReaction(MAYA_ID, openOn(phone));
export const end = (phone, note = '') =>
  phone.actions.endReaction(MAYA_ID, openOn(phone), { outcome: null, note });

export async function bothAfterEpinephrine(facts = {}) {
  const { phone: mom, other: dad, ...family } = await aFamilyWithTwoPhones(facts);
  await tick(mom, EPINEPHRINE);
  await syncInTurn(mom, dad);
  return { ...family, mom, dad };
}

export async function namedPhones() {
  const { phone: mom, other: dad, ...family } = await aFamilyWithTwoPhones();
  await mom.actions.setPhoneName('Mom');
  await dad.actions.setPhoneName('Dad');
  return { ...family, mom, dad };
}

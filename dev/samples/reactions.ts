import {
  FIRST_DOSE_ID,
  startReaction,
  type ActionDone,
  type Dose,
  type EntryOf,
  type OpenReaction,
  type Reaction,
} from '@smidgen/core';
import { addMinutes } from 'date-fns';
import { actionDoneAt, entryBaseAt, reactionAt } from './entries';
import { sampleId } from './plans';

/** A phone's own draft, which is not in the log. */
export function reactionDraftAt(time: Date, facts: Partial<OpenReaction> = {}): OpenReaction {
  const symptoms = facts.symptoms ?? ['itchy_mouth'];
  const started = startReaction({ now: time, newId: sampleId });
  return { ...started, symptoms, recordedSymptoms: symptoms, tierReached: 'mild', ...facts };
}

/** The entry of a reaction that was last touched when it started. */
export function openReactionAt(time: Date, facts: Partial<Reaction> = {}): Reaction {
  const { openUntil, symptoms } = reactionDraftAt(time);
  const actionsDone = [actionDoneAt(time)];
  return reactionAt(time, { openUntil, symptoms, actionsDone, outcome: null, ...facts });
}

/** The first dose of epinephrine, given in a reaction. */
export function epinephrineAt(time: Date, facts: Partial<ActionDone> = {}): ActionDone {
  const text = 'Gave epinephrine 0.15\u00A0mg';
  return actionDoneAt(time, {
    actionId: FIRST_DOSE_ID,
    text,
    medicationKind: 'epinephrine',
    ...facts,
  });
}

export function mildReactionTo(dose: Dose): Reaction {
  const start = addMinutes(dose.deviceTime, 22);
  return reactionAt(start, {
    doseEventId: dose.id,
    symptoms: ['itchy_mouth'],
    actionsDone: [actionDoneAt(addMinutes(start, 3))],
  });
}

/** The clinic lifts the hold of a moderate or severe reaction. */
export function releasedAt(time: Date, { id, holdCause }: Reaction): EntryOf<'clearance'> {
  const holdKeys = [`${id}:${holdCause}`];
  return { ...entryBaseAt(time, 'clinic'), kind: 'clearance', basis: 'clinic_release', holdKeys };
}

import { stepDoneAt, withDefaultTimes, withinDayOfStart } from '@smidgen/core';
import type { ActionDone, PastReaction, ReactionAction } from '@smidgen/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useField } from '../../../components';
import { useNow } from '../../../services/use-now';

export interface Treatments {
  startedAt: Date;
  actionsDone: ActionDone[];
  moveStart: (startedAt: Date) => void;
  tick: (treatment: ReactionAction, isTicked: boolean) => void;
  setTime: (treatment: ReactionAction, time: Date) => void;
}

/** A past reaction's start and treatments, whose times move together. */
export function useTreatments(control: Control<PastReaction>): Treatments {
  const now = useNow();
  const start = useField(control, 'startedAt');
  const done = useField(control, 'actionsDone');
  const [timedIds, setTimedIds] = useState(() => done.value.map(({ actionId }) => actionId));
  const current = { startedAt: start.value, actionsDone: done.value, timedIds };

  function update(change: Partial<typeof current>): void {
    const next = { ...current, ...change };
    start.onChange(next.startedAt);
    done.onChange(withDefaultTimes(next, now));
    setTimedIds(next.timedIds);
  }

  const without = ({ id }: ReactionAction): ActionDone[] =>
    done.value.filter(({ actionId }) => actionId !== id);

  return {
    startedAt: start.value,
    actionsDone: done.value,
    moveStart: (startedAt) =>
      update({ startedAt, actionsDone: withinDayOfStart(done.value, startedAt) }),
    tick: (treatment, isTicked) =>
      update({
        actionsDone: [...without(treatment), ...(isTicked ? [stepDoneAt(treatment, now)] : [])],
        timedIds: timedIds.filter((id) => id !== treatment.id),
      }),
    setTime: (treatment, time) =>
      update({
        actionsDone: [...without(treatment), stepDoneAt(treatment, time)],
        timedIds: [...timedIds, treatment.id],
      }),
  };
}

import {
  aChart,
  actionDoneAt,
  at,
  epinephrineAt,
  openReactionAt,
  reactionAt,
  releasedAt,
  removed,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { activeHold } from '../../dosing';
import { instantOf } from '../../time';
import { SECOND_DOSE_ID } from '../guide/guide-steps';
import { joinReactions } from './join-reactions';

function join(...entries) {
  const { changes } = joinReactions(aChart({ entries }), at('Thu 19:30'));
  const [kept, duplicate] = changes.map(({ data }) => data);
  return { kept, duplicate };
}

const injectedAt = (time) =>
  openReactionAt(at(time), { tier: 'severe', actionsDone: [epinephrineAt(at(time))] });

test.each([
  ['Thu 19:24', ['Thu 19:20']],
  ['Thu 19:25', ['Thu 19:20', 'Thu 19:25']],
])(
  'epinephrine ticked at 19:20 on one phone and %s on the other was given at %j',
  (time, doses) => {
    const { kept } = join(injectedAt(time), injectedAt('Thu 19:20'));

    expect(kept.actionsDone.map(({ doneAt }) => doneAt)).toEqual(
      doses.map((it) => instantOf(at(it))),
    );
  },
);

test('one parent’s first tick of epinephrine can be the other’s second dose', () => {
  const second = epinephrineAt(at('Thu 19:27'), { actionId: SECOND_DOSE_ID });
  const actionsDone = [epinephrineAt(at('Thu 19:20')), second];

  const { kept } = join({ ...injectedAt('Thu 19:20'), actionsDone }, injectedAt('Thu 19:26'));

  expect(join(kept).kept.actionsDone).toEqual(actionsDone);
});

test.each([
  ['Thu 19:24', 1],
  ['Thu 19:25', 2],
])(
  'an antihistamine ticked at 19:20, and under another tier at %s, counts as %i',
  (time, count) => {
    function gaveAt(when, actionId) {
      const done = actionDoneAt(at(when), { actionId, medicationKind: 'antihistamine' });
      return openReactionAt(at(when), { actionsDone: [done] });
    }

    const { kept } = join(gaveAt('Thu 19:20', 'mild'), gaveAt(time, 'moderate'));

    expect(kept.actionsDone).toHaveLength(count);
  },
);

test('a medicine that the plan asks for twice counts twice, though the other parent ticked one', () => {
  const puffAt = (time, actionId) =>
    actionDoneAt(at(time), { actionId, medicationKind: 'inhaler' });
  const giving = (...actionsDone) => openReactionAt(at('Thu 19:20'), { actionsDone });

  const { kept } = join(
    giving(puffAt('Thu 19:20', 'first')),
    giving(puffAt('Thu 19:21', 'first'), puffAt('Thu 19:22', 'second')),
  );

  expect(kept.actionsDone.map(({ actionId }) => actionId)).toEqual(['first', 'second']);
});

test('the reaction began when the first parent saw it', () => {
  const { kept } = join(
    { ...injectedAt('Thu 19:22'), id: 'a' },
    { ...injectedAt('Thu 19:20'), id: 'b' },
  );

  expect(kept).toMatchObject({ id: 'a', deviceTime: instantOf(at('Thu 19:20')) });
});

test('its hold is on the entry that is kept', () => {
  const { kept, duplicate } = join(injectedAt('Thu 19:20'), openReactionAt(at('Thu 19:21')));

  expect([kept.holdCause, duplicate.holdCause]).toEqual(['epinephrine', null]);
});

test('a duplicate that had once ended keeps the hold that it ended with', () => {
  const { duplicate } = join(
    { ...injectedAt('Thu 19:22'), id: 'a' },
    { ...injectedAt('Thu 19:20'), id: 'b', minimumHoldCause: 'severe' },
  );

  expect(duplicate.holdCause).toBe('severe');
});

test('a milder entry that joins a cleared one brings no hold', () => {
  const cleared = { ...injectedAt('Wed 19:20'), id: 'a', holdCause: 'epinephrine' };
  const milder = reactionAt(at('Wed 19:21'), { id: 'b', tier: 'severe', holdCause: 'severe' });

  const { kept, duplicate } = join(cleared, milder);

  const entries = [kept, duplicate, releasedAt(at('Thu 09:00'), cleared)];
  expect(activeHold(aChart({ entries }), at('Thu 19:30'))).toBeNull();
});

test('two parents who each saw another body system are in a severe reaction', () => {
  const seeing = (symptomId) => openReactionAt(at('Thu 19:20'), { symptoms: [symptomId] });

  expect(join(seeing('itchy_mouth'), seeing('mild_nausea')).kept.tier).toBe('severe');
});

test('a reaction that was ended stays apart from the next', () => {
  expect(join(reactionAt(at('Thu 19:10')), injectedAt('Thu 19:20')).kept).toBeUndefined();
});

test('an entry that syncs late joins the reaction of its own time, and not a new one', () => {
  const late = injectedAt('Thu 16:00');
  const ended = reactionAt(at('Thu 16:01'));

  const { kept, duplicate } = join(late, ended, openReactionAt(at('Thu 19:28')));

  expect(new Set([kept.id, duplicate.id])).toEqual(new Set([late.id, ended.id]));
});

test('an entry that was put down an hour before the other began is ended, and not joined', () => {
  const putDown = injectedAt('Thu 16:00');

  expect(join(putDown, openReactionAt(at('Thu 19:28')))).toEqual({
    kept: { ...putDown, openUntil: null },
  });
});

test('two old entries are joined with each other, and not with a new emergency', () => {
  const old = [
    { ...injectedAt('Thu 16:00'), id: 'b' },
    { ...injectedAt('Thu 16:01'), id: 'c' },
  ];

  const { kept, duplicate } = join(...old, openReactionAt(at('Thu 19:28'), { id: 'a' }));

  expect([kept.id, duplicate.id]).toEqual(['b', 'c']);
});

test('two entries that both ran out before the phones synced are joined', () => {
  expect(join(injectedAt('Wed 19:20'), injectedAt('Wed 19:21')).kept.actionsDone).toHaveLength(1);
});

test('a reaction that ran out stays apart from the next', () => {
  expect(join(injectedAt('Thu 12:00'), injectedAt('Thu 19:20')).kept).toBeUndefined();
});

test('a step that reaches the duplicate after the join is moved too', () => {
  const original = openReactionAt(at('Thu 19:20'));
  const late = removed({ ...injectedAt('Thu 19:22'), duplicateOf: original.id });

  expect(join(original, late).kept).toMatchObject({ id: original.id, holdCause: 'epinephrine' });
});

describe('two entries that were both ended', () => {
  function endedAfterStep(start, stepTime, facts = {}) {
    return reactionAt(at(start), { actionsDone: [actionDoneAt(at(stepTime))], ...facts });
  }

  test('are joined if one began before the other’s last step', () => {
    const { kept } = join(endedAfterStep('Thu 19:00', 'Thu 19:05'), reactionAt(at('Thu 19:02')));

    expect(kept).toMatchObject({ deviceTime: instantOf(at('Thu 19:00')), openUntil: null });
  });

  test.each([
    ['Dad', 'Thu 19:09', true],
    ['Dad', 'Thu 19:10', false],
    ['Mom', 'Thu 19:06', false],
  ])(
    'after Mom’s last step at 19:05, one that %s began at %s is joined: %s',
    (authorName, start, isJoined) => {
      const moms = endedAfterStep('Thu 19:00', 'Thu 19:05', { authorName: 'Mom' });

      const { kept } = join(moms, reactionAt(at(start), { authorName }));

      expect(kept !== undefined).toBe(isJoined);
    },
  );

  test('are left as they were saved once they are too old to edit', () => {
    const itchySkin = endedAfterStep('Mon 19:00', 'Mon 19:05', { symptoms: ['itchy_skin'] });
    const nausea = reactionAt(at('Mon 19:02'), { symptoms: ['mild_nausea'] });

    expect(join(itchySkin, nausea).kept).toBeUndefined();
  });

  test('keep the more serious outcome', () => {
    const { kept } = join(
      endedAfterStep('Thu 19:00', 'Thu 19:05', { id: 'a', outcome: 'settled' }),
      reactionAt(at('Thu 19:02'), { id: 'b', outcome: 'hospital' }),
    );

    expect(kept.outcome).toBe('hospital');
  });
});

import { actionDoneAt, at, epinephrineAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { SECOND_DOSE_ID } from '../guide/guide-steps';
import { withDefaultTimes, withinDayOfStart } from './treatments';

const timesOf = (actionsDone) => actionsDone.map(({ doneAt }) => new Date(doneAt));

test.each([
  ['Thu 20:00', 'Thu 19:35'],
  ['Thu 19:32', 'Thu 19:32'],
])('added at %s to a first dose at 19:30, a second dose starts at %s', (now, expected) => {
  const first = epinephrineAt(at('Thu 19:30'));
  const actionsDone = [first, epinephrineAt(at(now), { actionId: SECOND_DOSE_ID })];
  const form = { actionsDone, timedIds: [first.actionId], startedAt: at('Thu 19:20') };

  expect(timesOf(withDefaultTimes(form, at(now)))).toEqual([at('Thu 19:30'), at(expected)]);
});

test.each([
  ['Mon 19:20', 'Mon 19:30'],
  ['Thu 19:00', 'Thu 19:30'],
  ['Wed 23:55', 'Thu 19:30'],
])('with the start moved to %s, Thursday’s treatment at 19:30 is on %s', (start, expected) => {
  const moved = withinDayOfStart([actionDoneAt(at('Thu 19:30'))], at(start));

  expect(timesOf(moved)).toEqual([at(expected)]);
});

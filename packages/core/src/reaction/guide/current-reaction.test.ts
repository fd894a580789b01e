import {
  aChart,
  at,
  epinephrineAt,
  openReactionAt,
  reactionDraftAt,
  removed,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { openReactionSchema } from '../../model';
import { instantOf } from '../../time';
import { currentReaction, openReactionOf, secondDoseAlertAt } from './current-reaction';

const started = at('Thu 19:20');
const now = at('Thu 19:22');
const injected = { tier: 'severe', actionsDone: [epinephrineAt(started)] };

test.each([
  ['Fri 01:19', true],
  ['Fri 01:20', false],
])('last touched at 19:20, a reaction is open at %s: %s', (time, isOpen) => {
  expect(currentReaction(null, [openReactionAt(started)], at(time)) !== null).toBe(isOpen);
});

test('a deleted reaction is not open, even with its draft still here', () => {
  const entry = removed(openReactionAt(started));

  expect(currentReaction(reactionDraftAt(started, { id: entry.id }), [entry], now)).toBeNull();
});

test('one logged under a clock that was years ahead does not swallow today’s', () => {
  expect(currentReaction(null, [openReactionAt(new Date('2199-01-01'))], now)).toBeNull();
});

test('a parent who opened the guide too sees the epinephrine that the other gave', () => {
  const theirs = openReactionAt(started, injected);

  const open = currentReaction(reactionDraftAt(started, { tierReached: 'severe' }), [theirs], now);

  expect(open).toMatchObject({ id: theirs.id, actionsDone: theirs.actionsDone });
});

describe('a new guide that hears of epinephrine in a reaction left open hours ago', () => {
  const later = at('Thu 22:30');
  const open = currentReaction(reactionDraftAt(later), [openReactionAt(started, injected)], later);

  test('does not have it as given', () => {
    expect(open.actionsDone).toEqual([]);
  });

  test('is severe', () => {
    expect(open.tierReached).toBe('severe');
  });
});

test('of two logged reactions, a phone stays in its own', () => {
  const entries = [openReactionAt(started), openReactionAt(at('Thu 19:21'))];
  const draft = reactionDraftAt(started, { id: entries[0].id });

  expect(currentReaction(draft, entries, now).id).toBe(draft.id);
});

test('a lapsed draft that could not be saved still holds dosing, and the guide starts afresh', () => {
  const reactionDraft = reactionDraftAt(at('Wed 19:20'));

  expect(openReactionOf(aChart({ phone: { reactionDraft } }), now)).toBe(reactionDraft);
  expect(currentReaction(reactionDraft, [], now)).toBeNull();
});

test('epinephrine in a mild reaction sets the alert too', () => {
  const entries = [openReactionAt(started, { ...injected, tier: 'mild' })];

  expect(secondDoseAlertAt(aChart({ entries }), now)).toEqual(at('Thu 19:25'));
});

test('a draft of release 1.0 stays open for six hours from its last step', () => {
  const draft = openReactionSchema.parse({
    id: 'draft',
    startedAt: started.toISOString(),
    symptoms: ['wheeze'],
    tierReached: 'severe',
    actionsDone: [epinephrineAt(now)],
  });

  expect(draft).toMatchObject({
    openUntil: instantOf(at('Fri 01:22')),
    recordedSymptoms: ['wheeze'],
  });
});

import { aChart, epinephrineAt, reactionAt, takenAt } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { EDITING_CLOSED } from '../../dosing';
import { SECOND_DOSE_ID } from '../guide/guide-steps';
import { editReaction, recordPastReaction } from './past-reaction';

const at = (time, day = '2027-01-07') => new Date(`${day}T${time}`);
const context = { now: at('20:00'), newId: () => 'new-id' };
const entryOf = (decision) => decision.changes[0].data;

const secondDoseAt = (time) => epinephrineAt(time, { actionId: SECOND_DOSE_ID });

const past = (facts = {}) => ({
  startedAt: at('19:20'),
  symptoms: ['itchy_mouth'],
  actionsDone: [],
  outcome: null,
  note: '',
  ...facts,
});

describe('recording a reaction afterwards', () => {
  const record = (facts) => recordPastReaction(aChart(), past(facts), context);

  test('its tier comes from the action plan', () => {
    expect(entryOf(record({ symptoms: ['itchy_skin', 'mild_nausea'] })).tier).toBe('severe');
  });

  test.each([
    ['19:21', 'severe'],
    ['19:20', 'mild'],
  ])('with epinephrine yesterday at %s, an itchy mouth at 19:20 is %s', (time, tier) => {
    const givenAt = at(time, '2027-01-06');
    const entries = [reactionAt(givenAt, { actionsDone: [epinephrineAt(givenAt)] })];

    expect(entryOf(recordPastReaction(aChart({ entries }), past(), context)).tier).toBe(tier);
  });

  test.each([
    ['no symptom', { symptoms: [] }, /at least one symptom/],
    ['a start in the future', { startedAt: at('20:01') }, /start can’t be in the future/],
    ['a start last month', { startedAt: at('19:00', '2026-12-07') }, /last 14 days/],
    ['a treatment in the future', { actionsDone: [epinephrineAt(at('20:01'))] }, /future/],
    ['a treatment before the start', { actionsDone: [epinephrineAt(at('19:19'))] }, /before/],
    ['a second dose with no first', { actionsDone: [secondDoseAt(at('19:25'))] }, /first dose/],
    [
      'a second dose before the first',
      { actionsDone: [epinephrineAt(at('19:30')), secondDoseAt(at('19:25'))] },
      /before the first/,
    ],
  ])('%s is refused', (_, facts, message) => {
    expect(record(facts).message).toMatch(message);
  });
});

describe('editing a reaction', () => {
  function edit(stored, facts, ...others) {
    const chart = aChart({ entries: [stored, ...others] });
    return editReaction(chart, { ...past(facts), entryId: stored.id }, context);
  }

  test('correcting the symptoms lowers neither the tier nor the hold', () => {
    const stored = reactionAt(at('19:20'), { tier: 'severe', symptoms: ['wheeze'] });

    expect(entryOf(edit(stored, { symptoms: ['itchy_mouth'] }))).toMatchObject({
      tier: 'severe',
      holdCause: 'severe',
    });
  });

  test('a tier reached by "getting worse" survives an edit', () => {
    const stored = reactionAt(at('19:20'), { tier: 'severe', symptoms: ['itchy_mouth'] });

    expect(entryOf(edit(stored, { note: 'Better now' })).tier).toBe('severe');
  });

  test('a note does not grade again two symptoms that came one after the other', () => {
    const symptoms = ['itchy_skin', 'itchy_mouth'];
    const stored = reactionAt(at('19:20'), { symptoms });

    expect(entryOf(edit(stored, { symptoms, note: 'Better now' })).tier).toBe('mild');
  });

  test('adding epinephrine puts a mild reaction on hold', () => {
    const actionsDone = [epinephrineAt(at('19:25'))];

    expect(entryOf(edit(reactionAt(at('19:20')), { actionsDone })).holdCause).toBe('epinephrine');
  });

  test('moving the start to before the dose unties it', () => {
    const dose = takenAt(at('19:00'));
    const stored = reactionAt(at('19:20'), { doseEventId: dose.id });

    expect(entryOf(edit(stored, { startedAt: at('18:00') }, dose)).doseEventId).toBeNull();
  });

  test('moving the start to within 24 hours of epinephrine makes it severe', () => {
    const givenAt = at('19:00', '2027-01-06');
    const earlier = reactionAt(givenAt, { actionsDone: [epinephrineAt(givenAt)] });

    const moved = edit(
      reactionAt(at('19:20'), { symptoms: ['itchy_mouth'] }),
      { startedAt: at('18:00') },
      earlier,
    );

    expect(entryOf(moved).tier).toBe('severe');
  });

  test('after 24 hours it is refused', () => {
    expect(edit(reactionAt(at('19:20', '2027-01-06')), {}).message).toBe(EDITING_CLOSED);
  });
});

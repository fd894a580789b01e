import { aChart, reactionAt, removed, takenAt } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { EDITING_CLOSED } from '../dosing';
import { editReaction, endReaction, recordPastReaction } from './record-reaction';

const at = (time, day = '2027-01-07') => new Date(`${day}T${time}`);
const moment = { now: at('20:00'), newId: () => 'new-id' };
const saved = (decision) => decision.changes[0].data;

const epinephrineAt = (time) => ({
  actionId: 'epinephrine',
  text: 'Gave epinephrine',
  medicationKind: 'epinephrine',
  doneAt: time.toISOString(),
});

const past = (facts = {}) => ({
  startedAt: at('19:20'),
  symptoms: ['itchy_mouth'],
  actionsDone: [],
  outcome: null,
  note: '',
  ...facts,
});

describe('ending the guide', () => {
  function end(chart, facts = {}) {
    const startedAt = at('19:20').toISOString();
    const open = { ...past(), id: 'open', startedAt, tierReached: 'mild', ...facts };
    return endReaction(chart, { open, outcome: 'settled', note: '' }, moment);
  }

  test('the reaction is tied to the last standing dose before it', () => {
    const before = takenAt(at('19:00', '2027-01-06'));
    const entries = [before, removed(takenAt(at('19:00'))), takenAt(at('19:40'))];

    expect(saved(end(aChart({ entries }))).doseEventId).toBe(before.id);
  });

  test('a reaction that ran past midnight belongs to the day when it started', () => {
    const startedAt = at('23:50', '2027-01-06').toISOString();

    expect(saved(end(aChart(), { startedAt })).day).toBe('2027-01-06');
  });

  test.each([
    [{ tierReached: 'mild' }, null],
    [{ tierReached: 'moderate' }, 'moderate'],
    [{ tierReached: 'severe' }, 'severe'],
    [{ actionsDone: [epinephrineAt(at('19:21'))] }, 'epinephrine'],
  ])('with %j, the cause of the hold is %s', (facts, holdCause) => {
    expect(saved(end(aChart(), facts)).holdCause).toBe(holdCause);
  });

  test('ending twice gives one entry', () => {
    const entries = [saved(end(aChart()))];

    expect(end(aChart({ entries }))).toEqual({ ok: true, changes: [] });
  });

  test('a lapsed subscription does not stop it', () => {
    expect(end(aChart({ unlockedSince: null })).ok).toBe(true);
  });
});

describe('recording a reaction afterwards', () => {
  const record = (facts) => recordPastReaction(aChart(), past(facts), moment);

  test('its tier comes from the action plan', () => {
    expect(saved(record({ symptoms: ['itchy_skin', 'mild_nausea'] })).tier).toBe('severe');
  });

  test.each([
    ['no symptom', { symptoms: [] }, /at least one symptom/],
    ['a start in the future', { startedAt: at('20:01') }, /start can’t be in the future/],
    ['a start last month', { startedAt: at('19:00', '2026-12-07') }, /last 14 days/],
    ['a treatment in the future', { actionsDone: [epinephrineAt(at('20:01'))] }, /future/],
    ['a treatment before the start', { actionsDone: [epinephrineAt(at('19:19'))] }, /before/],
  ])('%s is refused', (_, facts, message) => {
    expect(record(facts).message).toMatch(message);
  });
});

describe('editing a reaction', () => {
  function edit(stored, facts, ...others) {
    const chart = aChart({ entries: [stored, ...others] });
    return editReaction(chart, { ...past(facts), entryId: stored.id }, moment);
  }

  test('correcting the symptoms lowers the tier and not the hold', () => {
    const stored = reactionAt(at('19:20'), { tier: 'severe', symptoms: ['wheeze'] });

    expect(saved(edit(stored, { symptoms: ['itchy_mouth'] }))).toMatchObject({
      tier: 'mild',
      holdCause: 'severe',
    });
  });

  test('a tier reached by "getting worse" survives an edit', () => {
    const stored = reactionAt(at('19:20'), { tier: 'severe', symptoms: ['itchy_mouth'] });

    expect(saved(edit(stored, { note: 'Better now' })).tier).toBe('severe');
  });

  test('adding epinephrine puts a mild reaction on hold', () => {
    const actionsDone = [epinephrineAt(at('19:25'))];

    expect(saved(edit(reactionAt(at('19:20')), { actionsDone })).holdCause).toBe('epinephrine');
  });

  test('moving the start to before the dose unties it', () => {
    const dose = takenAt(at('19:00'));
    const stored = reactionAt(at('19:20'), { doseEventId: dose.id });

    expect(saved(edit(stored, { startedAt: at('18:00') }, dose)).doseEventId).toBeNull();
  });

  test('after 24 hours it is refused', () => {
    expect(edit(reactionAt(at('19:20', '2027-01-06')), {}).message).toBe(EDITING_CLOSED);
  });
});

import {
  aChart,
  at,
  contextAt,
  doseOutcomeAt,
  extraDoseAt,
  openReactionAt,
  reactionAt,
  removed,
  saved,
  stepChangedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { doseQuestion, recordDoseOutcome } from './dose-outcome';

const dose = takenAt(at('Thu 19:00'));
const now = at('Thu 20:00');
const questionAfter = (...entries) => doseQuestion(aChart({ entries: [dose, ...entries] }), now);

test.each([
  ['Thu 19:00', true],
  ['Fri 06:59', true],
  ['Fri 07:00', false],
])('on %s a dose of Thursday 19:00 is asked about: %s', (time, isAsked) => {
  expect(doseQuestion(aChart({ entries: [dose] }), at(time)) !== null).toBe(isAsked);
});

test('nothing is asked during a reaction', () => {
  expect(questionAfter(openReactionAt(at('Thu 19:30')))).toBeNull();
});

test('an old dose is not asked about after one given in a deferral', () => {
  const time = at('Sat 08:00');
  const extra = extraDoseAt(time, 'during_deferral');

  expect(doseQuestion(aChart({ entries: [dose, extra] }), time)).toBeNull();
});

test('the morning’s dose is not asked about after an up-dose', () => {
  const upDose = stepChangedAt(at('Thu 15:00'), { author: 'family' });

  expect(doseQuestion(aChart({ entries: [takenAt(at('Thu 08:00')), upDose] }), now)).toBeNull();
});

test('the latest answer counts', () => {
  const answers = [
    doseOutcomeAt(at('Thu 19:05'), dose),
    doseOutcomeAt(at('Thu 19:10'), dose, 'ate_half'),
  ];

  expect(questionAfter(...answers).answer.outcome).toBe('ate_half');
});

test('an answer stays once the clinic has recorded that dose too', () => {
  const own = takenAt(at('Thu 19:00'), { place: 'clinic' });
  const clinics = takenAt(at('Thu 18:55'), { place: 'clinic', author: 'clinic' });
  const answer = doseOutcomeAt(at('Thu 19:05'), own, 'ate_half');

  const question = doseQuestion(aChart({ entries: [own, answer, clinics] }), now);

  expect(question).toMatchObject({ dose: clinics, answer });
});

test('an answer about a second entry of the dose counts for the one that stays', () => {
  const duplicate = removed(takenAt(at('Thu 19:02'), { duplicateOf: dose.id }));
  const answer = doseOutcomeAt(at('Thu 19:05'), duplicate, 'spat_out');

  expect(questionAfter(duplicate, answer).answer).toEqual(answer);
});

test('a reaction from before the dose is no answer', () => {
  expect(questionAfter(reactionAt(at('Thu 08:00'))).reaction).toBeUndefined();
});

test('a half-eaten dose does not become a reduced one', () => {
  const chart = aChart({ entries: [dose] });

  const decision = recordDoseOutcome(
    chart,
    { doseId: dose.id, outcome: 'ate_half' },
    contextAt(now),
  );

  expect(doseQuestion(saved(chart, decision), now)).toMatchObject({
    dose: { status: 'taken' },
    answer: { outcome: 'ate_half' },
  });
});

test('an answer about a dose that was deleted meanwhile is refused', () => {
  const chart = aChart({ entries: [removed(dose)] });

  expect(recordDoseOutcome(chart, { doseId: dose.id, outcome: 'fine' }, contextAt(now)).ok).toBe(
    false,
  );
});

import {
  US_FORMATS,
  at,
  extraDoseAt,
  plain,
  reactionAt,
  stepChangedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { intakeBefore, intakesIn } from '../../dosing';
import { onsetText } from './onset';

const dose = takenAt(at('Mon 08:00'));

function onsetAt(time, ...entries) {
  const reaction = reactionAt(at(time));
  const intake = intakeBefore(intakesIn([dose, ...entries]), reaction.deviceTime);
  return plain(onsetText(reaction, intake, US_FORMATS));
}

test.each([
  ['Mon 08:00', 'under a minute after 20 mg'],
  ['Mon 08:22', '22 minutes after 20 mg'],
  ['Mon 15:10', '7 hours after 20 mg'],
  ['Thu 09:00', '3 days after 20 mg, the last dose logged'],
])('after a dose on Monday at 08:00, a reaction on %s began %s', (time, words) => {
  expect(onsetAt(time)).toBe(words);
});

test('a reaction is timed from an up-dose given after the day’s dose', () => {
  const upDose = stepChangedAt(at('Mon 15:00'), { author: 'family' });

  expect(onsetAt('Mon 16:00', upDose)).toBe('1 hour after 40 mg');
});

test('a reaction is timed from an extra dose', () => {
  const extra = extraDoseAt(at('Mon 15:45'));

  expect(onsetAt('Mon 16:00', extra)).toBe('15 minutes after an extra dose');
});

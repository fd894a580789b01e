import { aProtocol, at } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { awakeUntil, isLateForDose } from './time-of-day';

test.each([
  ['Mon 20:59', false],
  ['Mon 21:00', true],
  ['Tue 04:59', true],
  ['Tue 05:00', false],
])('%s is late for a dose: %s', (time, isLate) => {
  expect(isLateForDose(at(time))).toBe(isLate);
});

test('the patient stays awake for the watch, where that is longer than the rest', () => {
  const protocol = aProtocol({ watchMinutes: 180, restMinutes: 60 });

  expect(awakeUntil(protocol, at('Mon 22:00'))).toEqual(at('Tue 01:00'));
});

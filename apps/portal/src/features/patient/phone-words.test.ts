import { expect, test } from 'vitest';
import { phoneNoticeWords } from './phone-words';

const behind = (name) => ({ name, lastSyncAt: null, hasCurrentPlan: false });
const current = (name) => ({ ...behind(name), hasCurrentPlan: true });

test('the phone that has the plan is named', () => {
  expect(phoneNoticeWords([behind('Dad'), current('Mom')]).text).toContain('Mom’s phone has it.');
});

test('a replaced phone and its successor are not both called Mom’s', () => {
  expect(phoneNoticeWords([behind('Mom'), current('Mom')])).toEqual({
    title: 'One of the family’s phones does not have the current plan',
    text: expect.stringContaining('Another phone has it.'),
  });
});

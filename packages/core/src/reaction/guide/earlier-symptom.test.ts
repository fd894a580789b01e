import { at, reactionAt, reactionDraftAt, removed } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN } from '../../clinical';
import { earlierSymptomToAskAbout } from './earlier-symptom';

const tummyAche = reactionDraftAt(at('Thu 19:30'), { symptoms: ['mild_nausea'] });
const saved = (time, symptomId) => reactionAt(at(time), { symptoms: [symptomId] });

test.each([
  ['an itchy mouth 20 minutes before', 'itchy_mouth', saved('Thu 19:10', 'itchy_mouth')],
  ['an itchy mouth that morning', undefined, saved('Thu 08:10', 'itchy_mouth')],
  ['a deleted itchy mouth', undefined, removed(saved('Thu 19:10', 'itchy_mouth'))],
  ['vomiting, in the same body system', undefined, saved('Thu 19:10', 'vomited_once')],
])('with a tummy ache after %s, the guide asks about: %s', (_, expected, entry) => {
  const asked = earlierSymptomToAskAbout(tummyAche, [entry], STANDARD_ACTION_PLAN);

  expect(asked?.symptomId).toBe(expected);
});

test('it does not ask where the plan lets two body systems stay mild', () => {
  const plan = { ...STANDARD_ACTION_PLAN, twoSystemsAreSevere: false };
  const entries = [saved('Thu 19:10', 'itchy_mouth')];

  expect(earlierSymptomToAskAbout(tummyAche, entries, plan)).toBeUndefined();
});

import {
  US_FORMATS,
  aChart,
  aStepCopy,
  deferredAt,
  doseOutcomeAt,
  openReactionAt,
  plain,
  reactionAt,
  reducedAt,
  stepChangedAt,
  takenAt,
  visitAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { describeItem, howItWent } from './describe-item';
import { entryFlags } from './entry-flags';
import { entryStory } from './entry-story';
import { matchesFilter } from '../log-filter';
import { logItems } from '../log-items';

const at = (time) => new Date(`2027-01-07T${time}`);
const itemsOf = (...entries) => logItems(aChart({ entries }), at('21:00'), 'family');
const detailsOf = (item) => plain(describeItem(item, US_FORMATS).details.join('. '));
const storyOf = (item) =>
  entryStory(item, US_FORMATS).map(({ title, detail, note }) =>
    plain([title, detail, note].filter(Boolean).join(': ')),
  );

const dose = takenAt(at('19:04'));
const answer = (time, outcome) => doseOutcomeAt(at(time), dose, outcome);
const itchyMouth = reactionAt(at('19:40'), { symptoms: ['itchy_mouth'] });
const upDose = stepChangedAt(at('15:00'), { author: 'family' });

function upDoseVisit() {
  const step = aStepCopy(5, { plannedMg: 40 });
  const officeDose = takenAt(at('10:05'), { step, place: 'clinic', author: 'clinic' });
  return [officeDose, visitAt(at('10:05'), { doseId: officeDose.id }), stepChangedAt(at('10:05'))];
}

test.each([
  ['', []],
  ['Fine', [answer('19:10', 'fine')]],
  ['Spat it out', [answer('19:10', 'fine'), answer('19:20', 'spat_out')]],
  ['Itchy mouth', [answer('19:10', 'fine'), itchyMouth]],
  ['Ate about half, Itchy mouth', [answer('19:10', 'ate_half'), itchyMouth]],
])('how a dose went reads "%s"', (text, later) => {
  expect(howItWent(itemsOf(dose, ...later).at(-1))).toBe(text);
});

test('a visit, its dose and its change of step are one row', () => {
  expect(itemsOf(...upDoseVisit()).map(detailsOf)).toEqual([
    'Up to step 5. Watched 1 hour, tolerated',
  ]);
});

test.each(['doses', 'plan'])('a visit with a dose is found under %s', (filter) => {
  expect(matchesFilter(itemsOf(...upDoseVisit())[0], filter)).toBe(true);
});

test('a reaction at the clinic is found under reactions', () => {
  const [officeDose, visit] = upDoseVisit();

  const [item] = itemsOf(officeDose, { ...visit, outcome: 'reacted' });

  expect(matchesFilter(item, 'reactions')).toBe(true);
});

test('an up-dose on a dosed day reads as a dose, with its amount', () => {
  const [item] = itemsOf(takenAt(at('08:00')), upDose);

  expect(plain(describeItem(item, US_FORMATS).title)).toBe('40 mg at the clinic');
});

test('a reaction is timed from an up-dose that followed the day’s dose', () => {
  const reaction = reactionAt(at('16:00'), { symptoms: ['itchy_mouth'] });

  const [item] = itemsOf(takenAt(at('08:00')), upDose, reaction);

  expect(detailsOf(item)).toContain('Itchy mouth, 1 hour after 40 mg');
});

test('a reaction to a half-eaten dose is not put down to the whole of it', () => {
  const half = { ...doseOutcomeAt(at('19:05'), dose), outcome: 'ate_half' };

  const [item] = itemsOf(dose, half, reactionAt(at('19:24')));

  expect(detailsOf(item)).toContain('20 minutes after part of 20 mg');
});

test.each([
  ['Still open', [openReactionAt(at('20:30'))]],
  ['Given during a deferral', [deferredAt(at('18:00')), dose]],
])('the latest row is flagged "%s"', (label, entries) => {
  expect(entryFlags(itemsOf(...entries)[0])).toMatchObject([{ label }]);
});

test('a dose’s story has its check, who gave it and how it went', () => {
  const given = takenAt(at('19:04'), { questionCount: 5, authorName: 'Dad', note: 'With jam' });
  const fine = { ...doseOutcomeAt(at('20:10'), given), authorName: 'Mom' };

  expect(storyOf(itemsOf(given, fine)[0])).toEqual([
    'Safety check passed: No to all 5 questions',
    'Given at 7:04 PM by Dad: With jam',
    'It went fine: Noted at 8:10 PM by Mom',
  ]);
});

test.each([
  ['Given without the safety check', takenAt(at('19:04'), { flags: ['unchecked'] })],
  ['The safety check said to wait', takenAt(at('19:04'), { flags: ['told_to_defer'] })],
  ['The safety check said to give less: Illness or fever: reduce 50%', reducedAt(at('19:04'))],
])('a story that did not pass the check begins "%s"', (line, entry) => {
  expect(storyOf(itemsOf(entry)[0])[0]).toBe(line);
});

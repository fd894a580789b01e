import { aChart, aClinicPlan, at, contextAt, pausedAt, reactionAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { todayStatus } from '../../dosing';
import { chartAfter, dosingOutlook } from './outlook';
import { orderLowerDose, pauseDosing, releaseHold, resumeDosing } from './pauses-and-holds';

const NOW = at('Tue 11:00');
const HALF_FOR_TWO = [{ percentOfDose: 50, doseCount: 2 }];
const pause = pausedAt(at('Mon 09:00'));
const reaction = reactionAt(at('Mon 08:00'), { id: 'held', tier: 'moderate' });
const aPatient = (...entries) =>
  aChart({ clinicPlan: aClinicPlan(), entries, addedAt: at('Mon 07:00') });

function ordered(chart, decide, order) {
  const defaults = { note: '', stages: [], replacesId: null, holdKeys: ['held:moderate'] };
  return chartAfter(chart, decide(chart, { ...defaults, ...order }, contextAt(NOW)).changes);
}

test.each([
  ['alone', aPatient(), orderLowerDose],
  ['with a release', aPatient(reaction), releaseHold],
  ['with a resume', aPatient(pause), resumeDosing],
])('a lower dose that is set %s is the next dose', (_way, chart, decide) => {
  const outlook = dosingOutlook(ordered(chart, decide, { stages: HALF_FOR_TWO }), NOW);

  expect(outlook).toMatchObject({ blocks: [], advice: { amounts: [{ mg: 10 }] } });
});

test.each([
  ['release while paused', releaseHold],
  ['resume while on hold', resumeDosing],
])('a %s leaves dosing stopped', (_case, decide) => {
  const chart = ordered(aPatient(reaction, pause), decide, {});

  expect(dosingOutlook(chart, NOW).isStopped).toBe(true);
});

test('a pause ends by itself on its end date', () => {
  const chart = ordered(aPatient(), pauseDosing, { resumesOn: '2027-01-10' });

  expect([at('Sat 23:59'), at('Sun 00:00')].map((time) => todayStatus(chart, time))).toEqual([
    'paused',
    'due',
  ]);
});

test('the end of a pause can be changed', () => {
  const chart = ordered(aPatient(pause), pauseDosing, {
    resumesOn: '2027-01-06',
    replacesId: pause.id,
  });

  expect(todayStatus(chart, at('Wed 09:00'))).toBe('due');
});

test.each([
  ['ends today', aPatient(), '2027-01-05', 'Choose a day after today.'],
  [
    'would shorten a colleague’s unseen',
    aPatient(pause),
    '2027-01-06',
    'Dosing is already paused.',
  ],
])('a pause that %s is refused', (_case, chart, resumesOn, message) => {
  const order = { resumesOn, replacesId: null, note: '' };

  expect(pauseDosing(chart, order, contextAt(NOW)).message).toBe(message);
});

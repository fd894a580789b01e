import {
  THEO,
  aChart,
  aClinicPlan,
  at,
  deferredAt,
  nextVisitSetAt,
  openReactionAt,
  pausedAt,
  reactionAt,
  resumedAt,
  skippedAt,
  stepChangedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { todayLead } from './today-lead';
import { todayNotices } from './today-notices';

const now = at('Thu 18:30');
const dose = takenAt(at('Thu 17:00'));
const tenfoldDose = takenAt(at('Thu 17:00'), { takenMg: 200, flags: ['above_advised'] });
const pause = pausedAt(at('Thu 18:00'));
const deferral = deferredAt(at('Thu 18:00'));
const severeReaction = reactionAt(at('Thu 17:30'), { tier: 'severe' });
const visitToday = nextVisitSetAt(at('Thu 08:00'), { day: '2027-01-07', timeOfDay: null });
const note = { ...resumedAt(at('Thu 09:00')), note: 'Call if the cough is back' };
const maya = (entries, plan = {}) => aChart({ clinicPlan: aClinicPlan(plan), entries });

describe('what leads Today', () => {
  test.each([
    ['nothing logged', 'due', []],
    ['a dose', 'dosed', [dose]],
    ['a dose and then a deferral', 'dosed', [dose, deferral]],
    ['a dose and then a pause', 'paused', [dose, pause]],
    ['a dose and then a severe reaction', 'on_hold', [dose, severeReaction]],
    ['a dose and an open reaction', 'reaction_open', [dose, openReactionAt(at('Thu 18:00'))]],
    ['ten times the dose', 'dose_concern', [tenfoldDose]],
    ['a visit today', 'visit_today', [visitToday]],
    ['the visit’s dose', 'dosed', [visitToday, { ...dose, place: 'clinic' }]],
  ])('with %s is %s', (_, expected, entries) => {
    const lead = todayLead(maya(entries), now);

    expect(lead.block?.kind ?? lead.kind).toBe(expected);
  });
});

describe('the notices on Today', () => {
  const allUpkeep = { sync: true, reminders_off: true, subscription: true, medication: true };

  function noticesOf(chart, sources = {}) {
    const nothing = { siblings: [], readNoteIds: [], seenPlan: null, upkeep: {} };
    return todayNotices(chart, { ...nothing, ...sources }, now).map(
      (it) => it.upkeep ?? it.block?.kind ?? it.kind,
    );
  }

  test('are none on an ordinary day', () => {
    expect(noticesOf(maya([dose]))).toEqual([]);
  });

  test('are the two most urgent', () => {
    expect(noticesOf(maya([]), { upkeep: allUpkeep })).toEqual(['medication', 'subscription']);
  });

  test('put the clinic’s words before upkeep', () => {
    expect(noticesOf(maya([note], { version: 2 }), { upkeep: allUpkeep })).toEqual([
      'clinic_notes',
      'plan_changed',
    ]);
  });

  test('make room for the next once one is acknowledged', () => {
    const sources = { upkeep: allUpkeep, readNoteIds: [note.id] };

    expect(noticesOf(maya([note], { version: 2 }), sources)).toEqual([
      'plan_changed',
      'medication',
    ]);
  });

  test('put a sibling’s open reaction before all else', () => {
    const siblings = [aChart({ patient: THEO, entries: [openReactionAt(at('Thu 18:00'))] })];

    expect(noticesOf(maya([note]), { siblings })).toEqual(['sibling_reactions', 'clinic_notes']);
  });

  test('wait while the patient’s own reaction is open', () => {
    const reaction = openReactionAt(at('Thu 18:00'), { tier: 'severe', holdCause: 'epinephrine' });

    expect(noticesOf(maya([note, reaction]), { upkeep: allUpkeep })).toEqual([]);
  });

  test('don’t repeat the block that leads', () => {
    expect(noticesOf(maya([pause]))).toEqual([]);
  });

  test('give a block that the leading one would hide', () => {
    expect(noticesOf(maya([severeReaction, pause]))).toEqual(['on_hold']);
  });

  test('give a deferral that was recorded after the dose', () => {
    expect(noticesOf(maya([dose, deferral]))).toEqual(['deferred']);
  });

  test('don’t call a day skipped once another phone’s dose has arrived', () => {
    expect(noticesOf(maya([dose, skippedAt(at('Thu 18:00'))]))).toEqual([]);
  });

  test('give a worrying dose that a pause would hide', () => {
    expect(noticesOf(maya([tenfoldDose, pause]))).toEqual(['dose_concern']);
  });

  test('leave two entries of today’s dose to the lead', () => {
    const chart = maya([dose, takenAt(at('Thu 17:05'))]);

    expect(todayLead(chart, now).doubledDay).toBe('2027-01-07');
    expect(noticesOf(chart)).toEqual([]);
  });

  test('still ask about two entries of yesterday’s dose', () => {
    expect(noticesOf(maya([takenAt(at('Wed 17:00')), takenAt(at('Wed 17:05'))]))).toEqual([
      'two_doses',
    ]);
  });

  test('announce a new step once, with its card', () => {
    const chart = maya([stepChangedAt(at('Thu 10:00'))], { version: 2, stepId: 'step-5' });

    expect(noticesOf(chart)).toEqual(['new_step']);
  });

  test('don’t cheer a new step after a pause', () => {
    const chart = maya([stepChangedAt(at('Thu 10:00')), pause], { version: 2, stepId: 'step-5' });

    expect(noticesOf(chart)).toEqual(['plan_changed']);
  });

  test('don’t put a change of plan above the advice to call about a dose', () => {
    expect(noticesOf(maya([tenfoldDose], { version: 2 }))).toEqual([]);
  });
});

import {
  aChart,
  actionDoneAt,
  aMedication,
  openReactionAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { editsAfter, findConflicts, firstEdits, mergeVersions } from '.';

const EVENING = new Date('2027-01-07T19:00:00Z');
const LATER = '2027-01-07T20:00:00.000Z';
const epinephrine = actionDoneAt(EVENING, { actionId: 'inject', medicationKind: 'epinephrine' });

function made(type, data, revision = 1) {
  return { type, data, revision, edits: firstEdits({ type, data }, revision) };
}

function edit(base, facts, revision) {
  const edited = { ...base, data: { ...base.data, ...facts }, revision };
  return { ...edited, edits: editsAfter(base, edited) };
}

/** What the server holds once these have arrived, in this order. */
const afterPushes = (...versions) => versions.reduce(mergeVersions);

const patient = made('patient', aChart().patient);
const injector = made('medication', aMedication());
const dose = made('entry', takenAt(EVENING));
const reaction = made('entry', reactionAt(EVENING, { tier: 'mild', symptoms: ['itchy_skin'] }));
const { foods, status } = takenAt(EVENING, { takenMg: 10 });
const worse = {
  symptoms: ['itchy_skin', 'wheeze'],
  tier: 'severe',
  actionsDone: [epinephrine],
  outcome: 'hospital',
  holdCause: 'epinephrine',
};

describe.each([
  ['a worse reaction and a note', reaction, worse, { note: 'At dinner' }],
  ['an injector’s dose and its expiry', injector, { dose: 0.3 }, { expiresOn: '2028-01-31' }],
  ['a dose’s amount and its note', dose, { foods, status }, { note: 'In yoghurt' }],
  ['a weight and a name', patient, { weightKg: 19 }, { name: 'Maya Rose' }],
  ['a deletion and a note', dose, { removedAt: LATER }, { note: 'In yoghurt' }],
  ['a deletion and a worse reaction', reaction, { removedAt: LATER }, worse],
])('%s, from two phones', (_name, base, first, second) => {
  const [a, b] = [edit(base, first, 2), edit(base, second, 3)];

  test('are both kept, whichever arrives first', () => {
    expect(afterPushes(base, a, b).data).toEqual({ ...base.data, ...first, ...second });
    expect(afterPushes(base, b, a)).toEqual(afterPushes(base, a, b));
  });
});

test('a dose and its unit move together', () => {
  const merged = afterPushes(
    edit(injector, { dose: 150, unit: 'mcg' }, 2),
    edit(injector, { dose: 0.3 }, 3),
  );

  expect(merged.data).toMatchObject({ dose: 0.3, unit: 'mg' });
});

test('a replaced amount takes its flag with it', () => {
  const tooMuch = { foods: takenAt(EVENING, { takenMg: 200 }).foods, flags: ['above_advised'] };

  const merged = afterPushes(edit(dose, tooMuch, 2), edit(dose, { foods, status }, 3));

  expect(merged.data).toMatchObject({ foods, flags: [] });
});

test('a push that is repeated does not undo a later change back', () => {
  const noted = edit(dose, { note: 'Wrong child' }, 2);

  expect(afterPushes(dose, noted, edit(noted, { note: '' }, 3), noted).data.note).toBe('');
});

test('a version that names no edits replaces the whole record, and no repeat undoes that', () => {
  const weighed = edit(patient, { weightKg: 19 }, 2);
  const whole = { type: 'patient', revision: 3, data: { ...patient.data, weightKg: 20 } };

  expect(afterPushes(weighed, whole, weighed).data).toEqual(whole.data);
});

test('of two records of the same act, the first stays, with the other’s note', () => {
  const moms = made('entry', { ...dose.data, authorName: 'Mom' }, 2);
  const dads = made('entry', { ...dose.data, authorName: 'Dad', note: 'Went well' }, 3);

  expect(afterPushes(moms, dads).data).toMatchObject({ authorName: 'Mom', note: 'Went well' });
});

describe('a reaction', () => {
  const open = made('entry', openReactionAt(EVENING, { tier: 'mild', actionsDone: [] }));
  const injected = edit(open, { actionsDone: [epinephrine], holdCause: 'epinephrine' }, 2);

  test('has the symptoms of both phones, and the higher level', () => {
    const a = edit(reaction, { symptoms: ['itchy_skin', 'wheeze'], tier: 'severe' }, 2);
    const b = edit(reaction, { symptoms: ['itchy_skin', 'hives'], tier: 'moderate' }, 3);

    expect(afterPushes(a, b).data).toMatchObject({
      symptoms: ['itchy_skin', 'hives', 'wheeze'],
      tier: 'severe',
    });
  });

  test('loses a step that was undone, though the other phone still listed it', () => {
    const undone = edit(injected, { actionsDone: [], holdCause: null }, 3);
    const noted = edit(injected, { note: 'At school' }, 4);

    expect(afterPushes(undone, noted).data).toMatchObject({ actionsDone: [], holdCause: null });
  });

  test('stays ended when an earlier touch arrives late', () => {
    const ended = edit(open, { openUntil: null }, 3);
    const touched = edit(open, { openUntil: LATER }, 2);

    expect(afterPushes(ended, touched).data.openUntil).toBeNull();
  });

  test('stays open when it was ended by a phone that had not heard of the epinephrine', () => {
    const ended = edit(open, { openUntil: null }, 3);
    const touched = edit(open, { actionsDone: [epinephrine], openUntil: LATER }, 2);

    expect(afterPushes(ended, touched).data).toMatchObject({
      openUntil: LATER,
      holdCause: 'epinephrine',
    });
  });
});

describe('one step of a reaction, on two phones', () => {
  const open = made('entry', openReactionAt(EVENING, { tier: 'severe', actionsDone: [] }));
  const doneAt = (minute, step = epinephrine) => ({
    actionsDone: [{ ...step, doneAt: addMinutes(EVENING, minute).toISOString() }],
  });
  const minutesOf = ({ data }) =>
    data.actionsDone.map((done) => differenceInMinutes(done.doneAt, EVENING));
  const undone = (version, revision) => edit(version, { actionsDone: [] }, revision);
  const onBoth = (base, step = epinephrine) => [
    edit(base, doneAt(10, step), 8),
    edit(base, doneAt(20, step), 9),
  ];

  const moms = edit(open, doneAt(1), 2);
  const dads = edit(open, doneAt(6), 3);
  const dadsSoonAfter = edit(open, doneAt(5), 3);

  describe.each([
    ['ticks 5 minutes apart are two doses', [moms, dads], [1, 6]],
    ['ticks 4 minutes apart are one dose', [moms, dadsSoonAfter], [1]],
    ['ticks with one revision are two doses', [moms, edit(open, doneAt(6), 2)], [1, 6]],
    ['ticks after a shared Undo are two doses', onBoth(undone(moms, 3)), [10, 20]],
    ['a call is made once', onBoth(open, { ...epinephrine, medicationKind: null }), [10]],
    ['an Undo leaves the tick that it never saw', [moms, undone(dads, 4)], [1]],
    ['a corrected time is one dose', [moms, edit(moms, doneAt(20), 3)], [20]],
    ['an Undo and a new tick are one dose', [moms, edit(undone(moms, 3), doneAt(20), 4)], [20]],
  ])('%s', (_name, [a, b], minutes) => {
    const merged = afterPushes(a, b);

    test('whichever arrives first', () => {
      expect([merged, afterPushes(b, a)].map(minutesOf)).toEqual([minutes, minutes]);
    });

    test('however often each is pushed or pulled', () => {
      expect(afterPushes(merged, a, b, merged)).toEqual(merged);
      expect([afterPushes(a, merged), afterPushes(b, merged)]).toEqual([merged, merged]);
    });

    test('with no conflict', () => {
      expect(
        [findConflicts(a, b), findConflicts(merged, a), findConflicts(merged, b)].flat(),
      ).toEqual([]);
    });
  });

  test.each([
    ['was ticked later', moms],
    ['the record was made with', made('entry', { ...open.data, ...doneAt(1) })],
  ])('two corrections of a step that %s are one dose, and a conflict', (_name, base) => {
    const [a, b] = onBoth(base);

    expect(minutesOf(afterPushes(a, b))).toEqual([20]);
    expect(findConflicts(a, b)).toHaveLength(1);
  });

  test.each([
    ['an Undo of the first dose', undone(moms, 4), [6]],
    ['an Undo of the further dose', undone(dads, 4), [1]],
    ['a correction of the first dose', edit(moms, doneAt(0), 4), [0, 6]],
    ['a correction of the further dose', edit(dads, doneAt(9), 4), [1, 9]],
  ])('%s, made before hearing of the other, changes that dose alone', (_name, late, minutes) => {
    expect(minutesOf(afterPushes(moms, dads, late, moms, dads))).toEqual(minutes);
  });

  test.each([
    ['two doses', dads],
    ['one dose', dadsSoonAfter],
  ])('late pushes do not bring back %s after an Undo', (_name, second) => {
    const cleared = undone(afterPushes(moms, second), 4);

    expect(minutesOf(afterPushes(cleared, second, moms))).toEqual([]);
  });

  test('a late push adds no dose once the time of the one act is corrected', () => {
    const corrected = edit(afterPushes(moms, dadsSoonAfter), doneAt(20), 4);

    expect(minutesOf(afterPushes(corrected, dadsSoonAfter, moms))).toEqual([20]);
  });
});

describe('a conflict', () => {
  const moms = edit(patient, { weightKg: 18 }, 2);
  const dads = edit(patient, { weightKg: 19 }, 3);

  test('goes to the later change', () => {
    expect(afterPushes(dads, moms).data.weightKg).toBe(19);
  });

  test('is found on both phones', () => {
    const conflicts = [{ partName: 'weightKg', replaced: moms }];

    expect(findConflicts(moms, dads)).toEqual(conflicts);
    expect(findConflicts(afterPushes(moms, dads), moms)).toEqual(conflicts);
  });

  test('is found where both changes have the same revision', () => {
    expect(findConflicts(moms, edit(patient, { weightKg: 19 }, 2))).toHaveLength(1);
  });

  test('is found where one phone deleted what the other edited', () => {
    const noted = edit(dose, { note: 'In yoghurt' }, 3);

    expect(findConflicts(edit(dose, { removedAt: LATER }, 2), noted)).toEqual([
      { partName: 'removedAt', replaced: noted },
    ]);
  });

  test.each([
    ['saw the first', edit(moms, { weightKg: 19 }, 3)],
    ['is to another field', edit(patient, { name: 'Maya Rose' }, 3)],
    ['says the same', edit(patient, { weightKg: 18 }, 3)],
  ])('is not found where the second change %s', (_name, second) => {
    expect(findConflicts(second, moms)).toEqual([]);
  });
});

test('any edits give the same record, in any order and however often each arrives', () => {
  const facts = fc.oneof(
    fc.record({ note: fc.constantFrom('', 'a', 'b') }),
    fc.record({ symptoms: fc.subarray(['itchy_skin', 'hives', 'wheeze']) }),
    fc.record({ outcome: fc.constantFrom(null, 'settled', 'hospital') }),
  );
  const steps = fc.array(fc.tuple(fc.nat(), facts), { maxLength: 8 });
  const content = ({ data }) => ({ ...data, symptoms: [...data.symptoms].sort() });

  const converges = fc.property(steps, fc.array(fc.nat()), (changes, repeats) => {
    const versions = [reaction];
    for (const [from, change] of changes) {
      versions.push(edit(versions[from % versions.length], change, versions.length + 1));
    }
    const repeated = repeats.map((index) => versions[index % versions.length]);

    expect(content(afterPushes(...repeated, ...[...versions].reverse(), ...repeated))).toEqual(
      content(afterPushes(...versions)),
    );
  });
  fc.assert(converges, { seed: 1, numRuns: 100 });
});

import { LIMITS } from '@smidgen/core';
import {
  actionDoneAt,
  aMedication,
  aReminder,
  dailyDoses,
  reactionAt,
  sampleId,
} from '@smidgen/dev/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  aDose,
  dataIn,
  edited,
  EVENING,
  maya,
  newPhone,
  record,
  setUpApi,
  START,
  STORAGES,
  theo,
  times,
} from '../harness';

const newPatient = () => edited(maya, { id: sampleId() });
const newReminder = () => record('reminder', aReminder('19:00'));
const newMedication = () => record('medication', aMedication());
const outcomes = (results) => results.map(({ outcome }) => outcome);

describe.each(STORAGES)('the stated limits, on %s', (storage) => {
  const api = setUpApi(storage);
  let phone;
  beforeEach(async () => {
    phone = await newPhone(api);
    await phone.push(maya);
  });

  test('a body over 1 MB is refused', async () => {
    const { body } = await phone.post('/sync', { records: ['x'.repeat(1_000_000)] }).expect(413);

    expect(body).toEqual({ code: 'too_large', message: 'A request can be at most 1 MB.' });
  });

  test('a record over 64 kB is refused', async () => {
    const actionsDone = times(40, () => actionDoneAt(EVENING, { text: 'x'.repeat(2000) }));

    expect(await phone.push(record('entry', reactionAt(EVENING, { actionsDone })))).toEqual([
      { outcome: 'refused', message: 'This is too large to store. A record holds at most 64 kB.' },
    ]);
  });

  test('a day holds 200 entries and no more', async () => {
    await phone.push(...times(LIMITS.entriesPerDay - 1, () => aDose()));

    expect(await phone.push(aDose(), aDose())).toMatchObject([
      { outcome: 'stored' },
      { outcome: 'refused', message: 'A patient’s log holds at most 200 entries for one day.' },
    ]);
  });

  test('an entry of a full day can still be sent again, and edited', async () => {
    const doses = times(LIMITS.entriesPerDay, () => aDose());
    await phone.push(...doses);

    const results = await phone.push(doses[0], edited(doses[1], { note: 'With yoghurt' }));

    expect(outcomes(results)).toEqual(['stored', 'stored']);
  });

  test('an entry takes 100 notes and no more', async () => {
    const aNote = () => aDose({ kind: 'added_note', entryId: 'dose-1', note: 'Fine since' });
    await phone.push(...times(LIMITS.notesPerEntry - 1, aNote));

    expect(await phone.push(aNote(), aNote())).toMatchObject([
      { outcome: 'stored' },
      { outcome: 'refused', message: 'An entry can have at most 100 notes.' },
    ]);
  });

  test('an entry can be changed 300 times and no more', async () => {
    const dose = aDose();
    const version = (index) => edited(dose, { note: `Try ${index}` }, index + 1);
    await phone.push(...times(LIMITS.versionsPerEntry, version));

    const results = await phone.push(version(300), version(301));

    expect(outcomes(results)).toEqual(['stored', 'refused']);
  });

  test('a push holds 500 records', async () => {
    const doses = dailyDoses(500, EVENING).map((dose) => record('entry', dose));

    expect(outcomes(await phone.push(...doses))).toEqual(times(500, () => 'stored'));
  });

  test('a push of 501 records is refused', async () => {
    const { body } = await phone.post('/sync', { records: times(501, () => maya) }).expect(400);

    expect(body.message).toBe('Send at most 500 records at a time.');
  });

  test('a note holds 2,000 characters and no more', async () => {
    const results = await phone.push(
      aDose({ note: 'x'.repeat(2000) }),
      aDose({ note: 'x'.repeat(2001) }),
    );

    expect(outcomes(results)).toEqual(['stored', 'refused']);
    expect(results[1].message).toContain('at most 2000 characters');
  });

  test.each([
    ['An account holds at most 20 patients.', 19, newPatient],
    ['A patient can have at most 12 reminders.', 12, newReminder],
    ['A patient can have at most 20 medications.', 20, newMedication],
  ])('%s', async (message, room, make) => {
    const results = await phone.push(...times(room + 1, make));

    expect(results.pop()).toEqual({ outcome: 'refused', message });
    expect(outcomes(results)).not.toContain('refused');
  });

  test('pushes at the same time cannot pass a limit together', async () => {
    await Promise.all(times(25, () => phone.push(newPatient())));

    expect(dataIn(await phone.pull(), 'patient')).toHaveLength(20);
  });

  describe('with 12 reminders', () => {
    const reminders = times(12, newReminder);
    const removal = edited(reminders[0], { removedAt: START });
    beforeEach(async () => {
      await phone.push(...reminders);
    });

    test('one can still be edited', async () => {
      const results = await phone.push(edited(reminders[0], { enabled: false }));

      expect(outcomes(results)).toEqual(['stored']);
    });

    test('a removal makes room, even from later in the same push', async () => {
      expect(outcomes(await phone.push(newReminder(), removal))).toEqual(['stored', 'stored']);
    });

    test('a late retry of a removed one is told of the removal, and not of the limit', async () => {
      await phone.push(removal, newReminder());

      expect(outcomes(await phone.push(reminders[0]))).toEqual(['superseded']);
    });

    test('a sibling has room of their own', async () => {
      const results = await phone.push(theo, edited(newReminder(), { patientId: theo.data.id }));

      expect(outcomes(results)).toEqual(['stored', 'stored']);
    });
  });
});

import {
  doseQuestion,
  howItWent,
  logItems,
  newEntryBase,
  recordDoseOutcome,
  saveEntries,
} from '@smidgen/core';
import { MAYA_ID, aChart, reactionAt, takenAt } from '@smidgen/dev/samples';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { addMinutes, subHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import {
  aFamily,
  aFamilyWithTwoPhones,
  answerWith,
  loseTheReply,
  NOW,
  syncInTurn,
} from './harness';

const dose = takenAt(NOW);

const twoPhones = () => aFamilyWithTwoPhones({ charts: [aChart({ entries: [dose] })] });

test('two phones agree on the later of two edits, though it syncs first', async () => {
  const { phone, other, clock } = await twoPhones();
  await phone.save({ ...dose, note: 'Earlier' });
  clock.moveTo(addMinutes(NOW, 1));
  await other.save({ ...dose, note: 'Later' });

  await other.sync();
  await phone.sync();

  expect(phone.storedAs(dose).record).toEqual(other.storedAs(dose).record);
  expect(phone.log).toMatchObject([{ note: 'Later' }]);
});

test('two phones still send an edit that has lost, for the server to keep', async () => {
  const { phone, other, clock } = await twoPhones();
  await phone.save({ ...dose, note: 'Earlier' });
  clock.moveTo(addMinutes(NOW, 1));
  await other.save({ ...dose, note: 'Later' });
  await other.sync();

  let sent;
  phone.interceptNext('POST /sync', (forward, { body }) => {
    sent = body;
    return forward();
  });
  await phone.sync();

  expect(sent).toContain('Earlier');
});

test('two phones lose no edit to a slow clock', async () => {
  const { syncedPhone, serverLog } = await twoPhones();
  const slow = await syncedPhone(createMovableClock(subHours(NOW, 3), { frozen: true }));

  await slow.save({ ...dose, note: 'From the slow phone' });
  await slow.sync();

  expect(await serverLog()).toMatchObject([{ note: 'From the slow phone' }]);
});

test('two phones each hold one copy of an entry that an edit moved to another month', async () => {
  const { phone, other } = await twoPhones();
  const moved = takenAt(new Date(2026, 11, 31, 23), { id: dose.id });

  await phone.save(moved);
  await phone.sync();
  await other.sync();
  await other.restart();

  expect(phone.log).toEqual([moved]);
  expect(other.log).toEqual([moved]);
});

function changeMaya(phone, facts, openedOn?) {
  return phone.actions.record(MAYA_ID, ({ patient }) => ({
    ok: true,
    changes: [{ type: 'patient', data: { ...patient, ...facts } }],
    openedOn,
  }));
}

const replacedOn = (phone) =>
  phone.state.sync.conflicted.flatMap(({ conflicts }) =>
    conflicts.map((each) => each.replaced.data),
  );

test('a weight from one phone and a name from the other are both kept, and nobody is told', async () => {
  const { phone, other } = await twoPhones();
  await changeMaya(phone, { weightKg: 19 });
  await changeMaya(other, { name: 'Maya Rose' });

  await syncInTurn(phone, other, phone);

  expect(phone.chart.patient).toMatchObject({ weightKg: 19, name: 'Maya Rose' });
  expect(other.chart.patient).toEqual(phone.chart.patient);
  expect([...replacedOn(phone), ...replacedOn(other)]).toEqual([]);
});

test('a deletion stands though the other phone edits the note later', async () => {
  const { phone, other, clock, serverLog } = await twoPhones();
  await phone.save({ ...dose, removedAt: NOW.toISOString() });
  clock.moveTo(addMinutes(NOW, 1));
  await other.save({ ...dose, note: 'In yoghurt' });

  await syncInTurn(phone, other);

  expect(await serverLog()).toMatchObject([{ removedAt: NOW.toISOString(), note: 'In yoghurt' }]);
});

test('a change back is not lost after a push whose reply was', async () => {
  const { phone, serverLog } = await twoPhones();
  await phone.save({ ...dose, note: 'Wrong child' });
  phone.interceptNext('POST /sync', loseTheReply);
  await phone.sync();

  await phone.save(dose);
  await phone.sync();

  expect(await serverLog()).toEqual([dose]);
  expect(replacedOn(phone)).toEqual([]);
});

test('a change back is not lost when it is made during the push', async () => {
  const { phone, serverLog } = await twoPhones();
  await phone.save({ ...dose, note: 'Wrong child' });
  phone.interceptNext('POST /sync', async (forward) => {
    await phone.save(dose);
    return forward();
  });

  await syncInTurn(phone, phone);

  expect(await serverLog()).toEqual([dose]);
});

test('the other phone’s hold applies here though this phone’s own edit can’t be sent', async () => {
  const mild = reactionAt(NOW, { tier: 'mild' });
  const { phone, other } = await aFamilyWithTwoPhones({ charts: [aChart({ entries: [mild] })] });
  await phone.save({ ...mild, note: 'At dinner' });
  await other.save({ ...mild, tier: 'severe', holdCause: 'severe' });

  phone.interceptNext('POST /sync', answerWith(503));
  await syncInTurn(other, phone);

  expect(phone.log).toMatchObject([{ note: 'At dinner', holdCause: 'severe' }]);
});

describe('with a form open while the other phone’s weight arrives', () => {
  async function saveFormWith(facts) {
    const { phone, other } = await twoPhones();
    const filledIn = phone.chart.patient;
    const openedOn = [...phone.state.patients[0].buckets.values()];
    await changeMaya(other, { weightKg: 19 });
    await syncInTurn(other, phone);
    await changeMaya(phone, { ...filledIn, ...facts }, openedOn);
    return phone;
  }

  test('an untouched weight field does not undo it', async () => {
    const phone = await saveFormWith({ name: 'Maya Rose' });

    expect(phone.chart.patient).toMatchObject({ weightKg: 19, name: 'Maya Rose' });
  });

  test('a typed weight replaces it, and the user is told', async () => {
    const phone = await saveFormWith({ weightKg: 17 });

    expect(phone.chart.patient.weightKg).toBe(17);
    expect(replacedOn(phone)).toMatchObject([{ weightKg: 19 }]);
  });
});

describe('when both phones change the weight', () => {
  async function afterConflict() {
    const family = await twoPhones();
    const { phone, other, clock } = family;
    await changeMaya(phone, { weightKg: 18 });
    clock.moveTo(addMinutes(NOW, 1));
    await changeMaya(other, { weightKg: 19 });
    await syncInTurn(phone, other, phone);
    return family;
  }

  test('both are told what was replaced, also after a restart', async () => {
    const { phone, other } = await afterConflict();

    await phone.restart();

    expect(replacedOn(phone)).toMatchObject([{ weightKg: 18 }]);
    expect(replacedOn(other)).toMatchObject([{ weightKg: 18 }]);
  });

  test('each is told once', async () => {
    const { phone, other } = await afterConflict();

    await phone.actions.dismissConflict(phone.state.sync.conflicted[0].conflicts[0]);
    await changeMaya(other, { name: 'Maya Rose' });
    await syncInTurn(other, phone);

    expect(replacedOn(phone)).toEqual([]);
  });
});

describe('when one parent answers "Spat it out", and the other "Fine" before hearing of it', () => {
  const answer = (phone, outcome) =>
    phone.actions.record(MAYA_ID, (chart, context) =>
      recordDoseOutcome(chart, { doseId: dose.id, outcome }, context),
    );
  const answerOn = (phone) => doseQuestion(phone.chart, addMinutes(NOW, 5)).answer.outcome;
  const clinicRows = (entries) => logItems(aChart({ entries }), NOW, 'clinic').map(howItWent);

  async function afterBothAnswers() {
    const family = await twoPhones();
    const { phone, other, clock } = family;
    await answer(phone, 'spat_out');
    clock.moveTo(addMinutes(NOW, 1));
    await answer(other, 'fine');
    await syncInTurn(phone, other, phone);
    return family;
  }

  test('both phones say that it was spat out', async () => {
    const { phone, other } = await afterBothAnswers();

    expect([phone, other].map(answerOn)).toEqual(['spat_out', 'spat_out']);
  });

  test('the clinic reads that it was spat out', async () => {
    const { serverLog } = await afterBothAnswers();

    expect(clinicRows(await serverLog())).toEqual(['Spat it out']);
  });

  test('a parent who has seen that answer can still correct it', async () => {
    const { phone, other, serverLog } = await afterBothAnswers();

    await answer(other, 'fine');
    await syncInTurn(other, phone);

    expect(answerOn(phone)).toBe('fine');
    expect(clinicRows(await serverLog())).toEqual(['Fine']);
  });
});

describe('a phone’s name', () => {
  test('is stamped on the entries that it makes', async () => {
    const { phone } = await aFamily();
    await phone.actions.setPhoneName('Dad');

    await phone.actions.record(MAYA_ID, (_chart, context) =>
      saveEntries({ ...dose, ...newEntryBase(MAYA_ID, context) }),
    );

    expect(phone.log).toMatchObject([{ authorName: 'Dad' }]);
  });

  test('reaches the server again after a new sign-in', async () => {
    const { phone, login } = await aFamily();
    await phone.actions.setPhoneName('Dad');
    await phone.sync();

    await phone.actions.signIn(login);
    await phone.sync();

    const { phones } = await phone.actions.listPhones();
    expect(phones.find((each) => each.isThisPhone).name).toBe('Dad');
  });
});

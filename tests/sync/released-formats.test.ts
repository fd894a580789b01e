import { RECORD_FORMAT, activeHold, checkStage, daysFromTo, upgradeRecord } from '@smidgen/core';
import { MAYA_ID, aChart, takenAt } from '@smidgen/dev/samples';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { describe, expect, test } from 'vitest';
import { NOW, aFamily } from './harness';
import { Phone } from './harness/phone';
// What a released app wrote, with one of each kind of record. Never edit it: migrate it.
import versionOne from './released/version-1.json';

const FROZEN_AT = new Date('2027-01-07T19:30:00.000Z');
const LOCAL = Object.keys(versionOne).find((key) => key.endsWith('local'));
const mayasKey = (name) => LOCAL.replace('local', name);
const JANUARY = mayasKey('records/log/2027-01');

async function offlinePhoneHolding(values) {
  const phone = new Phone('http://localhost', createMovableClock(FROZEN_AT, { frozen: true }));
  for (const [key, value] of Object.entries(values)) {
    await phone.storage.write(key, JSON.stringify(value));
  }
  await phone.restart({ online: false });
  return phone;
}

describe('storage in format version 1', () => {
  test('opens with no unreadable key', async () => {
    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.patientNames).toEqual(['Maya']);
    expect(phone.state.sync.recovery).toBe('none');
  });

  test('keeps every entry whole', async () => {
    const entries = Object.values(versionOne)
      .flatMap(({ data }) => data)
      .filter((stored) => stored?.record?.type === 'entry')
      .map(({ record }) => upgradeRecord(record, 1).data);

    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.log).toHaveLength(14);
    expect(entries.map((entry) => phone.storedAs(entry).record.data)).toMatchObject(entries);
  });

  test('keeps the amounts of its doses', async () => {
    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.log.filter(({ kind }) => kind === 'dose')).toMatchObject([
      { stepNumber: 4, foods: [{ name: 'Peanut', plannedMg: 20, advisedMg: 10, takenMg: 10 }] },
      { stepNumber: 1, foods: [{ name: 'Peanut', plannedMg: 3, advisedMg: 3, takenMg: 3 }] },
    ]);
  });

  test('still has its unsynced dose to send', async () => {
    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.state.sync.pendingCount).toBe(1);
  });

  test('is written in the current format at the next save, with nothing lost', async () => {
    const phone = await offlinePhoneHolding(versionOne);
    await phone.save({ ...phone.log.findLast(({ kind }) => kind === 'dose'), note: 'Edited' });
    const { log } = phone;

    await phone.restart({ online: false });

    expect(phone.storage.values.get(JANUARY)).toContain('Edited');
    expect(JSON.parse(phone.storage.values.get(JANUARY)).version).toBe(RECORD_FORMAT);
    expect(phone.log).toEqual(log);
  });

  test('finishes a save that was left in its journal', async () => {
    const { [JANUARY]: january, ...others } = versionOne;
    const journal = { version: 1, data: { records: january.data, pageNames: ['log/2027-01'] } };

    const phone = await offlinePhoneHolding({ ...others, [mayasKey('journal')]: journal });

    expect(phone.log).toEqual(expect.arrayContaining((await offlinePhoneHolding(versionOne)).log));
  });

  test('resumes its open reaction', async () => {
    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.state.locals[MAYA_ID].openReaction.symptoms).toEqual(['itchy_mouth']);
  });

  test('keeps its emergency number', async () => {
    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.state.preferences.emergencyNumber).toBe('112');
  });
});

describe('a safety check of release 1.0, with a "yes" that defers', () => {
  const values = structuredClone(versionOne);
  const { safetyCheck, seenPlan } = values[LOCAL].data;
  safetyCheck.yesRuleIds = ['vaccination'];

  test('has to be taken again', async () => {
    const phone = await offlinePhoneHolding(values);

    expect(checkStage(phone.chart, seenPlan, FROZEN_AT).kind).toBe('questions');
  });

  test('adds nothing to the log', async () => {
    const phone = await offlinePhoneHolding(values);

    expect(phone.log).toEqual((await offlinePhoneHolding(versionOne)).log);
  });
});

/** A format 1 bucket, with a copy of the sample's first entry of that kind on each day. */
function bucketOfCopies(kind, days) {
  const stored = Object.values(versionOne)
    .flatMap(({ data }) => data)
    .find((it) => it.record?.data.kind === kind);
  const { id, day } = stored.record.data;
  const copyOn = (newDay) => JSON.stringify(stored).replaceAll(day, newDay).replace(id, newDay);
  return { version: 1, data: days.map((newDay) => JSON.parse(copyOn(newDay))) };
}

test('a hold that release 1.0 stored years ago is carried over', async () => {
  const phone = await offlinePhoneHolding({
    ...versionOne,
    [mayasKey('records/standing/2023')]: bucketOfCopies('reaction', ['2023-05-01']),
    [mayasKey('records/log/2026-11')]: bucketOfCopies(
      'dose',
      daysFromTo('2026-11-01', '2026-11-30'),
    ),
  });

  await phone.restart({ online: false });

  expect(phone.storage.values.has(mayasKey('carry-over'))).toBe(true);
  expect(activeHold(phone.chart, FROZEN_AT).keys).toEqual(['2023-05-01:epinephrine']);
});

test('what release 1.0 dropped from a pulled record is fetched again', async () => {
  const dose = takenAt(NOW, { note: 'With yogurt' });
  const { phone } = await aFamily({ charts: [aChart({ entries: [dose] })] });
  for (const [key, text] of phone.storage.values) {
    phone.storage.values.set(
      key,
      text.replace('With yogurt', '').replace(',"rereadFrom":null', ''),
    );
  }

  await phone.restart();
  await phone.sync();

  expect(phone.log).toEqual([dose]);
});

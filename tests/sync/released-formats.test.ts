import { MAYA_ID } from '@smidgen/dev/samples';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { describe, expect, test } from 'vitest';
import { NOW } from './harness';
import { Phone } from './harness/phone';
// What a released app wrote, with one of each kind of record. Never edit it: migrate it.
import versionOne from './released/version-1.json';

async function offlinePhoneHolding(values) {
  const phone = new Phone('http://localhost', createMovableClock(NOW, { frozen: true }));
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
    expect(phone.state.sync.damage).toBe('none');
  });

  test('keeps every entry whole', async () => {
    const entries = Object.values(versionOne)
      .flatMap(({ data }) => data)
      .filter((stored) => stored?.record?.type === 'entry')
      .map(({ record }) => record.data);

    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.log).toHaveLength(14);
    expect(entries.map((entry) => phone.storedAs(entry).record.data)).toMatchObject(entries);
  });

  test('still has its unsynced dose to send', async () => {
    const phone = await offlinePhoneHolding(versionOne);

    expect(phone.state.sync.pendingCount).toBe(1);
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

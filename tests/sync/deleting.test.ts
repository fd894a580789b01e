import { MAYA_ID, THEO, aChart, dailyDoses, takenAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { aFamily, aFamilyWithTwoPhones, answerWith, atEveryKillPoint, NOW } from './harness';

const storedText = (phone) => [...phone.storage.values.values()].join();

test('deleting a patient offline erases them from the phone at once', async () => {
  const { phone } = await aFamily({ charts: [aChart(), aChart({ patient: THEO })] });
  phone.services.network.setOnline(false);

  await phone.actions.deletePatient(MAYA_ID);

  expect(phone.patientNames).toEqual(['Theo']);
  expect(storedText(phone)).not.toContain('Maya');
});

test('a deletion made offline reaches the server after a restart', async () => {
  const { phone, serverRecords } = await aFamily();
  phone.services.network.setOnline(false);
  await phone.actions.deletePatient(MAYA_ID);

  await phone.restart();
  await phone.sync();

  expect(await serverRecords()).toEqual([]);
});

test('a pull that was under way does not bring a deleted patient back', async () => {
  const { phone, writeOnServer } = await aFamily();
  await writeOnServer({ type: 'patient', data: { ...aChart().patient, weightKg: 24 } });

  phone.interceptNext('GET /sync', async (forward) => {
    await phone.actions.deletePatient(MAYA_ID);
    return forward();
  });
  await phone.sync();

  expect(storedText(phone)).not.toContain('Maya');
});

test('a late push for a deleted patient drops them from that phone too', async () => {
  const { phone, syncedPhone, serverRecords } = await aFamily();
  const late = await syncedPhone();
  await late.save(takenAt(NOW));
  await phone.actions.deletePatient(MAYA_ID);
  await phone.sync();

  late.interceptNext('GET /sync', answerWith(503));
  await late.sync();

  expect(late.patientNames).toEqual([]);
  expect(await serverRecords()).toEqual([]);
});

test('a deletion killed at any write leaves the whole patient or no trace', async () => {
  const entries = dailyDoses(10, NOW);
  const { syncedPhone } = await aFamily({ charts: [aChart({ entries })] });

  await atEveryKillPoint(async (runUntilKilled) => {
    const phone = await syncedPhone();

    const { ok } = await runUntilKilled(phone, () => phone.actions.deletePatient(MAYA_ID));

    await phone.restart();
    expect(phone.log).toEqual(ok ? [] : entries);
    expect(storedText(phone).includes('Peanut')).toBe(!ok);
  });
});

test('a wrong password deletes nothing', async () => {
  const { phone } = await aFamily();

  const outcome = await phone.actions.deleteAccount('not the password');

  expect(outcome).toMatchObject({ ok: false, field: 'password' });
  expect(phone.patientNames).toEqual(['Maya']);
});

test('a deleted account leaves nothing on the phone, wherever the app is killed', async () => {
  await atEveryKillPoint(async (runUntilKilled) => {
    const { phone, login } = await aFamily();

    await runUntilKilled(phone, () => phone.actions.deleteAccount(login.password));

    await phone.restart();
    await phone.sync();
    expect([...phone.storage.values, ...phone.keychain.values]).toEqual([]);
  });
});

test('a second phone drops a deleted account at its next sync', async () => {
  const { phone, other, login } = await aFamilyWithTwoPhones();
  await phone.actions.deleteAccount(login.password);

  await other.sync();

  expect(other.state.account).toBeNull();
  expect(other.storage.values.size).toBe(0);
});

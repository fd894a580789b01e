import { startReaction } from '@smidgen/core';
import { MAYA_ID, THEO, aChart, sampleId, takenAt } from '@smidgen/dev/samples';
import { addMinutes } from 'date-fns';
import { describe, expect, test, vi } from 'vitest';
import { NOW, aFamily, answerWith, atEveryKillPoint, loseTheReply } from './harness';

const TOKEN_EXPIRED = addMinutes(NOW, 16);

describe('with an expired access token', () => {
  test('calls that fail together share one refresh, and go through', async () => {
    const { phone, clock } = await aFamily();
    clock.moveTo(TOKEN_EXPIRED);

    const outcomes = await Promise.all([phone.sync(), phone.actions.refreshSubscription()]);

    expect(outcomes).toEqual([{ ok: true }, { ok: true }]);
    expect(phone.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['whose reply is lost', loseTheReply],
    ['that meets a server fault', answerWith(503)],
    ['that is throttled', answerWith(429)],
  ])('a refresh %s is no sign-out', async (_, fault) => {
    const { phone, clock } = await aFamily();
    clock.moveTo(TOKEN_EXPIRED);

    phone.interceptNext('POST /auth/refresh', fault);
    await phone.sync();

    expect(await phone.sync()).toEqual({ ok: true });
  });

  test('new tokens that cannot be stored are no sign-out', async () => {
    const { phone, clock } = await aFamily();
    clock.moveTo(TOKEN_EXPIRED);
    phone.keychain.failWrites = /./;
    await phone.sync();

    phone.keychain.failWrites = null;
    await phone.restart();

    expect(await phone.sync()).toEqual({ ok: true });
  });
});

describe('when the server refuses the refresh', () => {
  async function signedOutElsewhere() {
    const family = await aFamily();
    const login = { ...family.login, password: 'a brand new password' };
    const other = await family.syncedPhone();
    const change = { currentPassword: family.login.password, newPassword: login.password };
    await other.actions.changePassword(change);
    return { ...family, login };
  }

  test('the phone signs out', async () => {
    const { phone } = await signedOutElsewhere();

    await phone.sync();

    expect(phone.state).toMatchObject({ account: null, patients: [] });
  });

  test('it still knows that, and what is unsent, after a restart', async () => {
    const { phone, login } = await signedOutElsewhere();
    await phone.save(takenAt(NOW));
    await phone.sync();

    await phone.restart();

    expect((await phone.actions.listKeptCopies()).copies).toMatchObject([
      { email: login.email, wasForced: true, unsentCount: 1 },
    ]);
  });

  test('the user can remove the phone’s copy', async () => {
    const { phone, accountId } = await signedOutElsewhere();
    await phone.sync();

    await phone.actions.removeKeptCopy(accountId);

    expect(await phone.storage.keys()).toEqual([]);
  });

  test('the sign-out waits for a screen that asks it to', async () => {
    const { phone } = await signedOutElsewhere();
    const endDelay = phone.actions.delaySignOut();

    await phone.sync();
    expect(phone.state.account).not.toBeNull();

    endDelay();
    await phone.sync();
    expect(phone.state.account).toBeNull();
  });

  test('an unsynced dose is sent after the next sign-in', async () => {
    const { phone, login, serverLog } = await signedOutElsewhere();
    const dose = takenAt(NOW);
    await phone.save(dose);
    await phone.sync();

    await phone.actions.signIn(login);
    await phone.sync();

    expect(await serverLog()).toEqual([dose]);
  });

  test('the sign-out waits for an open reaction', async () => {
    const { phone } = await signedOutElsewhere();
    const openReaction = startReaction({ now: NOW, newId: sampleId });
    await phone.actions.setPatientLocal(MAYA_ID, { openReaction });

    await phone.sync();

    expect(phone.chart.phone.reactionDraft).toEqual(openReaction);
  });
});

describe('with two accounts on one phone', () => {
  async function twoAccounts() {
    const family = await aFamily();
    const neighbours = await family.addFamily({ charts: [aChart({ patient: THEO })] });
    return { ...family, neighbours };
  }

  test('the second sees nothing of the first', async () => {
    const { phone, neighbours } = await twoAccounts();
    await phone.save(takenAt(NOW));

    await phone.actions.signOut();
    await phone.actions.signIn(neighbours.login);
    await phone.sync();

    expect(phone.patientNames).toEqual(['Theo']);
    expect(phone.requests).not.toContain('POST /sync');
  });

  test('a sync that outlives its sign-in sends and shows nothing', async () => {
    const { phone, neighbours } = await twoAccounts();
    await phone.save(takenAt(NOW));

    phone.interceptNext('GET /sync', async (forward) => {
      const reply = await forward();
      await phone.actions.signIn(neighbours.login);
      return reply;
    });
    await phone.sync();

    expect(phone.requests).not.toContain('POST /sync');
    expect(phone.state).toMatchObject({ account: { id: neighbours.accountId }, patients: [] });
  });

  test('a late refresh does not replace the second account’s tokens', async () => {
    const { phone, clock, neighbours } = await twoAccounts();
    clock.moveTo(TOKEN_EXPIRED);

    phone.interceptNext('POST /auth/refresh', async (forward) => {
      const reply = await forward();
      await phone.actions.signIn(neighbours.login);
      return reply;
    });
    await phone.sync();
    await phone.restart();
    await phone.sync();

    expect(phone.patientNames).toEqual(['Theo']);
  });

  test('a change of account killed at any write never mixes them', async () => {
    const { syncedPhone, accountId, neighbours } = await twoAccounts();
    const patientsOf = { [accountId]: ['Maya'], [neighbours.accountId]: ['Theo'] };

    await atEveryKillPoint(async (runUntilKilled) => {
      const phone = await syncedPhone();

      await runUntilKilled(phone, () => phone.actions.signIn(neighbours.login));

      await phone.restart();
      await phone.sync();
      expect(phone.patientNames).toEqual(patientsOf[phone.state.account?.id] ?? []);
    });
  });
});

test('tokens that cannot be read just now are no sign-out', async () => {
  const { phone } = await aFamily();
  phone.keychain.failReads = /./;
  await phone.restart();
  await phone.sync();

  phone.keychain.failReads = null;

  expect(await phone.sync()).toEqual({ ok: true });
});

test('a fresh install clears the tokens that the keychain kept', async () => {
  const { phone } = await aFamily();

  phone.storage.values.clear();
  await phone.restart();

  expect(phone.keychain.values.size).toBe(0);
});

test('signing out can remove the phone’s copy', async () => {
  const { phone } = await aFamily();

  await phone.actions.signOut({ removeCopy: true });

  expect(await phone.storage.keys()).toEqual([]);
});

test('signing out works offline', async () => {
  const { phone } = await aFamily();
  phone.services.network.setOnline(false);

  await phone.actions.signOut();
  await phone.restart();

  expect(phone.state.account).toBeNull();
});

test('a sign-in gives up after 10 seconds of silence', async () => {
  const { phone, login } = await aFamily();
  await phone.actions.signOut();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());

  const outcome = await phone.actions.signIn(login);

  expect(timeout).toHaveBeenCalledWith(10_000);
  expect(outcome).toMatchObject({ ok: false, message: "Can't reach the server, try again" });
});

test('the server hears that the disclaimer was accepted before sign-up', async () => {
  const { phone } = await aFamily();
  await phone.actions.setPreferences({ disclaimerAcceptedAt: NOW.toISOString() });

  await phone.actions.signUp({ email: 'new@example.com', password: 'a few plain words' });
  await phone.actions.syncNow();

  expect(phone.state.account.disclaimerAcceptedAt).toBe(NOW.toISOString());
});

import { expect, test } from 'vitest';
import { aFamily, loseTheReply } from './harness';

const newPassword = 'a whole new password';

test('a password change whose reply was lost is reported as done', async () => {
  const { phone, login } = await aFamily();
  phone.interceptNext('POST /account/change-password', loseTheReply);

  const outcome = await phone.actions.changePassword({
    currentPassword: login.password,
    newPassword,
  });

  expect(outcome).toEqual({ ok: true });
});

test('a reset whose reply was lost is reported as done', async () => {
  const { phone, login, server } = await aFamily();
  await phone.actions.requestPasswordReset(login.email);
  const [code] = server.sentMail.at(-1).text.match(/\d{8}/);
  phone.interceptNext('POST /auth/reset-confirm', loseTheReply);

  const outcome = await phone.actions.confirmPasswordReset({
    ...login,
    code,
    password: newPassword,
  });

  expect(outcome).toEqual({ ok: true });
});

test('with no answer at all, the phone does not claim that the change failed', async () => {
  const { phone, login } = await aFamily();
  phone.services.network.setOnline(false);

  const outcome = await phone.actions.changePassword({
    currentPassword: login.password,
    newPassword,
  });

  expect(outcome.message).toContain('may or may not have changed');
});

import { describe, expect, test, vi } from 'vitest';
import { newPhone, post, setUpApi } from './harness';

const email = 'dana@example.com';

describe('a mail server in trouble', () => {
  const send = vi.fn();
  const api = setUpApi('memory', () => ({ mailer: { send } }));

  test('a refusal is logged without the address, and the answer is the usual one', async () => {
    send.mockRejectedValue(Object.assign(new Error(`550 ${email} refused`), { code: 'EENVELOPE' }));
    await newPhone(api, { email });

    await post(api, '/auth/reset-request', { email }).expect(204);

    expect(JSON.parse(api.logLines[0])).toMatchObject({
      msg: 'mail not sent',
      errorCode: 'EENVELOPE',
    });
    expect(api.logLines.join('')).not.toContain(email);
  });

  test('silence does not hold the answer up, which would reveal the account', async () => {
    send.mockReturnValue(new Promise(() => {}));
    await newPhone(api, { email });

    await post(api, '/auth/reset-request', { email }).expect(204);
  });
});

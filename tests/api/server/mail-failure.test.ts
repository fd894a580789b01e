import { createSmtpMailer } from '@smidgen/api/src/mailer';
import { expect, test, vi } from 'vitest';
import { newPhone, post, setUpApi, withLongMailLimits } from '../harness';
import { startTcpServer } from '../harness/silent-servers';

const email = 'dana@example.com';
const api = setUpApi('memory');

const refuses = (socket) => {
  socket.write('220 Ready\r\n');
  socket.on('data', (line) =>
    socket.write(String(line).startsWith('RCPT') ? `550 ${email} is unknown\r\n` : '250 OK\r\n'),
  );
};
const neverGreets = () => {};
const hangsAfterGreeting = (socket) => socket.write('220 Ready\r\n');

const mailServerThat = async (behave) => `smtp://127.0.0.1:${await startTcpServer(behave)}`;

function sendMailTo(smtpUrl) {
  api.services.mailer = createSmtpMailer(smtpUrl, 'hello@smidgen.example');
}

const mailFailures = () => api.logLines.filter((line) => line.includes('mail not sent'));

test('a refusal is logged without the address, and a reset request is answered as usual', async () => {
  sendMailTo(withLongMailLimits(await mailServerThat(refuses)));
  await newPhone(api, { email });

  await post(api, '/auth/reset-request', { email }).expect(204);

  await expect.poll(mailFailures).toEqual([expect.stringContaining('EENVELOPE')]);
  expect(api.logLines.join('')).not.toContain(email);
});

test.each([
  ['/auth/reset-request', { email }, 204],
  ['/auth/sign-up', { email: 'new@example.com', password: 'three plain words' }, 201],
])('%s is answered while its mail still hangs', async (path, body, status) => {
  api.services.mailer = { send: vi.fn(() => new Promise(() => {})) };
  await newPhone(api, { email });

  await post(api, path, body).expect(status);

  expect(api.services.mailer.send).toHaveBeenCalledOnce();
});

test.each([
  ['refuses', refuses],
  ['never greets', neverGreets],
  ['hangs after its greeting', hangsAfterGreeting],
])(
  'a signed-in user who asks for a code is told when the mail server %s',
  async (_name, behave) => {
    sendMailTo(await mailServerThat(behave));
    const phone = await newPhone(api);

    const { body } = await phone.post('/account/email-code').expect(502);

    expect(body.code).toBe('mail_not_sent');
  },
);

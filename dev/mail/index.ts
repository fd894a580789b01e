import { once } from 'node:events';
import type { Mail } from '@smidgen/api/src/mailer';
import { portOf } from '@smidgen/api/src/http/listen';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface CaughtMail extends Mail {
  from: string;
}

interface MailCatcher {
  /** The value for SMTP_URL. */
  url: string;
  caught: CaughtMail[];
  close(): Promise<void>;
}

/** An SMTP server on loopback that delivers nothing. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const mail = { from: from?.text ?? '', to, subject, text };
        caught.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });

  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${portOf(server)}`,
    caught,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n\n${text.trim().replace(/^/gm, '  ')}\n`);
}

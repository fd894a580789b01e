import { createTransport } from 'nodemailer';
import { describeError, type Logger } from '../logger';

/** The defaults are minutes, for which a silent mail server would hold up a shutdown. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server does not take it. */
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS_MS }, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

/** For mail that a stranger can ask for: neither the wait nor a failure shows in the answer. */
export function sendInBackground(
  { mailer, logger }: { mailer: Mailer; logger: Logger },
  mail: Mail,
): void {
  mailer.send(mail).catch((error: unknown) => logger.error(describeError(error), 'mail not sent'));
}

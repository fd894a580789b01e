import { createTransport } from 'nodemailer';
import { ApiError } from './errors';
import { describeError, type Logger } from './logger';

/** The defaults are minutes. Whoever waits for a mail to go must hear back within 10 seconds. */
const TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 8000,
};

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

interface MailServices {
  mailer: Mailer;
  logger: Logger;
}

async function trySending({ mailer, logger }: MailServices, mail: Mail): Promise<boolean> {
  try {
    await mailer.send(mail);
    return true;
  } catch (error) {
    logger.error(describeError(error), 'mail not sent');
    return false;
  }
}

/** For mail that a stranger can ask for: the response reveals neither the delay nor a failure. */
export function sendInBackground(services: MailServices, mail: Mail): void {
  void trySending(services, mail);
}

/** For mail that a signed-in user waits for. If it is not sent, they are shown `message`. */
export async function sendOrRefuse(
  services: MailServices,
  mail: Mail,
  message: string,
): Promise<void> {
  if (!(await trySending(services, mail))) throw new ApiError(502, 'mail_not_sent', message);
}

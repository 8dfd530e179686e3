/** Sends plain-text mail by SMTP. */
import { createTransport } from 'nodemailer';

import { ApiError } from './http/errors';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has taken the mail, and otherwise throws `mailUnavailable`. */
  send(mail: Mail): Promise<void>;
}

// Short enough for the caller to hear of a silent SMTP server before the app gives up at 15 s.
const TIMEOUT_MS = 6_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (cause) {
        throw new ApiError('mailUnavailable', { cause });
      }
    },
  };
}

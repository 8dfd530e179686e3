/** Sends plain-text mail by SMTP. Never call it inside a transaction: queue the mail instead. */
import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same on every try, so that a mailbox can tell a second copy. */
  messageId?: string;
}

/** After `unconfirmed` the mail may have arrived all the same. */
export type Delivery =
  { ok: true } | { ok: false; problem: 'noSuchMailbox' | 'unconfirmed'; cause: unknown };

export interface Mailer {
  /** Waits up to `stepMs` for each of the SMTP server's answers. */
  send(mail: Mail, stepMs: number): Promise<Delivery>;
}

/** A status of 5.7 refuses the sender, as in "relaying denied", and says nothing of the address. */
function refusesMailbox(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^55[013](?![ -]5\.7\.)/.test(response);
}

export function smtpMailer(url: string, from: string): Mailer {
  return {
    async send(mail, stepMs) {
      const transport = createTransport({
        url,
        dnsTimeout: stepMs,
        connectionTimeout: stepMs,
        greetingTimeout: stepMs,
        socketTimeout: stepMs,
      });
      try {
        await transport.sendMail({ ...mail, from });
        return { ok: true };
      } catch (cause) {
        return {
          ok: false,
          problem: refusesMailbox(cause) ? 'noSuchMailbox' : 'unconfirmed',
          cause,
        };
      }
    },
  };
}

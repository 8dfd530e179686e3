/** A real SMTP server on loopback that keeps what it is sent, and delivers nothing. */
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../server/mail/mailer';

export interface CaughtMail extends Mail {
  /** The sign-in code in the mail, if it holds one. */
  code?: string;
}

export interface MailCatcher {
  port: number;
  url: string;
  /** Oldest first. */
  caught: CaughtMail[];
  lastTo(address: string): CaughtMail | undefined;
  /** The newest sign-in code. Queued mail, such as a voucher, may arrive after it. */
  codeFor(address: string): string | undefined;
  stop(): Promise<void>;
}

interface Options {
  port?: number;
  /** The sender is not answered until a promise that this returns has settled. */
  onMail?: (mail: CaughtMail) => unknown;
}

export async function startMailCatcher({ port = 0, onMail }: Options = {}): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    // An address under .invalid is refused with 550, like a mailbox that does not exist.
    onRcptTo: ({ address }, _, done) =>
      done(address.endsWith('.invalid') ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(async ({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const mail = { to: address, subject, text, code: text.match(/^\d{6}$/m)?.[0] };
            caught.push(mail);
            await onMail?.(mail);
          }
          done();
        }, done);
    },
  });
  // A sender that is killed in mid-mail is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const bound = (smtp.server.address() as AddressInfo).port;
  return {
    port: bound,
    url: `smtp://127.0.0.1:${bound}`,
    caught,
    lastTo: (address) => caught.findLast((mail) => mail.to === address),
    codeFor: (address) => caught.findLast((mail) => mail.to === address && mail.code)?.code,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

/** Shows caught mail as JSON on loopback, newest first. `?to=` narrows it to one address. */
export async function showCaughtMail({ caught }: MailCatcher, port: number): Promise<Server> {
  const server = createServer((request, response) => {
    const to = new URLSearchParams(request.url?.split('?')[1]).get('to');
    const mails = caught.filter((mail) => !to || mail.to === to).reverse();
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(JSON.stringify(mails, null, 2));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

/** Mail that follows a write. It commits with the write, and any server process then sends it. */
import { setTimeout as sleep } from 'node:timers/promises';

import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import type { Db } from '../db/database';
import type { Parts } from '../parts';
import type { Mail } from './mailer';

const TRYING_DAYS = 3;
const LONGEST_WAIT_MINUTES = 60;
const STEP_MS = 30_000;
/** Longer than all the steps of one sending, so a mail is taken over only from a dead process. */
const LEASE_MINUTES = 10;
const POLL_MS = 1000;

export async function queueMail(
  db: Db,
  uid: string,
  { subject, text }: Pick<Mail, 'subject' | 'text'>,
  now: Date
): Promise<void> {
  await db.run(
    'INSERT INTO mail_queue (user_id, subject, text, due_at, expires_at) VALUES ($1, $2, $3, $4, $5)',
    [uid, subject, text, now, addDays(now, TRYING_DAYS)]
  );
}

/** One statement, so no lock or connection is held while the mail is sent. */
function leaseNext(db: Db, now: Date): Promise<(Mail & { id: string; tries: number }) | undefined> {
  return db.first(
    `UPDATE mail_queue q SET due_at = $2, tries = tries + 1 FROM users u
     WHERE u.id = q.user_id AND q.id = (
       SELECT id FROM mail_queue WHERE due_at <= $1 AND expires_at > $1
       ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING q.id, q.tries, u.email AS "to", q.subject, q.text`,
    [now, addMinutes(now, LEASE_MINUTES)]
  );
}

/** False when no mail was due. */
async function sendNext({ db, mailer, clock, log, settings }: Parts): Promise<boolean> {
  const leased = await leaseNext(db, clock());
  if (!leased) return false;
  const { id, tries, ...mail } = leased;
  const messageId = `<${id}@${new URL(settings.PUBLIC_URL).hostname}>`;
  const delivery = await mailer.send({ ...mail, messageId }, STEP_MS);
  if (!delivery.ok) log.warn({ err: delivery.cause, tries }, 'queued mail could not be sent');

  if (delivery.ok || delivery.problem === 'noSuchMailbox') {
    await db.run('DELETE FROM mail_queue WHERE id = $1', [id]);
  } else {
    const dueAt = addMinutes(clock(), Math.min(2 ** (tries - 1), LONGEST_WAIT_MINUTES));
    await db.run('UPDATE mail_queue SET due_at = $2 WHERE id = $1', [id, dueAt]);
  }
  return true;
}

/** Sends what is due, one mail at a time. The result stops that, once the mail under way is done. */
export function workMailQueue(parts: Parts): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function work(): Promise<void> {
    while (!signal.aborted) {
      const busy = await sendNext(parts).catch((err: unknown) =>
        parts.log.warn({ err }, 'mail queue could not be read')
      );
      if (!busy) await sleep(POLL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const working = work();
  return () => {
    stopping.abort();
    return working;
  };
}

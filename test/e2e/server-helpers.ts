/** What browser tests do on the server's side. */
import { randomUUID } from 'node:crypto';

import { databaseUrl } from '../../dev/postgres';
import { type Db, openDatabase } from '../../server/db/database';
import { createLog } from '../../server/log';
import { apiClient, freshEmail, signInByMail } from '../server/client';
import { givePoints } from '../server/database';
import { API_URL, STACK } from './stack';

export { freshEmail } from '../server/client';
export { API_URL };

export const guest = apiClient(API_URL);

/** Tests share one server, so each marks what it writes there. */
export const unique = (text: string) => `${text} ${randomUUID().slice(0, 8)}`;

async function withDatabase<Result>(work: (db: Db) => Promise<Result>) {
  const db = openDatabase(databaseUrl(STACK.database), createLog());
  return work(db).finally(db.close);
}

/** The newest mail to an address. A sign-in code is caught before the call that sends it is answered. */
export async function lastMail(email: string) {
  const caught = await fetch(`http://127.0.0.1:${STACK.mailPort}/?to=${encodeURIComponent(email)}`);
  const [mail] = await caught.json();
  if (!mail) throw new Error(`No mail was sent to ${email}`);
  return mail;
}

/** Also resets the sign-in limits of each network, since every test's browser is on the same one. */
export async function lastCode(email: string): Promise<string> {
  await withDatabase((db) => db.run(`DELETE FROM rate_limits WHERE name = 'unused codes'`));
  return (await lastMail(email)).code;
}

async function makeOperator(email: string) {
  await withDatabase((db) => db.run('UPDATE users SET operator = true WHERE email = $1', [email]));
}

/** Signs a new account in over HTTP, and gives its `token`, `uid`, `email` and an API client. */
export async function createAccount({
  email = freshEmail(),
  displayName = undefined as string | undefined,
  termsAccepted = true,
  operator = false,
  points = 0,
} = {}) {
  const account = await signInByMail(API_URL, email, async (to) => (await lastMail(to)).code);
  await account.patch('/me', { displayName, termsAccepted: termsAccepted || undefined });
  if (operator) await makeOperator(email);
  if (points) await withDatabase((db) => givePoints(db, account.uid, points));
  return account;
}

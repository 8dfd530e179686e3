/** Sign-in codes. Nothing here looks at accounts, so known and unknown addresses fare alike. */
import { addMinutes } from 'date-fns/addMinutes';

import { CODE_MINUTES } from '../../src/lib/api/account';
import type { Language } from '../../src/lib/words/define';
import { translator } from '../../src/lib/words/translate';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { countUse, perDay, perHour, returnUse } from '../http/limits';
import type { Parts } from '../parts';
import { type KeyedHash, randomCode } from '../secrets';
import { signInMailWords } from './words';

const TRIES_PER_CODE = 5;
const DAILY_TRIES = { name: 'code tries a day', ...perDay(20) };
const SENDING_LIMITS = [
  { name: 'codes an hour', ...perHour(5) },
  { name: 'codes a day', ...perDay(15) },
];

const hashes = (hash: KeyedHash, email: string, code: string): Buffer[] => [
  hash(email),
  hash(`${email} ${code}`),
];

/** A mail that fails uses up none of the address's allowance, and leaves its last code valid. */
export async function sendCode(parts: Parts, email: string, language: Language): Promise<void> {
  for (const limit of SENDING_LIMITS) await countUse(parts, limit, email);
  const code = randomCode(6);
  const t = translator(signInMailWords, language);
  try {
    const text = t('text', { code, minutes: CODE_MINUTES });
    await parts.mailer.send({ to: email, subject: t('subject'), text });
  } catch (error) {
    for (const limit of SENDING_LIMITS) await returnUse(parts, limit, email);
    throw error;
  }
  await parts.db.run(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
    [...hashes(parts.hash, email, code), addMinutes(parts.clock(), CODE_MINUTES)]
  );
}

/** Commits a try before the code is compared, so that guesses sent at once all count. */
export async function countTry(parts: Parts, email: string): Promise<void> {
  const live = await parts.db.run(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email_hash = $1 AND expires_at > $2 AND tries < ${TRIES_PER_CODE}`,
    [parts.hash(email), parts.clock()]
  );
  if (!live) throw new ApiError('wrongCode');
  await countUse(parts, DAILY_TRIES, email);
}

export async function spendCode(
  db: Db,
  hash: KeyedHash,
  email: string,
  code: string
): Promise<void> {
  const spent = await db.run(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
    hashes(hash, email, code)
  );
  if (!spent) throw new ApiError('wrongCode');
}

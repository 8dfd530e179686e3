/** Sign-in codes. Nothing here looks at accounts, so known and unknown addresses fare alike. */
import { addMinutes } from 'date-fns/addMinutes';

import { CODE_MINUTES } from '../../src/lib/api/account';
import type { Language } from '../../src/lib/words/define';
import { translator } from '../../src/lib/words/translate';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';
import { countUses, returnUses, takeUse, type Use } from '../http/limits';
import type { Parts } from '../parts';
import { type KeyedHash, randomCode } from '../secrets';
import { type Asker, codeUses, guessUses, tryAtCode, unusedCode } from './allowances';
import { signInMailWords } from './words';

// Short enough for the caller to hear of a silent SMTP server before the app gives up at 15 s.
const MAIL_STEP_MS = 6_000;
const MOST_CODES_TRIED = 4;

export interface Guess extends Asker {
  code: string;
  attempt: string;
}

const codeHash = (hash: KeyedHash, email: string, code: string): Buffer => hash(`${email} ${code}`);

/**
 * Not queued, since the asker must hear of a wrong address and the code may not be stored. A mail
 * that fails uses up no allowance, and leaves the code before it valid.
 */
export async function sendCode(parts: Parts, asker: Asker, language: Language): Promise<void> {
  const { db, hash, mailer, clock } = parts;
  const { email, network } = asker;
  const uses = codeUses(asker);
  await countUses(parts, uses);

  const code = randomCode(6);
  const t = translator(signInMailWords, language);
  const text = t('text', { code, minutes: CODE_MINUTES });
  const delivery = await mailer.send({ to: email, subject: t('subject'), text }, MAIL_STEP_MS);
  await db.run(
    `INSERT INTO sign_in_codes (email_hash, network, mailed, code_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email_hash, network, mailed)
     DO UPDATE SET code_hash = $4, expires_at = $5, used_by = NULL`,
    [
      hash(email),
      network,
      delivery.ok,
      codeHash(hash, email, code),
      addMinutes(clock(), CODE_MINUTES),
    ]
  );
  if (delivery.ok) return;

  await returnUses(parts, uses);
  throw delivery.problem === 'noSuchMailbox'
    ? new ApiError('invalid', { fields: { email: delivery.problem } })
    : new ApiError('mailUnavailable', { cause: delivery.cause });
}

/**
 * Throws unless the code is right. The guess is counted before it is compared, so that guesses
 * sent at once all count. Gives what was counted.
 */
export async function checkGuess(parts: Parts, guess: Guess): Promise<Use[]> {
  const { db, hash, clock } = parts;
  // Other networks' codes too: a phone may change network while its owner reads the mail.
  const live = await db.rows<{ hash: Buffer }>(
    `SELECT code_hash AS hash FROM sign_in_codes
     WHERE email_hash = $1 AND expires_at > $2 AND coalesce(used_by = $3, true)
     ORDER BY network = $4 DESC, expires_at DESC LIMIT ${MOST_CODES_TRIED}`,
    [hash(guess.email), clock(), hash(guess.attempt), guess.network]
  );
  if (!live[0]) throw new ApiError('wrongCode');
  const thisTry = tryAtCode(guess, live[0].hash);
  if (!(await takeUse(parts, thisTry))) throw new ApiError('wrongCode');
  const uses = guessUses(guess, live.length);
  await countUses(parts, uses);

  const guessed = codeHash(hash, guess.email, guess.code);
  if (!live.some((code) => code.hash.equals(guessed))) throw new ApiError('wrongCode');
  return [thisTry, ...uses];
}

/** Closes the code to every other attempt. Gives what its asker no longer owes for it. */
export async function spendCode(db: Db, hash: KeyedHash, guess: Guess): Promise<Use[]> {
  const { email, code, attempt } = guess;
  const values = [hash(email), codeHash(hash, email, code), hash(attempt)];
  const CODE = 'email_hash = $1 AND code_hash = $2';
  const spent = await db.first<{ network: string; mailed: boolean }>(
    `UPDATE sign_in_codes SET used_by = $3 WHERE ${CODE} AND used_by IS NULL RETURNING network, mailed`,
    values
  );
  if (spent) return spent.mailed ? [unusedCode(spent.network)] : [];
  if (await db.run(`SELECT FROM sign_in_codes WHERE ${CODE} AND used_by = $3`, values)) return [];
  throw new ApiError('wrongCode');
}

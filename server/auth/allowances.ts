/**
 * How many codes may be asked for and guessed. What one network may do to an address is a fraction
 * of what all may, so a stranger runs out long before the owner does.
 */
import { CODE_MINUTES } from '../../src/lib/api/account';
import { mailboxOf } from '../account/mailbox';
import { perDay, perHour, type Use } from '../http/limits';

export interface Asker {
  email: string;
  /** A keyed hash of the caller's network. */
  network: string;
}

/** A carrier puts many phones behind one address, so a code is given back once it is used. */
export function unusedCode(network: string): Use {
  return { name: 'unused codes', subject: network, ...perHour(300) };
}

export function codeUses({ email, network }: Asker): Use[] {
  const mailbox = mailboxOf(email);
  const fromHere = `${mailbox} ${network}`;
  return [
    { name: 'codes an hour from a network', subject: fromHere, ...perHour(5) },
    { name: 'codes a day from a network', subject: fromHere, ...perDay(15) },
    unusedCode(network),
    { name: 'codes an hour', subject: mailbox, ...perHour(25) },
    { name: 'codes a day', subject: mailbox, ...perDay(75) },
  ];
}

/** A new code brings new tries. */
export function tryAtCode({ network }: Asker, newestCodeHash: Buffer): Use {
  const subject = `${newestCodeHash.toString('hex')} ${network}`;
  return { name: 'tries at a code', subject, max: 5, seconds: CODE_MINUTES * 60 };
}

/** One try is a guess at each of the address's live codes. */
export function guessUses({ email, network }: Asker, liveCodes: number): Use[] {
  const weight = liveCodes;
  return [
    { name: 'guesses from a network', subject: `${email} ${network}`, weight, ...perDay(20) },
    { name: 'wrong codes', subject: network, ...perHour(1000) },
    { name: 'guesses', subject: email, weight, ...perDay(100) },
  ];
}

/** Gives an account the operator role, or takes it away: `npm run operator -- grant ADDRESS`. */
import * as v from 'valibot';

import { emailSchema } from '../src/lib/api/account';
import { setOperator } from './account/queries';
import { runCommand } from './command';
import { openDatabase } from './db/database';
import { createLog } from './log';
import { readSettings, settingsSchema } from './settings';

const argumentsSchema = v.strictTuple([v.picklist(['grant', 'revoke']), emailSchema]);

runCommand(async () => {
  const given = v.safeParse(argumentsSchema, process.argv.slice(2));
  if (!given.success) throw new Error('Usage: npm run operator -- grant|revoke ADDRESS');
  const [action, email] = given.output;
  const { DATABASE_URL } = readSettings(v.pick(settingsSchema, ['DATABASE_URL']), process.env);

  const db = openDatabase(DATABASE_URL, createLog());
  const found = await setOperator(db, email, action === 'grant').finally(db.close);
  if (!found) throw new Error(`No account has the address ${email}. Sign in with it once first.`);
  console.log(`${email} is ${action === 'grant' ? 'now' : 'no longer'} an operator.`);
});

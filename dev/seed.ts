/** Test logins and a little of everything, for an empty dev database. */
import { changeMe, ensureAccount, setOperator } from '../server/account/queries';
import { insertCheer } from '../server/cheers/queries';
import type { Db } from '../server/db/database';
import { linkIfFree } from '../server/partner/linking';
import { saveScore } from '../server/scores/queries';
import type { KeyedHash } from '../server/secrets';
import { seedCommunity } from './seed-community';
import { seedLetters } from './seed-letters';
import { seedShop } from './seed-shop';
import { seedSpace } from './seed-space';

const NAMES = { partner: '곰신', soldier: '군화', parent: '부모님', operator: '운영자' };
type Role = keyof typeof NAMES;

const ROLES = Object.keys(NAMES) as Role[];
const loginOf = (role: Role): string => `${role}@majung.example`;
export const TEST_LOGINS = ROLES.map(loginOf);

async function seedAccounts(db: Db, now: Date, hash: KeyedHash): Promise<Record<Role, string>> {
  const uids = {} as Record<Role, string>;
  for (const role of ROLES) {
    uids[role] = await ensureAccount(db, loginOf(role), 'ko', hash);
    await changeMe(db, uids[role], { displayName: NAMES[role], termsAccepted: true }, now);
  }
  await setOperator(db, loginOf('operator'), true);
  return uids;
}

/** Does nothing once the database has an account. */
export async function seed(db: Db, now: Date, hash: KeyedHash): Promise<void> {
  if (await db.run('SELECT FROM users LIMIT 1')) return;
  const uids = await seedAccounts(db, now, hash);
  await seedCommunity(db, uids, now);
  await seedShop(db, uids.operator, now);
  const { partner, soldier } = uids;
  await linkIfFree(db, [partner, soldier], now);
  const members = { soldier, partner, family: uids.parent };
  await seedLetters({ db, now }, await seedSpace({ db, now }, members), members);
  await insertCheer(db, partner, soldier, { stickerId: 'heart', text: '오늘도 고생했어!' }, now);
  await insertCheer(db, soldier, partner, { stickerId: 'salute', text: '저녁에 전화할게.' }, now);
  await saveScore(db, soldier, { game: 'dig', score: 1840 }, now);
  await saveScore(db, uids.parent, { game: 'dig', score: 760 }, now);
  await saveScore(db, partner, { game: '2048', score: 7212 }, now);
}

/** An account's conversations: those that are open, and those of which messages remain. */
import type { Conversation } from '../../src/lib/api/letters';
import { koreanDay } from '../../src/lib/dates/day';
import {
  BLANK_CONVERSATION,
  type NamedSpace,
  openConversations,
} from '../../src/lib/letters/conversations';
import { blockExists } from '../blocks/queries';
import type { Context } from '../db/context';
import type { Db } from '../db/database';
import { findPartner } from '../partner/queries';
import { findRoster, findSoldier, listSpaceIds } from '../spaces/queries';
import { MESSAGES } from './messages';

/** Those of `others` who have blocked the user, or whom the user has blocked. */
export async function listCutOff(db: Db, uid: string, others: string[]): Promise<string[]> {
  const rows = await db.rows<{ other: string }>(
    `SELECT other FROM unnest($2::uuid[]) other
     WHERE ${blockExists('$1', 'other')} OR ${blockExists('other', '$1')}`,
    [uid, others]
  );
  return rows.map(({ other }) => other);
}

async function listOpen(db: Db, uid: string): Promise<Conversation[]> {
  const spaces: NamedSpace[] = [];
  for (const id of await listSpaceIds(db, uid)) {
    const [roster, soldier] = [await findRoster(db, id), await findSoldier(db, id)];
    if (roster && soldier) spaces.push({ id, roster, name: soldier.name });
  }
  return openConversations(uid, spaces, await findPartner(db, uid));
}

/** A letter with no reader is filed under its space. */
const idsOf = ({ id, toSoldier, spaceId }: Conversation): string[] =>
  toSoldier && spaceId ? [id, spaceId] : [id];

export async function findWithIds(db: Db, uid: string, id: string): Promise<string[]> {
  const open = (await listOpen(db, uid)).find((each) => each.id === id);
  return open ? idsOf(open) : [id];
}

const count = (where: string): string => `count(*) FILTER (WHERE shown AND ${where})::int`;

const TOTALS = `
  SELECT t.*, u.id IS NOT NULL AS "hasAccount", coalesce(u.display_name, '') AS name FROM (
    SELECT coalesce(($3::jsonb ->> with_id::text)::uuid, with_id) AS id,
           coalesce(sum(mark) FILTER (WHERE shown), 0)::float8 AS mark,
           ${count('true')} AS messages, ${count(`kind = 'letter'`)} AS letters,
           ${count(`NOT mine AND NOT read AND state <> 'sealed'`)} AS "unreadLetters",
           ${count(`NOT mine AND NOT read AND kind = 'cheer'`)} AS "unreadCheers",
           ${count(`state = 'sealed'`)} AS sealed, ${count(`state = 'waiting'`)} AS waiting,
           coalesce(max(number) FILTER (WHERE mine AND state <> 'returned'), 0) + 1 AS "nextNumber",
           max(arrived_at) FILTER (WHERE shown AND NOT mine AND NOT read) AS "arrivedAt",
           min(earlier_on) FILTER (WHERE mine AND state IN ('sealed', 'waiting')) AS "earlierDay"
    FROM (${MESSAGES}) m GROUP BY 1) t
  LEFT JOIN users u ON u.id = t.id ORDER BY t.id`;

type Totals = Omit<Conversation, 'spaceId' | 'toSoldier' | 'joined'>;

export async function listConversations(
  { db, now }: Context,
  uid: string
): Promise<Conversation[]> {
  const open = await listOpen(db, uid);
  const filing = Object.fromEntries(open.flatMap((each) => idsOf(each).map((id) => [id, each.id])));
  const totals = await db.rows<Totals>(TOTALS, [uid, koreanDay(now), filing]);
  const cutOff = await listCutOff(db, uid, Object.values(filing));
  return [
    ...open.map((each) => ({
      ...each,
      ...totals.find(({ id }) => id === each.id),
      name: each.name,
      spaceId: cutOff.includes(each.id) ? null : each.spaceId,
    })),
    ...totals.filter(({ id }) => !filing[id]).map((each) => ({ ...BLANK_CONVERSATION, ...each })),
  ];
}

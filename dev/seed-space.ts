/** A space that the test couple and the test parent share. Sign in as any of them to get it. */
import { randomUUID } from 'node:crypto';

import type { Context } from '../server/db/context';
import { applyChange } from '../server/spaces/edits';
import { addMember } from '../server/spaces/members';
import { openOrMakeSpace } from '../server/spaces/queries';
import { workOn } from '../server/spaces/saving';
import { koreanDay, plusDays } from '../src/lib/dates/day';
import type { Content } from '../src/lib/spaces/records';
import { type Role, ROLES } from '../src/lib/spaces/roster';

export async function seedSpace(context: Context, uids: Record<Role, string>): Promise<string> {
  const day = (offset: number): string => plusDays(koreanDay(context.now), offset);
  const records: Record<Role, Record<string, Content>> = {
    soldier: {
      soldier: { name: '민준', category: 'army', enlistmentDate: day(-280), ruleSet: 'current' },
      'grant:reward': { kind: 'reward', days: 3, title: '사격 우수' },
      'event:leave': {
        type: 'leave',
        start: day(10),
        end: day(14),
        title: '',
        confirmed: true,
        audience: 'family',
      },
      'event:pass': { type: 'daypass', start: day(30), title: '영화 보기', audience: 'couple' },
      'event:training': {
        type: 'training',
        start: day(38),
        end: day(42),
        title: '',
        audience: 'family',
      },
      'event:surprise': {
        type: 'overnight',
        start: day(58),
        end: day(59),
        title: '깜짝 외박',
        audience: 'self',
      },
    },
    partner: { couple: { anniversary: day(-460) } },
    family: {
      'event:visit': { type: 'visit', start: day(23), title: '가족 면회', audience: 'family' },
    },
  };

  const id = randomUUID();
  for (const role of ROLES) {
    await workOn(context, await openOrMakeSpace(context.db, id), (space) => {
      addMember(space, { uid: uids[role], displayName: '', role, since: space.seq });
      for (const [key, to] of Object.entries(records[role])) {
        applyChange(space, uids[role], { id: key, key, from: null, to, seen: 0 });
      }
    });
  }
  return id;
}

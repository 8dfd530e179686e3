/** A few letters in the test logins' space: read, unread and sealed. */
import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { Context } from '../server/db/context';
import { markMessagesRead, openLetter } from '../server/letters/reading';
import { sendLetter } from '../server/letters/writing';
import type { PaperId } from '../src/lib/api/letters';
import { koreanDay } from '../src/lib/dates/day';
import type { Role } from '../src/lib/spaces/roster';

interface Sample {
  from: Role;
  to: Role;
  daysAgo: number;
  paper: PaperId;
  state: 'read' | 'unread' | 'sealed';
  text: string;
}

export const SAMPLE_LETTERS: Sample[] = [
  {
    from: 'partner',
    to: 'soldier',
    daysAgo: 279,
    paper: 'blossom',
    state: 'read',
    text: '들여보내고 오는 버스에서 창밖만 봤어. 짧은 머리가 생각보다 잘 어울려서 조금 웃었고, 집에 와서는 조금 울었어.\n\n밥은 입에 맞아? 발은 안 아파? 궁금한 게 너무 많은데 하나씩 아껴서 물어볼게. 여기는 벚꽃이 막 피기 시작했어. 내후년 봄에는 같이 보자.',
  },
  {
    from: 'soldier',
    to: 'partner',
    daysAgo: 270,
    paper: 'ridge',
    state: 'read',
    text: '편지 세 번 읽었어. 밥은 의외로 맛있고, 발은 솔직히 좀 아파.\n\n아침 점호 때 능선 위로 해가 뜨는데, 그때마다 네 생각을 해. 주말에 꼭 전화할게.',
  },
  {
    from: 'family',
    to: 'soldier',
    daysAgo: 3,
    paper: 'sprig',
    state: 'unread',
    text: '아들, 날이 많이 차다. 내복 꼭 챙겨 입어라.\n휴가 나오면 갈비찜 해 놓을게.',
  },
  {
    from: 'partner',
    to: 'soldier',
    daysAgo: 2,
    paper: 'airmail',
    state: 'sealed',
    text: '이 편지를 읽고 있다면 정말 끝난 거네. 고생 많았어. 정문 앞에서 기다릴게.',
  },
  {
    from: 'soldier',
    to: 'partner',
    daysAgo: 1,
    paper: 'moon',
    state: 'unread',
    text: '어젯밤 근무 서는데 별이 정말 많더라. 열 밤만 더 자면 휴가야. 먹고 싶은 거 생각해 둬.',
  },
];

export async function seedLetters(
  { db, now }: Context,
  spaceId: string,
  uids: Record<Role, string>
): Promise<void> {
  for (const { from, to, daysAgo, state, ...content } of SAMPLE_LETTERS) {
    const context = { db, now: addDays(now, -daysAgo) };
    const seal = state === 'sealed' ? ({ until: 'discharge', day: koreanDay(now) } as const) : null;
    const letter = {
      ...content,
      draftId: randomUUID(),
      spaceId,
      toUid: uids[to],
      photoIds: [],
      seal,
    };
    const { id } = await sendLetter(context, { uid: uids[from], displayName: '' }, letter);
    if (state !== 'read') continue;
    await openLetter(context, uids[to], id);
    await markMessagesRead(db, uids[to], [id]);
  }
}

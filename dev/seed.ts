/** Test logins and a little of everything, for an empty dev database. */
import { subHours } from 'date-fns/subHours';
import sharp from 'sharp';

import { changeMe, ensureAccount, setOperator } from '../server/account/queries';
import { insertCheer } from '../server/cheers/queries';
import type { Db } from '../server/db/database';
import { type Picture, saveUpload } from '../server/images/queries';
import { insertReport } from '../server/moderation/queries';
import { linkIfFree } from '../server/partner/linking';
import { earnPoints } from '../server/points/ledger';
import { insertComment, insertPost } from '../server/posts/queries';
import { saveScore } from '../server/scores/queries';
import type { KeyedHash } from '../server/secrets';
import { seedShop } from './seed-shop';
import { seedSpace } from './seed-space';

const NAMES = { partner: '곰신', soldier: '군화', parent: '부모님', operator: '운영자' };
type Role = keyof typeof NAMES;

const ROLES = Object.keys(NAMES) as Role[];
const loginOf = (role: Role): string => `${role}@majung.example`;
export const TEST_LOGINS = ROLES.map(loginOf);

interface SeedPost {
  by: Role;
  text: string;
  comments?: [Role, string][];
  photo?: true;
  reportedBy?: Role;
}

/** Oldest first. */
const POSTS: SeedPost[] = [
  {
    by: 'operator',
    text: '마중 커뮤니티에 오신 걸 환영해요. 부대 이름이나 위치, 훈련 일정은 올리지 말아 주세요.',
  },
  {
    by: 'parent',
    text: '다음 주가 수료식이에요. 다녀오신 분들, 뭘 챙겨 가면 좋을까요?',
    comments: [
      ['soldier', '집밥이 제일 생각났어요. 보조 배터리도 있으면 좋아요.'],
      ['partner', '밖에서 오래 기다리니까 따뜻하게 입고 가세요!'],
    ],
  },
  { by: 'soldier', text: '안 쓰는 전자시계 싸게 팝니다. 댓글 주세요.', reportedBy: 'parent' },
  {
    by: 'partner',
    text: '오늘로 딱 절반이 지났어요.\n처음엔 하루가 그렇게 길더니, 이제는 휴가 기다리는 재미로 지내요. 다들 조금만 더 힘내요.',
    comments: [['parent', '벌써 반이네요. 남은 날도 금방 갈 거예요.']],
  },
  { by: 'soldier', text: '첫 휴가까지 열흘 남았습니다. 나가면 뭐부터 먹을지 추천받아요.' },
  {
    by: 'partner',
    text: '면회 마치고 돌아오는 길에 본 노을이에요.',
    photo: true,
    comments: [['soldier', '먼 길 와 줘서 고마워.']],
  },
];

/** A sunset: a few bands of colour, which enlarging blends. */
async function drawSunset(): Promise<Picture> {
  const bands = Buffer.from('3b4a7a7a6a9cd98c86f6b87afbd9a04a4a48', 'hex');
  const size = { width: 1200, height: 800 };
  const jpeg = await sharp(bands, { raw: { width: 1, height: bands.length / 3, channels: 3 } })
    .resize({ ...size, fit: 'fill' })
    .jpeg()
    .toBuffer();
  return { jpeg, ...size };
}

async function seedAccounts(db: Db, now: Date, hash: KeyedHash): Promise<Record<Role, string>> {
  const uids = {} as Record<Role, string>;
  for (const role of ROLES) {
    uids[role] = await ensureAccount(db, loginOf(role), 'ko', hash);
    await changeMe(db, uids[role], { displayName: NAMES[role], termsAccepted: true }, now);
  }
  await setOperator(db, loginOf('operator'), true);
  return uids;
}

async function seedPost(
  db: Db,
  uids: Record<Role, string>,
  post: SeedPost,
  at: Date
): Promise<void> {
  const author = uids[post.by];
  const photo = post.photo && (await saveUpload(db, author, await drawSunset(), at));
  const { id } = await insertPost(db, author, { text: post.text, imageId: photo?.id }, at);
  await earnPoints(db, author, 'post', at);
  for (const [role, text] of post.comments ?? []) {
    await insertComment(db, uids[role], id, text, at);
    await earnPoints(db, uids[role], 'comment', at);
  }
  if (post.reportedBy) {
    await insertReport(db, uids[post.reportedBy], { kind: 'post', targetId: id, reason: 'spam' });
  }
}

/** Does nothing once the database has an account. */
export async function seed(db: Db, now: Date, hash: KeyedHash): Promise<void> {
  if (await db.run('SELECT FROM users LIMIT 1')) return;
  const uids = await seedAccounts(db, now, hash);
  for (const [index, post] of POSTS.entries()) {
    await seedPost(db, uids, post, subHours(now, 7 * (POSTS.length - index)));
  }
  await seedShop(db, uids.operator, now);
  const { partner, soldier } = uids;
  await linkIfFree(db, [partner, soldier], now);
  await seedSpace({ db, now }, { soldier, partner, family: uids.parent });
  await insertCheer(db, partner, soldier, { stickerId: 'heart', text: '오늘도 고생했어!' }, now);
  await insertCheer(db, soldier, partner, { stickerId: 'salute', text: '저녁에 전화할게.' }, now);
  await saveScore(db, soldier, { game: 'dig', score: 1840 }, now);
  await saveScore(db, uids.parent, { game: 'dig', score: 760 }, now);
  await saveScore(db, partner, { game: '2048', score: 7212 }, now);
}

/** Sample posts on every board, for the dev database. */
import { subHours } from 'date-fns/subHours';
import sharp from 'sharp';

import type { Db } from '../server/db/database';
import { type Picture, saveUpload } from '../server/images/queries';
import { fileReport } from '../server/moderation/cases';
import { sendNotices } from '../server/notices/queries';
import { earnPoints } from '../server/points/ledger';
import { insertComment } from '../server/posts/comments';
import { insertPost, pinPost } from '../server/posts/queries';
import { like } from '../server/posts/writings';
import type { NewComment, NewPost } from '../src/lib/api/posts';

type Role = 'partner' | 'soldier' | 'parent' | 'operator';

interface SeedPost extends NewPost {
  by: Role;
  /** One that `replies` answers the comment before it. */
  comments?: (NewComment & { by: Role; replies?: true })[];
  likedBy?: Role[];
  reportedBy?: Role;
  photo?: true;
}

const anonymous = true;

/** Oldest first. */
const POSTS: SeedPost[] = [
  {
    by: 'operator',
    text: '마중 커뮤니티에 오신 걸 환영해요. 부대 이름이나 위치, 훈련 일정은 올리지 말아 주세요.',
  },
  {
    by: 'parent',
    board: 'families',
    badge: 'parent.private',
    text: '다음 주가 수료식이에요. 다녀오신 분들, 뭘 챙겨 가면 좋을까요?',
    likedBy: ['partner'],
    comments: [
      { by: 'soldier', text: '집밥이 제일 생각났어요. 보조 배터리도 있으면 좋아요.' },
      { by: 'partner', anonymous, text: '밖에서 오래 기다리니까 따뜻하게 입고 가세요!' },
    ],
  },
  {
    by: 'soldier',
    anonymous,
    text: '안 쓰는 전자시계 싸게 팝니다. 댓글 주세요.',
    reportedBy: 'parent',
  },
  {
    by: 'partner',
    board: 'army-2026-03',
    text: '오늘로 딱 절반이 지났어요.\n처음엔 하루가 그렇게 길더니, 이제는 휴가 기다리는 재미로 지내요. 다들 조금만 더 힘내요.',
    likedBy: ['soldier', 'parent', 'operator'],
    comments: [{ by: 'parent', text: '벌써 반이네요. 남은 날도 금방 갈 거예요.' }],
  },
  {
    by: 'soldier',
    board: 'soldiers',
    badge: 'soldier.private_first_class',
    text: '첫 휴가까지 열흘 남았습니다. 나가면 뭐부터 먹을지 추천받아요.',
  },
  {
    by: 'partner',
    board: 'partners',
    text: '면회 마치고 돌아오는 길에 본 노을이에요.',
    photo: true,
    likedBy: ['soldier'],
    comments: [{ by: 'soldier', text: '먼 길 와 줘서 고마워.' }],
  },
  {
    by: 'partner',
    anonymous,
    board: 'questions',
    badge: 'partner.corporal',
    text: '요즘 통화가 자꾸 짧아져요. 서운하다고 말해도 될까요, 아니면 바쁜 시기라 그런 걸까요?',
    likedBy: ['soldier', 'parent'],
    comments: [
      { by: 'soldier', anonymous, text: '상병 때가 일이 제일 많아요. 그래도 말해 주면 고맙죠.' },
      { by: 'partner', anonymous, replies: true, text: '그렇군요. 주말에 천천히 얘기해 볼게요.' },
      { by: 'parent', anonymous, text: '저희 아들도 그맘때 그랬어요. 금방 지나가요.' },
    ],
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

async function seedPost(
  db: Db,
  uids: Record<Role, string>,
  seed: SeedPost,
  at: Date
): Promise<void> {
  const authorUid = uids[seed.by];
  const photo = seed.photo && (await saveUpload(db, authorUid, await drawSunset(), at));
  const post = await insertPost(db, authorUid, { ...seed, imageId: photo?.id }, at);
  await earnPoints(db, authorUid, 'post', at);

  let previousId: string | undefined;
  for (const { by, replies, ...written } of seed.comments ?? []) {
    const parentId = replies && previousId;
    const comment = await insertComment(db, uids[by], post.id, { ...written, parentId }, at);
    await sendNotices(db, comment);
    await earnPoints(db, uids[by], 'comment', at);
    previousId = comment.id;
  }

  const target = { kind: 'post', targetId: post.id } as const;
  for (const role of seed.likedBy ?? []) await like(db, uids[role], target);
  if (seed.by === 'operator') await pinPost(db, post.id);
  if (seed.reportedBy) {
    await fileReport(
      db,
      uids[seed.reportedBy],
      { ...target, reason: 'spam' },
      { ...post, authorUid }
    );
  }
}

export async function seedCommunity(db: Db, uids: Record<Role, string>, now: Date): Promise<void> {
  for (const [index, post] of POSTS.entries()) {
    await seedPost(db, uids, post, subHours(now, 7 * (POSTS.length - index)));
  }
}

/** The community as the first release stored it, taken through the later migrations. */
import { readdirSync, readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { throwAwayDatabase } from '../../test/server/database';
import { openDatabase } from '../db/database';
import { createLog } from '../log';
import { GUEST } from '../posts/columns';
import { listPosts } from '../posts/lists';
import { resendPost } from '../posts/queries';
import { listCases } from './cases';

test('released posts, cases and a lost reply open whole, and can be searched', async () => {
  const database = await throwAwayDatabase();
  const db = openDatabase(database.url, createLog());
  onTestFinished(() => db.close().then(database.drop));
  const [uid, key] = [crypto.randomUUID(), crypto.randomUUID()];
  const released = `
    INSERT INTO users (id, email, display_name) VALUES ('${uid}', 'a@example.com', '서연');
    INSERT INTO posts (author_id, text, created_at) VALUES ('${uid}', '첫휴가때', now());
    INSERT INTO comments (post_id, author_id, text, hidden, created_at) VALUES (1, '${uid}', '광고', true, now());
    INSERT INTO report_cases (post_id, comment_id, state) VALUES (1, NULL, 'open'), (NULL, 1, 'hidden');
    INSERT INTO reports VALUES (1, '${uid}', 'other', false), (2, '${uid}', 'spam', true);
    INSERT INTO idempotency_keys VALUES ('${uid}', '${key}', '', '{"id": "1", "commentCount": 0}', now())`;
  for (const name of readdirSync('db/migrations').sort()) {
    await db.run(readFileSync(`db/migrations/${name}`, 'utf8'));
    if (name.startsWith('0020')) await db.run(released);
  }

  const now = new Date();
  expect((await listPosts(db, GUEST, { q: '휴가' }, now)).items).toMatchObject([
    { authorName: '서연', anonymous: false, board: null },
  ]);
  expect((await listCases(db, 'open', undefined)).items).toMatchObject([
    { kind: 'post', text: '첫휴가때', authorUid: uid, reasons: { other: 1 } },
  ]);
  expect((await listCases(db, 'hidden', undefined)).items).toMatchObject([
    { kind: 'comment', text: '광고', postId: '1', hidden: true, reasons: { spam: 1 } },
  ]);
  expect(await resendPost(db, uid, { text: '첫 휴가 때', draftId: key }, now)).toMatchObject({
    id: '1',
  });
});

import { expect, test } from 'vitest';

import { formatCode, readPasted } from './pasted';

const [CODE, TOKEN] = ['K7M2QX9PRT', 'a1B2c3D4e5F6g7H8i9J0kL'];
const INVITATION = `https://majung.example/join?code=${CODE}`;
const LINK = `https://majung.example/f/${TOKEN}`;

test.each([
  CODE,
  formatCode(CODE),
  ' k7m2q x9prt\r\n',
  'K7M2Q–X9PRT',
  'Ｋ７Ｍ２Ｑ－Ｘ９ＰＲＴ',
  `\ufeff“${CODE}”`,
  '코드는 K7M2Q-X9PRT예요',
  INVITATION,
  `[서연] [오후 7:02] 마중에서 함께 봐요.\r\n${INVITATION}\r\n초대 코드: K7M2Q-X9PRT`,
  `(${INVITATION}&utm_source=kakao).`,
  `https://l.example/?u=${encodeURIComponent(INVITATION)}&e=1`,
  INVITATION.replace('X9', 'X\n9'),
])('%j is the invitation', (pasted) => {
  expect(readPasted(pasted)).toEqual({ code: CODE });
});

test.each([
  TOKEN,
  `엄마 이거 봐요 ${LINK}입니다`,
  `${LINK.replace('https', 'webcal')}/calendar.ics?lang=ko`,
  `majung://follow?link=${TOKEN}`,
  LINK.replace('/f/', '/f/\u200b'),
  `https://l.example/?u=${encodeURIComponent(LINK)}`,
])('%j is the family link', (pasted) => {
  expect(readPasted(pasted)).toEqual({ token: TOKEN });
});

test.each([
  ['k7m-2qx', 'coupleCode'],
  [INVITATION.slice(0, -1), 'nothingFound'],
  [`${INVITATION}Z`, 'nothingFound'],
  [LINK.slice(0, -12), 'nothingFound'],
  ['Here is the invitation for you', 'nothingFound'],
  [' \u200b', undefined],
])('%j is neither, and the problem is %s', (pasted, problem) => {
  expect(readPasted(pasted)).toEqual({ problem });
});

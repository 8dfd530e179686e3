import { describe, expect, test } from 'vitest';

import { findToken } from './token';

describe('a pasted link', () => {
  const token = 'Zq3Tz7Kp0Xw9Bv2Nm5Lr8A';

  test.each([
    ` ${token}\n`,
    `https://majung.example/f/${token}`,
    `민준의 남은 날이에요.https://majung.example/f/${token}에서 봐요`,
    `webcal://majung.example/f/${token}/calendar.ics?lang=ko`,
    `majung://follow?link=${token}`,
  ])('%j gives its token', (pasted) => expect(findToken(pasted)).toBe(token));

  test.each(['', 'hello', `https://majung.example/f/${token.slice(1)}`, `/f/${token}x`])(
    '%j gives none',
    (pasted) => expect(findToken(pasted)).toBeUndefined()
  );
});

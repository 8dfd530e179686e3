import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';

import { startMailCatcher } from './mail-catcher';

test('the newest sign-in code is found behind a later mail that has none', async () => {
  const mail = await startMailCatcher();
  onTestFinished(mail.stop);
  const to = 'reader@example.com';
  for (const text of ['111111', '222222', 'Your voucher: A1']) {
    await createTransport(mail.url).sendMail({ from: 'majung@example.com', to, text });
  }
  expect(mail.codeFor(to)).toBe('222222');
});

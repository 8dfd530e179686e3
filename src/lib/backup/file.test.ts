import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { fakeCipher } from '../../../test/fakes/cipher';
import { backupOf, MEDIA, PASSPHRASE, withByte } from '../../../test/helpers/backups';
import { bytesOf, sourceOf } from '../../../test/helpers/bytes';
import { BLOCK_BYTES, sealedSize } from './blocks';
import { backupName, openBackup } from './file';
import { backupFormSchema } from './form';

async function readAll(bytes, passphrase = undefined) {
  const open = await openBackup(sourceOf(bytes), { cipher: fakeCipher(), passphrase }, () => {});
  const [states, media] = [{}, {}];
  for (const { name, read } of open.slices) states[name] = (await read()).data;
  for (const { name, fill } of open.media) media[name] = await bytesOf(fill);
  return { states, media };
}

const problemOf = (...file) =>
  readAll(...file).then(
    () => 'none',
    ({ problem }) => problem
  );

const SMALL = {
  states: { calls: ['보고 싶다'] },
  media: { 'a.m4a': Buffer.from([0, 13, 10, 255]) },
};
const small = (passphrase = undefined) => backupOf(SMALL.states, { ...SMALL, passphrase });

test('any text and any bytes come back as they went in', async () => {
  const roundTrip = async (memo, bytes) => {
    const content = { states: { calls: [memo] }, media: { 'a.m4a': Buffer.from(bytes) } };
    expect(await readAll(await backupOf(content.states, content))).toEqual(content);
  };
  await fc.assert(fc.asyncProperty(fc.string({ unit: 'binary' }), fc.uint8Array(), roundTrip), {
    seed: 7,
  });
});

test('a file of format 1 still opens', async () => {
  const file = Buffer.from(
    'iU1BSlVORwoAAQABAAABUQAAAG/8n/J9LsajaTY7OKwFM7TWdDYlCJgBKoSQUQlQdWa5pNcP4BF01TaAimONB28b' +
      'Ei0Tph7BJbpFiafsjlDh6a9LBMsoWGItXfvC889a7pDruSCMdyhqqL60U1ppjM+yQxH/tg6v+2UvuIzK7vfMbmds' +
      'UUhlPOLMgsg23QS+Z0iWrsYfoSE+/mTQ5rF9y87UJdwAciNDgFT7NKIeBmpAEriClkcKzgnIr5wEl1fKfOGpIHn/' +
      'dif4oLxK9LnbbY8tVv7Hk44bLcohJWJ6ydKcCIE1INi2FCx8OwmGzMCGBgvivn0HS03eAVf3kOjgEP3o1WSlKHKL' +
      'OPh7IqQDk93ZutqMkp88y1E8XubX1hXhwrqJzJOgj5yYtb2oVV4dH6zrhCChUjbdheLz5VTUZj0tvPgrt+p9IKOV' +
      'ukhDMfN+dQ==',
    'base64'
  );
  expect(await readAll(file, PASSPHRASE)).toEqual(SMALL);
});

test('a cut at any length is called a cut, and a change to any byte is noticed', async () => {
  const file = await small();
  for (let at = 0; at < file.length; at++) {
    expect(await problemOf(file.subarray(0, at))).toBe('cutShort');
    const problem = await problemOf(withByte(file, at, (byte) => byte ^ 0x10));
    expect(at < 10 ? ['notBackup', 'damaged', 'newer'] : ['damaged']).toContain(problem);
  }
});

test('two blocks that changed places are noticed', async () => {
  const file = await backupOf({}, { media: { 'voice.m4a': MEDIA['voice.m4a'] } });
  const start = file.length - sealedSize(MEDIA['voice.m4a'].length);
  const [middle, end] = [1, 2].map((blocks) => start + sealedSize(blocks * BLOCK_BYTES));
  const pieces = [[0, start], [middle, end], [start, middle], [end]];
  expect(await problemOf(Buffer.concat(pieces.map((at) => file.subarray(...at))))).toBe('damaged');
});

test.each([
  ['CRLF line ends', (text) => Buffer.from(text.replaceAll('\n', '\r\n'), 'latin1')],
  ['CR line ends', (text) => Buffer.from(text.replaceAll('\n', '\r'), 'latin1')],
  ['spaces for NULs', (text) => Buffer.from(text.replaceAll('\0', ' '), 'latin1')],
  ['a byte-order mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
])('a file that an editor saved with %s is called damaged', async (_, saveAgain) => {
  expect(await problemOf(saveAgain((await small()).toString('latin1')))).toBe('damaged');
});

test('padding after the end does no harm', async () => {
  expect(await readAll(Buffer.concat([await small(), Buffer.from('\r\n\0')]))).toEqual(SMALL);
});

test('a passphrase opens its file however the keyboard composed it, and no other does', async () => {
  const file = await small(PASSPHRASE);
  expect(await readAll(file, `${PASSPHRASE.normalize('NFD')} `)).toEqual(SMALL);
  expect(await problemOf(file, '꽃신 신는 날 0904')).toBe('wrongPassphrase');
  expect(
    await problemOf(
      withByte(file, 50, (byte) => byte ^ 1),
      PASSPHRASE
    )
  ).toBe('damaged');
});

test.each([
  ['', '', 'required'],
  ['  seven77 ', '', 'short:8'],
  ['x'.repeat(129), '', 'tooLong:128'],
  ['long enough', 'long enuogh', 'differs'],
  ['long enough', 'long enough ', undefined],
])('the passphrase %j, repeated as %j, gives %s', (passphrase, repeated, message) => {
  const form = { locked: true, recordings: true, passphrase, repeated };
  expect(v.safeParse(backupFormSchema, form).issues?.[0].message).toBe(message);
  expect(v.parse(backupFormSchema, { ...form, locked: false }).passphrase).toBeUndefined();
});

test('a file is named after the device’s clock', () => {
  expect(backupName(new Date(2025, 4, 6, 9, 5, 7))).toBe('majung-2025-05-06-090507.majung');
});

test('fault: under a memory cap, oversized backups are refused unread and a large one streams', async () => {
  const node = ['--max-old-space-size=48', '--import=tsx', 'test/helpers/large-backups.ts'];
  const { stdout } = await promisify(execFile)(process.execPath, node);
  const { grewBy, ...outcomes } = JSON.parse(stdout);
  expect(outcomes).toEqual({
    overTheLimit: { problem: 'tooLarge', read: 0 },
    claimsTooMuch: { problem: 'tooLarge', read: 100 },
    hugeIndex: { problem: 'damaged', read: 100 },
    tooMuchToWrite: { problem: 'tooLarge', read: 0 },
    streamed: 400_000_000,
  });
  expect(grewBy).toBeLessThan(200_000_000);
});

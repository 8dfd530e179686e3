/** Something in every slice that a backup holds, and backup files both good and bad. */
import { createHash, randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { sealBackup } from '../../src/lib/backup/file';
import { fakeCipher } from '../fakes/cipher';
import { bytesOf, sourceOf } from './bytes';
import { MID_SERVICE, withSoldier } from './soldiers';

export const PASSPHRASE = '꽃신 신는 날 0903';

const noise = (seed, outputLength) =>
  createHash('shake128', { outputLength }).update(seed).digest();

/** The recording runs over two whole blocks, and the logo fills exactly one. */
export const MEDIA = {
  'voice.m4a': noise('voice', 2_200_000),
  'ground.jpg': noise('ground', 40_000),
  'logo.png': noise('logo', 2 ** 20),
  'widget.jpg': noise('widget', 1),
};

export const aCall = (own = {}) => ({
  id: 'c1',
  soldierId: 'a',
  at: '2025-05-03T19:30',
  durationSec: 1500,
  memo: '목소리가 밝았다 🌷\n"다음엔 바다"',
  ...own,
});

export const RECORDS = {
  ...withSoldier({ anniversary: '2023-01-01' }),
  appearance: {
    themeId: 'dawn',
    fontId: 'notebook',
    backgroundName: 'ground.jpg',
    logoName: 'logo.png',
  },
  calls: [aCall({ audioName: 'voice.m4a' })],
  events: [
    { id: 'e1', soldierId: 'a', type: 'leave', start: '2025-05-22', end: '2025-05-26', title: '' },
  ],
  games: { playing: {}, best: { dig: { seed: 7, moves: 'DDL', score: 120 } } },
  leave: [{ id: 'g1', soldierId: 'a', kind: 'reward', days: 4, title: '사격 우수' }],
  reminders: { enabled: false, topics: ['leave'], leadDays: [3], hour: 8 },
  savings: [{ soldierId: 'a', deposit: 400_000, rate: 5.5, skipped: 1 }],
  settings: { language: 'en', scheme: 'device' },
  widgets: [{ style: 'photo', soldierId: 'a', colour: '#8E2F45', photo: 'widget.jpg', slot: 1 }],
};

export const SEALED = {
  cycle: { entries: [{ id: 'p1', start: '2025-04-23', end: '2025-04-27' }], locked: false },
  places: { units: [{ lat: 38.11, lng: 127.99, soldierId: 'a' }], own: null },
};

/** A backup of `states`. `slices` adds envelopes as they are, valid or not. */
export async function backupOf(states, { media = {}, slices = {}, passphrase = undefined } = {}) {
  const envelopes = Object.entries(states).map(([name, data]) => [name, { version: 1, data }]);
  const { fill } = await sealBackup(
    {
      madeAt: new Date(MID_SERVICE),
      slices: { ...Object.fromEntries(envelopes), ...slices },
      media: Object.entries(media).map(([name, bytes]) => ({ name, ...sourceOf(bytes) })),
    },
    { cipher: fakeCipher(), random: randomBytes, passphrase },
    () => {}
  );
  return bytesOf(fill);
}

export function withByte(bytes, at, change) {
  const copy = Buffer.from(bytes);
  copy[at] = change(copy[at]);
  return copy;
}

/** Rows of what is wrong, the problem that names it, and the file. All fail before the preview. */
export async function badBackups() {
  const good = await backupOf(RECORDS);
  const withSlice = (slices) => backupOf(RECORDS, { slices });
  const zipHead = Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(26)]);
  return [
    ['a photo', 'notBackup', MEDIA['ground.jpg']],
    ['JSON', 'notBackup', Buffer.from(JSON.stringify(RECORDS))],
    ['an archive of something else', 'notBackup', gzipSync('notes')],
    ['zipped', 'packed', Buffer.concat([zipHead, Buffer.from('majung-2025.majung'), good])],
    ['empty', 'cutShort', Buffer.alloc(0)],
    ['cut in the header', 'cutShort', good.subarray(0, 50)],
    ['one byte short', 'cutShort', good.subarray(0, -1)],
    ['saved again as text', 'damaged', Buffer.from(good.toString())],
    ['one bit flipped', 'damaged', withByte(good, good.length - 40, (byte) => byte ^ 1)],
    ['an impossible call', 'damaged', await backupOf({ calls: [aCall({ at: '2025-02-30' })] })],
    ['a newer format', 'newer', withByte(good, 9, () => 2)],
    ['a newer slice', 'newer', await withSlice({ calls: { version: 99, data: [] } })],
    ['an unknown slice', 'newer', await withSlice({ constructor: { version: 1, data: [] } })],
  ];
}

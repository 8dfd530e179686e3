/** Runs in a process of its own, under a memory cap, and prints what became of each large backup. */
import { randomBytes } from 'node:crypto';
import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openBackup, sealBackup } from '../../src/lib/backup/file';
import { headerBytes, MAX_BACKUP_BYTES as LIMIT } from '../../src/lib/backup/header';
import { fakeCipher } from '../fakes/cipher';

const sealing = { cipher: fakeCipher(), random: randomBytes };
const open = (file) => openBackup(file, sealing, () => {});
const seal = (file) =>
  sealBackup(
    { madeAt: new Date(), slices: {}, media: [{ name: 'a.m4a', ...file }] },
    sealing,
    () => {}
  );

/** `size` bytes that exist nowhere: a header with these fields, if any, and then zeros. */
function endless(size, fields = undefined) {
  const head = fields && headerBytes({ locked: false, salt: [], slot: [], ...fields });
  const tally = { read: 0 };
  async function read(offset, length) {
    tally.read += length;
    return head && offset === 0 ? head : new Uint8Array(length);
  }
  return { size, read, tally };
}

const refusal = (attempt, file) =>
  attempt(file).catch(({ problem }) => ({ problem, ...file.tally }));

async function throughDisk(recording) {
  const folder = mkdtempSync(path.join(tmpdir(), 'majung-'));
  const handle = openSync(path.join(folder, 'large.majung'), 'w+');
  try {
    const { size, fill } = await seal(recording);
    await fill((bytes) => writeSync(handle, bytes));
    async function read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(handle, bytes, 0, length, offset));
    }
    let restored = 0;
    await (await open({ size, read })).media[0].fill((bytes) => (restored += bytes.length));
    return restored;
  } finally {
    closeSync(handle);
    rmSync(folder, { recursive: true });
  }
}

async function main() {
  const before = process.resourceUsage().maxRSS;
  const outcomes = {
    overTheLimit: await refusal(open, endless(LIMIT + 1)),
    claimsTooMuch: await refusal(open, endless(LIMIT, { fileSize: 2 * LIMIT, indexSize: 9 })),
    hugeIndex: await refusal(open, endless(LIMIT, { fileSize: LIMIT, indexSize: LIMIT / 2 })),
    tooMuchToWrite: await refusal(seal, endless(LIMIT)),
    streamed: await throughDisk(endless(400_000_000)),
  };
  const grewBy = (process.resourceUsage().maxRSS - before) * 1024;
  console.log(JSON.stringify({ ...outcomes, grewBy }));
}

void main();

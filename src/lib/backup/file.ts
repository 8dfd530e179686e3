/** A backup file: a header, an index, then every slice and every media file that the index lists. */
import * as v from 'valibot';

import { localDay } from '../dates/day';
import { instantSchema } from '../dates/schema';
import { type Bytes, type ByteSource, type Fill, MB } from '../files/bytes';
import { mediaNameSchema } from '../files/media-name';
import { sum } from '../numbers';
import { boundedList, integerSchema } from '../schemas';
import { blocksUnder, type Extent, sealedSize } from './blocks';
import type { Cipher } from './cipher';
import { HEADER_BYTES, headerBytes, MAX_BACKUP_BYTES, readHeader } from './header';
import { KEY_BYTES, lockKey, type Report, SALT_BYTES, unlockKey } from './lock';
import { refuse } from './problem';

/** The index and each slice are read whole. No slice that storage can hold is larger than this. */
const MAX_JSON_BYTES = 2 * MB;

const listed = (name: v.GenericSchema<string>) =>
  v.object({ name, size: v.pipe(integerSchema, v.minValue(0)) });
const indexSchema = v.object({
  madeAt: instantSchema,
  slices: boundedList(listed(v.string()), 100),
  media: v.array(listed(mediaNameSchema)),
});

export interface MediaFile {
  name: string;
  size: number;
}

interface Content {
  madeAt: Date;
  /** Anything that JSON can hold, by name. */
  slices: Record<string, unknown>;
  media: (MediaFile & ByteSource)[];
}

interface Sealing {
  cipher: Cipher;
  random(length: number): Bytes;
  passphrase?: string;
}

/** `majung-2025-05-06-193005.majung`, by the device's clock: no backup takes an earlier one's name. */
export function backupName(madeAt: Date): string {
  const time = madeAt.toTimeString().slice(0, 8).replaceAll(':', '');
  return `majung-${localDay(madeAt)}-${time}.majung`;
}

function jsonSource(value: unknown): ByteSource {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  if (bytes.length > MAX_JSON_BYTES) refuse('tooLarge');
  return { size: bytes.length, read: async (at, length) => bytes.slice(at, at + length) };
}

/** Does the passphrase's work, which `report` follows, and gives the way to write the file. */
export async function sealBackup(
  { madeAt, slices, media }: Content,
  { cipher, random, passphrase }: Sealing,
  report: Report
): Promise<{ size: number; fill: Fill }> {
  const texts = Object.entries(slices).map(([name, value]) => ({ name, ...jsonSource(value) }));
  const index = jsonSource(
    v.parse(indexSchema, { madeAt: madeAt.toISOString(), slices: texts, media })
  );
  const parts = [index, ...texts, ...media];
  const fileSize = HEADER_BYTES + sum(parts.map(({ size }) => sealedSize(size)));
  if (fileSize > MAX_BACKUP_BYTES) refuse('tooLarge');

  const key = random(KEY_BYTES);
  const lock = await lockKey(key, random(SALT_BYTES), passphrase, report);
  const blocks = blocksUnder(cipher, key);
  return {
    size: fileSize,
    async fill(append) {
      append(headerBytes({ ...lock, fileSize, indexSize: index.size }));
      let at = HEADER_BYTES;
      for (const part of parts) {
        await blocks.write(part, at, append);
        at += sealedSize(part.size);
      }
    },
  };
}

export interface OpenBackup {
  madeAt: Date;
  slices: { name: string; read(): Promise<unknown> }[];
  media: (MediaFile & { fill: Fill })[];
}

/** Reads no further than the index. A part is checked as it is read. */
export async function openBackup(
  file: ByteSource,
  { cipher, passphrase = '' }: Omit<Sealing, 'random'>,
  report: Report
): Promise<OpenBackup> {
  const header = await readHeader(file);
  const blocks = blocksUnder(cipher, await unlockKey(header, passphrase, report));

  let end = HEADER_BYTES;
  function nextPart(size: number): Extent {
    const at = end;
    end += sealedSize(size);
    return { at, size };
  }

  async function readJson(part: Extent): Promise<unknown> {
    if (part.size > MAX_JSON_BYTES) refuse('damaged');
    const bytes = new Uint8Array(part.size);
    let filled = 0;
    await blocks.read(file, part, (block) => {
      bytes.set(block, filled);
      filled += block.length;
    });
    try {
      return JSON.parse(new TextDecoder().decode(bytes));
    } catch {
      return refuse('damaged');
    }
  }

  const found = v.safeParse(indexSchema, await readJson(nextPart(header.indexSize)), {
    abortEarly: true,
  });
  const index = found.success ? found.output : refuse('damaged');
  const slices = index.slices.map(({ name, size }) => {
    const part = nextPart(size);
    return { name, read: () => readJson(part) };
  });
  const media = index.media.map(({ name, size }): OpenBackup['media'][number] => {
    const part = nextPart(size);
    return { name, size, fill: (append) => blocks.read(file, part, append) };
  });
  if (end !== header.fileSize) refuse('damaged');
  return { madeAt: new Date(index.madeAt), slices, media };
}

/** Tells a picture whose end is missing, which a decoder would show in part without complaint. */
import type { Bytes, ByteSource } from './bytes';

const PIECE_BYTES = 256 * 1024;
const ascii = (text: string): number[] => Array.from(text, (letter) => letter.charCodeAt(0));

const JPEG = { start: [0xff, 0xd8, 0xff], scan: 0xda, end: [0xff, 0xd9] };
const PNG = { start: [0x89, ...ascii('PNG')], end: [...ascii('IEND'), 0xae, 0x42, 0x60, 0x82] };

const holdsAt = (bytes: Bytes, at: number, mark: number[]): boolean =>
  mark.every((byte, index) => bytes[at + index] === byte);

/** Looks from the end, where the mark nearly always is. A motion photo has a video after it. */
async function holdsAfter(file: ByteSource, from: number, mark: number[]): Promise<boolean> {
  for (let end = file.size; end > from; end -= PIECE_BYTES) {
    const start = Math.max(from, end - PIECE_BYTES - mark.length);
    const piece = await file.read(start, end - start);
    for (let at = piece.indexOf(mark[0]!); at >= 0; at = piece.indexOf(mark[0]!, at + 1)) {
      if (holdsAt(piece, at, mark)) return true;
    }
  }
  return false;
}

/** Steps over a JPEG's headers, since the thumbnail among them has an end mark of its own. */
async function firstScan(file: ByteSource): Promise<number> {
  for (let at = 2; ;) {
    const [lead, kind, high = 0, low = 0] = at < file.size ? await file.read(at, 4) : [];
    if (lead !== 0xff || kind === 0xff || kind === JPEG.scan) return at;
    at += 2 + high * 256 + low;
  }
}

/** Knows JPEG, PNG and WebP, by their content. */
export async function isCutShort(file: ByteSource): Promise<boolean> {
  const head = await file.read(0, 12);
  if (holdsAt(head, 0, JPEG.start))
    return !(await holdsAfter(file, await firstScan(file), JPEG.end));
  if (holdsAt(head, 0, PNG.start)) return !(await holdsAfter(file, 0, PNG.end));
  if (!holdsAt(head, 8, ascii('WEBP'))) return false;
  return file.size < 8 + new DataView(head.buffer, head.byteOffset).getUint32(4, true);
}

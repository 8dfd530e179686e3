/** Keeps what any one member sees of a space small enough for a device. */
import { MAX_RECORD_BYTES, RECORD_OVERHEAD_BYTES } from '../../src/lib/spaces/limits';
import type { Content } from '../../src/lib/spaces/records';
import { liveContent, type OpenSpace, readKey } from './space';

const SHARED = 'shared';
const sizes = new WeakMap<Content, number>();

function sizeOf(content: Content): number {
  if (!sizes.has(content)) {
    sizes.set(content, Buffer.byteLength(JSON.stringify(content)) + RECORD_OVERHEAD_BYTES);
  }
  return sizes.get(content)!;
}

/** Whose allowance a record counts against. */
function accountOf(stored: string, { audience, authorUid }: Content): string {
  return readKey(stored).holderUid ?? ((audience === 'self' && authorUid) || SHARED);
}

/** Making a record private is never refused. */
export function hasRoom(space: OpenSpace, stored: string, content: Content): boolean {
  const old = liveContent(space, stored);
  const account = accountOf(stored, content);
  const staysPut = old && (account !== SHARED || accountOf(stored, old) === SHARED);
  if (staysPut && sizeOf(content) <= sizeOf(old)) return true;

  const used = new Map([[account, sizeOf(content)]]);
  for (const [key, record] of space.records) {
    if (record.deleted || key === stored) continue;
    const each = accountOf(key, record.content);
    used.set(each, (used.get(each) ?? 0) + sizeOf(record.content));
  }
  if (used.get(account)! > MAX_RECORD_BYTES) return false;
  const shared = used.get(SHARED) ?? 0;
  used.delete(SHARED);
  return shared + Math.max(0, ...used.values()) <= 2 * MAX_RECORD_BYTES;
}

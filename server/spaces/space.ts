/** A space in memory, while its row is locked. Records and rosters are replaced, never changed. */
import type { Ending } from '../../src/lib/api/spaces';
import { type Content, isPersonal } from '../../src/lib/spaces/records';
import type { Member, Roster } from '../../src/lib/spaces/roster';

/** The stamp of a record as a whole, which stands for every field that has no later one. */
export const WHOLE = '*';

export interface SpaceRecord {
  content: Content;
  deleted: boolean;
  /** Who typed its title, which goes when they do. */
  titledBy: string | null;
  seq: number;
  stamps: Partial<Record<string, number>>;
}

export interface LoggedChange {
  key: string;
  actorUid: string | null;
  before: Content | null;
  after: Content | null;
}

export type RosterChange =
  | { type: 'joined'; member: Member }
  /** `titled` are the keys of the records whose titles she typed. */
  | { type: 'departed'; member: Member; reason: Ending; titled: string[] }
  | { type: 'linked' };

export interface OpenSpace {
  id: string;
  /** What this write is numbered, if it changes anything. */
  seq: number;
  /** Whether nothing has ever been written to it. */
  isNew: boolean;
  rosterSeq: number;
  partedSeq: number;
  recoveredSeq: number;
  roster: Roster;
  link: { token: string | null; seq: number };
  records: Map<string, SpaceRecord>;
  /** For each member, the last `seq` that changed what they see. */
  seqs: Record<string, number>;
  /** What this write has done so far. */
  log: LoggedChange[];
  rosterChanges: RosterChange[];
  /** Members to be told of something outside the records and the roster, such as a request. */
  toTell: Set<string | undefined>;
}

export const storedKey = (key: string, uid: string): string =>
  isPersonal(key) ? `${key}@${uid}` : key;

export function readKey(stored: string): { key: string; holderUid?: string } {
  const [key, holderUid] = stored.split('@') as [string, string?];
  return { key, holderUid };
}

/** Keeps its stamps unless given others, so that a recovered edit is not taken for an older one. */
export function putRecord(space: OpenSpace, stored: string, fields: Partial<SpaceRecord>): void {
  const blank = { content: {}, deleted: false, titledBy: null, stamps: {} };
  space.records.set(stored, { ...blank, ...space.records.get(stored), seq: space.seq, ...fields });
}

export function deleteRecord(space: OpenSpace, stored: string, stamp = space.seq): void {
  const { audience, authorUid } = space.records.get(stored)?.content ?? {};
  const content = { audience, authorUid };
  putRecord(space, stored, { content, deleted: true, titledBy: null, stamps: { [WHOLE]: stamp } });
}

export function liveContent({ records }: OpenSpace, stored: string): Content | undefined {
  const record = records.get(stored);
  return record?.deleted ? undefined : record?.content;
}

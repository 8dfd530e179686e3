/** What a space holds: records, each under a key such as `soldier` or `event:<id>`. */
import * as v from 'valibot';

import type { Grant } from '../leave/grant';
import type { SavingsChoice } from '../pay/savings';
import type { EventType, ScheduleEvent } from '../schedule/event';
import { recordOf } from '../schemas';
import type { Soldier } from '../service/soldier';
import type { Audience, Authorship } from './audience';
import type { FieldsWith, Reach, SOLDIER_FIELDS } from './fields';

type OfSoldier<Wanted extends Reach> = Pick<Soldier, FieldsWith<typeof SOLDIER_FIELDS, Wanted>>;

export interface RecordKinds {
  /** His facts, with the name that all members know him by. */
  soldier: OfSoldier<'link' | 'members'> & { name: string };
  couple: OfSoldier<'couple'>;
  own: OfSoldier<'own'>;
  /** What a joiner had typed of him and did not share. It shows wherever `soldier` has nothing. */
  facts: OfSoldier<'members'>;
  event: Omit<ScheduleEvent, 'id' | 'soldierId' | 'memo'>;
  /** Has its event's id. */
  memo: { memo: string };
  grant: Omit<Grant, 'id' | 'soldierId'>;
  savings: SavingsChoice;
  /** The audience that the member last chose for each type of event. */
  habits: Partial<Record<EventType, Audience>>;
}
export type Kind = keyof RecordKinds;

/** Two states of one record, typed by its kind. Null is a record that is not there. */
export type Compared<Side extends string> = {
  [Each in Kind]: { kind: Each } & Record<Side, RecordKinds[Each] | null>;
}[Kind];

/** Unchecked, so that a device keeps the fields that a newer release added. */
export type Content = Record<string, unknown> & Authorship;
export type Contents = Record<string, Content>;

export const contentSchema = recordOf(v.string(), v.unknown()) as v.GenericSchema<Content>;
export const contentsSchema = recordOf(v.string(), contentSchema);

/** His regular leave, whose id differs from device to device. */
export const USUAL_GRANT = 'grant:usual';

export const kindOf = (key: string): Kind => key.split(':')[0] as Kind;
export const idOf = (key: string): string => key.slice(key.indexOf(':') + 1);
export const memoKeyOf = (eventKey: string): string => `memo:${idOf(eventKey)}`;

/** Each of the couple holds a copy of these, and the server keeps a linked pair's in step. */
export const isMirrored = (key: string): boolean => key === 'couple' || key === USUAL_GRANT;

/** Whether a record has an author and an audience. */
export const isAuthored = (key: string): boolean =>
  ['event', 'grant'].includes(kindOf(key)) && !isMirrored(key);

/** Whether each member has a record of their own under this key. */
export const isPersonal = (key: string): boolean => key !== 'soldier' && !isAuthored(key);

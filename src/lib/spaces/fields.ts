/** Who sees each field. The type check fails until a new field has its row here. */
import type { Grant } from '../leave/grant';
import type { ScheduleEvent } from '../schedule/event';
import type { Soldier } from '../service/soldier';
import type { Authorship } from './audience';

/** The most who may see a field. On an event or a grant, its audience narrows that further. */
export type Reach = 'link' | 'members' | 'couple' | 'own' | 'device';

export const SOLDIER_FIELDS = {
  category: 'link',
  enlistmentDate: 'link',
  ruleSet: 'link',
  branch: 'link',
  months: 'link',
  countFromEnlistment: 'link',
  dischargeOverride: 'link',
  graduationOverride: 'link',
  promotionOverrides: 'link',
  birthday: 'members',
  birthdayCalendar: 'members',
  phoneHours: 'members',
  checklist: 'members',
  anniversary: 'couple',
  partnerBirthday: 'couple',
  partnerBirthdayCalendar: 'couple',
  nickname: 'own',
  version: 'own',
  id: 'device',
  spaceId: 'device',
  followedToken: 'device',
} as const satisfies Record<keyof Soldier, Reach>;

export const EVENT_FIELDS = {
  type: 'link',
  start: 'link',
  end: 'link',
  startTime: 'link',
  endTime: 'link',
  repeat: 'link',
  title: 'link',
  confirmed: 'link',
  went: 'link',
  audience: 'members',
  authorUid: 'members',
  draws: 'couple',
  memo: 'own',
  id: 'device',
  soldierId: 'device',
} as const satisfies Record<keyof ScheduleEvent, Reach>;

export const GRANT_FIELDS = {
  kind: 'couple',
  days: 'couple',
  title: 'couple',
  received: 'couple',
  expires: 'couple',
  audience: 'couple',
  authorUid: 'couple',
  id: 'device',
  soldierId: 'device',
} as const satisfies Record<keyof Grant, Reach>;

/** Fields that change as one, since half of each person's edit would be nobody's. */
export const FIELD_GROUPS: readonly (readonly string[])[] = [
  ['start', 'end', 'draws'],
  ['birthday', 'birthdayCalendar'],
  ['partnerBirthday', 'partnerBirthdayCalendar'],
] satisfies (keyof Soldier | keyof ScheduleEvent)[][];

/** Fields whose items change one by one. */
export const ITEMISED_FIELDS: readonly string[] = [
  'checklist',
  'promotionOverrides',
] satisfies (keyof Soldier)[];

export type FieldsWith<Table, Wanted extends Reach> = {
  [Field in keyof Table]: Table[Field] extends Wanted ? Field : never;
}[keyof Table];

export function fieldsWith<Table extends Record<string, Reach>, Wanted extends Reach>(
  table: Table,
  ...reaches: Wanted[]
): FieldsWith<Table, Wanted>[] {
  const fields = Object.keys(table).filter((field) => reaches.includes(table[field] as Wanted));
  return fields as FieldsWith<Table, Wanted>[];
}

/** Whether the family link shows an event. It never tells when he is in training. */
export function isOnLink({ type, audience }: Pick<ScheduleEvent, 'type'> & Authorship): boolean {
  return audience === 'family' && type !== 'training';
}

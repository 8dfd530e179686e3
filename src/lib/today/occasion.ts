/** What there is to celebrate on a day. */
import { type Day, daysBetween } from '../dates/day';
import type { Milestone, Occasion, Serving } from '../schedule/entry';
import { milestonesBetween } from '../schedule/milestones';
import type { Soldier } from '../service/soldier';

/** When several fall on one day, the lowest leads. */
const ORDER: Record<Occasion['type'], number> = {
  discharge: 0,
  enlistment: 1,
  graduation: 2,
  birthday: 3,
  partnerBirthday: 4,
  anniversary: 5,
  promotion: 6,
  together: 7,
  left: 8,
  halfway: 9,
  served: 10,
};

/** The greatest first. */
export function occasionsOn(serving: Serving, day: Day): Milestone[] {
  return milestonesBetween(serving, day, day).sort((a, b) => ORDER[a.type] - ORDER[b.type]);
}

export function occasionOn(serving: Serving, day: Day): Milestone | undefined {
  return occasionsOn(serving, day)[0];
}

/** 사귄 지 N일, where the first day is day 1. The parent version has no couple days. */
export function daysTogether({ anniversary, version }: Soldier, day: Day): number | undefined {
  if (!anniversary || anniversary > day || version === 'parent') return undefined;
  return daysBetween(anniversary, day) + 1;
}

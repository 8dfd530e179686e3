/** Where he is on a day. `events` are one soldier's occurrences, in order. */
import type { Day } from '../dates/day';
import { isUnderWay, MEETING_TYPES } from '../schedule/event';
import type { Occurrence } from '../schedule/occurrences';
import { isCareerRank, placeOf, rankOn, type ServicePlan } from '../service';

export type Meeting = Occurrence & { type: (typeof MEETING_TYPES)[number] };

export function isMeeting(event: Occurrence): event is Meeting {
  return MEETING_TYPES.some((type) => type === event.type);
}

/** A leave or a pass comes before a visit on the same day. */
export function meetingOn(events: readonly Occurrence[], day: Day): Meeting | undefined {
  const meetings = events.filter((event) => isUnderWay(event, day)).filter(isMeeting);
  return meetings.find(({ type }) => type !== 'visit') ?? meetings[0];
}

/** A training event, which the wording calls 훈련. Basic training is `isRecruit`. */
export function exerciseOn(events: readonly Occurrence[], day: Day): Occurrence | undefined {
  return events.find((event) => event.type === 'training' && isUnderWay(event, day));
}

/** Up to the eve of the graduation. */
export function isRecruit({ training }: Pick<ServicePlan, 'training'>, day: Day): boolean {
  return training !== undefined && day >= training.start && day < training.end;
}

/** Officers, NCOs, 상근예비역 and those in civilian service go home at night, with their phones. */
export function livesInBarracks(plan: ServicePlan, day: Day): boolean {
  const rank = rankOn(plan, day);
  if (!rank || plan.category === 'fulltime_reserve') return false;
  return !isCareerRank(rank) && placeOf(rank).ladder !== 'grade';
}

/** Anything with a place on the timeline: an event that was entered, or a date that is worked out. */
import type { Promotion, ServicePlan } from '../service';
import type { Soldier } from '../service/soldier';
import type { ScheduleEvent } from './event';
import type { Span } from './span';

export type Occasion =
  | { type: 'enlistment' | 'halfway' | 'discharge' | 'birthday' }
  | { type: 'served' | 'left' | 'together' | 'anniversary'; count: number }
  | { type: 'promotion'; promotion: Promotion };

export type Milestone = Occasion & Span & { id: string };
export type Entry = ScheduleEvent | Milestone;

/** A soldier with his service laid out. */
export interface Serving {
  soldier: Soldier;
  plan: ServicePlan;
}

export function isEvent(entry: Entry): entry is ScheduleEvent {
  return 'soldierId' in entry;
}

/** Anything with a place on the timeline: an event that was entered, or a date that is worked out. */
import type { Promotion, ServicePlan } from '../service';
import type { Soldier } from '../service/soldier';
import type { Occurrence } from './occurrences';
import type { Span } from './span';

export type Occasion =
  | { type: 'enlistment' | 'graduation' | 'halfway' | 'discharge' }
  | { type: 'birthday' | 'partnerBirthday' }
  | { type: 'served' | 'left' | 'together' | 'anniversary'; count: number }
  | { type: 'promotion'; promotion: Promotion };

export type Milestone = Occasion & Span & { id: string };
export type Entry = Occurrence | Milestone;

/** A soldier with his service laid out. */
export interface Serving {
  soldier: Soldier;
  plan: ServicePlan;
}

export function isEvent(entry: Entry): entry is Occurrence {
  return 'soldierId' in entry;
}

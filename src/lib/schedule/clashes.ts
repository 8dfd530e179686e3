/** What stands in the way of an event's dates. Events may overlap, so none of it blocks a save. */
import type { ServicePlan } from '../service';
import { isAway, type SharedEvent } from './event';
import { lastDay, type Span, touches } from './span';

type Dated = Span & Pick<SharedEvent, 'type'>;

/** He cannot be in two places, but an event of the user's own is in nobody's way. */
export function clashesOf<Event extends Dated>(event: Dated, others: readonly Event[]): Event[] {
  if (event.type === 'custom') return [];
  return others.filter(
    (other) => other.type !== 'custom' && touches(other, event.start, lastDay(event))
  );
}

/** On which side a time away reaches past the service, if it does. */
export function outsideService(event: Dated, plan: ServicePlan): 'before' | 'after' | undefined {
  if (!isAway(event.type)) return undefined;
  if (event.start < plan.enlistmentDate) return 'before';
  return lastDay(event) > plan.dischargeDate ? 'after' : undefined;
}

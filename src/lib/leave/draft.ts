/** A grant as it is typed into its form. */
import * as v from 'valibot';

import type { Bearing } from '../dates/bearing';
import type { Day } from '../dates/day';
import { optionalTypedDayFrom } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { typedInteger } from '../text/fields';
import { type Grant, grantSchema, MAX_GRANT_DAYS } from './grant';

type Chosen = 'kind' | 'audience';
type Typed = 'title' | 'days' | 'received' | 'expires';
export type GrantDetails = Pick<Grant, Chosen | Typed>;
export type GrantDraft = Pick<Grant, Chosen> & Record<Typed, string>;

export function grantBearings(today: Day): Record<'received' | 'expires', Bearing> {
  return { received: { today, direction: 'last' }, expires: { today, direction: 'next' } };
}

export function grantDraftSchema(today: Day): v.GenericSchema<GrantDraft, GrantDetails> {
  const bearings = grantBearings(today);
  return v.pipe(
    v.object({
      ...v.pick(grantSchema, ['kind', 'title', 'audience']).entries,
      days: typedInteger(0, MAX_GRANT_DAYS),
      received: optionalTypedDayFrom(bearings.received),
      expires: optionalTypedDayFrom(bearings.expires),
    }),
    v.forward(
      v.partialCheck(
        [['received'], ['expires']],
        ({ received, expires }) => !received || !expires || received <= expires,
        'expiresBeforeReceived'
      ),
      ['expires']
    )
  );
}

/** A new grant is received `today`. */
export function grantDraftOf(grant?: Grant, today?: Day): GrantDraft {
  const known: Partial<Grant> = grant ?? { received: today };
  const { kind = 'reward', title = '', days = '', received = '', expires = '' } = known;
  return {
    kind,
    audience: known.audience,
    title,
    days: String(days),
    received: formatDotted(received),
    expires: formatDotted(expires),
  };
}

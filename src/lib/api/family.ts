/** The family link. Its schemas name every field that may be shared, and drop any other. */
import * as v from 'valibot';

import { sharedEventSchema } from '../schedule/event';
import { endsInService, MAX_NICKNAME, serviceTermsSchema } from '../service/soldier';
import { storedText } from '../text/fields';
import type { Instant } from './common';

const sharedSoldierSchema = v.pipe(
  v.object({
    ...serviceTermsSchema.entries,
    nickname: storedText(MAX_NICKNAME),
  }),
  v.forward(
    v.check((soldier) => endsInService(soldier), 'outsideService'),
    ['dischargeOverride']
  )
);

export const countdownSchema = v.object({
  soldier: sharedSoldierSchema,
  events: v.array(sharedEventSchema),
});
export type Countdown = v.InferOutput<typeof countdownSchema>;

/** A link as anyone who holds it sees it. */
export interface Published {
  countdown: Countdown;
  /** Rises whenever what the link holds changes. */
  revision: number;
  updatedAt: Instant;
}

export interface FamilyReplies {
  'GET /family/:token': Published;
}

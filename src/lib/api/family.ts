/** The family link. Its schemas name every field that may be shared, and drop any other. */
import { z } from 'zod';

import { sharedEventSchema } from '../schedule/event';
import { MAX_NICKNAME, serviceTermsSchema } from '../service/soldier';
import { storedText } from '../text/fields';
import type { Instant } from './common';

const sharedSoldierSchema = serviceTermsSchema.safeExtend({
  nickname: storedText(MAX_NICKNAME),
});

export const countdownSchema = z.object({
  soldier: sharedSoldierSchema,
  events: z.array(sharedEventSchema),
});
export type Countdown = z.infer<typeof countdownSchema>;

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

/** The family link. Its schemas name every field that may be shared, and drop any other. */
import { z } from 'zod';

import { sharedEventSchema } from '../schedule/event';
import { MAX_NICKNAME, serviceTermsSchema } from '../service/soldier';
import { storedText } from '../text/fields';
import type { Instant } from './common';

export const MAX_SHARED_EVENTS = 200;

export const sharedSoldierSchema = serviceTermsSchema.safeExtend({
  nickname: storedText(MAX_NICKNAME),
});

export const countdownSchema = z.object({
  soldier: sharedSoldierSchema,
  events: z
    .array(sharedEventSchema.safeExtend({ id: z.string().regex(/^[\w-]{1,64}$/) }))
    .max(MAX_SHARED_EVENTS)
    .refine((events) => new Set(events.map(({ id }) => id)).size === events.length),
});
export type Countdown = z.infer<typeof countdownSchema>;

export const linkWriteSchema = z.object({
  writerId: z.uuid().toLowerCase(),
  countdown: countdownSchema,
});
export type LinkWrite = z.infer<typeof linkWriteSchema>;

export const revocationSchema = linkWriteSchema.pick({ writerId: true }).partial();

/** A link as its owner sees it. */
export interface OwnLink extends LinkWrite {
  url: string;
  updatedAt: Instant;
}

export interface LinkStatus {
  link: OwnLink | null;
}

/** A link as anyone who holds it sees it. */
export interface Published {
  countdown: Countdown;
  /** Rises with every write. */
  revision: number;
  updatedAt: Instant;
}

export interface FamilyReplies {
  'GET /family': LinkStatus;
  'POST /family': LinkStatus;
  'PUT /family': LinkStatus;
  'DELETE /family': null;
  'GET /family/:token': Published;
}

/** Linking two accounts: one enters the other's code, and the other confirms. */
import * as v from 'valibot';

import { compact } from './account';
import { type Instant, type Person, personRefSchema } from './common';

export const LINK_CODE_LENGTH = 6;
/** How long a code, and a request made with it, last. A recruit has his phone only at weekends. */
export const LINK_DAYS = 7;

export const linkSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform((text) => compact(text).replace('-', '').toUpperCase()),
    v.nonEmpty('required'),
    v.regex(new RegExp(`^[A-Z0-9]{${LINK_CODE_LENGTH}}$`), 'badLinkCode')
  ),
});

/** `uid` may be left out while exactly one request is waiting. */
export const confirmLinkSchema = v.partial(personRefSchema);

export interface PartnerStatus {
  partner: Person | null;
  code: string;
  codeExpiresAt: Instant;
  /** One's own waiting request. It names nobody, so a guessed code reveals nothing. */
  outgoing: { expiresAt: Instant } | null;
  incoming: (Person & { expiresAt: Instant })[];
}

export interface PartnerReplies {
  'GET /partner': PartnerStatus;
  'POST /partner/link': PartnerStatus;
  'POST /partner/confirm': PartnerStatus;
  'POST /partner/decline': PartnerStatus;
  'DELETE /partner': PartnerStatus;
}

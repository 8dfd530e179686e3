/** Signing in, and one's own account. */
import * as v from 'valibot';

import { requiredText } from '../text/fields';
import { LANGUAGES } from '../words/define';
import { idempotencyKeySchema, type Person } from './common';

export const CODE_MINUTES = 10;
export const DISPLAY_NAME_MAX = 20;

// `v.email` refuses an apostrophe, and the `xn--` that begins a Korean domain name.
const EMAIL = /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;

/** Drops the spaces, invisible marks and full-width forms that keyboards and pasting bring. */
export const compact = (text: string): string => text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

export const emailSchema = v.pipe(
  v.string(),
  v.transform(compact),
  v.toLowerCase(),
  v.nonEmpty('required'),
  v.maxLength(254, 'badEmail'),
  v.regex(EMAIL, 'badEmail')
);

const signInCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => compact(text).replace('-', '')),
  v.nonEmpty('required'),
  v.regex(/^\d{6}$/, 'badSignInCode')
);

/** `language` is that of the mail. */
export const requestCodeSchema = v.object({
  email: emailSchema,
  language: v.optional(v.picklist(LANGUAGES), 'ko'),
});

export const verifySchema = v.object({
  ...requestCodeSchema.entries,
  code: signInCodeSchema,
  /** A random id. A used code works again with the same one, in case the reply was lost. */
  attempt: v.optional(idempotencyKeySchema),
});

export const displayNameSchema = v.pipe(
  requiredText(DISPLAY_NAME_MAX),
  v.check((name) => !/[\p{Cc}\u2028-\u202e\u2066-\u2069]/u.test(name), 'badCharacter')
);

export const changeMeSchema = v.object({
  displayName: v.optional(displayNameSchema),
  language: v.optional(v.picklist(LANGUAGES)),
  termsAccepted: v.optional(v.literal(true)),
});
export type ChangeMe = v.InferOutput<typeof changeMeSchema>;

/** Posts and comments stay, without their author or photos, unless `deletePosts` is set. */
export const deleteAccountSchema = v.object({ deletePosts: v.optional(v.boolean(), false) });

export interface Me extends Person {
  email: string;
  points: number;
  partnerUid: string | null;
  linkCode: string;
  termsAccepted: boolean;
  operator: boolean;
  suspended: boolean;
}

export interface SignedIn {
  token: string;
  user: Me;
}

export interface AccountReplies {
  'POST /auth/request-code': null;
  'POST /auth/verify': SignedIn;
  'POST /auth/signout': null;
  'GET /me': Me;
  'PATCH /me': Me;
  'DELETE /account': null;
}

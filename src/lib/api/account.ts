/** Signing in, and one's own account. */
import { z } from 'zod';

import { requiredText } from '../text/fields';
import { LANGUAGES } from '../words/define';
import { idempotencyKeySchema, type Person } from './common';

export const CODE_MINUTES = 10;
export const DISPLAY_NAME_MAX = 20;

/** Drops the spaces, invisible marks and full-width forms that keyboards and pasting bring. */
export const compact = (text: string): string => text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

export const emailSchema = z
  .string()
  .overwrite(compact)
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'badEmail')
  .pipe(z.email('badEmail'));

const signInCodeSchema = z
  .string()
  .overwrite((text) => compact(text).replace('-', ''))
  .min(1, 'required')
  .regex(/^\d{6}$/, 'badSignInCode');

/** `language` is that of the mail. */
export const requestCodeSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('ko'),
});

export const verifySchema = requestCodeSchema.extend({
  code: signInCodeSchema,
  /** A random id. A used code works again with the same one, in case the reply was lost. */
  attempt: idempotencyKeySchema.optional(),
});

export const displayNameSchema = requiredText(DISPLAY_NAME_MAX).refine(
  (name) => !/[\p{Cc}\u2028-\u202e\u2066-\u2069]/u.test(name),
  'badCharacter'
);

export const changeMeSchema = z.object({
  displayName: displayNameSchema.optional(),
  language: z.enum(LANGUAGES).optional(),
  termsAccepted: z.literal(true).optional(),
});
export type ChangeMe = z.infer<typeof changeMeSchema>;

/** Posts and comments stay, without their author or photos, unless `deletePosts` is set. */
export const deleteAccountSchema = z.object({ deletePosts: z.boolean().default(false) });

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

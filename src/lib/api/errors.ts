/** The one shape in which the API refuses a call. The app puts each code into the user's words. */
import * as v from 'valibot';

import { finiteSchema, recordOf } from '../schemas';

/** Each code's HTTP status, and the English message that is sent with it. */
export const API_ERRORS = {
  invalid: [400, 'some fields are not valid'],
  malformed: [400, 'the request could not be read'],
  badImage: [400, 'the file is not a whole JPEG, PNG or WebP image'],
  ownLinkCode: [400, 'that is your own link code'],
  impossibleScore: [400, 'the game cannot reach that score'],
  signedOut: [401, 'sign in first'],
  wrongCode: [401, 'the code is wrong or has expired'],
  forbidden: [403, 'this account may not do that'],
  suspended: [403, 'this account is suspended'],
  termsRequired: [403, 'accept the community terms first'],
  notFound: [404, 'not found'],
  unknownLinkCode: [404, 'the link code is wrong or has expired'],
  noLinkRequest: [404, 'the link request was withdrawn or has expired'],
  unknownInvitation: [404, 'the invitation is wrong, used or expired'],
  noJoinRequest: [404, 'the request to join was withdrawn or has expired'],
  placeTaken: [409, 'the space has no free place in that role'],
  tooManySpaces: [409, 'the account is in as many spaces as it can be'],
  alreadyLinked: [409, 'one of you already has a partner'],
  notLinked: [409, 'link with a partner first'],
  conversationClosed: [409, 'letters can no longer be sent to that person'],
  letterOpened: [409, 'the letter has been opened'],
  tooManyLetters: [409, 'an account keeps at most 5,000 letters of its own'],
  notEnoughPoints: [409, 'not enough points'],
  soldOut: [409, 'sold out'],
  priceChanged: [409, 'the price has changed'],
  alreadySettled: [409, 'the redemption was already sent or cancelled'],
  imageExpired: [409, 'upload the image again'],
  tooLarge: [413, 'the request is too large'],
  imageTooLarge: [413, 'the image has too many pixels'],
  keyReused: [422, 'the idempotency key was used for another request'],
  rateLimited: [429, 'too many tries'],
  serverFault: [500, 'the server failed'],
  unavailable: [503, 'the service is briefly unavailable'],
  mailUnavailable: [503, 'mail could not be sent'],
  weatherUnavailable: [503, 'weather is unavailable'],
} as const;

export type ErrorCode = keyof typeof API_ERRORS;
const ERROR_CODES = Object.keys(API_ERRORS) as ErrorCode[];

export const errorBodySchema = v.object({
  error: v.object({
    code: v.picklist(ERROR_CODES),
    message: v.string(),
    /** With `invalid`: each field's problem, such as `{ text: 'tooLong:1000' }`. */
    fields: v.optional(recordOf(v.string(), v.string())),
    /** With `rateLimited`: seconds until the call is allowed again. */
    retryAfter: v.optional(finiteSchema),
  }),
});
export type ErrorBody = v.InferOutput<typeof errorBodySchema>;

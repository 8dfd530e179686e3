/** Who may make a call. Roles are read from the database on every request. */
import type { Request } from 'express';

import { type Caller, findCaller } from '../auth/sessions';
import type { Parts } from '../parts';
import { ApiError } from './errors';

/** Each level of access, and what a handler knows of the caller at that level. */
export interface CallerAt {
  /** Anyone; a token is ignored. */
  public: null;
  /** Anyone, but a token that is sent must be valid. */
  optional: Caller | null;
  /** Signed in, even if suspended. */
  account: Caller;
  /** Signed in and not suspended: for the community and the shop, and nothing else. */
  member: Caller;
  operator: Caller;
}
export type Access = keyof CallerAt;

export async function admit(
  parts: Parts,
  access: Access,
  request: Request
): Promise<Caller | null> {
  const header = request.headers.authorization;
  if (access === 'public' || (access === 'optional' && !header)) return null;

  const token = header?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = token && (await findCaller(parts.db, parts.hash(token), parts.clock()));
  if (!caller) throw new ApiError('signedOut');
  if (access === 'optional' || access === 'account') return caller;
  if (access === 'operator' && !caller.operator) throw new ApiError('forbidden');
  if (caller.suspended) throw new ApiError('suspended');
  return caller;
}

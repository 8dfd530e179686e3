/** Why a call came to nothing: the server's refusal, or the reason that no answer arrived. */
import * as v from 'valibot';

import { type ErrorBody, errorBodySchema, type ErrorCode } from './errors';

/** `unreachable` is said only while the device is online; `noServer` is a build with no address. */
export type NetworkProblem = 'offline' | 'timeout' | 'unreachable' | 'noServer';

export interface Failure extends Pick<ErrorBody['error'], 'fields' | 'retryAfter'> {
  code: ErrorCode | NetworkProblem;
}

/** What a proxy in front of the server means by its own pages. */
const BY_STATUS: Record<number, ErrorCode> = {
  401: 'signedOut',
  413: 'tooLarge',
  429: 'rateLimited',
};

export function refusal(status: number, body: unknown): Failure {
  const read = v.safeParse(errorBodySchema, body);
  return read.success ? read.output.error : { code: BY_STATUS[status] ?? 'serverFault' };
}

/** The code with which the server refused one field of a form, if it did. */
export function fieldProblem(error: object | undefined, field: string): string | undefined {
  return (error as Partial<Failure> | undefined)?.fields?.[field];
}

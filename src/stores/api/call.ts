/** One call to the API, with its token and idempotency key. It needs no store, so tasks use it too. */
import { randomUUID } from 'expo-crypto';

import type { HttpRequest, Network } from '@/device/network/types';
import type { Session } from '@/device/session/types';
import { IDEMPOTENCY_HEADER } from '@/lib/api/common';
import { type Failure, refusal } from '@/lib/api/failure';
import { createWriteKeys } from '@/lib/api/write-keys';

export interface ApiRequest extends Pick<HttpRequest, 'url' | 'params' | 'data'> {
  method?: HttpRequest['method'];
  /** Carries no token. */
  anonymous?: boolean;
  /** The caller's own idempotency key, for a write that may be retried after a restart. */
  key?: string;
}

export interface ApiServices {
  network: Network;
  session: Session;
}

export type Outcome<Data = unknown> =
  { data: Data; error?: undefined } | { error: Failure; data?: undefined };

const writeKeys = createWriteKeys(
  () => randomUUID(),
  () => Date.now()
);

/** The key would only be refused again: it was another write's, or what it made is gone. */
const SPENT_KEY: Failure['code'][] = ['keyReused', 'notFound'];

export async function callApi(
  services: ApiServices,
  request: ApiRequest,
  onSignedOut?: () => void
): Promise<Outcome> {
  const { network, session } = services;
  const { method = 'GET', anonymous, key, ...rest } = request;
  if (!network.apiUrl) return { error: { code: 'noServer' } };
  if (!network.isOnline()) return { error: { code: 'offline' } };

  const token = anonymous ? null : await session.read();
  const sent: HttpRequest = { ...rest, method, headers: {} };
  const writes = method !== 'GET';
  if (token) sent.headers.Authorization = `Bearer ${token}`;
  if (writes) sent.headers[IDEMPOTENCY_HEADER] = key ?? writeKeys.keyFor(sent);

  const answer = await network.send(sent);
  if ('problem' in answer)
    return { error: { code: network.isOnline() ? answer.problem : 'offline' } };

  const stale = !anonymous && token !== (await session.read());
  // What was read for one account must not be shown to the next.
  if (stale && !writes) return callApi(services, request, onSignedOut);

  const { status, data } = answer;
  // Also with no token: the background check may have cleared it while the app slept.
  if (status === 401 && !anonymous && !stale) {
    if (token) await session.clear();
    onSignedOut?.();
  }
  const error = status >= 300 ? refusal(status, data) : undefined;
  // A Wi-Fi sign-in page answers 200 with HTML.
  if (!error && status !== 204 && typeof data !== 'object')
    return { error: { code: 'unreachable' } };
  if (writes && (!error || SPENT_KEY.includes(error.code))) writeKeys.settle(sent);
  return error ? { error } : { data: status === 204 ? null : data };
}

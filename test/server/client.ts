/** Calls the API over HTTP as the app does. Shared by server tests, browser tests and benchmarks. */
import { randomInt, randomUUID } from 'node:crypto';

export const freshEmail = () => `${randomUUID()}@example.com`;

/** An address from the range for documentation, sent as a proxy on loopback would send it. */
const freshNetwork = () => `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;

/** Each client is a caller of its own to the rate limits. A string or Buffer is sent as it is. */
export function apiClient(url: string, token?: string) {
  const network = freshNetwork();

  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const raw = body === undefined || typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: raw ? (body as BodyInit) : JSON.stringify(body),
      headers: {
        'Content-Type': Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json',
        'X-Forwarded-For': network,
        ...(method !== 'GET' && { 'Idempotency-Key': randomUUID() }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const answer = isJson ? JSON.parse(String(bytes)) : String(bytes);
    const code: string | undefined = answer?.error?.code;
    return { status: response.status, headers: response.headers, body: answer, bytes, code };
  }

  const sender =
    (method: string) =>
    (path: string, body?: unknown, headers = {}) =>
      call(method, path, body, headers);
  return {
    call,
    get: (path: string, headers = {}) => call('GET', path, undefined, headers),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  };
}

/** Signs in by mailed code, and gives a client for the account. */
export async function signInByMail(
  url: string,
  email: string,
  readCode: (email: string) => unknown
) {
  const guest = apiClient(url);
  const asked = await guest.post('/auth/request-code', { email });
  if (asked.status !== 204) throw new Error(`No code was sent: ${asked.code}`);
  const { body, code } = await guest.post('/auth/verify', { email, code: await readCode(email) });
  if (code) throw new Error(`Sign-in was refused: ${code}`);
  return { ...apiClient(url, body.token), token: body.token, uid: body.user.uid, email };
}

export type Account = Awaited<ReturnType<typeof signInByMail>>;

export async function linkPartners(asker: Account, confirmer: Account) {
  await asker.post('/partner/link', { code: (await confirmer.get('/partner')).body.code });
  const { code } = await confirmer.post('/partner/confirm', { uid: asker.uid });
  if (code) throw new Error(`Linking was refused: ${code}`);
}

/** Follows a list's cursor to its end, and gives each page's items. */
export async function allPages(
  client: ReturnType<typeof apiClient>,
  path: string,
  pick = (body) => body
) {
  const pages = [];
  for (let query = ''; ;) {
    const { items, nextCursor } = pick((await client.get(path + query)).body);
    pages.push(items);
    if (!nextCursor) return pages;
    query = `?cursor=${nextCursor}`;
  }
}

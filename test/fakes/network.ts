import { API_ERRORS } from '../../src/lib/api/errors';

class Answer {
  constructor(readonly raw) {}
}

/** An answer that refuses the call with one of the API's codes. */
export const refused = (code, extra = {}) =>
  new Answer({ status: API_ERRORS[code][0], data: { error: { code, message: code, ...extra } } });

/** No answer at all: `timeout` or `unreachable`. */
export const silent = (problem = 'unreachable') => new Answer({ problem });

/**
 * Answers from `routes`, such as `{ 'GET /deals': page, 'POST /scores': ({ data }) => … }`, which a
 * test may change as it goes. Any other call is unreachable. `sent('POST /scores')` lists requests.
 */
export function fakeNetwork(routes = {}) {
  const listeners = new Set<() => void>();
  const requests = [];
  const nameOf = ({ method, url }) => `${method} ${url}`;
  let online = true;
  return {
    apiUrl: 'https://majung.example',
    routes,
    sent: (name) => requests.filter((request) => nameOf(request) === name),
    isOnline: () => online,
    setOnline(next) {
      online = next;
      listeners.forEach((listener) => listener());
    },
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async send(request) {
      requests.push(request);
      const route = nameOf(request) in routes ? routes[nameOf(request)] : silent();
      const data = await (typeof route === 'function' ? route(request) : route);
      if (data instanceof Answer) return data.raw;
      return data == null
        ? { status: 204, data: '' }
        : { status: 200, data: JSON.parse(JSON.stringify(data)) };
    },
  };
}

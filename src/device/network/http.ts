/** One HTTP exchange through axios. */
import axios, { isAxiosError } from 'axios';

import type { HttpAnswer, HttpRequest } from './types';

const TIMEOUT_MS = 15_000;

export async function exchange(apiUrl: string | null, request: HttpRequest): Promise<HttpAnswer> {
  if (!apiUrl) return { problem: 'unreachable' };
  // Android refuses to send bytes that have no type.
  const type = request.data instanceof ArrayBuffer && {
    'Content-Type': 'application/octet-stream',
  };
  try {
    const { status, data } = await axios.request<unknown>({
      ...request,
      headers: { Accept: 'application/json', ...type, ...request.headers },
      baseURL: apiUrl,
      allowAbsoluteUrls: false,
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
    });
    return { status, data };
  } catch (error) {
    return {
      problem: isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
    };
  }
}

/** The way to the app's own server, and whether the device is online. */
export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A path on `apiUrl`. */
  url: string;
  params?: Record<string, string | number | null | undefined>;
  /** Sent as JSON, unless it is an ArrayBuffer. */
  data?: unknown;
  headers: Record<string, string>;
}

export type HttpAnswer = { status: number; data: unknown } | { problem: 'timeout' | 'unreachable' };

export interface Network {
  /** Null in a build that was given no usable address. */
  apiUrl: string | null;
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes, and gives the way to stop. */
  watch(listener: () => void): () => void;
  /** Never rejects. */
  send(request: HttpRequest): Promise<HttpAnswer>;
}

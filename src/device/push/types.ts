/** Hears from the server while the app is running. */
import type { PushMessage } from '@/lib/api/push';

export type PushEvent = PushMessage | { type: 'signedOut' };

export interface PushService {
  /** Starts listening for the signed-in account, and has the server keep this device's `token`. */
  register(token: string): void;
  unregister(): void;
  /** Gives the way to stop. */
  onMessage(handler: (event: PushEvent) => void): () => void;
}

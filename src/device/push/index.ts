/** Phones and browsers have the same WebSocket, so one implementation serves both. */
import { network } from '../network';
import { session } from '../session';
import { socketPush } from './socket-push';
import type { PushService } from './types';

export const push: PushService = socketPush(network, session);

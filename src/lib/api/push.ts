/** The push channel: a WebSocket on which the app sends one message, `pushHelloSchema`. */
import * as v from 'valibot';

import { requiredText } from '../text/fields';
import type { Cheer } from './cheers';
import type { LetterAlert } from './letters';
import type { NoticeAlert } from './notices';

export const PUSH_PATH = '/push';

/** The close code for an ended session. After any other, the app connects again. */
export const PUSH_SIGNED_OUT = 4401;

/** Carries the session token, which would be logged by proxies if it were in the address. */
export const pushHelloSchema = v.object({ token: v.string() });

/** Carries the device's push token, which is kept until the session ends. */
export const pushRegistrationSchema = v.object({ token: requiredText(512) });

export type PushMessage =
  /** Listening from now on: fetch whatever may have been missed. */
  | { type: 'ready' }
  | { type: 'cheer'; cheer: Cheer }
  | { type: 'letter'; letter: LetterAlert }
  /** A letter or a cheer was sent, read, changed or deleted. */
  | { type: 'conversation' }
  | { type: 'notice'; notice: NoticeAlert }
  /** A suspension began or ended. */
  | { type: 'account' }
  /** A link was asked for, confirmed, declined or ended. */
  | { type: 'partner' }
  /** Something that this account can see of a space has changed. */
  | { type: 'space' };

export interface PushReplies {
  'PUT /push': null;
}

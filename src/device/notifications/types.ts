/** Local notifications: reminders set for later, and messages shown at once. */

/** `denied` can only be changed in the system's settings. */
export type NotificationPermission = 'granted' | 'undecided' | 'denied';

/** Android lists a channel under its name, and lets the user silence it alone. */
export interface Channel {
  id: 'reminders' | 'cheers' | 'changes' | 'comments';
  name: string;
}

/** Where a tap leads. */
export type Destination = {
  path: '/timeline' | '/cheers' | '/changes' | `/post/${string}` | `/letters?${string}`;
  soldierId?: string;
};

export interface Message {
  /** A message takes the place of an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  opens: Destination;
}

export interface Notifications {
  /** False in a browser, where `replaceScheduled` rejects. */
  canSchedule: boolean;
  permission(): Promise<NotificationPermission>;
  /** Shows the system's question, if it may still be asked. */
  ask(channel: Channel): Promise<NotificationPermission>;
  /** Leaves exactly these messages waiting. */
  replaceScheduled(channel: Channel, messages: readonly (Message & { at: Date })[]): Promise<void>;
  /** Answers whether the system took the message. It never asks for permission. */
  show(channel: Channel, message: Message): Promise<boolean>;
  /** Takes away every message, waiting or delivered. */
  clear(): Promise<void>;
  /** Reports each tap, the one that started the app included. Returns the way to stop. */
  onOpen(handler: (destination: Destination) => void): () => void;
}

/** Opening a letter, and the calls that change what a conversation holds. */
import type { Letter, Message } from '@/lib/api/letters';

import type { ApiRequest, Outcome } from '../api/call';
import type { Postbox } from './postbox';

async function fetchLetter(postbox: Postbox, withId: string, id: string): Promise<Outcome<Letter>> {
  const request = { method: 'POST', url: `/letters/${encodeURIComponent(id)}/open` } as const;
  const outcome = await postbox.call<'POST /letters/:id/open'>(request);
  if (outcome.data) await postbox.copyOf(withId).put([outcome.data]);
  return outcome;
}

/** From the device's copy, or else from the server, which opens it for its reader. */
export async function openLetter(
  postbox: Postbox,
  withId: string,
  id: string
): Promise<Outcome<Letter>> {
  const kept = await postbox.copyOf(withId).letter(id);
  return kept ? { data: kept } : fetchLetter(postbox, withId, id);
}

export async function markRead(
  postbox: Postbox,
  withId: string,
  { id, kind }: Message
): Promise<void> {
  const { error } = await postbox.call({
    method: 'POST',
    url: '/messages/read',
    data: { ids: [id] },
  });
  if (error) return;
  // Its new mark spares the copy a search through every newer page.
  if (kind === 'letter') await fetchLetter(postbox, withId, id);
  await postbox.refresh();
}

export async function changeConversation(postbox: Postbox, request: ApiRequest): Promise<Outcome> {
  const outcome = await postbox.call({ method: 'POST', ...request });
  await postbox.refresh();
  return outcome;
}

/** Its writer can still take it back. */
export const isWithdrawable = (message: Message): message is Letter =>
  message.kind === 'letter' && message.mine && message.state !== 'opened';

export async function removeMessage(
  postbox: Postbox,
  withId: string,
  message: Message
): Promise<Outcome> {
  const { id } = message;
  const url = `/${isWithdrawable(message) ? 'letters' : 'messages'}/${id}`;
  const outcome = await postbox.call({ method: 'DELETE', url });
  if (!outcome.error) await postbox.copyOf(withId).put([], (each) => each.id === id);
  void postbox.refresh();
  return outcome;
}

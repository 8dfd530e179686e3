/** Raises letters as notifications, which name the writer and hold none of the text. */
import type { Device } from '@/device';
import type { Conversation, LetterAlert } from '@/lib/api/letters';
import type { Language } from '@/lib/words/define';
import { translator } from '@/lib/words/translate';
import { pushWords } from '@/locales/push';

import { markKnown } from './newest-known';

export const markLetterKnown = (device: Device, { arrivedAt }: LetterAlert): Promise<boolean> =>
  markKnown(device, 'majung.newestLetter', String(Date.parse(arrivedAt)));

/** Answers whether the system showed it. */
export function showLetter(
  device: Device,
  alert: LetterAlert,
  language: Language
): Promise<boolean> {
  const t = translator(pushWords, language);
  const { conversationId, name } = alert;
  const message = {
    id: `letters-${conversationId}`,
    title: t('letterCame', { name }),
    body: t('tapToSee'),
    opens: { path: `/letters?with=${conversationId}` },
  } as const;
  return device.notifications
    .show({ id: 'cheers', name: t('channel') }, message)
    .catch(() => false);
}

/** One for each conversation with an unread letter, the oldest first. */
export function alertsOf(conversations: readonly Conversation[]): LetterAlert[] {
  return conversations
    .flatMap(({ id, name, arrivedAt }) =>
      arrivedAt ? [{ conversationId: id, name, arrivedAt }] : []
    )
    .sort((a, b) => a.arrivedAt.localeCompare(b.arrivedAt));
}

/** Tells once of each letter that has come, and once more when its seal opens. */
export async function raiseNewLetters(
  device: Device,
  conversations: readonly Conversation[],
  language: Language
): Promise<void> {
  for (const alert of alertsOf(conversations)) {
    if (await markLetterKnown(device, alert)) await showLetter(device, alert, language);
  }
}

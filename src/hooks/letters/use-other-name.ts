import { useWords } from '@/hooks/use-words';
import type { Conversation } from '@/lib/api/letters';
import { letterWords } from '@/locales/letters';

/** Letters that came back from a space or an account that is no more have nobody's name. */
export function useOtherName(): (conversation: Conversation) => string {
  const t = useWords(letterWords);
  return ({ name }) => name || t('nobody');
}

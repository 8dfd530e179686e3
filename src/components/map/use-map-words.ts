import { useSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { endKey } from '@/lib/service';
import type { WordKey } from '@/lib/words/define';
import type { Translate } from '@/lib/words/translate';
import { mapWords, workplaceMapWords } from '@/locales/map';

/** Speaks of a unit only where the service ends in a discharge from one. */
export function useMapWords(): Translate<WordKey<typeof mapWords>> {
  const { category } = useSoldier().plan;
  return useWords(endKey(category) === 'discharge' ? mapWords : workplaceMapWords);
}

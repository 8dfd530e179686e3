/** The language and the version that every screen speaks in. */
import { type ReactNode, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { onReturn } from '@/hooks/on-return';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import { WordingContext } from '@/hooks/use-words';
import type { Language } from '@/lib/words/define';
import { languageOf } from '@/lib/words/language';
import { i18n } from '@/lib/words/translate';
import { selectActiveSoldier } from '@/stores/slices/soldiers';

export function WordingProvider({ children }: { children: ReactNode }): ReactNode {
  const chosen = useAppSelector((state) => state.settings.language);
  const version = useAppSelector((state) => selectActiveSoldier(state)?.version);
  const { languages } = useDevice();
  const wanted = useSyncExternalStore(onReturn, () => languageOf(chosen, languages.tags()));
  const language = useTranslation(undefined, { i18n, useSuspense: false }).i18n
    .language as Language;
  const wording = useMemo(() => ({ language, version }), [language, version]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(wanted);
    if (Platform.OS === 'web') document.documentElement.lang = wanted;
  }, [wanted]);

  return <WordingContext value={wording}>{children}</WordingContext>;
}

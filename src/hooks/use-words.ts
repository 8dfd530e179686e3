import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language, Version, WordKey, Words } from '@/lib/words/define';
import { type Translate, translator } from '@/lib/words/translate';
import { problemWords } from '@/locales/problems';
import { selectActiveSoldier } from '@/stores/slices/soldiers';

import { useAppSelector } from './use-store';

export function useLanguage(): Language {
  return useTranslation(undefined, { useSuspense: false }).i18n.language as Language;
}

/** The version of the soldier on screen; none before onboarding. */
export function useVersion(): Version | undefined {
  return useAppSelector((state) => selectActiveSoldier(state)?.version);
}

/** A feature's wording in the user's language, for the version on screen or the one given. */
export function useWords<Key extends string>(words: Words<Key>, version?: Version): Translate<Key> {
  const language = useLanguage();
  const onScreen = useVersion();
  return useMemo(
    () => translator(words, language, version ?? onScreen),
    [words, language, version, onScreen]
  );
}

/** Puts a rule's code (`tooLong:40`) into words, looking in a feature's own wording first. */
export function useProblemText(own?: Words<string>): (code?: string) => string | undefined {
  const shared = useWords(problemWords);
  const feature = useWords(own ?? problemWords);
  return (code) => {
    if (!code) return undefined;
    const [key = '', limit = ''] = code.split(':');
    const values = { limit: /^\d+$/.test(limit) ? Number(limit).toLocaleString('en-US') : limit };
    if (own && key in own.tables.ko) return feature(key, values);
    return shared(
      key in problemWords.tables.ko ? (key as WordKey<typeof problemWords>) : 'invalid',
      values
    );
  };
}

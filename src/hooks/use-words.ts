import { createContext, use, useMemo } from 'react';

import type { Language, Version, WordKey, Words } from '@/lib/words/define';
import { type Translate, translator } from '@/lib/words/translate';
import { problemWords } from '@/locales/problems';

/** Nearly every component has words, so one provider listens for changes on behalf of them all. */
export const WordingContext = createContext<{ language: Language; version?: Version }>({
  language: 'ko',
});

export function useLanguage(): Language {
  return use(WordingContext).language;
}

/** The version of the soldier on screen; none before onboarding. */
export function useVersion(): Version | undefined {
  return use(WordingContext).version;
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

/** The one i18next instance. Wording joins it on first use, so it loads with its own screen. */
import { createInstance } from 'i18next';

import { PARTICLES, withParticle } from '../text/particle';
import { called } from './called';
import { type Language, type Version, type Words } from './define';

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>
) => string;

export const i18n = createInstance();
void i18n.init({
  lng: 'ko',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('called', (name) => called(String(name)));
for (const particle of PARTICLES) {
  i18n.services.formatter?.add(particle, (word) => withParticle(String(word), particle));
}

/** The result is plain text: whoever puts it into HTML escapes it. */
export function translator<Key extends string>(
  words: Words<Key>,
  language: Language,
  version?: Version
): Translate<Key> {
  if (!i18n.hasResourceBundle(language, words.name)) {
    i18n.addResourceBundle(language, words.name, words.tables[language]);
  }
  const t = i18n.getFixedT(language, words.name);
  return (key, values) =>
    t(key as string, {
      context: version,
      count: typeof values?.count === 'number' ? values.count : undefined,
      replace: values,
    });
}

import { type Language, pickLanguage } from './define';

/** The user's choice, or else the best of the system's `tags`. */
export function languageOf(chosen: Language | 'device', tags: readonly string[]): Language {
  return chosen === 'device' ? pickLanguage(tags) : chosen;
}

import { getLocales } from 'expo-localization';

import { type Language, pickLanguage } from '@/lib/words/define';
import { savedSettings } from '@/stores/slices/settings';
import { readEntry, type StorageServices } from '@/stores/storage/entries';

/** The user's language, for a task that runs with no store. */
export async function storedLanguage(shelf: StorageServices): Promise<Language> {
  const entry = await readEntry(shelf, 'settings', savedSettings);
  const chosen = 'state' in entry ? entry.state.language : 'device';
  return chosen === 'device'
    ? pickLanguage(getLocales().map(({ languageTag }) => languageTag))
    : chosen;
}

import type { Device } from '@/device';
import { type Language } from '@/lib/words/define';
import { languageOf } from '@/lib/words/language';
import { savedSettings } from '@/stores/slices/settings';
import { readEntry } from '@/stores/storage/entries';

/** The user's language, for a task that runs with no store. */
export async function storedLanguage(device: Device): Promise<Language> {
  const entry = await readEntry(device, 'settings', savedSettings);
  const chosen = 'state' in entry ? entry.state.language : 'device';
  return languageOf(chosen, device.languages.tags());
}

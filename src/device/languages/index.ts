import { getLocales } from 'expo-localization';

import type { Languages } from './types';

export const languages: Languages = {
  tags: () => getLocales().map(({ languageTag }) => languageTag),
};

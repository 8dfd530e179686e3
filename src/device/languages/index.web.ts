import type { Languages } from './types';

// expo-localization would also work out each language's number formats, which holds up the first screen.
export const languages: Languages = { tags: () => navigator.languages };

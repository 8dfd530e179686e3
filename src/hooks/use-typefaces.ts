/** Loads the app's typefaces. A browser shows system text meanwhile; a phone waits on its splash. */
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { FONT_FILES } from '@/constants/font-files';
import type { Face } from '@/constants/tokens';

const inBrowser = Platform.OS === 'web';

const family = (name: keyof typeof FONT_FILES, fallback: string): string =>
  inBrowser ? `${name}, ${fallback}` : name;

const FACES: Record<Face, string> = {
  plain: family('Pretendard-Regular', 'sans-serif'),
  strong: family('Pretendard-SemiBold', 'sans-serif'),
  prose: family('GowunBatang-Regular', 'serif'),
  digits: family('IBMPlexMono-Regular', 'Pretendard-Regular, monospace'),
  strongDigits: family('IBMPlexMono-SemiBold', 'Pretendard-SemiBold, monospace'),
};

const SOURCES = Object.fromEntries(
  Object.entries(FONT_FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }])
);

export function useTypefaces(): { faces: Record<Face, string>; ready: boolean } {
  const [loaded, error] = useFonts(SOURCES);
  return { faces: FACES, ready: inBrowser || loaded || error !== null };
}

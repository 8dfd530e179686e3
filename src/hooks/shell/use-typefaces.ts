/**
 * Loads the icons and the chosen font. A browser shows system text meanwhile. A phone waits on its
 * splash for the first font, and keeps showing one until the next has loaded.
 */
import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { FONT_FILES } from '@/constants/font-files';
import { FONTS } from '@/constants/fonts';
import type { Face } from '@/constants/tokens';
import { useAppSelector } from '@/hooks/use-store';
import type { FontId } from '@/lib/appearance/schema';

const inBrowser = Platform.OS === 'web';

function load(id: FontId): Promise<void> {
  const sources = [...Object.values(FONTS[id]), 'Ionicons' as const].map((family) => [
    family,
    { uri: FONT_FILES[family], display: FontDisplay.SWAP },
  ]);
  return loadAsync(Object.fromEntries(sources));
}

function facesOf(id: FontId): Record<Face, string> {
  const font = FONTS[id];
  if (!inBrowser) return font;
  return {
    plain: `${font.plain}, sans-serif`,
    strong: `${font.strong}, sans-serif`,
    prose: `${font.prose}, ${id === 'notebook' ? 'serif' : 'sans-serif'}`,
    digits: `${font.digits}, ${font.plain}, monospace`,
    strongDigits: `${font.strongDigits}, ${font.strong}, monospace`,
  };
}

export function useTypefaces(): { faces: Record<Face, string>; ready: boolean } {
  const chosen = useAppSelector((state) => state.appearance.fontId);
  const [loaded, setLoaded] = useState<FontId>();

  useEffect(() => {
    let wanted = true;
    // A font that fails to load gives way to the system's.
    const show = (): void => {
      if (wanted && !inBrowser) setLoaded(chosen);
    };
    load(chosen).then(show, show);
    return () => {
      wanted = false;
    };
  }, [chosen]);

  const shown = loaded ?? chosen;
  const faces = useMemo(() => facesOf(shown), [shown]);
  return { faces, ready: inBrowser || loaded !== undefined };
}

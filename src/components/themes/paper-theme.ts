import { DefaultTheme as PaperTheme, type MD3Theme } from 'react-native-paper';

import type { Palette, Scheme } from '@/constants/tokens';

/** The tokens under Paper's names. */
export function paperTheme(palette: Palette, scheme: Scheme): MD3Theme {
  const { page, card, sunk, rule, text, faint, accent, danger } = palette;
  return {
    ...PaperTheme,
    dark: scheme === 'night',
    roundness: 0,
    colors: {
      ...PaperTheme.colors,
      primary: accent,
      onPrimary: card,
      background: page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: sunk,
      onSurfaceVariant: faint,
      outline: rule,
      outlineVariant: rule,
      error: danger,
      elevation: {
        level0: page,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

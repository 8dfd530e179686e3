/** Hands the tokens to NativeWind, Paper, the router and the system's own bars and dialogs. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, Platform } from 'react-native';
import { DefaultTheme as PaperTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import type { IconName } from '@/components/ui/icon';
import { PaletteScope } from '@/components/ui/palette-scope';
import { PALETTES, PARENT_TEXT_SCALE, type Scheme } from '@/constants/tokens';
import { useTypefaces } from '@/hooks/shell/use-typefaces';
import { LookContext, useScheme } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { useVersion } from '@/hooks/use-words';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Ionicons name={name as IconName} color={color} size={size} />,
};

function paperTheme(scheme: Scheme): MD3Theme {
  const { page, card, sunk, rule, text, faint, accent, danger } = PALETTES[scheme];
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

function routerTheme(scheme: Scheme): Theme {
  const { page, card, rule, text, accent, love } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'night',
    colors: { primary: accent, background: page, card, text, border: rule, notification: love },
  };
}

export function LookProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useScheme();
  const chosen = useAppSelector((state) => state.settings.scheme);
  const { faces, ready } = useTypefaces();
  const textScale = useVersion() === 'parent' ? PARENT_TEXT_SCALE : 1;
  const palette = PALETTES[scheme];
  const look = useMemo(() => ({ palette, faces, textScale }), [palette, faces, textScale]);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(
      ({ device: 'unspecified', day: 'light', night: 'dark' } as const)[chosen]
    );
  }, [chosen]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
    if (Platform.OS !== 'web') return;
    document.documentElement.style.colorScheme = scheme === 'night' ? 'dark' : 'light';
  }, [scheme]);

  return (
    <LookContext value={look}>
      <PaletteScope palette={palette} className="flex-1 bg-page">
        <PaperProvider theme={paperTheme(scheme)} settings={PAPER_SETTINGS}>
          <ThemeProvider value={routerTheme(scheme)}>{ready && children}</ThemeProvider>
        </PaperProvider>
        <StatusBar style={scheme === 'night' ? 'light' : 'dark'} />
      </PaletteScope>
    </LookContext>
  );
}

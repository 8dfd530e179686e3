/** Hands the tokens to NativeWind, Paper, the router and the system's own bars and dialogs. */
import { DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { paperTheme } from '@/components/themes/paper-theme';
import { PaletteScope } from '@/components/ui/palette-scope';
import { THEMES } from '@/constants/themes';
import { type Palette, PARENT_TEXT_SCALE, type Scheme } from '@/constants/tokens';
import { useTypefaces } from '@/hooks/shell/use-typefaces';
import { LookContext, useThemeId } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { useVersion } from '@/hooks/use-words';

function routerTheme(palette: Palette, scheme: Scheme): Theme {
  const { page, card, rule, text, accent, love } = palette;
  return {
    ...DefaultTheme,
    dark: scheme === 'night',
    colors: { primary: accent, background: page, card, text, border: rule, notification: love },
  };
}

export function LookProvider({ children }: { children: ReactNode }): ReactNode {
  const chosen = useAppSelector((state) => state.settings.scheme);
  const system = useColorScheme() === 'dark' ? 'night' : 'day';
  const scheme: Scheme = chosen === 'device' ? system : chosen;
  const { faces, ready } = useTypefaces();
  const textScale = useVersion() === 'parent' ? PARENT_TEXT_SCALE : 1;
  const { palette } = THEMES[useThemeId()][scheme];
  const look = useMemo(
    () => ({ palette, scheme, faces, textScale }),
    [palette, scheme, faces, textScale]
  );

  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(
      ({ device: 'unspecified', day: 'light', night: 'dark' } as const)[chosen]
    );
  }, [chosen]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
    if (Platform.OS !== 'web') return;
    document.documentElement.style.colorScheme = scheme === 'night' ? 'dark' : 'light';
    for (const bar of document.querySelectorAll('meta[name=theme-color]')) {
      bar.setAttribute('content', palette.page);
    }
  }, [palette, scheme]);

  return (
    <LookContext value={look}>
      <PaletteScope palette={palette} className="flex-1 bg-page">
        <PaperThemeProvider theme={paperTheme(palette, scheme)}>
          <ThemeProvider value={routerTheme(palette, scheme)}>{ready && children}</ThemeProvider>
        </PaperThemeProvider>
        <StatusBar style={scheme === 'night' ? 'light' : 'dark'} />
      </PaletteScope>
    </LookContext>
  );
}

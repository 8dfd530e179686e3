/** The colours, typefaces and text size in force at a place in the tree. */
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Theme, THEMES } from '@/constants/themes';
import { DESKTOP_WIDTH, type Face, type Palette, type Scheme } from '@/constants/tokens';
import type { ThemeId } from '@/lib/appearance/schema';

import { useAppSelector } from './use-store';

export interface Look {
  palette: Palette;
  scheme: Scheme;
  faces: Record<Face, string>;
  textScale: number;
}

export const LookContext = createContext<Look | null>(null);

export function useLook(): Look {
  const look = use(LookContext);
  if (!look) throw new Error('useLook needs AppProviders above it');
  return look;
}

export function usePalette(): Palette {
  return useLook().palette;
}

export function useScheme(): Scheme {
  return useLook().scheme;
}

export function useThemeId(): ThemeId {
  return useAppSelector((state) => state.appearance.themeId);
}

/** A theme's colours at this hour. */
export function useTheme(id: ThemeId): Theme {
  return THEMES[id][useScheme()];
}

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= DESKTOP_WIDTH;
}

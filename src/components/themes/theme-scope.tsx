import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { PaletteScope } from '@/components/ui/palette-scope';
import { useScheme, useTheme } from '@/hooks/use-look';
import type { ThemeId } from '@/lib/appearance/schema';

import { paperTheme } from './paper-theme';

/** Dresses a whole screen in a theme that is not stored yet. */
export function ThemeScope({ id, children }: { id: ThemeId; children: ReactNode }): ReactNode {
  const { palette } = useTheme(id);
  return (
    <ThemeProvider theme={paperTheme(palette, useScheme())}>
      <PaletteScope palette={palette} className="flex-1">
        {children}
      </PaletteScope>
    </ThemeProvider>
  );
}

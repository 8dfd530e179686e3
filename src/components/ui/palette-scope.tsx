import { vars } from 'nativewind';
import { type ReactNode, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Palette } from '@/constants/tokens';
import { LookContext, useLook } from '@/hooks/use-look';
import { channels } from '@/lib/colour';

/** A view in which colour classes and tones take their values from `palette`. */
export function PaletteScope({
  palette,
  style,
  ...view
}: ViewProps & { palette: Palette }): ReactNode {
  const outer = useLook();
  const look = useMemo(() => ({ ...outer, palette }), [outer, palette]);
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex).join(' ')])
        )
      ),
    [palette]
  );
  return (
    <LookContext value={look}>
      <View style={[variables, style]} {...view} />
    </LookContext>
  );
}
